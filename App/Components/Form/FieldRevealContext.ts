import noop from 'lodash/noop';
import { createContext } from 'react';
import type { HostInstance } from 'react-native';

export interface FieldRevealer {
  /** Scrolls `view` into view once. */
  revealView: (view: HostInstance | null) => void;
  /** Keeps `field` in view while the keyboard opens. Null when no field has focus. */
  setFocusedField: (field: HostInstance | null) => void;
}

/** Provided by `FormScrollView`. The default serves a sheet, which avoids the keyboard as a whole. */
export const FieldRevealContext = createContext<FieldRevealer>({
  revealView: noop,
  setFocusedField: noop,
});
