import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const TABLET_MIN_SIDE = 600;

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/** True on a small phone, and on any phone whose text size leaves as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET_MIN_SIDE;
}
