import { createThemedStyles, SIZES, SPACING } from '../../Theme';

export const useStyles = createThemedStyles(() => ({
  portraitBody: { gap: SPACING.sm, paddingTop: SPACING.lg },
  landscapeBody: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  column: { flex: 1 },
  stepIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.icon,
    height: SIZES.icon,
  },
}));
