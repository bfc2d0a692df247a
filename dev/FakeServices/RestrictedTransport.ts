import type { Advertisement } from '../../App/Models/Bluetooth';
import { TransportError } from '../../App/Services/MonitorTransport';
import { FakeTransport } from '../FakeTransport';

/** A `FakeTransport` that needs the Bluetooth permission to scan or connect. */
export class RestrictedTransport extends FakeTransport {
  isPermitted = true;

  override async scan(
    durationMs: number,
    onAdvertisement: (advertisement: Advertisement) => void,
  ): Promise<void> {
    this.assertPermitted();
    return super.scan(durationMs, onAdvertisement);
  }

  override async connect(deviceId: string): Promise<void> {
    this.assertPermitted();
    return super.connect(deviceId);
  }

  private assertPermitted(): void {
    if (!this.isPermitted) {
      throw new TransportError('permissionDenied', 'The Bluetooth permission is not granted.');
    }
  }
}
