import type { DeviceConfig, SpareOutput } from '../DeviceConfig';
import { findHottestChannel, type LiveValues } from '../LiveFrame';
import { toTenths } from '../temperature';
import { findSourceChannel } from './findSourceChannel';

/** The relays that may be wired to a breaker or an annunciator. */
export const PROTECTIVE_RELAY_IDS = ['alarm', 'trip', 'spare1', 'spare2'] as const;
export type ProtectiveRelayId = (typeof PROTECTIVE_RELAY_IDS)[number];

/** Without a valid reading, and inside the deadband, the relay keeps its state. */
function predictThresholdRelay(
  isOn: boolean,
  hottestC: number | undefined,
  setpointC: number,
  deadbandC: number,
): boolean {
  if (hottestC === undefined) {
    return isOn;
  }
  const excessTenths = toTenths(hottestC) - toTenths(setpointC);
  return isOn ? excessTenths > -toTenths(deadbandC) : excessTenths >= 0;
}

function hasFault(
  { channels, fanFaults, alerts }: LiveValues,
  channelsEnabled: boolean[],
): boolean {
  const hasChannelFault = channels.some(
    ({ index, fault }) => channelsEnabled[index - 1] && fault !== 'none',
  );
  return hasChannelFault || fanFaults.length > 0 || alerts.length > 0;
}

/** Predicts the relay states that `config` gives for the readings and relay states in `values`. */
export function predictRelays(
  config: DeviceConfig,
  values: LiveValues,
): Record<ProtectiveRelayId, boolean> {
  const { alarmC, alarmDb, tripC, tripDb } = config.thresholds;
  const { channelsEnabled } = config.thermocouples;
  const hottestC = findHottestChannel(values.channels, channelsEnabled)?.tempC;
  const alarm = predictThresholdRelay(values.relays.alarm, hottestC, alarmC, alarmDb);
  const trip = predictThresholdRelay(values.relays.trip, hottestC, tripC, tripDb);

  function predictSpare({ source, channel, setpointC }: SpareOutput): boolean {
    if (source !== 'channelOver') {
      return { none: false, alarm, trip, fault: hasFault(values, channelsEnabled) }[source];
    }
    const tempC = findSourceChannel(channel, values, channelsEnabled)?.tempC;
    return tempC !== undefined && setpointC !== null && toTenths(tempC) >= toTenths(setpointC);
  }

  const [spare1, spare2] = config.outputs.spareOutputs.map(predictSpare);
  return { alarm, trip, spare1, spare2 };
}
