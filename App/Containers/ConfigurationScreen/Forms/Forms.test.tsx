import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, enterText, pressButton } from '../../../../dev/testing';
import {
  chooseOption,
  openSection,
  toggleSection,
  toggleSwitch,
} from '../../../../dev/testing/config/configurationActions';
import { createChannelOver, createConfig } from '../../../../dev/testing/config/createConfig';
import { FRAME_INTERVAL_MS, STALE_TIMEOUT_MS } from '../../../Models/LiveFrame';

async function openAllSections(options) {
  await openSection('Thresholds', options);
  for (const title of ['Thermocouples', 'Outputs', 'Fans & Heater', 'Modbus', 'Names']) {
    await toggleSection(title);
  }
}

describe('Thresholds', () => {
  it('says that the heater switches off above its set point', async () => {
    await openSection('Thresholds');
    expect(screen.getByText('On at 5, off at 8 °C')).toBeOnTheScreen();
  });

  it('reports excess precision', async () => {
    await openSection('Thresholds');
    await enterText('Alarm', '90.55');
    expect(screen.getByText('Alarm can have only one decimal place')).toBeOnTheScreen();
  });
});

describe('Thermocouples', () => {
  it('shows each channel’s live reading or fault', async () => {
    const { monitor } = await openSection('Thermocouples');
    monitor.setChannelFault(3, 'shorted');
    await advanceTime(FRAME_INTERVAL_MS);

    expect(screen.getByRole('switch', { name: 'Enable Ch 2' })).toHaveTextContent(/83.5 °C/);
    expect(screen.getByRole('switch', { name: 'Enable Ch 3' })).toHaveTextContent(/Shorted/);
  });

  it('saves a new type after confirmation', async () => {
    const { monitor } = await openSection('Thermocouples');
    await chooseOption('Thermocouple type J');
    await pressButton('Save Thermocouples');
    await pressButton('Save anyway');
    expect(monitor.config.thermocouples.tcType).toBe('J');
  });

  it('enables a channel', async () => {
    const { monitor } = await openSection('Thermocouples');
    await toggleSwitch('Enable Ch 7');
    await pressButton('Save Thermocouples');
    expect(monitor.config.thermocouples.channelsEnabled[6]).toBe(true);
  });

  it('judges a channel by the saved outputs, not by their draft', async () => {
    await openSection('Outputs', {
      config: createConfig({ 'outputs.spareOutputs.0': createChannelOver(4, 100) }),
    });
    await chooseOption('Spare 1 source None');
    await toggleSection('Thermocouples');
    await toggleSwitch('Enable Ch 4');
    expect(screen.getByText('Channel 4 feeds Spare 1, so it must stay enabled')).toBeOnTheScreen();
  });
});

describe('Outputs', () => {
  it('saves a spare that follows a channel', async () => {
    const { monitor } = await openSection('Outputs');
    await chooseOption('Spare 2 source Channel over');
    await pressButton(/^Spare 2 channel/);
    await chooseOption('Ch 4');
    await enterText('Spare 2 set point', '100,5');
    await pressButton('Save Outputs');
    expect(monitor.config.outputs.spareOutputs[1]).toEqual(createChannelOver(4, 100.5));
  });

  it('does not offer a disabled channel', async () => {
    await openSection('Outputs');
    await pressButton(/^4–20 mA source/);
    expect(screen.getByRole('radio', { name: 'Ch 7' })).toBeDisabled();
  });

  it('previews the current for the range in the form', async () => {
    await openSection('Outputs');
    await enterText('Temperature at 20 mA', '167');
    expect(screen.getByText('12.00 mA')).toBeOnTheScreen();
  });

  it('has no preview while its source is faulted', async () => {
    const { monitor } = await openSection('Outputs', {
      config: createConfig({ 'outputs.analogOut.sourceChannel': 2 }),
    });
    monitor.setChannelFault(2, 'open');
    await advanceTime(FRAME_INTERVAL_MS);
    expect(screen.getByText('No valid reading')).toBeOnTheScreen();
  });

  it('has no preview while data is stale', async () => {
    const { monitor } = await openSection('Outputs');
    monitor.flags.hasStalledFrames = true;
    await advanceTime(STALE_TIMEOUT_MS);
    expect(screen.getByText('No valid reading')).toBeOnTheScreen();
  });
});

describe('Fans & Heater', () => {
  it('shows the live fan current', async () => {
    await openSection('Fans & Heater');
    expect(screen.getByText('4.8 A')).toBeOnTheScreen();
  });

  it('saves banks, interval and limits', async () => {
    const { monitor } = await openSection('Fans & Heater');
    await chooseOption('Fan banks 1');
    await enterText('Exercise interval', '0');
    await enterText('Heater high limit', '2.5');
    await pressButton('Save Fans & Heater');
    expect(monitor.config.fansHeater).toMatchObject({
      fan: { banks: 1, exerciseHours: 0 },
      heater: { currentFaultHighA: 2.5 },
    });
  });
});

it('summarizes the serial settings in the Modbus form', async () => {
  await openSection('Modbus');
  await chooseOption('Baud rate 9600');
  await chooseOption('Parity None');
  expect(screen.getByText('9600 8N1')).toBeOnTheScreen();
});

describe('Names', () => {
  it('restores the default for a blank name', async () => {
    const { monitor } = await openSection('Names', {
      config: createConfig({ 'names.relays.spare1': 'Horn' }),
    });
    await enterText('Spare 1 name', ' ');
    await pressButton('Save Names');
    expect(monitor.config.names.relays.spare1).toBe('Spare 1');
  });

  it('does not truncate a long name', async () => {
    await openSection('Names');
    await enterText('Channel 1 name', 'Low-voltage winding');
    expect(screen.getByLabelText('Channel 1 name')).toHaveDisplayValue('Low-voltage winding');
    expect(screen.getByText('Channel 1 name has 19 characters; the limit is 16')).toBeOnTheScreen();
  });
});

describe('all sections', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['ios', 'numbers-and-punctuation'],
    ['android', 'numeric'],
  ])('use a keyboard that suits each field on %s', async (platform, signedKeyboard) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await openAllSections();
    const labels = ['Trip', 'Trip deadband', 'Fan low limit', 'Modbus address', 'Channel 2 name'];
    expect(labels.map(label => screen.getByLabelText(label).props.keyboardType)).toEqual([
      signedKeyboard,
      'decimal-pad',
      'decimal-pad',
      'number-pad',
      'ascii-capable',
    ]);
  });

  it('give every control a unique accessibility label', async () => {
    const spareOutputs = [createChannelOver(1, 100), createChannelOver(1, 100)];
    await openAllSections({ config: createConfig({ 'outputs.spareOutputs': spareOutputs }) });
    const labels = screen
      .getAllByLabelText(/./)
      .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
    expect(labels.filter((label, index) => labels.indexOf(label) !== index)).toEqual([]);
  });
});
