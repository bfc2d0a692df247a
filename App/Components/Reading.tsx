import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { NO_VALUE } from '../Helpers/formatDecimal';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES, useTheme, type ColorName } from '../Theme';
import { AppText } from './AppText';
import { useTextColorTransition } from './useColorTransition';

interface ReadingProps {
  /** The formatted number, or null when there is no reading. */
  value: string | null;
  unitSymbol: string;
  size?: 'large' | 'medium';
  color?: ColorName;
  /** Fades the value to grey. */
  isStale: boolean;
}

/** A live value with its small grey unit. */
export function Reading({
  value,
  unitSymbol,
  size = 'large',
  color = 'text',
  isStale,
}: ReadingProps): ReactElement {
  const { colors } = useTheme();
  const valueColor = useTextColorTransition(
    isStale || value === null ? colors.textSecondary : colors[color],
  );
  return (
    <View style={styles.reading}>
      <Animated.Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles[size], valueColor]}>
        {value ?? NO_VALUE}
      </Animated.Text>
      {value !== null && <AppText color="textSecondary">{unitSymbol}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  large: TEXT_STYLES.reading,
  medium: { ...TEXT_STYLES.display, fontFamily: FONT_FAMILIES.medium },
});
