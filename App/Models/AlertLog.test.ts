import range from 'lodash/range';

import { SimulatedMonitor } from '../../dev/FakeTransport';
import { EMPTY_ALERT_LOG, MAX_ALERT_HISTORY_LENGTH, updateAlertLog } from './AlertLog';

const ALL_ENABLED = Array(8).fill(true);
const CHANNEL_1_DISABLED = [false, ...ALL_ENABLED.slice(1)];
const NORMAL_VALUES = new SimulatedMonitor().readValues();
const OPEN = { tempC: null, fault: 'open' };

function createFrame(ts, channel1 = {}, relays = {}) {
  const [first, ...others] = NORMAL_VALUES.channels;
  return {
    ...NORMAL_VALUES,
    ts,
    channels: [{ ...first, ...channel1 }, ...others],
    relays: { ...NORMAL_VALUES.relays, ...relays },
  };
}

function applyFrames(frames) {
  return frames.reduce((log, frame) => updateAlertLog(log, frame, ALL_ENABLED), EMPTY_ALERT_LOG);
}

test('a continuing fault keeps the time at which it was first seen', () => {
  const log = applyFrames([createFrame(1, OPEN), createFrame(2, OPEN)]);
  expect(log.active).toMatchObject([{ firstSeen: 1, clearedAt: null }]);
});

test('a frame that changes no alert returns the same log', () => {
  const log = applyFrames([createFrame(1, OPEN)]);
  expect(updateAlertLog(log, createFrame(2, OPEN), ALL_ENABLED)).toBe(log);
});

test('a valid reading moves the fault to the history', () => {
  expect(applyFrames([createFrame(1, OPEN), createFrame(2)])).toMatchObject({
    active: [],
    history: [{ firstSeen: 1, clearedAt: 2, wasChannelDisabled: false }],
  });
});

test('another fault type on the same channel is a new alert', () => {
  const log = applyFrames([createFrame(1, OPEN), createFrame(2, { ...OPEN, fault: 'shorted' })]);
  expect(log).toMatchObject({
    active: [{ cause: { fault: 'shorted' } }],
    history: [{ cause: { fault: 'open' } }],
  });
});

test('a channel with neither a reading nor a fault keeps its alert', () => {
  const log = applyFrames([createFrame(1, OPEN), createFrame(2, { tempC: null })]);
  expect(log.active).toHaveLength(1);
});

test('a disabled channel raises no fault', () => {
  const log = updateAlertLog(EMPTY_ALERT_LOG, createFrame(1, OPEN), CHANNEL_1_DISABLED);
  expect(log.active).toEqual([]);
});

test('an alert ended by disabling its channel records that', () => {
  const log = applyFrames([createFrame(1, OPEN)]);
  const { history } = updateAlertLog(log, createFrame(2, { tempC: null }), CHANNEL_1_DISABLED);
  expect(history).toMatchObject([{ wasChannelDisabled: true }]);
});

test('a trip is listed before older alerts', () => {
  const log = applyFrames([createFrame(1, OPEN), createFrame(2, OPEN, { trip: true })]);
  expect(log.active[0].cause).toEqual({ kind: 'relay', relayId: 'trip' });
});

test('the history is bounded while the count continues', () => {
  const frames = range(250).flatMap(index => [createFrame(index, OPEN), createFrame(index)]);
  const { history, raisedCount } = applyFrames(frames);
  expect([history.length, raisedCount]).toEqual([MAX_ALERT_HISTORY_LENGTH, 250]);
});
