import { FakeKeyValueStorage } from '../../../dev/FakeServices/FakeKeyValueStorage';
import { selectGraphWindowMin, selectTempUnit } from '../AppSettings/selectors';
import { graphWindowChanged, tempUnitChanged } from '../AppSettings/slice';
import { bluetoothStatusChanged } from '../Bluetooth/slice';
import { createAppStore } from '../createAppStore';
import { selectKnownDevices } from '../KnownDevices/selectors';
import { deviceForgotten, deviceRemembered, deviceRenamed } from '../KnownDevices/slice';
import { selectAreKnownDevicesLoading, selectStorageProblems } from '../Storage/selectors';
import VERSION_1_ITEMS from './fixtures/version1.json';
import { READ_RETRY_DELAY_MS, SLOW_READ_THRESHOLD_MS } from './SliceStorage';

const DEVICES_KEY = 'coilwatch.knownDevices';
const SETTINGS_KEY = 'coilwatch.appSettings';
const STORED_DEVICES = JSON.parse(VERSION_1_ITEMS[DEVICES_KEY]).devices;
const [RENAMED_DEVICE, UNNAMED_DEVICE] = STORED_DEVICES;
const STORED_NAMES = [RENAMED_DEVICE.displayName, UNNAMED_DEVICE.displayName];

const rememberNewDevice = () =>
  deviceRemembered({
    id: 'new-id',
    advertisedName: 'New monitor',
    serial: '30001',
    firmware: '2.1.0',
    lastConnectedAt: '2027-01-05T10:00:00.000Z',
  });

async function launchStore(storage) {
  const store = createAppStore(storage);
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

async function dispatchAndWait(store, action) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
}

const getNames = store => selectKnownDevices(store.getState()).map(device => device.displayName);
const getProblem = store =>
  selectStorageProblems(store.getState()).find(({ key }) => key === 'knownDevices')?.cause;
const readItems = storage => Object.fromEntries(storage.items);
const readStoredNames = storage =>
  JSON.parse(storage.items.get(DEVICES_KEY)).devices.map(device => device.displayName);

let storage;

beforeEach(() => {
  jest.useFakeTimers();
  storage = new FakeKeyValueStorage({ items: VERSION_1_ITEMS });
});

afterEach(() => jest.clearAllTimers());

describe('data stored by version 1', () => {
  test('yields every field of every remembered monitor', async () => {
    const store = await launchStore(storage);

    expect(selectKnownDevices(store.getState())).toEqual(STORED_DEVICES);
  });

  test('yields the app settings', async () => {
    const state = (await launchStore(storage)).getState();

    expect([selectTempUnit(state), selectGraphWindowMin(state)]).toEqual(['F', 15]);
  });

  test('causes no storage problem', async () => {
    const store = await launchStore(storage);
    await jest.advanceTimersByTimeAsync(SLOW_READ_THRESHOLD_MS);

    expect(selectStorageProblems(store.getState())).toEqual([]);
  });
});

