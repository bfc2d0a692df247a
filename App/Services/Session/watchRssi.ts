import { rssiRead } from '../../Stores/Connection/slice';
import type { AppStore } from '../../Stores/createAppStore';
import type { MonitorLink } from './MonitorLink';

export const RSSI_INTERVAL_MS = 10_000;

/** Keeps the signal strength in the store until `link` closes. A failed read yields null. */
export function watchRssi(link: MonitorLink, store: AppStore): void {
  async function readRssi(): Promise<void> {
    const rssi = await link.runOperation(transport => transport.readRssi()).catch(() => null);
    if (link.isOpen()) {
      store.dispatch(rssiRead(rssi));
    }
  }

  link.startInterval(readRssi, RSSI_INTERVAL_MS);
  readRssi();
}
