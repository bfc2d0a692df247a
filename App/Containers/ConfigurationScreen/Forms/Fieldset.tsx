import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../Components/AppText';
import { createThemedStyles, SPACING } from '../../../Theme';

/** Fields under a heading, within one section. */
export function Fieldset({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fieldset}>
      <View style={styles.header}>
        <AppText role="heading" weight="bold" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.rule} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fieldset: { gap: SPACING.md, paddingBottom: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
