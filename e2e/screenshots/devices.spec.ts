import { SAMPLE_MONITORS } from '../../dev/FakeServices/sampleMonitors';
import { test } from '../harness';

const REMEMBERED_DEVICES = [
  { ...SAMPLE_MONITORS[0], displayName: 'Substation 4 · T2', lastConnectedAt: '2026-03-12T17:05Z' },
  {
    id: 'F0:11:52:9C:00:7B',
    serial: 'SIM8-17005',
    firmware: '2.0.0',
    displayName: 'Riverside pump house, north transformer',
    lastConnectedAt: '2026-02-28T15:00Z',
  },
].map(({ id, serial, firmware, displayName, lastConnectedAt }) => ({
  id,
  serial,
  firmware,
  displayName,
  advertisedName: serial,
  lastConnectedAt: new Date(lastConnectedAt).toISOString(),
  createdAt: new Date(lastConnectedAt).toISOString(),
}));

const storage = {
  items: { 'coilwatch.knownDevices': JSON.stringify({ version: 1, devices: REMEMBERED_DEVICES }) },
};

test('Device List without monitors', async ({ app, captureScreen }) => {
  await app.launch({ monitors: [] });
  await captureScreen('devices-first-launch');
  await app.pressButton('Scan');
  await captureScreen('devices-searching');
  await app.advanceTime(10_000);
  await captureScreen('devices-empty');
});

test('Device List with monitors', async ({ app, captureScreen }) => {
  await app.launch({ monitors: SAMPLE_MONITORS, storage });
  await app.pressButton('Scan');
  await app.advanceTime(3_500);
  await captureScreen('devices-scanning');
  await app.connectToMonitor('Substation 4');
  await app.pressButton('Back');
  await captureScreen('devices-connected');
});

test('Rename and Forget sheet', async ({ app, page, captureScreen }) => {
  await app.launch({ storage });
  await app.longPressElement(page.getByRole('button', { name: /^Substation 4/ }));
  await captureScreen('devices-sheet');
  await app.pressButton('Rename');
  await captureScreen('devices-rename');
  await app.enterText('Name', 'Substation 4, bay 2, the transformer by the gate');
  await captureScreen('devices-rename-invalid');
});

for (const [name, options] of Object.entries({
  'bluetooth-off': { adapterState: 'off', storage },
  'bluetooth-unsupported': { adapterState: 'unsupported' },
  'permission-denied': { permission: 'denied' },
  'permission-blocked': { permission: 'blocked' },
  'storage-corrupt': { storage: { items: { 'coilwatch.knownDevices': '{' } } },
  'storage-newer-version': { storage: { items: { 'coilwatch.knownDevices': '{"version":2}' } } },
  'storage-unreadable': { storage: { failsReads: true } },
} as const)) {
  test(`Device List notice: ${name}`, async ({ app, captureScreen }) => {
    await app.launch(options);
    await captureScreen(`devices-${name}`);
  });
}

test('Device List after a failed scan', async ({ app, captureScreen }) => {
  await app.launch();
  await app.evaluateFakes(({ transport }) => (transport.scanErrorCode = 'locationOff'));
  await app.pressButton('Scan');
  await captureScreen('devices-location-off');
});

test('Connecting', async ({ app, captureScreen }) => {
  await app.launch({ storage });
  await app.evaluateFakes(({ monitors }) =>
    monitors[0].failOperation({ operation: 'discover', errorCode: 'timeout' }),
  );
  await app.pressButton(/^Substation 4/);
  await captureScreen('connecting');
  await app.advanceTime(15_000);
  await captureScreen('connecting-failed');
});

test('App settings', async ({ app, captureScreen }) => {
  await app.launch();
  await app.pressButton('App settings');
  await captureScreen('app-settings');
});
