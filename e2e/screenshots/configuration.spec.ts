import type { Page } from '@playwright/test';

import type { MonitorOptions } from '../../dev/FakeTransport';
import { test, type AppDriver } from '../harness';

const FULL_LENGTH = { isFullLength: true };

const COMMISSIONED_MONITOR: MonitorOptions = {
  fixedTemperaturesC: { 2: 83.5 },
  config: {
    names: {
      channels: ['Winding A', 'Winding B', 'Winding C', 'Top oil', 'Core', 'Ch 6', 'Ch 7', 'Ch 8'],
      relays: {
        alarm: 'Alarm',
        trip: 'Trip',
        fan1: 'Fan 1',
        fan2: 'Fan 2',
        heater: 'Heater',
        spare1: 'Horn',
        spare2: 'Spare 2',
      },
    },
    outputs: {
      spareOutputs: [
        { source: 'channelOver', channel: 4, setpointC: 100 },
        { source: 'fault', channel: null, setpointC: null },
      ],
      analogOut: { sourceChannel: 'max', minC: 0, maxC: 200 },
    },
  },
};

const LONG_NAME = 'WINDING MAIN HV';

/** The widest values: 16-character names, negative temperatures and tenths. */
const EXTREME_MONITOR: MonitorOptions = {
  fixedTemperaturesC: { 1: -38.5, 2: -12.5, 3: -20.1, 4: -30, 5: -31, 6: -32, 7: -33, 8: -34 },
  config: {
    thresholds: {
      tripC: 249.5,
      tripDb: 19.5,
      alarmC: 200.5,
      alarmDb: 19.5,
      fanOnC: -20.5,
      fanDb: 12.5,
      heaterOnC: -39.5,
      heaterDb: 12.5,
    },
    thermocouples: { tcType: 'T', channelsEnabled: Array(8).fill(true) },
    names: {
      channels: [1, 2, 3, 4, 5, 6, 7, 8].map(channelNumber => `${LONG_NAME}${channelNumber}`),
      relays: {
        alarm: 'CONTROL ROOM ALM',
        trip: 'MAIN BREAKER 52A',
        fan1: 'Fan 1',
        fan2: 'Fan 2',
        heater: 'Heater',
        spare1: 'WARNING BEACON W',
        spare2: 'REMOTE WARNING M',
      },
    },
    outputs: {
      spareOutputs: [
        { source: 'channelOver', channel: 8, setpointC: -10.5 },
        { source: 'trip', channel: null, setpointC: null },
      ],
      analogOut: { sourceChannel: 2, minC: -39.5, maxC: 249.5 },
    },
  },
};

async function openConfiguration(app: AppDriver, monitor = COMMISSIONED_MONITOR): Promise<void> {
  await app.launch({ monitors: [monitor] });
  await app.scanAndConnect();
  await app.openTab('Configuration');
}

function toggleSection(app: AppDriver, title: string): Promise<void> {
  return app.pressButton(new RegExp(`^${title},`));
}

function pressControl(app: AppDriver, page: Page, role: 'radio' | 'switch', name: string) {
  return app.pressElement(page.getByRole(role, { name, exact: true }));
}

async function editAlarm(app: AppDriver): Promise<void> {
  await openConfiguration(app);
  await toggleSection(app, 'Thresholds');
  await app.enterText('Alarm', '90');
}

const SECTIONS = {
  thresholds: 'Thresholds',
  thermocouples: 'Thermocouples',
  outputs: 'Outputs',
  'fans-heater': 'Fans & Heater',
  modbus: 'Modbus',
  names: 'Names',
};

test('configuration: collapsed', async ({ app, captureScreen }) => {
  await editAlarm(app);
  await toggleSection(app, 'Thresholds');
  await captureScreen('configuration');
});

for (const [name, title] of Object.entries(SECTIONS)) {
  test(`configuration: ${title}`, async ({ app, captureScreen }) => {
    await openConfiguration(app);
    await app.evaluateFakes(({ monitors }) => monitors[0].setChannelFault(3, 'open'));
    await app.advanceTime(2_000);
    await toggleSection(app, title);
    await captureScreen(`configuration-${name}`, FULL_LENGTH);
  });
}

test('configuration: widest values', async ({ app, captureScreen }) => {
  await openConfiguration(app, EXTREME_MONITOR);
  for (const name of ['thresholds', 'thermocouples', 'outputs', 'names'] as const) {
    await toggleSection(app, SECTIONS[name]);
    await captureScreen(`configuration-widest-${name}`, FULL_LENGTH);
    await toggleSection(app, SECTIONS[name]);
  }
});

test('configuration: Fahrenheit', async ({ app, page, captureScreen }) => {
  await app.launch({ monitors: [COMMISSIONED_MONITOR] });
  await app.pressButton('App settings');
  await app.pressElement(page.getByRole('radio', { name: /°F/ }));
  await app.pressButton('Back');
  await app.scanAndConnect();
  await app.openTab('Configuration');
  await toggleSection(app, 'Thresholds');
  await app.enterText('Alarm', '200.2');
  await app.enterText('Heater on', '-5');
  await captureScreen('configuration-fahrenheit', FULL_LENGTH);
});

test('configuration: invalid threshold', async ({ app, captureScreen }) => {
  await editAlarm(app);
  await app.enterText('Trip', '85');
  await captureScreen('configuration-invalid', FULL_LENGTH);
});

