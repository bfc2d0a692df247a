import { createThemedStyles, SPACING } from '../../Theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  // The padding is inside the collapsible view, which would clip the outline of a focused field.
  card: { padding: 0 },
  header: { paddingHorizontal: SPACING.md },
  form: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  unsavedDot: {
    width: 10,
    height: 10,
    borderWidth: 1,
    borderRadius: 5,
    borderColor: colors.accent,
    backgroundColor: colors.primary,
  },
}));
