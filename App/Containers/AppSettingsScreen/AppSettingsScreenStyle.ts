import { createThemedStyles, SPACING } from '../../Theme';

export const useStyles = createThemedStyles(() => ({
  unitCard: { gap: SPACING.sm },
  footnote: { marginHorizontal: SPACING.xs },
}));
