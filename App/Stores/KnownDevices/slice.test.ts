import { selectKnownDevices } from './selectors';
import { deviceForgotten, deviceRemembered, deviceRenamed, knownDevicesReducer } from './slice';

const FIRST_CONNECTION = {
  id: 'A',
  advertisedName: 'SIM8-1',
  serial: '1',
  firmware: '2.0.0',
  lastConnectedAt: '2027-01-01T08:00:00.000Z',
};
const LATER_TIME = '2027-01-02T08:00:00.000Z';

const rememberDevice = (changes = {}) => deviceRemembered({ ...FIRST_CONNECTION, ...changes });
const renameDevice = displayName => deviceRenamed({ id: 'A', displayName });

function listDevices(...actions) {
  return selectKnownDevices({ knownDevices: actions.reduce(knownDevicesReducer, undefined) });
}

const listNames = (...actions) => listDevices(...actions).map(device => device.displayName);

test('a new monitor has its advertised name and its connection time', () => {
  expect(listDevices(rememberDevice())).toEqual([
    { ...FIRST_CONNECTION, displayName: 'SIM8-1', createdAt: FIRST_CONNECTION.lastConnectedAt },
  ]);
});

test('another connection updates the time and firmware, and keeps the creation time', () => {
  const changes = { firmware: '2.1.0', lastConnectedAt: LATER_TIME };

  expect(listDevices(rememberDevice(), rememberDevice(changes))).toMatchObject([
    { ...changes, createdAt: FIRST_CONNECTION.lastConnectedAt },
  ]);
});

test('the most recently connected monitor is first', () => {
  const rememberOther = rememberDevice({ id: 'B', serial: '2', advertisedName: 'SIM8-2' });

  expect(listNames(rememberDevice(), rememberOther)).toEqual(['SIM8-2', 'SIM8-1']);
  expect(listNames(rememberDevice(), rememberOther, rememberDevice())).toEqual([
    'SIM8-1',
    'SIM8-2',
  ]);
});

test('another connection keeps a custom name', () => {
  expect(
    listNames(rememberDevice(), renameDevice('T2'), rememberDevice({ advertisedName: 'New' })),
  ).toEqual(['T2']);
});

test('a monitor without a custom name follows its advertised name', () => {
  expect(listNames(rememberDevice(), rememberDevice({ advertisedName: 'New' }))).toEqual(['New']);
});

test('a blank name restores the advertised name', () => {
  expect(listNames(rememberDevice(), renameDevice('T2'), renameDevice('  '))).toEqual(['SIM8-1']);
});

test('the same serial number at another id inherits nothing', () => {
  expect(listNames(rememberDevice(), renameDevice('T2'), rememberDevice({ id: 'B' }))).toEqual([
    'SIM8-1',
    'T2',
  ]);
});

test('Forget deletes the custom name', () => {
  expect(
    listNames(rememberDevice(), renameDevice('T2'), deviceForgotten('A'), rememberDevice()),
  ).toEqual(['SIM8-1']);
});

describe('another serial number at a remembered id', () => {
  const replaceMonitor = [rememberDevice(), renameDevice('T2'), rememberDevice({ serial: '2' })];

  test('is listed once, under its serial number and not under a name of the first monitor', () => {
    expect(listNames(...replaceMonitor)).toEqual(['2']);
  });

  test('does not destroy the custom name of the first monitor', () => {
    expect(listNames(...replaceMonitor, rememberDevice({ advertisedName: '2' }))).toEqual(['T2']);
  });

  test('is forgotten together with the first monitor', () => {
    expect(listNames(...replaceMonitor, deviceForgotten('A'))).toEqual([]);
  });
});
