import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions, Modal, View } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { runAction } from './advanceTime';

interface Size {
  width: number;
  height: number;
}

export const PORTRAIT_SIZE: Size = { width: 390, height: 844 };
export const LANDSCAPE_SIZE: Size = { width: 844, height: 390 };

const MEASURED_SIZE: Size = { width: 358, height: 240 };

let backListeners: (() => boolean | null | undefined)[] = [];

function setDimensions(size: Size): void {
  const metrics = { ...size, scale: 3, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Supplies the native behavior that React Native's Jest preset omits. */
export function resetPhone(): void {
  setDimensions(PORTRAIT_SIZE);

  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter(other => other !== listener)) };
  });

  // react-native-collapsible expands only after `measure` has called back.
  jest
    .spyOn(View.prototype, 'measure')
    .mockImplementation(callback =>
      callback(0, 0, MEASURED_SIZE.width, MEASURED_SIZE.height, 0, 0),
    );
}

export function setWindowSize(size: Size): Promise<void> {
  return runAction(() => setDimensions(size));
}

/** Presses Android's back button. An open modal receives it; otherwise the newest listener does. */
export function pressHardwareBack(): Promise<void> {
  return runAction(() => {
    const openModal = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
    if (openModal) {
      openModal.props.onRequestClose();
    } else {
      [...backListeners].reverse().some(listener => listener());
    }
  });
}

/** Reports `size` to the `onLayout` of `element`, or of its nearest ancestor that has one. */
export async function fireLayout(element: ReactTestInstance, size = MEASURED_SIZE): Promise<void> {
  await act(async () =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } }),
  );
}
