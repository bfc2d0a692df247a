import { CONNECT_TIMEOUT_MS, type ConnectStep } from '../../Models/Connection';
import type { ConfigSection, DeviceConfig } from '../../Models/DeviceConfig';
import type { DeviceInfo } from '../../Models/DeviceInfo';
import { decodeSection } from '../../Protocol/configCodec';
import { decodeDeviceInfo } from '../../Protocol/deviceInfoCodec';
import type { MonitorLink } from './MonitorLink';

export interface MonitorDescription {
  info: DeviceInfo;
  config: DeviceConfig;
  supportsNotifications: boolean;
}

/** Connects, discovers and reads the monitor. Fails `link` after `CONNECT_TIMEOUT_MS` in total. */
export async function establishLink(
  link: MonitorLink,
  deviceId: string,
  onStep: (step: ConnectStep) => void,
): Promise<MonitorDescription> {
  const cancelTimeout = link.startTimeout(() => link.fail('timeout'), CONNECT_TIMEOUT_MS);
  await link.runOperation(transport => transport.connect(deviceId));

  onStep('discovering');
  const { supportsNotifications } = await link.runOperation(transport => transport.discover());

  onStep('readingConfig');
  // The device info carries the protocol version, so it is decoded before any other block.
  const info = decodeDeviceInfo(await link.runOperation(transport => transport.readDeviceInfo()));
  const config: DeviceConfig = {
    thresholds: await readSectionValue(link, 'thresholds'),
    thermocouples: await readSectionValue(link, 'thermocouples'),
    outputs: await readSectionValue(link, 'outputs'),
    fansHeater: await readSectionValue(link, 'fansHeater'),
    modbus: await readSectionValue(link, 'modbus'),
    names: await readSectionValue(link, 'names'),
  };

  cancelTimeout();
  link.addCleanup(link.transport.addDisconnectListener(() => link.fail('disconnected')));
  return { info, config, supportsNotifications };
}

export async function readSectionValue<Section extends ConfigSection>(
  link: MonitorLink,
  section: Section,
): Promise<DeviceConfig[Section]> {
  const bytes = await link.runOperation(transport => transport.readConfig(section));
  return decodeSection(section, bytes);
}
