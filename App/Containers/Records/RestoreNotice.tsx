import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { createNoticeStyle } from '../../Components/Notice';
import { Touchable } from '../../Components/Touchable';
import { formatCount } from '../../Helpers/formatCount';
import { formatClockTime } from '../../Helpers/formatTime';
import { listLoadOptions } from '../../Models/Records/LoadOption';
import { selectTempUnit } from '../../Stores/AppSettings/selectors';
import { selectConfigHistory, selectSessionStartTime } from '../../Stores/ChangeLog/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { createThemedStyles, SPACING } from '../../Theme';
import { LoadSettingsSheet } from './LoadSettingsSheet';

/**
 * Shows how the monitor's settings differ from those found at connection. It has two lines in every
 * state, so the form below does not move when a save ends.
 */
export function RestoreNotice(): ReactElement {
  const styles = useStyles();
  const unit = useAppSelector(selectTempUnit);
  const { asFound, current, unconfirmedSave } = useAppSelector(selectConfigHistory);
  const foundTime = formatClockTime(useAppSelector(selectSessionStartTime));
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const options = listLoadOptions(current, asFound, unit);
  const changes = options.flatMap(option => option.changes);

  function renderSummary(title: string, detail: string): ReactElement {
    const color = changes.length > 0 ? 'accent' : 'textSecondary';
    return (
      <>
        <Icon name="history" color={color} />
        <View style={styles.texts}>
          <AppText weight="medium" color={color}>
            {title}
          </AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {detail}
          </AppText>
        </View>
      </>
    );
  }

  if (changes.length === 0) {
    return (
      <View accessible style={[styles.row, styles.unchangedRow]}>
        {unconfirmedSave
          ? renderSummary('Settings may have changed', 'The last save is unconfirmed')
          : renderSummary('Settings are as found', `When you connected at ${foundTime}`)}
      </View>
    );
  }

  const title = `${formatCount(changes.length, 'setting')} changed`;
  // `changes` lead back to the settings as found, so `newText` is the value that was found.
  const detail = changes.map(({ label, newText }) => `${label} was ${newText}`).join(' · ');
  return (
    <>
      <Touchable
        aria-label={`Restore. ${title}: ${detail}`}
        style={styles.row}
        onPress={() => setIsSheetVisible(true)}
      >
        {renderSummary(title, detail)}
        <AppText weight="bold" color="accent">
          Restore
        </AppText>
      </Touchable>
      <LoadSettingsSheet
        isVisible={isSheetVisible}
        title="Restore settings as found?"
        subtitle={`As read when you connected at ${foundTime}`}
        source={asFound}
        options={options}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    ...createNoticeStyle(colors, 'info'),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  unchangedRow: { borderLeftColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  texts: { flex: 1 },
}));
