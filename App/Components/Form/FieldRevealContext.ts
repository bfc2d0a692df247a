import noop from 'lodash/noop';
import { createContext } from 'react';
import type { HostInstance } from 'react-native';

export interface RevealTarget {
  view: HostInstance;
  /** The part of `view` that must be visible when the whole of it does not fit. */
  anchor: HostInstance;
}

export interface FieldRevealer {
  /** Scrolls `target` into view once. */
  revealTarget: (target: RevealTarget) => void;
  /** Keeps `field` in view while the keyboard opens. Null when no field has focus. */
  setFocusedField: (field: RevealTarget | null) => void;
}

/** Provided by `FormScrollView`. The default serves a sheet, which avoids the keyboard whole. */
export const FieldRevealContext = createContext<FieldRevealer>({
  revealTarget: noop,
  setFocusedField: noop,
});
