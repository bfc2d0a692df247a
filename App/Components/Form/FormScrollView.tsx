import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { SPACING } from '../../Theme';
import { ScreenContent } from '../ScreenContent';
import { FieldRevealContext, type FieldRevealer, type RevealTarget } from './FieldRevealContext';
import { getRevealOffset } from './getRevealOffset';

/** The padding that `ScreenContent` puts above its children. */
const FORM_TOP = SPACING.sm;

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
  const form = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const focusedField = useRef<RevealTarget | null>(null);

  const revealer = useMemo((): FieldRevealer => {
    function revealTarget({ view, anchor }: RevealTarget): void {
      const formView = form.current;
      if (!formView) {
        return;
      }
      anchor.measureLayout(formView, (_anchorLeft, anchorTop) =>
        view.measureLayout(formView, (_left, top, _width, height) => {
          const range = { top: FORM_TOP + top, height };
          const offset = getRevealOffset(viewport.current, range, FORM_TOP + anchorTop);
          if (offset !== viewport.current.top) {
            scrollView.current?.scrollTo({ y: offset });
          }
        }),
      );
    }

    function setFocusedField(field: RevealTarget | null): void {
      focusedField.current = field;
      if (field) {
        revealTarget(field);
      }
    }

    return { revealTarget, setFocusedField };
  }, []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewport.current.height = nativeEvent.layout.height;
    if (focusedField.current) {
      revealer.revealTarget(focusedField.current);
    }
  }

  return (
    <ScreenContent
      ref={scrollView}
      hasFooter={hasFooter}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      // Number pads on iPhone have no key that closes the keyboard.
      onScrollBeginDrag={Keyboard.dismiss}
      onLayout={handleLayout}
    >
      <View ref={form} collapsable={false} style={styles.form}>
        <FieldRevealContext value={revealer}>{children}</FieldRevealContext>
      </View>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.sm } });
