import type { AppLifecycle, LifecycleState } from '../../App/Services/AppLifecycle';
import type { Unsubscribe } from '../../App/Services/MonitorTransport';

export class FakeAppLifecycle implements AppLifecycle {
  private state: LifecycleState = 'foreground';
  private readonly listeners = new Set<(state: LifecycleState) => void>();

  getState(): LifecycleState {
    return this.state;
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.listeners.forEach(listener => listener(state));
  }

  addStateListener(listener: (state: LifecycleState) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