describe('writing', () => {
  test('a launch without a change writes nothing', async () => {
    const setItem = jest.spyOn(storage, 'setItem');
    const store = await launchStore(storage);

    await dispatchAndWait(store, bluetoothStatusChanged('ready'));

    expect(setItem).not.toHaveBeenCalled();
  });

  test('stores only the remembered monitors and the app settings', async () => {
    const emptyStorage = new FakeKeyValueStorage();
    const store = await launchStore(emptyStorage);

    await dispatchAndWait(store, rememberNewDevice());
    await dispatchAndWait(store, tempUnitChanged('F'));

    expect(Array.from(emptyStorage.items, ([key, text]) => [key, JSON.parse(text)])).toEqual([
      [DEVICES_KEY, { version: 1, devices: selectKnownDevices(store.getState()) }],
      [SETTINGS_KEY, { version: 1, graphWindowMin: 5, tempUnit: 'F' }],
    ]);
  });

  test.each([
    [
      'Rename',
      deviceRenamed({ id: UNNAMED_DEVICE.id, displayName: 'T9' }),
      [STORED_NAMES[0], 'T9'],
    ],
    ['Forget', deviceForgotten(RENAMED_DEVICE.id), [STORED_NAMES[1]]],
  ])('%s reaches storage while timers are paused', async (_name, action, expectedNames) => {
    const store = await launchStore(storage);

    store.dispatch(action);
    jest.clearAllTimers();
    await jest.advanceTimersByTimeAsync(0);

    expect(readStoredNames(storage)).toEqual(expectedNames);
  });

  test('a change is present after a restart', async () => {
    await dispatchAndWait(await launchStore(storage), rememberNewDevice());

    expect(getNames(await launchStore(storage))).toEqual(['New monitor', ...STORED_NAMES]);
  });

  test('a failed write is reported', async () => {
    const store = await launchStore(storage);
    storage.failsWrites = true;

    await dispatchAndWait(store, rememberNewDevice());

    expect(getProblem(store)).toBe('writeFailed');
  });

  test('the next write stores the change that failed and clears the report', async () => {
    const store = await launchStore(storage);
    storage.failsWrites = true;
    await dispatchAndWait(store, rememberNewDevice());
    storage.failsWrites = false;

    await dispatchAndWait(store, deviceForgotten(UNNAMED_DEVICE.id));

    expect(readStoredNames(storage)).toEqual(['New monitor', STORED_NAMES[0]]);
    expect(getProblem(store)).toBeUndefined();
  });
});

describe('a slow read', () => {
  const READ_DELAY_MS = 20_000;
  let store;

  beforeEach(async () => {
    storage.readDelayMs = READ_DELAY_MS;
    store = await launchStore(storage);
  });

  test('shows the monitors as loading until it finishes', async () => {
    await jest.advanceTimersByTimeAsync(READ_DELAY_MS - 1);
    expect(selectAreKnownDevicesLoading(store.getState())).toBe(true);

    await jest.advanceTimersByTimeAsync(1);
    expect(selectAreKnownDevicesLoading(store.getState())).toBe(false);
  });

  test('is reported from the threshold until it finishes', async () => {
    await jest.advanceTimersByTimeAsync(SLOW_READ_THRESHOLD_MS);
    expect(getProblem(store)).toBe('slowRead');

    await jest.advanceTimersByTimeAsync(READ_DELAY_MS);
    expect(getProblem(store)).toBeUndefined();
  });

  test('blocks every write', async () => {
    store.dispatch(rememberNewDevice());
    store.dispatch(tempUnitChanged('C'));
    await jest.advanceTimersByTimeAsync(READ_DELAY_MS - 1);

    expect(readItems(storage)).toEqual(VERSION_1_ITEMS);
  });

  test('is merged with a monitor that was remembered and renamed meanwhile', async () => {
    store.dispatch(rememberNewDevice());
    store.dispatch(deviceRenamed({ id: 'new-id', displayName: 'Bay 2' }));
    await jest.advanceTimersByTimeAsync(READ_DELAY_MS);

    expect(readStoredNames(storage)).toEqual(['Bay 2', ...STORED_NAMES]);
  });

  test('keeps the custom name of a stored monitor that was connected meanwhile', async () => {
    const { id, advertisedName, serial, firmware } = RENAMED_DEVICE;
    const lastConnectedAt = '2027-01-05T10:00:00.000Z';
    store.dispatch(deviceRemembered({ id, advertisedName, serial, firmware, lastConnectedAt }));
    await jest.advanceTimersByTimeAsync(READ_DELAY_MS);

    expect(selectKnownDevices(store.getState())).toEqual([
      { ...RENAMED_DEVICE, lastConnectedAt },
      UNNAMED_DEVICE,
    ]);
  });

  test('does not restore a monitor that was forgotten meanwhile', async () => {
    store.dispatch(deviceForgotten(RENAMED_DEVICE.id));
    await jest.advanceTimersByTimeAsync(READ_DELAY_MS);

    expect(readStoredNames(storage)).toEqual([STORED_NAMES[1]]);
  });

  test('is merged with a setting that was changed meanwhile', async () => {
    store.dispatch(graphWindowChanged(60));
    await jest.advanceTimersByTimeAsync(READ_DELAY_MS);

    expect(JSON.parse(storage.items.get(SETTINGS_KEY))).toEqual({
      version: 1,
      graphWindowMin: 60,
      tempUnit: 'F',
    });
  });
});

