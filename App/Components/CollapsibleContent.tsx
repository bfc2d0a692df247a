import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Collapsible from 'react-native-collapsible';
import { useReducedMotion } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../Theme';

interface CollapsibleContentProps {
  isExpanded: boolean;
  children: ReactNode;
}

/** Animates its height. The children are unmounted once it has collapsed. */
export function CollapsibleContent({
  isExpanded,
  children,
}: CollapsibleContentProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Collapsible
      collapsed={!isExpanded}
      duration={isMotionReduced ? 0 : TRANSITION_DURATION_MS}
      // With a constant `false`, content that mounts expanded is never rendered.
      renderChildrenCollapsed={isExpanded}
    >
      <View aria-hidden={!isExpanded}>{children}</View>
    </Collapsible>
  );
}
