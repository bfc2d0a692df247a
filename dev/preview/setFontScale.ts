import { Dimensions } from 'react-native';

let currentFontScale = 1;

// react-native-web reports a font scale of 1 after every resize. This listener is registered before
// the app's, and corrects the value that they then receive.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = currentFontScale;
});

/** Sets the `fontScale` that `useWindowDimensions` returns. It does not resize text. */
export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
