import { createFakeServices, restartFakeServices } from '.';

beforeEach(() => jest.useFakeTimers());

async function connectFirstMonitor({ transport, monitors }) {
  const connection = transport.connect(monitors[0].id);
  await jest.advanceTimersByTimeAsync(1_000);
  await connection;
}

test('a scan fails while the adapter is off', async () => {
  const { transport } = createFakeServices({ adapterState: 'off' });

  await expect(transport.scan(1_000, jest.fn())).rejects.toMatchObject({ code: 'bluetoothOff' });
});

test('a scan fails without the permission', async () => {
  const { transport } = createFakeServices({ permission: 'denied' });

  await expect(transport.scan(1_000, jest.fn())).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

test('granting the permission at the prompt allows a connection', async () => {
  const fakes = createFakeServices({ permission: 'required' });

  await fakes.bluetoothAccess.requestPermission();
  await connectFirstMonitor(fakes);

  expect(fakes.monitors[0].counters.activeLinkCount).toBe(1);
});

test('a blocked permission shows no prompt', async () => {
  const { bluetoothAccess } = createFakeServices({ permission: 'blocked' });

  expect(await bluetoothAccess.requestPermission()).toBe('permissionBlocked');
});

test('turning the adapter off drops the link', async () => {
  const fakes = createFakeServices();
  await connectFirstMonitor(fakes);

  fakes.bluetoothAccess.setAdapterState('off');

  expect(fakes.monitors[0].counters.activeLinkCount).toBe(0);
});

test('a restart releases the monitor', async () => {
  const fakes = createFakeServices();
  await connectFirstMonitor(fakes);

  expect(restartFakeServices(fakes).monitors[0].isAdvertising).toBe(true);
});

test('a restart keeps stored data', async () => {
  const fakes = createFakeServices();
  await fakes.storage.setItem('key', 'value');

  expect(await restartFakeServices(fakes).storage.getItem('key')).toBe('value');
});
