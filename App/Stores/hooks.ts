import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppStore } from './createAppStore';
import type { RootState } from './rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/**
 * Selects a value that changes with live frames. While the calling screen is not focused the value
 * is held, so a frame does not render hidden screens.
 */
export function useFocusedSelector<Selected>(
  selector: (state: RootState) => Selected,
  isEqual: (previous: Selected, next: Selected) => boolean = Object.is,
): Selected {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || isEqual(previous, next));
}
