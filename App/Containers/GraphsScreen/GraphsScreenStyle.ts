import { createThemedStyles, RADII, SPACING } from '../../Theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  toggle: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 2,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  hiddenToggle: {
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  cursorToggle: { backgroundColor: colors.accentBackground },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  text: { maxWidth: '100%' },
}));
