import { createThemedStyles, RADII, SPACING } from '../../Theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  deviceIcon: {
    padding: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.accentBackground,
  },
  rowEnd: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  signal: { alignItems: 'flex-end' },
  rememberedRow: { flexDirection: 'row' },
  rememberedDevice: { flex: 1 },
  // Extends over the card's padding, which aligns the icon with the chevrons of Nearby.
  menuButton: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACING.md },
}));
