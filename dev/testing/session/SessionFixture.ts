import type { ConnectionState } from '../../../App/Models/Connection';
import type { LiveFrame } from '../../../App/Models/LiveFrame';
import { createRuntime } from '../../../App/Services/createRuntime';
import { selectConnectionState } from '../../../App/Stores/Connection/selectors';
import { selectLatestFrame } from '../../../App/Stores/Live/selectors';
import type { RootState } from '../../../App/Stores/rootReducer';
import { createFakeServices, type PermissionState } from '../../FakeServices';
import type { SimulatedMonitor } from '../../FakeTransport';

/** Long enough for the simulator to connect, answer every read and send the first frame. */
const CONNECT_DURATION_MS = 1_000;

export function advanceTime(durationMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Moves only the wall clock, as paused timers, sleep or a change of the phone's time do. */
export function advanceWallClock(durationMs: number): void {
  jest.setSystemTime(Date.now() + durationMs);
}

/** The store and the session on fake services, without React. It needs Jest's fake timers. */
export class SessionFixture {
  readonly fakes = createFakeServices({ monitors: [] });
  readonly transport = this.fakes.transport;
  readonly bluetoothAccess = this.fakes.bluetoothAccess;
  readonly appLifecycle = this.fakes.appLifecycle;

  private readonly runtime = createRuntime(this.fakes);
  readonly store = this.runtime.store;
  readonly session = this.runtime.services.session;
  readonly scanner = this.runtime.services.scanner;
  readonly bluetooth = this.runtime.services.bluetooth;

  /** Each connection state that the store has entered, with the wall-clock time. */
  readonly stateHistory: { state: ConnectionState; time: number }[] = [];
  /** Each frame that has reached the store. */
  readonly frames: LiveFrame[] = [];

  static async launch(monitors: SimulatedMonitor[]): Promise<SessionFixture> {
    const fixture = new SessionFixture();
    fixture.transport.setMonitorsInRange(monitors);
    fixture.watchValue(selectConnectionState, state =>
      fixture.stateHistory.push({ state, time: Date.now() }),
    );
    fixture.watchValue(selectLatestFrame, frame => frame && fixture.frames.push(frame));
    await advanceTime(1);
    return fixture;
  }

  select<Value>(selector: (state: RootState) => Value): Value {
    return selector(this.store.getState());
  }

  getState(): ConnectionState {
    return this.select(selectConnectionState);
  }

  requestConnection({ id, name }: SimulatedMonitor): void {
    this.session.connect({ id, advertisedName: name ?? id });
  }

  connectTo(monitor: SimulatedMonitor): Promise<void> {
    this.requestConnection(monitor);
    return advanceTime(CONNECT_DURATION_MS);
  }

  startDemo(): Promise<void> {
    this.session.startDemo();
    return advanceTime(CONNECT_DURATION_MS);
  }

  /** Changes the permission in the system settings and returns to the app. */
  setPermission(permission: PermissionState): Promise<void> {
    this.bluetoothAccess.setPermission(permission);
    this.appLifecycle.setState('foreground');
    return advanceTime(0);
  }

  /** Keeps the next permission prompt open for `delayMs`. */
  delayPromptAnswer(delayMs: number): void {
    jest.spyOn(this.bluetoothAccess, 'requestPermission').mockImplementationOnce(async () => {
      await new Promise(resolve => setTimeout(resolve, delayMs));
      return this.bluetoothAccess.requestPermission();
    });
  }

  private watchValue<Value>(
    selector: (state: RootState) => Value,
    onChange: (value: Value) => void,
  ): void {
    let previousValue = this.select(selector);
    this.store.subscribe(() => {
      const value = this.select(selector);
      if (value !== previousValue) {
        previousValue = value;
        onChange(value);
      }
    });
  }
}
