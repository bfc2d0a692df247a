import sortBy from 'lodash/sortBy';

import type { Advertisement, NearbyDevice } from '../../Models/Bluetooth';

export const UNNAMED_MONITOR = 'Unnamed monitor';

function sortBySignal(devices: NearbyDevice[]): NearbyDevice[] {
  return sortBy(devices, ({ rssi }) => (rssi === null ? Infinity : -rssi));
}

/** The monitors of one scan. Rows keep their order between calls of `sortDevices`. */
export class ScanResults {
  private readonly advertisements = new Map<string, Advertisement>();
  private listedDevices = new Map<string, NearbyDevice>();

  /** A value that is missing from `advertisement` keeps its previous value. */
  addAdvertisement({ deviceId, localName, cachedName, rssi }: Advertisement): void {
    const previous = this.advertisements.get(deviceId);
    this.advertisements.set(deviceId, {
      deviceId,
      localName: localName || previous?.localName || null,
      cachedName: cachedName || previous?.cachedName || null,
      rssi: rssi ?? previous?.rssi ?? null,
    });
  }

  /** Updates the listed monitors in their order, and appends new ones strongest first. */
  updateDevices(): NearbyDevice[] {
    const devices = Array.from(this.advertisements.values(), advertisement => ({
      id: advertisement.deviceId,
      name: advertisement.localName ?? advertisement.cachedName ?? UNNAMED_MONITOR,
      rssi: advertisement.rssi,
    }));
    // A Map keeps the position of an existing key.
    sortBySignal(devices).forEach(device => this.listedDevices.set(device.id, device));
    return Array.from(this.listedDevices.values());
  }

  /** Lists all monitors strongest first. */
  sortDevices(): NearbyDevice[] {
    const devices = sortBySignal(this.updateDevices());
    this.listedDevices = new Map(devices.map(device => [device.id, device]));
    return devices;
  }
}
