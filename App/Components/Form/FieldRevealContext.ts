import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/**
 * Tells the enclosing `FormScrollView` which field to keep in view; null when none has focus.
 * The default serves a field in a sheet, which stays above the keyboard as a whole.
 */
export const FieldRevealContext = createContext<(field: HostInstance | null) => void>(() => {});
