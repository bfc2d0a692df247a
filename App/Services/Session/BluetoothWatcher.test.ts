import { advanceTime, SessionFixture } from '../../../dev/testing/session/SessionFixture';
import { selectBluetoothStatus } from '../../Stores/Bluetooth/selectors';
import { selectCurrentToast } from '../../Stores/Toast/selectors';

let app;

const getStatus = () => app.select(selectBluetoothStatus);

function delayNextCheck(status, delayMs) {
  jest
    .spyOn(app.bluetoothAccess, 'checkStatus')
    .mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, delayMs, status)));
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await SessionFixture.launch([]);
});

afterEach(() => jest.clearAllTimers());

test('the status is checked at launch', () => {
  expect(getStatus()).toBe('ready');
});

test('an adapter that is still starting is not reported as off', () => {
  const statuses = ['unknown', 'on'].map(adapterState => {
    app.bluetoothAccess.setAdapterState(adapterState);
    return getStatus();
  });

  expect(statuses).toEqual(['unknown', 'ready']);
});

test('a return to the foreground checks the permission without a prompt', async () => {
  app.bluetoothAccess.setPermission('required');

  app.appLifecycle.setState('foreground');
  await advanceTime(0);

  expect([getStatus(), app.bluetoothAccess.promptCount]).toEqual(['permissionRequired', 0]);
});

test('a slow check does not replace a later adapter event', async () => {
  delayNextCheck('ready', 1_000);
  app.appLifecycle.setState('foreground');

  app.bluetoothAccess.setAdapterState('off');
  await advanceTime(1_000);

  expect(getStatus()).toBe('off');
});

test('a slow check does not replace a later check', async () => {
  delayNextCheck('off', 1_000);
  app.appLifecycle.setState('foreground');

  app.appLifecycle.setState('foreground');
  await advanceTime(1_000);

  expect(getStatus()).toBe('ready');
});

test("a slow check does not replace the prompt's result", async () => {
  await app.setPermission('required');
  delayNextCheck('permissionRequired', 1_000);
  app.appLifecycle.setState('foreground');

  app.bluetooth.requestPermission();
  await advanceTime(1_000);

  expect(getStatus()).toBe('ready');
});

test('an outdated result of the prompt is corrected', async () => {
  jest.spyOn(app.bluetoothAccess, 'requestPermission').mockResolvedValue('unknown');

  app.bluetooth.requestPermission();
  await advanceTime(0);

  expect(getStatus()).toBe('ready');
});

test('a failed check leaves the last status', async () => {
  jest.spyOn(app.bluetoothAccess, 'checkStatus').mockRejectedValue(new Error('No activity.'));

  app.appLifecycle.setState('foreground');
  await advanceTime(0);

  expect(getStatus()).toBe('ready');
});

test('two requests at once show one prompt', async () => {
  await app.setPermission('required');
  app.bluetoothAccess.promptAnswer = 'denied';

  await Promise.all([app.bluetooth.requestPermission(), app.bluetooth.requestPermission()]);

  expect([getStatus(), app.bluetoothAccess.promptCount]).toEqual(['permissionDenied', 1]);
});

test('the requested settings page opens', async () => {
  await app.bluetooth.openSystemSettings('location');

  expect(app.bluetoothAccess.openedSettingsPages).toEqual(['location']);
});

test('a settings page that cannot open is reported', async () => {
  jest.spyOn(app.bluetoothAccess, 'openSystemSettings').mockRejectedValue(new Error('No intent.'));

  await app.bluetooth.openSystemSettings('app');

  expect(app.select(selectCurrentToast).title).toBe('Could not open settings');
});
