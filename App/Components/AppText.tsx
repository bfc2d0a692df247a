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
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const fontFamily = weight ? FONT_FAMILIES[weight] : TEXT_STYLES[variant].fontFamily;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color], fontFamily }, style]}
      {...textProps}
    />
  );
}
