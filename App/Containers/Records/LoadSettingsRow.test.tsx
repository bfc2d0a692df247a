import { screen } from '@testing-library/react-native';

import { DEFAULT_CONFIG } from '../../../dev/FakeTransport';
import { advanceTime, openTab, pressButton, pressElement, runAction } from '../../../dev/testing';
import {
  chooseSettingsFile,
  getCheckbox,
  renderConnectedApp,
  saveSection,
  saveTripUnconfirmed,
  toggleCheckbox,
} from '../../../dev/testing/records/recordActions';
import { editSettingsFile, VERSION_1_TEXT } from '../../../dev/testing/records/settingsFileSamples';
import { tempUnitChanged } from '../../Stores/AppSettings/slice';
import { selectDirtySections } from '../../Stores/Drafts/selectors';

let app;

beforeEach(async () => {
  app = await renderConnectedApp();
  await openTab('Device Info');
});

describe('a valid file', () => {
  beforeEach(() => chooseSettingsFile(app, VERSION_1_TEXT));

  it('shows its origin and the differences by section', () => {
    expect(
      screen.getByText(/^From Substation 4 · T2 · SIM8-20399\sSaved 1\d Mar 2026/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Thresholds, 7 differences' })).toBeChecked();
    expect(screen.getByLabelText('Trip: from 110 °C to 130 °C')).toBeOnTheScreen();
  });

  it('shows the differences in the app’s unit', async () => {
    await runAction(() => app.store.dispatch(tempUnitChanged('F')));

    expect(screen.getByLabelText('Trip: from 230 °F to 266 °F')).toBeOnTheScreen();
  });

  it('opens Configuration with the forms filled, and writes nothing', async () => {
    await pressButton('Load into forms');
    await pressButton(/^Thresholds, unsaved changes/);

    expect(screen.getByLabelText('Trip')).toHaveDisplayValue('130');
    expect(app.monitor.config).toEqual(DEFAULT_CONFIG);
  });

  it('fills only the chosen sections', async () => {
    await toggleCheckbox('Thresholds');
    await toggleCheckbox('Names');
    await pressButton('Load into forms');

    expect(selectDirtySections(app.store.getState())).toEqual([
      'thermocouples',
      'outputs',
      'fansHeater',
      'modbus',
    ]);
  });

  it('keeps the monitor’s Modbus address', async () => {
    await pressButton('Load into forms');
    await pressButton(/^Modbus,/);
    await pressButton('Save Modbus');

    expect(app.monitor.config.modbus).toEqual({
      address: 1,
      baud: 9600,
      parity: 'none',
      stopBits: 2,
    });
  });

  it('loads the Modbus address when the user opts in', async () => {
    await toggleCheckbox('Modbus address');
    await pressButton('Load into forms');
    await pressButton(/^Modbus,/);

    expect(screen.getByLabelText('Modbus address')).toHaveDisplayValue('17');
  });

  it('forgets the opt-in for the next file', async () => {
    await toggleCheckbox('Modbus address');
    await pressButton('Cancel');
    await chooseSettingsFile(app, VERSION_1_TEXT);

    expect(getCheckbox('Modbus address')).not.toBeChecked();
  });

  it('changes nothing when the user cancels', async () => {
    await pressButton('Cancel');

    expect(selectDirtySections(app.store.getState())).toEqual([]);
  });
});

it('previews a file that an editor re-saved with a byte order mark and CRLF', async () => {
  await chooseSettingsFile(app, `\uFEFF${VERSION_1_TEXT.replaceAll('\n', '\r\n')}`);

  expect(screen.getByLabelText('Trip: from 110 °C to 130 °C')).toBeOnTheScreen();
});

it('previews a file of exactly 64 KB', async () => {
  await chooseSettingsFile(app, editSettingsFile({ 'monitor.name': 'T2' }).padEnd(64 * 1024));

  expect(screen.getByText('Load these settings?')).toBeOnTheScreen();
});

it('compares with a change that another client made during the session', async () => {
  app.monitor.setSection('thresholds', { ...DEFAULT_CONFIG.thresholds, tripC: 150 });
  await chooseSettingsFile(app, VERSION_1_TEXT);

  expect(screen.getByLabelText('Trip: from 150 °C to 130 °C')).toBeOnTheScreen();
});

it('gives the order of saves when an output needs a channel that is disabled now', async () => {
  await chooseSettingsFile(
    app,
    editSettingsFile({ 'settings.outputs.analogOut.sourceChannel': 7 }),
  );

  expect(screen.getByText(/^Save Thermocouples before Outputs/)).toBeOnTheScreen();
});

it('gives steps that reach the file’s settings when two sections block each other', async () => {
  const { outputs } = DEFAULT_CONFIG;
  app.monitor.setSection('outputs', {
    ...outputs,
    analogOut: { ...outputs.analogOut, sourceChannel: 6 },
  });
  const text = editSettingsFile({
    'settings.thermocouples.channelsEnabled.5': false,
    'settings.outputs.analogOut.sourceChannel': 7,
  });
  await chooseSettingsFile(app, text);
  expect(screen.getByText(/Switch Channel 6 back on and save Thermocouples/)).toBeOnTheScreen();

  await pressButton('Load into forms');
  await pressButton(/^Thermocouples,/);
  await pressButton(/^Outputs,/);
  await pressElement(screen.getByRole('switch', { name: 'Enable Ch 6' }));
  await saveSection('Thermocouples');
  await saveSection('Outputs');
  await pressElement(screen.getByRole('switch', { name: 'Enable Ch 6' }));
  await saveSection('Thermocouples');

  const { settings } = JSON.parse(text);
  expect(app.monitor.config).toMatchObject({
    thermocouples: settings.thermocouples,
    outputs: settings.outputs,
  });
});

it('says so when the file has no differences', async () => {
  await chooseSettingsFile(app, editSettingsFile({ settings: DEFAULT_CONFIG }));

  expect(screen.getByText('No differences')).toBeOnTheScreen();
});

it('shows nothing when the user closes the picker', async () => {
  await pressButton('Load settings from a file');

  expect(screen.queryByRole('button', { name: /^(OK|Cancel)$/ })).not.toBeOnTheScreen();
});

describe('a bad file', () => {
  it.each([
    ['a wrong file', 'Timestamp,Ch 1', 'This is not a Coilwatch settings file'],
    ['an empty file', '', 'The file is empty'],
    ['a truncated file', VERSION_1_TEXT.slice(0, 500), 'The file is not valid JSON'],
    [
      'a newer version',
      editSettingsFile({ version: 2 }),
      /format version 2; this app reads version 1/,
    ],
    ['a file over 64 KB', ' '.repeat(64 * 1024 + 1), 'The file is larger than 64 KB'],
    [
      'a value out of range',
      editSettingsFile({ 'settings.thresholds.tripC': 300 }),
      'Trip must be from −40 to 250 °C',
    ],
  ])('names the cause and changes nothing: %s', async (_description, text, message) => {
    await chooseSettingsFile(app, text);
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressButton('OK');
    expect(selectDirtySections(app.store.getState())).toEqual([]);
  });

  it('quotes the offending key and value', async () => {
    await chooseSettingsFile(app, editSettingsFile({ 'settings.thresholds.tripC': 300 }));

    expect(screen.getByText('settings.thresholds.tripC: 300')).toBeOnTheScreen();
  });

  it('counts the problems that it does not list', async () => {
    await chooseSettingsFile(
      app,
      editSettingsFile({ 'settings.thresholds': {}, 'settings.modbus': {} }),
    );

    expect(screen.getByText('And 4 more problems')).toBeOnTheScreen();
  });

  it('says so when the phone cannot read it', async () => {
    app.fakes.documentPicker.failsReads = true;
    await chooseSettingsFile(app, VERSION_1_TEXT);

    expect(screen.getByText('The file could not be read')).toBeOnTheScreen();
  });
});

describe('while a save is unconfirmed', () => {
  beforeEach(() => saveTripUnconfirmed(app.monitor, '105'));

  it('does not load a file', async () => {
    await chooseSettingsFile(app, VERSION_1_TEXT);

    expect(screen.getByRole('button', { name: 'Load into forms' })).toBeDisabled();
  });

  it('does not claim that a file equals the monitor', async () => {
    const file = { ...JSON.parse(VERSION_1_TEXT), settings: DEFAULT_CONFIG };
    await chooseSettingsFile(app, JSON.stringify(file));

    expect(screen.getByText('Reconnect first')).toBeOnTheScreen();
    expect(screen.queryByText('No differences')).toBeNull();
  });
});

describe('a preview that is ready while another sheet is open', () => {
  beforeEach(async () => {
    app.monitor.failOperation({ operation: 'readConfig', errorCode: 'timeout' });
    await chooseSettingsFile(app, VERSION_1_TEXT);
    await pressButton('Forget');
    await advanceTime(11_000);
  });

  it('waits', () => {
    expect(screen.queryByText('Load these settings?')).toBeNull();
  });

  it('opens when that sheet has closed', async () => {
    await pressButton('Cancel');

    expect(screen.getByText('Load these settings?')).toBeOnTheScreen();
  });
});
