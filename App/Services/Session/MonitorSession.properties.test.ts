import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import { runInThisContext } from 'node:vm';

import { DEFAULT_CONFIG, SimulatedMonitor } from '../../../dev/FakeTransport';
import { EVENTS, generateSequences } from '../../../dev/testing/session/randomSequences';
import { advanceTime, SessionFixture } from '../../../dev/testing/session/SessionFixture';

const SEQUENCE_COUNT = 1_000;

/** The sequences run once. Each test checks one invariant on all of the recorded snapshots. */
const runs = [];

/** A monitor's number shows in its serial number, its Modbus address and its channel 1. */
function createMonitor(monitorNumber, flags) {
  return new SimulatedMonitor({
    id: `id-${monitorNumber}`,
    serial: `serial-${monitorNumber}`,
    config: { modbus: { ...DEFAULT_CONFIG.modbus, address: monitorNumber } },
    fixedTemperaturesC: { 1: monitorNumber },
    flags,
  });
}

/** Returns the id of the monitor that each value in the store came from. */
function findSourceIds({ connection, config, live }, monitors) {
  const findId = predicate => monitors.find(predicate)?.id ?? 'demo';
  const tempC = live.frame?.channels[0].tempC;
  return [
    connection.info && findId(({ identity }) => identity.serial === connection.info.serial),
    config.current &&
      findId(other => other.config.modbus.address === config.current.modbus.address),
    live.frame && findId(({ conditions }) => conditions.fixedTemperaturesC[1] === tempC),
  ].filter(Boolean);
}

function countAttempts({ transport, demoTransport }) {
  return transport.counters.connectAttemptCount + demoTransport.counters.connectAttemptCount;
}

async function runSequence(steps, unhandledRejections) {
  jest.clearAllTimers();
  const monitors = [createMonitor(11, {}), createMonitor(12, { isPollOnly: true })];
  const app = await SessionFixture.launch(monitors);
  const counters = [...monitors, app.fakes.demoMonitor].map(monitor => monitor.counters);
  const snapshots = [];
  /** Null from a connection request until the next Disconnect. */
  let attemptCountAtDisconnect = null;

  function takeSnapshot(timerCount) {
    const state = app.store.getState();
    const isEndedByUser = attemptCountAtDisconnect !== null;
    snapshots.push({
      status: state.connection.state.status,
      targetId: state.connection.target?.id,
      sourceIds: findSourceIds(state, monitors),
      linkCount: sumBy(counters, 'activeLinkCount'),
      subscriptionCount: sumBy(counters, 'activeSubscriptionCount'),
      isEndedByUser,
      lateAttemptCount: isEndedByUser ? countAttempts(app.fakes) - attemptCountAtDisconnect : 0,
      rejections: unhandledRejections.splice(0),
      timerCount,
    });
  }

  app.store.subscribe(() => takeSnapshot());
  for (const { event, monitorIndex, elapsedMs } of steps) {
    if (event === 'connect' || event === 'startDemo') {
      attemptCountAtDisconnect = null;
    } else if (event === 'disconnect') {
      attemptCountAtDisconnect = countAttempts(app.fakes);
    }
    EVENTS[event](app, monitors[monitorIndex]);
    if (elapsedMs > 0) {
      // redux-persist clears its own interval one tick after a write.
      await advanceTime(1);
      takeSnapshot(jest.getTimerCount());
      await advanceTime(elapsedMs - 1);
      takeSnapshot(jest.getTimerCount());
    }
  }
  return snapshots;
}

/** Returns the shortest sequence that has a matching snapshot, and that snapshot. */
function findCounterexample(isViolation) {
  const failedRuns = runs.filter(({ snapshots }) => snapshots.some(isViolation));
  const run = minBy(failedRuns, ({ steps }) => steps.length);
  return run && { steps: run.steps, snapshot: run.snapshots.find(isViolation) };
}

beforeAll(async () => {
  jest.useFakeTimers();
  // Jest gives each test file a copy of `process`, which receives no events.
  const nodeProcess = runInThisContext('process');
  const unhandledRejections = [];
  const recordRejection = reason => unhandledRejections.push(reason);
  nodeProcess.on('unhandledRejection', recordRejection);
  for (const steps of generateSequences(SEQUENCE_COUNT)) {
    runs.push({ steps, snapshots: await runSequence(steps, unhandledRejections) });
  }
  nodeProcess.off('unhandledRejection', recordRejection);
});

describe(`in ${SEQUENCE_COUNT} random sequences of events`, () => {
  test.each(['connecting', 'failed', 'connected', 'reconnecting', 'disconnected'])(
    'at least 50 reach the %s state',
    expectedStatus => {
      const matchingRuns = runs.filter(({ snapshots }) =>
        snapshots.some(({ status }) => status === expectedStatus),
      );

      expect(matchingRuns.length).toBeGreaterThanOrEqual(50);
    },
  );

  test('there is at most one link and one subscription', () => {
    const isViolation = ({ linkCount, subscriptionCount }) =>
      linkCount > 1 || subscriptionCount > 1;

    expect(findCounterexample(isViolation)).toBeUndefined();
  });

  test("no attempt or link follows the user's Disconnect", () => {
    const isViolation = ({ isEndedByUser, status, lateAttemptCount, linkCount }) =>
      isEndedByUser && (status !== 'idle' || lateAttemptCount > 0 || linkCount > 0);

    expect(findCounterexample(isViolation)).toBeUndefined();
  });

  test('the store holds no data of another monitor', () => {
    const isViolation = ({ sourceIds, targetId }) => sourceIds.some(id => id !== targetId);

    expect(findCounterexample(isViolation)).toBeUndefined();
  });

  test('no promise rejection is unhandled', () => {
    const isViolation = ({ rejections }) => rejections.length > 0;

    expect(findCounterexample(isViolation)).toBeUndefined();
  });

  test('no timer is left after the session ends', () => {
    const isViolation = ({ isEndedByUser, timerCount }) => isEndedByUser && timerCount > 0;

    expect(findCounterexample(isViolation)).toBeUndefined();
  });
});
