import { createThemedStyles, RADII, SPACING, TEXT_STYLES } from '../../Theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  summary: { gap: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lineText: { flex: 1 },
  figure: {
    flexGrow: 1,
    marginLeft: -SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.control,
  },
  cursorFigure: { backgroundColor: colors.accentBackground },
  // A word in place of the number keeps its height, so the chart does not move under a finger.
  figureValue: { justifyContent: 'center', minHeight: TEXT_STYLES.reading.lineHeight },
}));
