import type { Page } from '@playwright/test';

import type { FakeServicesOptions } from '../../dev/FakeServices';
import { DEFAULT_CONFIG } from '../../dev/FakeTransport/defaultConfig';
import { test, type AppDriver } from '../harness';

const MINUTE_MS = 60_000;

function createNames(channels: string[]) {
  return { ...DEFAULT_CONFIG.names, channels };
}

const TYPICAL_MONITOR: FakeServicesOptions = {
  monitors: [
    {
      hasPeriodicOpenFault: true,
      config: {
        names: createNames([
          'Winding A',
          'Winding B',
          'Winding C',
          'Core',
          'Lead exit',
          'Air outlet',
          'Ch 7',
          'Ch 8',
        ]),
      },
    },
  ],
};

/** Eight channels, the longest names, negative readings in °F and thresholds close together. */
const EXTREME_MONITOR: FakeServicesOptions = {
  storage: {
    items: { 'coilwatch.appSettings': '{"version":1,"graphWindowMin":15,"tempUnit":"F"}' },
  },
  monitors: [
    {
      fixedTemperaturesC: { 7: -28.5, 8: null },
      config: {
        thermocouples: { tcType: 'K', channelsEnabled: Array(8).fill(true) },
        thresholds: { ...DEFAULT_CONFIG.thresholds, tripC: 86.3, alarmC: 82.1, fanOnC: 75.2 },
        names: createNames([
          'Winding A center',
          'WWWWWWWWWWWWWWWW',
          'Winding C bottom',
          'Core upper clamp',
          'LV lead exit top',
          'Air outlet north',
          'Outdoor ambient.',
          'Spare sensor 8-B',
        ]),
      },
    },
  ],
};

async function startStreaming(app: AppDriver, options: FakeServicesOptions, durationMs: number) {
  await app.launch(options);
  await app.scanAndConnect();
  // No screen renders frames here, which makes a long wait fast.
  await app.openTab('Device Info');
  await app.advanceTime(durationMs);
}

function selectWindow(app: AppDriver, page: Page, name: string) {
  return app.pressElement(page.getByRole('radio', { name, exact: true }));
}

function placeCursor(app: AppDriver, page: Page) {
  return app.pressElement(page.getByRole('img', { name: /^Graph of/ }));
}

test('Graphs', async ({ app, page, captureScreen }) => {
  await startStreaming(app, TYPICAL_MONITOR, 5.5 * MINUTE_MS);
  await app.openTab('Graphs');
  await captureScreen('graphs');
  await app.pressElement(page.getByRole('checkbox', { name: /^Heater/ }));
  await placeCursor(app, page);
  await captureScreen('graphs-cursor');
});

test('Graphs with a full hour', async ({ app, page, captureScreen }) => {
  await startStreaming(app, TYPICAL_MONITOR, 61 * MINUTE_MS);
  await app.openTab('Graphs');
  await selectWindow(app, page, '60 min');
  await captureScreen('graphs-hour');
});

test('Graphs with extreme content', async ({ app, captureScreen }) => {
  await startStreaming(app, EXTREME_MONITOR, 12 * MINUTE_MS);
  await app.evaluateFakes(({ monitors }) => monitors[0].setChannelFault(5, 'badConnection'));
  await app.advanceTime(MINUTE_MS);
  await app.openTab('Graphs');
  await captureScreen('graphs-extreme', { isFullLength: true });
  await app.openTab('Dashboard');
  await app.pressButton(/^Ch 7/);
  await captureScreen('channel-graph-negative');
  await app.pressButton('Back');
  await app.pressButton(/^Ch 5 LV lead exit top:/);
  await captureScreen('channel-graph-fault');
});

test('Graphs around outages', async ({ app, captureScreen }) => {
  const setStalled = (isStalled: boolean) =>
    app.evaluateFakes(({ monitors }, value) => {
      monitors[0].flags.hasStalledFrames = value;
    }, isStalled);
  await startStreaming(app, TYPICAL_MONITOR, 3 * MINUTE_MS);
  await app.openTab('Graphs');
  for (const streamingMs of [1_000, 30_000]) {
    await setStalled(true);
    await app.advanceTime(40_000);
    await setStalled(false);
    await app.advanceTime(streamingMs);
  }
  await app.evaluateFakes(({ monitors }) => monitors[0].powerOff());
  await app.advanceTime(14_000);
  await captureScreen('graphs-stale');
  await app.openTab('Dashboard');
  await app.pressButton(/^Ch 2 Winding B:/);
  await captureScreen('channel-graph-stale');
});

test('Graphs before two samples', async ({ app, captureScreen }) => {
  await app.launch({ monitors: [{ flags: { hasStalledFrames: true } }] });
  await app.scanAndConnect();
  await app.openTab('Graphs');
  await captureScreen('graphs-empty');
  await app.advanceTime(10_000);
  await app.openTab('Dashboard');
  await app.pressButton(/^Ch 1/);
  await captureScreen('channel-graph-empty');
});

test('Channel Graph in Demo', async ({ app, page, captureScreen }) => {
  await app.launch();
  await app.startDemo();
  await app.advanceTime(3 * MINUTE_MS);
  await captureScreen('dashboard-sparklines');
  await app.pressButton(/^Ch 3/);
  await selectWindow(app, page, '1 min');
  await captureScreen('channel-graph');
  await placeCursor(app, page);
  await captureScreen('channel-graph-cursor');
});
