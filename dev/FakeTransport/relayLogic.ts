import type { SpareOutput, ThresholdsConfig } from '../../App/Models/DeviceConfig';
import type { ChannelReading } from '../../App/Models/LiveFrame';
import { toTenths } from '../../App/Models/temperature';

/** The state of each threshold, which hysteresis carries from one measurement to the next. */
export interface ThresholdStates {
  alarm: boolean;
  trip: boolean;
  fan: boolean;
  heater: boolean;
}

export const INITIAL_THRESHOLD_STATES: ThresholdStates = {
  alarm: false,
  trip: false,
  fan: false,
  heater: false,
};

/** Without a valid reading (`hottestC` is null), every threshold keeps its state. */
export function evaluateThresholds(
  previous: ThresholdStates,
  hottestC: number | null,
  thresholds: ThresholdsConfig,
): ThresholdStates {
  if (hottestC === null) {
    return previous;
  }
  const { alarmC, tripC, fanOnC, heaterOnC, alarmDb, tripDb, fanDb, heaterDb } = thresholds;
  return {
    alarm: applyHysteresis(previous.alarm, hottestC - alarmC, alarmDb),
    trip: applyHysteresis(previous.trip, hottestC - tripC, tripDb),
    fan: applyHysteresis(previous.fan, hottestC - fanOnC, fanDb),
    heater: applyHysteresis(previous.heater, heaterOnC - hottestC, heaterDb),
  };
}

/** `excessC` is how far the reading is beyond the set point, on the side that switches on. */
function applyHysteresis(wasOn: boolean, excessC: number, deadbandC: number): boolean {
  const excessTenths = toTenths(excessC);
  return excessTenths >= 0 || (wasOn && excessTenths > -toTenths(deadbandC));
}

interface SpareInputs {
  thresholdStates: ThresholdStates;
  channels: ChannelReading[];
  hasFault: boolean;
}

/** `channelOver` has no deadband, and is off while its channel has no valid reading. */
export function evaluateSpareOutput(
  { source, channel, setpointC }: SpareOutput,
  { thresholdStates, channels, hasFault }: SpareInputs,
): boolean {
  switch (source) {
    case 'none':
      return false;
    case 'alarm':
    case 'trip':
      return thresholdStates[source];
    case 'fault':
      return hasFault;
    case 'channelOver': {
      const tempC = channel === null ? null : channels[channel - 1].tempC;
      return tempC !== null && setpointC !== null && toTenths(tempC) >= toTenths(setpointC);
    }
  }
}
