import sortedUniq from 'lodash/sortedUniq';
import times from 'lodash/times';

import { decodeLiveFrame } from '../../App/Protocol/liveFrameCodec';
import { openLink } from '../testing/promiseHelpers';
import { createDemoMonitor, createDemoServices, DEFAULT_CONFIG } from '.';

let monitor, demoTransport, demoControls;

beforeEach(() => {
  jest.useFakeTimers();
  monitor = createDemoMonitor();
  ({ demoTransport, demoControls } = createDemoServices(monitor));
});

/** Element `n` holds the values `n` seconds from now. */
function recordSeconds(secondCount) {
  return times(secondCount, () => {
    const values = monitor.readValues();
    jest.advanceTimersByTime(1_000);
    return values;
  });
}

test('runs no timer until it is connected', () => {
  expect(jest.getTimerCount()).toBe(0);
});

test('six channels stay between 40 and 90 °C', () => {
  const readings = recordSeconds(3_600)
    .flatMap(values => values.channels)
    .filter(channel => channel.tempC !== null);

  expect(new Set(readings.map(channel => channel.index))).toEqual(new Set([1, 2, 3, 4, 5, 6]));
  expect(readings.filter(({ tempC }) => tempC < 40 || tempC > 90)).toEqual([]);
});

test('the fans switch off and on again within one load cycle', () => {
  const states = recordSeconds(180).map(values => values.relays.fan1);

  expect(sortedUniq(states)).toEqual([true, false, true]);
});

test('channel 3 is open for 20 s every 120 s', () => {
  const faults = recordSeconds(300).map(values => values.channels[2].fault);

  const changeTimes = times(300).filter(
    second => faults[second] !== (faults[second - 1] ?? 'none'),
  );
  expect(changeTimes).toEqual([120, 140, 240, 260]);
  expect(faults[120]).toBe('open');
});

test('a notification carries the open fault exactly 120 s after the start', async () => {
  const onFrame = jest.fn();
  await openLink(demoTransport, demoControls.deviceId);
  demoTransport.subscribe(onFrame, jest.fn());

  await jest.advanceTimersByTimeAsync(120_000 - monitor.getElapsedMs());

  expect(decodeLiveFrame(onFrame.mock.lastCall[0]).channels[2].fault).toBe('open');
});

describe('scenarios', () => {
  test.each([0, 45, 90, 135])('overheating from %i s gives alarm, then trip within 60 s', start => {
    recordSeconds(start);

    demoControls.startScenario('overheating');

    const states = recordSeconds(60).map(({ relays }) => [relays.alarm, relays.trip].join());
    expect(sortedUniq(states)).toEqual(['false,false', 'true,false', 'true,true']);
  });

  test('normal clears alarm and trip within 60 s', () => {
    demoControls.startScenario('overheating');
    recordSeconds(90);

    demoControls.startScenario('normal');

    expect(recordSeconds(60).at(-1).relays).toMatchObject({ alarm: false, trip: false });
  });

  test('fanFault stops one bank', () => {
    demoControls.startScenario('fanFault');

    expect(monitor.readValues()).toMatchObject({
      fanCurrentA: 2.4,
      fanFaults: [{ bank: 1, type: 'underCurrent' }],
    });
  });

  test.each([
    ['shortedSensor', 4, 'shorted'],
    ['badConnection', 5, 'badConnection'],
  ])('%s faults channel %i', (scenario, channelNumber, fault) => {
    demoControls.startScenario(scenario);

    expect(monitor.readValues().channels[channelNumber - 1]).toMatchObject({ tempC: null, fault });
  });

  test('a scenario replaces the previous one', () => {
    demoControls.startScenario('shortedSensor');

    demoControls.startScenario('fanFault');

    expect(monitor.readValues().channels[3].fault).toBe('none');
  });
});

test('restart restores the settings, the scenario, the peaks and the start time', () => {
  const [initialConfig, initialValues] = [monitor.config, monitor.readValues()];
  monitor.setSection('thresholds', { ...DEFAULT_CONFIG.thresholds, alarmC: 76 });
  demoControls.startScenario('overheating');
  recordSeconds(125);

  demoControls.restart();

  expect(monitor.config).toEqual(initialConfig);
  expect(monitor.readValues()).toEqual(initialValues);
});
