import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../Components/AppText';
import { Button } from '../Components/Button';
import type { FailureMessage } from '../Models/failureMessages';
import { useServices } from '../Services/ServicesContext';
import { MAX_BAR_FONT_SCALE, SPACING } from '../Theme';

interface LinkFailureProps {
  failure: FailureMessage;
  canReconnect: boolean;
}

/** The status bar's explanation of missing data, with the actions that can restore it. */
export function LinkFailure({ failure, canReconnect }: LinkFailureProps): ReactElement {
  const { bluetooth, session } = useServices();
  const { title, message, settingsPage } = failure;
  return (
    <View style={styles.failure}>
      <View accessible style={styles.texts}>
        <AppText weight="medium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="small" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {settingsPage && (
          <Button
            label="Open settings"
            variant="secondary"
            onPress={() => bluetooth.openSystemSettings(settingsPage)}
          />
        )}
        {canReconnect && <Button label="Reconnect" onPress={() => session.reconnect()} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  texts: { flexGrow: 1, flexBasis: 160 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
});
