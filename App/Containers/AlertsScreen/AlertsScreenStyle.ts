import { createThemedStyles, SIZES, SPACING } from '../../Theme';

export const useStyles = createThemedStyles(() => ({
  help: { gap: SPACING.sm, paddingLeft: SIZES.icon + SPACING.md, paddingBottom: SPACING.md },
  check: { flexDirection: 'row', gap: SPACING.xs },
  checkText: { flex: 1 },
  historyHeader: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingRight: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  historyNote: { margin: SPACING.sm, textAlign: 'center' },
}));
