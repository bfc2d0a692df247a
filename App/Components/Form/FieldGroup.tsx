import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';

import { SPACING } from '../../Theme';
import { FieldRevealContext, type RevealTarget } from './FieldRevealContext';

/**
 * Inputs with their label and message, which stay above the keyboard together. Focus events
 * bubble, so of two nested groups the outer one is revealed.
 */
export function FieldGroup({ children }: { children: ReactNode }): ReactElement {
  const { revealTarget, setFocusedField } = useContext(FieldRevealContext);
  const group = useRef<View>(null);
  const focusedField = useRef<RevealTarget | null>(null);

  function setFocusedInput(input: HostInstance | null): void {
    focusedField.current = input && group.current && { view: group.current, anchor: input };
    setFocusedField(focusedField.current);
  }

  /** An error that appears while the user types makes the group taller. */
  function handleLayout(): void {
    if (focusedField.current) {
      revealTarget(focusedField.current);
    }
  }

  return (
    <View
      ref={group}
      style={styles.group}
      onFocus={event => setFocusedInput(event.target)}
      onBlur={() => setFocusedInput(null)}
      onLayout={handleLayout}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.xs } });
