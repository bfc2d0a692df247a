import fc from 'fast-check';

import { BACKGROUND_TIMEOUT_MS } from '../../../App/Models/Connection';
import { DEFAULT_CONFIG, type SimulatedMonitor } from '../../FakeTransport';
import { advanceWallClock, type SessionFixture } from './SessionFixture';

export const EVENTS = {
  connect: (app, monitor) => app.requestConnection(monitor),
  startDemo: app => app.session.startDemo(),
  reconnect: app => app.session.reconnect(),
  // Cancel and Disconnect are the same command in different states.
  disconnect: app => app.session.disconnect(),
  drop: (_app, monitor) => monitor.dropLink(),
  togglePower: (_app, monitor) => (monitor.isPowered ? monitor.powerOff() : monitor.powerOn()),
  toggleFrames: (_app, { flags }) => (flags.hasStalledFrames = !flags.hasStalledFrames),
  toggleBluetooth: ({ bluetoothAccess }) =>
    bluetoothAccess.setAdapterState(bluetoothAccess.getAdapterState() === 'on' ? 'off' : 'on'),
  toggleBackground: ({ appLifecycle }) =>
    appLifecycle.setState(appLifecycle.getState() === 'foreground' ? 'background' : 'foreground'),
  sleepInBackground: ({ appLifecycle }) => {
    appLifecycle.setState('background');
    advanceWallClock(BACKGROUND_TIMEOUT_MS);
  },
  writeSection: app => app.session.writeSection('thresholds', DEFAULT_CONFIG.thresholds),
  resetPeaks: app => app.session.resetPeaks(),
} satisfies Record<string, (app: SessionFixture, monitor: SimulatedMonitor) => unknown>;

export interface Step {
  event: keyof typeof EVENTS;
  monitorIndex: number;
  /** Time until the next step. With 0, the next step runs before any pending promise callback. */
  elapsedMs: number;
}

function createStepArbitrary(event: fc.Arbitrary<Step['event']>): fc.Arbitrary<Step> {
  return fc.record({
    event,
    monitorIndex: fc.constantFrom(0, 1),
    elapsedMs: fc.oneof(
      { weight: 4, arbitrary: fc.constant(0) },
      // Within the steps of a connection attempt.
      { weight: 6, arbitrary: fc.nat(500) },
      { weight: 6, arbitrary: fc.nat(3_000) },
      { weight: 3, arbitrary: fc.nat(20_000) },
      // Longer than a whole reconnect sequence.
      { weight: 1, arbitrary: fc.constant(110_000) },
    ),
  });
}

/** Each sequence starts with a connection request and ends with Disconnect. */
export function generateSequences(sequenceCount: number): Step[][] {
  const connectStep = createStepArbitrary(fc.constant('connect'));
  const anyStep = fc.oneof(
    { weight: 1, arbitrary: connectStep },
    {
      weight: 5,
      arbitrary: createStepArbitrary(fc.constantFrom(...(Object.keys(EVENTS) as Step['event'][]))),
    },
  );
  const lastStep: Step = { event: 'disconnect', monitorIndex: 0, elapsedMs: 60_000 };
  const sequence = fc
    .tuple(connectStep, fc.array(anyStep, { maxLength: 16, size: 'max' }))
    .map(([firstStep, steps]) => [firstStep, ...steps, lastStep]);
  return fc.sample(sequence, { numRuns: sequenceCount, unbiased: true });
}
