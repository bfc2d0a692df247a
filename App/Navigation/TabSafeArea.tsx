import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../Theme';

/** Removes the inset of the edge that the tab bar covers. */
export function TabSafeArea({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const coveredEdge = useIsLandscape() ? 'left' : 'bottom';
  const remainingInsets = useMemo(() => ({ ...insets, [coveredEdge]: 0 }), [insets, coveredEdge]);
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
