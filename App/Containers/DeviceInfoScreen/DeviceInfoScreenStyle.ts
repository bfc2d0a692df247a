import { createThemedStyles, SPACING } from '../../Theme';

export const useStyles = createThemedStyles(() => ({
  actions: { gap: SPACING.sm, marginTop: SPACING.lg },
}));
