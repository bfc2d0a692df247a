import type { DeviceConfig } from '../../Models/DeviceConfig';
import type { LiveFrame } from '../../Models/LiveFrame';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import type { AppStore } from '../../Stores/createAppStore';
import { selectIsStale, selectLatestFrame } from '../../Stores/Live/selectors';

/**
 * Supplies the frame on which a relay prediction may rest. A frame that predates the last save,
 * reconnect or change by another client has the relay states of other settings, and is withheld.
 */
export class PredictionFrameSource {
  private latest: { frame: LiveFrame; config: DeviceConfig } | null = null;

  constructor(private readonly store: AppStore) {
    store.subscribe(() => this.recordFrame());
  }

  /** Returns null if data is stale or the latest frame predates the current config. */
  getFrame(): LiveFrame | null {
    const state = this.store.getState();
    if (selectIsStale(state) || this.latest?.config !== selectDeviceConfig(state)) {
      return null;
    }
    return this.latest.frame;
  }

  /** Resolves once `getFrame` has a frame or data is stale, so within the stale timeout. */
  waitForFrame(): Promise<void> {
    return new Promise(resolve => {
      const resolveIfSettled = (): void => {
        if (this.getFrame() || selectIsStale(this.store.getState())) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = this.store.subscribe(resolveIfSettled);
      resolveIfSettled();
    });
  }

  private recordFrame(): void {
    const state = this.store.getState();
    const frame = selectLatestFrame(state);
    if (frame !== this.latest?.frame) {
      this.latest = frame && { frame, config: selectDeviceConfig(state) };
    }
  }
}
