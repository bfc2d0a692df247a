import { StyleSheet } from 'react-native';

import { SPACING } from '../../Theme';

// A check's heading and control share a line only where both fit at this width.
const CHECK_COLUMN_WIDTH = 260;

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  fields: { gap: SPACING.md },
  explanation: { marginHorizontal: SPACING.xs },
  check: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  checkHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    flexBasis: CHECK_COLUMN_WIDTH,
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.md,
  },
  checkTexts: { flex: 1 },
  checkControl: { flexBasis: CHECK_COLUMN_WIDTH, flexGrow: 1, flexShrink: 1 },
});
