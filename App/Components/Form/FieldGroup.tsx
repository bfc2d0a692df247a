import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../Theme';
import { FieldRevealContext } from './FieldRevealContext';

/**
 * Inputs with their label and message, which stay above the keyboard together. Focus events
 * bubble, so of two nested groups the outer one is revealed.
 */
export function FieldGroup({ children }: { children: ReactNode }): ReactElement {
  const { revealView, setFocusedField } = useContext(FieldRevealContext);
  const group = useRef<View>(null);
  const hasFocus = useRef(false);

  function handleFocus(): void {
    hasFocus.current = true;
    setFocusedField(group.current);
  }

  function handleBlur(): void {
    hasFocus.current = false;
    setFocusedField(null);
  }

  /** An error that appears while the user types makes the group taller. */
  function handleLayout(): void {
    if (hasFocus.current) {
      revealView(group.current);
    }
  }

  return (
    <View
      ref={group}
      style={styles.group}
      onFocus={handleFocus}
      onBlur={handleBlur}
      onLayout={handleLayout}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.xs } });
