import { formatList } from '../../Helpers/formatList';
import { formatClockTime } from '../../Helpers/timeText';
import type { DeviceConfig } from '../DeviceConfig';
import { getChannelLabel, getRelayLabel } from '../names';
import { formatTemperature, type TemperatureUnit } from '../temperature';
import type { SaveConfirmation } from './SaveConfirmation';
import {
  filterRelayRisks,
  findCausingReadings,
  getRelayFunction,
  type RelayRisk,
} from './SaveRisk';

export interface RiskWarning {
  tone: 'warning' | 'critical';
  title: string;
  message: string;
}

function describeSwitches(risks: RelayRisk[], { names }: DeviceConfig): string {
  const phrases = [true, false].flatMap(switchesOn => {
    const labels = risks
      .filter(risk => risk.switchesOn === switchesOn)
      .map(({ relayId }) => getRelayLabel(names, relayId));
    const noun = labels.length === 1 ? 'relay' : 'relays';
    const phrase = `switch ${switchesOn ? 'on' : 'off'} the ${formatList(labels)} ${noun}`;
    return labels.length === 0 ? [] : [phrase];
  });
  return `Saving is expected to ${phrases.join(', and ')}.`;
}

/** The sentence has a time, because a confirmation can stay open while the readings change. */
function describeReadings(
  { risks, requestedConfig, frame }: SaveConfirmation,
  unit: TemperatureUnit,
): string {
  const phrases = (frame ? findCausingReadings(risks, requestedConfig, frame) : []).map(
    ({ index, tempC }) =>
      `${getChannelLabel(requestedConfig.names, index)} read ${formatTemperature(tempC, unit)}`,
  );
  return frame && phrases.length > 0
    ? `${formatList(phrases)} at ${formatClockTime(frame.ts)}. `
    : '';
}

/** Explains why a save needs confirmation, most severe reason first. */
export function describeRisks(
  confirmation: SaveConfirmation,
  unit: TemperatureUnit,
): RiskWarning[] {
  const { risks, requestedConfig } = confirmation;
  const warnings: RiskWarning[] = [];

  const relayRisks = filterRelayRisks(risks);
  if (relayRisks.length > 0) {
    const mayTrip = relayRisks.some(
      ({ relayId, switchesOn }) =>
        switchesOn && getRelayFunction(relayId, requestedConfig).source === 'trip',
    );
    warnings.push({
      tone: mayTrip ? 'critical' : 'warning',
      title: mayTrip ? 'This may trip the transformer' : 'This may switch a relay',
      message: describeReadings(confirmation, unit) + describeSwitches(relayRisks, requestedConfig),
    });
  }
  if (risks.some(({ type }) => type === 'staleData')) {
    warnings.push({
      tone: 'warning',
      title: 'No current readings',
      message: 'Coilwatch cannot tell whether saving will switch Alarm, Trip or a spare output.',
    });
  }
  if (risks.some(({ type }) => type === 'thermocoupleType')) {
    warnings.push({
      tone: 'warning',
      title: 'Every reading will change',
      message: `Check that the sensors are type ${requestedConfig.thermocouples.tcType}. A wrong type raises no fault but shifts every reading, which can switch Alarm or Trip.`,
    });
  }
  return warnings;
}
