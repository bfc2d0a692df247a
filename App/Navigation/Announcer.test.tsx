import { AccessibilityInfo } from 'react-native';

import { advanceTime, renderApp, runAction, scanAndConnect } from '../../dev/testing';

const announcements = jest.mocked(AccessibilityInfo.announceForAccessibility);
let monitor;

beforeEach(async () => {
  ({ monitor } = await renderApp());
  await scanAndConnect();
  announcements.mockClear();
});

test('readings are not announced', async () => {
  await advanceTime(30_000);
  expect(announcements).not.toHaveBeenCalled();
});

test('a new alert is announced once', async () => {
  monitor.setChannelFault(3, 'open');
  await advanceTime(10_000);
  expect(announcements.mock.calls).toEqual([['Alert: Ch 3 sensor is open']]);
});

test('a drop and the reconnection are announced', async () => {
  await runAction(() => monitor.dropLink());
  await advanceTime(3_000);
  expect(announcements.mock.calls).toEqual([['Reconnecting 1 of 5'], ['Connected']]);
});
