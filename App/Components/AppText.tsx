import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../Theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  color?: ColorName;
  maxFontSizeMultiplier?: number;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { fontFamily, fontSize, lineHeight } = TEXT_STYLES[variant];
  const textStyle = {
    color: colors[color],
    fontFamily: weight ? FONT_FAMILIES[weight] : fontFamily,
    fontSize,
    // Android applies `maxFontSizeMultiplier` to the font size but not to a line height.
    lineHeight: maxFontSizeMultiplier < MAX_FONT_SCALE ? undefined : lineHeight,
  };
  return (
    <Text maxFontSizeMultiplier={maxFontSizeMultiplier} style={[textStyle, style]} {...textProps} />
  );
}
