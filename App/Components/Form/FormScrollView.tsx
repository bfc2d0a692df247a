import { useMemo, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import {
  Keyboard,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';

import { ScreenContent } from '../ScreenContent';
import { FieldRevealContext, type FieldRevealer } from './FieldRevealContext';
import { getRevealOffset } from './getRevealOffset';

interface FormScrollViewProps {
  /** Set when a `ScreenFooter` below it covers the bottom inset. */
  hasFooter?: boolean;
  children: ReactNode;
}

/**
 * A screen's scrolling body that keeps the focused field and its message in view. The navigator's
 * `KeyboardAvoidingView` shrinks it when the keyboard opens, on iOS and on edge-to-edge Android.
 */
export function FormScrollView({ hasFooter, children }: FormScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const focusedField = useRef<HostInstance | null>(null);

  const revealer = useMemo((): FieldRevealer => {
    function revealView(view: HostInstance | null): void {
      if (!view || !content.current) {
        return;
      }
      view.measureLayout(content.current, (_left, top, _width, height) => {
        const offset = getRevealOffset(viewport.current, { top, height });
        if (offset !== viewport.current.top) {
          scrollView.current?.scrollTo({ y: offset });
        }
      });
    }

    function setFocusedField(field: HostInstance | null): void {
      focusedField.current = field;
      revealView(field);
    }

    return { revealView, setFocusedField };
  }, []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewport.current.height = nativeEvent.layout.height;
    revealer.revealView(focusedField.current);
  }

  return (
    <ScreenContent
      ref={scrollView}
      innerViewRef={content as RefObject<View>}
      hasFooter={hasFooter}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      // Number pads on iPhone have no key that closes the keyboard.
      onScrollBeginDrag={Keyboard.dismiss}
      onLayout={handleLayout}
    >
      <FieldRevealContext value={revealer}>{children}</FieldRevealContext>
    </ScreenContent>
  );
}
