import { createContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

/**
 * The safe-area insets of the whole window, for modals. Inside a tab, `useSafeAreaInsets` omits
 * the edge that the tab bar covers.
 */
export const WindowInsetsContext = createContext<EdgeInsets>({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
});
