import { screen } from '@testing-library/react-native';

import { DEFAULT_CONFIG } from '../../../dev/FakeTransport';
import { openTab, pressButton, runAction } from '../../../dev/testing';
import {
  renderConnectedApp,
  saveTripUnconfirmed,
} from '../../../dev/testing/records/recordActions';
import { tempUnitChanged } from '../../Stores/AppSettings/slice';

const SAVE_ROW = 'Save settings to a file';

let app;
let sharedFiles;

beforeEach(async () => {
  app = await renderConnectedApp();
  ({ sharedFiles } = app.fakes.fileSharer);
  await openTab('Device Info');
});

it('shares indented, versioned JSON named after the monitor', async () => {
  await pressButton(SAVE_ROW);

  expect(sharedFiles).toEqual([
    {
      fileName: 'SIM8-20417_settings_20260312-1405.json',
      mimeType: 'application/json',
      text: expect.stringMatching(/^{\n {2}"format": "coilwatch-settings",\n {2}"version": 1,\n/),
    },
  ]);
});

it('writes °C while the app shows °F', async () => {
  await runAction(() => app.store.dispatch(tempUnitChanged('F')));
  await pressButton(SAVE_ROW);

  expect(JSON.parse(sharedFiles[0].text).settings).toEqual(DEFAULT_CONFIG);
});

it('includes a change that another client made during the session', async () => {
  app.monitor.setSection('modbus', { ...DEFAULT_CONFIG.modbus, baud: 9600 });
  await pressButton(SAVE_ROW);

  expect(JSON.parse(sharedFiles[0].text).settings.modbus.baud).toBe(9600);
});

it('says so when the file cannot be written', async () => {
  app.fakes.fileSharer.failsWrites = true;
  await pressButton(SAVE_ROW);

  expect(screen.getByText('Could not save the settings file')).toBeOnTheScreen();
});

it('asks first when the monitor’s settings break a rule', async () => {
  app.monitor.setSection('thresholds', { ...DEFAULT_CONFIG.thresholds, tripC: 90 });
  await pressButton(SAVE_ROW);

  expect(screen.getByText('Trip must be above alarm')).toBeOnTheScreen();
  expect(sharedFiles).toEqual([]);
});

describe('while the link is down after an unconfirmed save', () => {
  beforeEach(async () => {
    await saveTripUnconfirmed(app.monitor, '105');
    await pressButton(SAVE_ROW);
  });

  it('asks first', () => {
    expect(
      screen.getByText(/last read\. The last save of Thresholds is unconfirmed/),
    ).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });

  it('shares the settings last read when the user agrees', async () => {
    await pressButton('Save file');

    expect(JSON.parse(sharedFiles[0].text).settings).toEqual(DEFAULT_CONFIG);
  });
});
