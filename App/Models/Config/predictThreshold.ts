import type { DeviceConfig } from '../DeviceConfig';
import { findHottestChannel, type LiveValues } from '../LiveFrame';
import { toTenths } from '../temperature';

const THRESHOLD_KEYS = {
  alarm: { setpoint: 'alarmC', deadband: 'alarmDb', direction: 1 },
  trip: { setpoint: 'tripC', deadband: 'tripDb', direction: 1 },
  fan1: { setpoint: 'fanOnC', deadband: 'fanDb', direction: 1 },
  heater: { setpoint: 'heaterOnC', deadband: 'heaterDb', direction: -1 },
} as const;

export type ThresholdRelayId = keyof typeof THRESHOLD_KEYS;

/**
 * Predicts whether a relay is on under `config`, assuming that it follows the hottest enabled
 * channel. Inside the deadband, and without a valid reading, it keeps its state.
 */
export function predictThreshold(
  relayId: ThresholdRelayId,
  { thresholds, thermocouples }: DeviceConfig,
  { channels, relays }: LiveValues,
): boolean {
  const hottest = findHottestChannel(channels, thermocouples.channelsEnabled);
  if (!hottest) {
    return relays[relayId];
  }
  const { setpoint, deadband, direction } = THRESHOLD_KEYS[relayId];
  const excessTenths = direction * (toTenths(hottest.tempC) - toTenths(thresholds[setpoint]));
  return relays[relayId] ? excessTenths > -toTenths(thresholds[deadband]) : excessTenths >= 0;
}
