import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type PanGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';

/** Movement, in points, that decides between moving the cursor and scrolling the screen. */
const DRAG_THRESHOLD = 8;
const MAX_TAP_DURATION_MS = 5_000;

interface CursorDetectorProps {
  /** Receives the touch's distance from the left edge of `children`. */
  onMove: (x: number) => void;
  children: ReactElement;
}

/** Reports a tap or a horizontal drag. A vertical drag is left to the enclosing scroll view. */
export function CursorDetector({ onMove, children }: CursorDetectorProps): ReactElement {
  // A new gesture configuration is sent to the native side, and `onMove` changes with each sample.
  const onMoveRef = useRef(onMove);
  useLayoutEffect(() => {
    onMoveRef.current = onMove;
  });
  const [panConfig, tapConfig] = useMemo((): [PanGestureConfig, TapGestureConfig] => {
    const onActivate = ({ x }: { x: number }): void => onMoveRef.current(x);
    const sharedConfig = { disableReanimated: true, onActivate };
    return [
      {
        ...sharedConfig,
        testID: 'cursor-drag',
        activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
        failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
        onUpdate: onActivate,
      },
      { ...sharedConfig, maxDistance: DRAG_THRESHOLD, maxDuration: MAX_TAP_DURATION_MS },
    ];
  }, []);
  const gesture = useCompetingGestures(usePanGesture(panConfig), useTapGesture(tapConfig));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}
