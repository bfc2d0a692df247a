import { useWindowDimensions } from 'react-native';

import { FONT_FAMILIES, MAX_BAR_FONT_SCALE, TEXT_STYLES, type Palette } from '../../Theme';

/** Space between the data and a plot's top, right and bottom edge, for dots and labels. */
export const PLOT_INSET = 10;

/** Returns the factor for text inside a plot, which is limited to leave room for the lines. */
export function useChartFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
}

/** Returns the width of the value labels to the left of the data. It fits four digits. */
export function getGutterWidth(fontScale: number): number {
  return Math.round(34 * fontScale);
}

/** SVG text does not follow the phone's text size by itself. */
export function createTickLabelStyle(
  colors: Palette,
  fontScale: number,
): Record<string, string | number> {
  return {
    fill: colors.textSecondary,
    stroke: 'none',
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.caption.fontSize * fontScale,
    padding: 6,
  };
}