test('configuration: invalid channels, outputs and names', async ({ app, page, captureScreen }) => {
  await openConfiguration(app);
  await toggleSection(app, 'Thermocouples');
  await pressControl(app, page, 'switch', 'Enable Ch 4 Top oil');
  await pressControl(app, page, 'switch', 'Enable Ch 7');
  await captureScreen('configuration-invalid-thermocouples', FULL_LENGTH);
  await toggleSection(app, 'Thermocouples');

  await toggleSection(app, 'Outputs');
  await pressControl(app, page, 'radio', 'Spare 2 source Channel over');
  await app.enterText('Temperature at 20 mA', '5');
  await captureScreen('configuration-invalid-outputs', FULL_LENGTH);
  await toggleSection(app, 'Outputs');

  await toggleSection(app, 'Names');
  await app.enterText('Channel 1 name', 'Enroulement côté');
  await app.enterText('Channel 2 name', 'Low-voltage winding B');
  await app.enterText('Channel 3 name', 'LV winding C');
  await captureScreen('configuration-invalid-names', FULL_LENGTH);
});

test('configuration: channel list', async ({ app, captureScreen }) => {
  await openConfiguration(app);
  await toggleSection(app, 'Outputs');
  await app.pressButton(/^4–20 mA source/);
  await captureScreen('configuration-channel-list');
});

test('configuration: confirm a trip', async ({ app, captureScreen }) => {
  await editAlarm(app);
  await app.enterText('Alarm', '76');
  await app.enterText('Trip', '82');
  await app.pressButton('Save Thresholds');
  await captureScreen('configuration-confirm-trip');
});

test('configuration: confirm again', async ({ app, captureScreen }) => {
  await editAlarm(app);
  await app.enterText('Alarm', '80');
  await app.enterText('Trip', '88');
  await app.pressButton('Save Thresholds');
  await captureScreen('configuration-confirm-relay');
  await app.evaluateFakes(({ monitors }) => monitors[0].setChannelTemperature(2, 89));
  await app.advanceTime(2_000);
  await app.pressButton('Save anyway');
  await app.waitForReaction();
  await captureScreen('configuration-confirm-again');
});

test('configuration: confirm a thermocouple type', async ({ app, page, captureScreen }) => {
  await openConfiguration(app);
  await toggleSection(app, 'Thermocouples');
  await pressControl(app, page, 'radio', 'Thermocouple type J');
  await app.pressButton('Save Thermocouples');
  await captureScreen('configuration-confirm-type');
});

test('configuration: confirm with stale data', async ({ app, captureScreen }) => {
  await editAlarm(app);
  await app.evaluateFakes(({ monitors }) => (monitors[0].flags.hasStalledFrames = true));
  await app.advanceTime(12_000);
  await app.pressButton('Save Thresholds');
  await captureScreen('configuration-confirm-stale');
});

test('configuration: verified', async ({ app, captureScreen }) => {
  await editAlarm(app);
  await app.pressButton('Save Thresholds');
  await captureScreen('configuration-verified', FULL_LENGTH);
});

test('configuration: conflict', async ({ app, captureScreen }) => {
  await editAlarm(app);
  await app.evaluateFakes(({ monitors: [monitor] }) =>
    monitor.setSection('thresholds', { ...monitor.config.thresholds, tripC: 120, fanOnC: 65 }),
  );
  await app.pressButton('Save Thresholds');
  await app.advanceTime(2_000);
  await captureScreen('configuration-conflict', FULL_LENGTH);
});

test('configuration: mismatch', async ({ app, captureScreen }) => {
  await editAlarm(app);
  await app.evaluateFakes(({ monitors }) => (monitors[0].flags.hasReadBackMismatch = true));
  await app.pressButton('Save Thresholds');
  await captureScreen('configuration-mismatch', FULL_LENGTH);
});

test('configuration: pairing required', async ({ app, captureScreen }) => {
  await editAlarm(app);
  await app.evaluateFakes(
    ({ monitors }) => (monitors[0].flags.pairingError = 'authenticationRequired'),
  );
  await app.pressButton('Save Thresholds');
  await captureScreen('configuration-rejected', FULL_LENGTH);
});

test('configuration: unconfirmed', async ({ app, captureScreen }) => {
  await editAlarm(app);
  await app.evaluateFakes(({ monitors }) =>
    monitors[0].failOperation({ operation: 'writeBlock', errorCode: 'timeout' }),
  );
  await app.pressButton('Save Thresholds');
  await captureScreen('configuration-saving', FULL_LENGTH);
  await app.evaluateFakes(({ monitors }) => monitors[0].powerOff());
  await captureScreen('configuration-unconfirmed', FULL_LENGTH);
  await app.openTab('Dashboard');
  await captureScreen('configuration-leave-unconfirmed');
  await app.pressButton('Stay');
  await app.evaluateFakes(({ monitors }) => monitors[0].powerOn());
  await app.advanceTime(20_000);
  await captureScreen('configuration-not-applied', FULL_LENGTH);
});

test('configuration: disconnected', async ({ app, captureScreen }) => {
  await openConfiguration(app);
  await toggleSection(app, 'Thermocouples');
  await toggleSection(app, 'Outputs');
  await app.evaluateFakes(({ monitors }) => monitors[0].powerOff());
  await app.advanceTime(110_000);
  await captureScreen('configuration-disconnected', FULL_LENGTH);
});

test('configuration: leave prompt', async ({ app, captureScreen }) => {
  await editAlarm(app);
  await app.openTab('Dashboard');
  await captureScreen('configuration-leave');
});
