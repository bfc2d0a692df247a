import { fireEvent, screen } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';

import { SAMPLE_MONITORS } from '../FakeServices';
import { CONNECT_DURATION_MS, DISCOVERY_DURATION_MS } from './actionDurations';
import { advanceTime, runAction } from './advanceTime';

export type TabName = 'Dashboard' | 'Graphs' | 'Configuration' | 'Device Info';

export function pressElement(element: ReactTestInstance): Promise<void> {
  return runAction(() => fireEvent.press(element));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement(screen.getByRole('button', { name }));
}

/** Replaces the text of the field with the accessibility label `label`. */
export function enterText(label: string | RegExp, text: string): Promise<void> {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Performs the gesture whose configuration has this `testID`. */
export function performGesture(testID: string): Promise<void> {
  return runAction(() => fireGestureHandler(getByGestureTestId(testID)));
}

export function openTab(name: TabName): Promise<void> {
  return pressElement(screen.getByLabelText(new RegExp(`^${name}(, tab|$)`)));
}

/** Presses the Device List row whose label starts with `name`, and waits for the Dashboard. */
export async function connectToMonitor(name: string): Promise<void> {
  await pressButton(new RegExp(`^${escapeRegExp(name)}`));
  await advanceTime(CONNECT_DURATION_MS);
}

export async function scanAndConnect(name: string = SAMPLE_MONITORS[0].serial): Promise<void> {
  await pressButton('Scan');
  await advanceTime(DISCOVERY_DURATION_MS);
  await connectToMonitor(name);
}

export async function startDemo(): Promise<void> {
  await pressButton('Demo');
  await advanceTime(CONNECT_DURATION_MS);
}
