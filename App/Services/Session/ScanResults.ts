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

  /**
   * Appends new monitors, strongest first. A listed monitor keeps its signal strength until the next
   * sort: that value changes with every packet, and each change renders the whole list.
   */
  updateDevices(): NearbyDevice[] {
    for (const device of this.listLatestDevices()) {
      const rssi = this.listedDevices.get(device.id)?.rssi ?? device.rssi;
      // A Map keeps the position of an existing key.
      this.listedDevices.set(device.id, { ...device, rssi });
    }
    return Array.from(this.listedDevices.values());
  }

  /** Lists all monitors strongest first, with their latest signal strengths. */
  sortDevices(): NearbyDevice[] {
    const devices = this.listLatestDevices();
    this.listedDevices = new Map(devices.map(device => [device.id, device]));
    return devices;
  }

  private listLatestDevices(): NearbyDevice[] {
    return sortBySignal(
      Array.from(this.advertisements.values(), advertisement => ({
        id: advertisement.deviceId,
        name: advertisement.localName ?? advertisement.cachedName ?? UNNAMED_MONITOR,
        rssi: advertisement.rssi,
      })),
    );
  }
}
