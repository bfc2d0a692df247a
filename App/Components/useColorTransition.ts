import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../Theme';

// `withTiming` follows the phone's reduced-motion setting.
const TIMING = { duration: TRANSITION_DURATION_MS };

type AnimatedColorStyle<Style extends object> = ReturnType<typeof useAnimatedStyle<Style>>;

/** Returns a style for `Animated.Text` that fades to `color` whenever it changes. */
export function useTextColorTransition(color: string): AnimatedColorStyle<{ color: string }> {
  return useAnimatedStyle(() => ({ color: withTiming(color, TIMING) }));
}

/** Returns a style for `Animated.View` that fades to `color` whenever it changes. */
export function useFillTransition(color: string): AnimatedColorStyle<{ backgroundColor: string }> {
  return useAnimatedStyle(() => ({ backgroundColor: withTiming(color, TIMING) }));
}
