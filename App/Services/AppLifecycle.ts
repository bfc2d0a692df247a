import type { Unsubscribe } from './MonitorTransport';

export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** The same state can be reported twice in a row. */
  addStateListener(listener: (state: LifecycleState) => void): Unsubscribe;
}
