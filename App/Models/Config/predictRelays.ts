import type { DeviceConfig, SpareOutput } from '../DeviceConfig';
import type { LiveValues } from '../LiveFrame';
import { toTenths } from '../temperature';
import { findSourceChannel } from './findSourceChannel';
import { predictFault } from './predictFault';
import { predictThreshold } from './predictThreshold';

/** The relays that may be wired to a breaker or an annunciator. */
export const PROTECTIVE_RELAY_IDS = ['alarm', 'trip', 'spare1', 'spare2'] as const;
export type ProtectiveRelayId = (typeof PROTECTIVE_RELAY_IDS)[number];

/** Predicts the relay states once `config` replaces `savedConfig`, under which `values` was read. */
export function predictRelays(
  savedConfig: DeviceConfig,
  config: DeviceConfig,
  values: LiveValues,
): Record<ProtectiveRelayId, boolean> {
  const alarm = predictThreshold('alarm', config, values);
  const trip = predictThreshold('trip', config, values);
  const fault = predictFault(savedConfig, config, values);

  function predictSpare({ source, channel, setpointC }: SpareOutput): boolean {
    if (source !== 'channelOver') {
      return { none: false, alarm, trip, fault }[source];
    }
    const reading = findSourceChannel(channel, values, config.thermocouples.channelsEnabled);
    return reading !== null && setpointC !== null && toTenths(reading.tempC) >= toTenths(setpointC);
  }

  const [spare1, spare2] = config.outputs.spareOutputs.map(predictSpare);
  return { alarm, trip, spare1, spare2 };
}