describe('a failed read', () => {
  let store;

  beforeEach(async () => {
    storage.failsReads = true;
    store = await launchStore(storage);
  });

  test('is reported and ends the loading state', () => {
    expect(getProblem(store)).toBe('readFailed');
    expect(selectAreKnownDevicesLoading(store.getState())).toBe(false);
  });

  test('keeps changes in memory only', async () => {
    store.dispatch(rememberNewDevice());
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getNames(store)).toEqual(['New monitor']);
    expect(readItems(storage)).toEqual(VERSION_1_ITEMS);
  });

  test('is repeated, and merged with the changes once it succeeds', async () => {
    store.dispatch(rememberNewDevice());
    storage.failsReads = false;
    await jest.advanceTimersByTimeAsync(READ_RETRY_DELAY_MS);

    expect(readStoredNames(storage)).toEqual(['New monitor', ...STORED_NAMES]);
    expect(getProblem(store)).toBeUndefined();
  });
});

describe.each([
  ['truncated JSON', VERSION_1_ITEMS[DEVICES_KEY].slice(0, 200)],
  ['an empty string', ''],
  ['null', 'null'],
  ['no version', JSON.stringify({ devices: STORED_DEVICES })],
  ['a missing field', JSON.stringify({ version: 1, devices: [{ id: 'A' }] })],
  [
    'an invalid date',
    JSON.stringify({ version: 1, devices: [{ ...RENAMED_DEVICE, createdAt: 'yesterday' }] }),
  ],
])('a corrupt value (%s)', (_description, corruptText) => {
  let store;

  beforeEach(async () => {
    storage.items.set(DEVICES_KEY, corruptText);
    store = await launchStore(storage);
  });

  test('is reported and left as it is', () => {
    expect(getProblem(store)).toBe('corrupt');
    expect(storage.items.get(DEVICES_KEY)).toBe(corruptText);
  });

  test('is moved to a backup key when a monitor is remembered', async () => {
    await dispatchAndWait(store, rememberNewDevice());

    expect(storage.items.get(`${DEVICES_KEY}.corrupt.${Date.now()}`)).toBe(corruptText);
    expect(getNames(await launchStore(storage))).toEqual(['New monitor']);
  });
});

describe('corrupt remembered monitors', () => {
  beforeEach(() => storage.items.set(DEVICES_KEY, '{first'));

  test('do not affect the app settings', async () => {
    expect(selectTempUnit((await launchStore(storage)).getState())).toBe('F');
  });

  test('are not replaced if the backup fails', async () => {
    const store = await launchStore(storage);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('The disk is full.'));

    await dispatchAndWait(store, rememberNewDevice());

    expect(storage.items.get(DEVICES_KEY)).toBe('{first');
  });

  test('do not replace the backup of an earlier corrupt value', async () => {
    await dispatchAndWait(await launchStore(storage), rememberNewDevice());
    await jest.advanceTimersByTimeAsync(1_000);
    storage.items.set(DEVICES_KEY, '{second');

    await dispatchAndWait(await launchStore(storage), rememberNewDevice());

    expect([...storage.items.values()]).toEqual(expect.arrayContaining(['{first', '{second']));
  });
});

describe('a newer version', () => {
  const NEWER_TEXT = JSON.stringify({ version: 2, monitors: [] });
  let store;

  beforeEach(async () => {
    storage.items.set(DEVICES_KEY, NEWER_TEXT);
    store = await launchStore(storage);
  });

  test('is reported', () => {
    expect(getProblem(store)).toBe('newerVersion');
  });

  test('keeps changes in memory only', async () => {
    await dispatchAndWait(store, rememberNewDevice());

    expect(getNames(store)).toEqual(['New monitor']);
    expect(storage.items.get(DEVICES_KEY)).toBe(NEWER_TEXT);
  });
});
