import compact from 'lodash/compact';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';

import type { ConfigSection, DeviceConfig, SpareOutput } from '../DeviceConfig';
import type { ChannelTemperature, LiveValues } from '../LiveFrame';
import { findSourceChannel } from './findSourceChannel';
import { predictRelays, PROTECTIVE_RELAY_IDS, type ProtectiveRelayId } from './predictRelays';

/** The sections that can switch a protective relay through a temperature. */
const TEMPERATURE_SECTIONS: readonly ConfigSection[] = ['thresholds', 'thermocouples', 'outputs'];

/** All sections that can switch a protective relay. A current limit can raise a fault. */
export const RELAY_SECTIONS: readonly ConfigSection[] = [...TEMPERATURE_SECTIONS, 'fansHeater'];

export interface RelayRisk {
  type: 'relaySwitch';
  relayId: ProtectiveRelayId;
  switchesOn: boolean;
}

/** A reason to ask for confirmation before a write. */
export type SaveRisk = RelayRisk | { type: 'thermocoupleType' } | { type: 'staleData' };

/** `values` is null when no current frame reflects `savedConfig`. */
export function findSaveRisks(
  section: ConfigSection,
  savedConfig: DeviceConfig,
  requestedConfig: DeviceConfig,
  values: LiveValues | null,
): SaveRisk[] {
  const risks: SaveRisk[] = [];
  if (values && RELAY_SECTIONS.includes(section)) {
    risks.push(...findRelayRisks(savedConfig, requestedConfig, values));
  }
  if (!values && TEMPERATURE_SECTIONS.includes(section)) {
    risks.push({ type: 'staleData' });
  }
  if (requestedConfig.thermocouples.tcType !== savedConfig.thermocouples.tcType) {
    risks.push({ type: 'thermocoupleType' });
  }
  return risks;
}

function findRelayRisks(
  savedConfig: DeviceConfig,
  requestedConfig: DeviceConfig,
  values: LiveValues,
): RelayRisk[] {
  const predicted = predictRelays(savedConfig, requestedConfig, values);
  return PROTECTIVE_RELAY_IDS.filter(relayId => predicted[relayId] !== values.relays[relayId]).map(
    relayId => ({ type: 'relaySwitch', relayId, switchesOn: predicted[relayId] }),
  );
}

export function areRisksAccepted(risks: SaveRisk[], acceptedRisks: SaveRisk[]): boolean {
  return differenceWith(risks, acceptedRisks, isEqual).length === 0;
}

export function filterRelayRisks(risks: SaveRisk[]): RelayRisk[] {
  return risks.filter(risk => risk.type === 'relaySwitch');
}

/** Describes any protective relay in the terms of a spare output. */
export function getRelayFunction(relayId: ProtectiveRelayId, config: DeviceConfig): SpareOutput {
  return relayId === 'alarm' || relayId === 'trip'
    ? { source: relayId, channel: null, setpointC: null }
    : config.outputs.spareOutputs[relayId === 'spare1' ? 0 : 1];
}

/** Returns the readings that cause the relay switches in `risks`. */
export function findCausingReadings(
  risks: SaveRisk[],
  requestedConfig: DeviceConfig,
  values: LiveValues,
): ChannelTemperature[] {
  const { channelsEnabled } = requestedConfig.thermocouples;
  const readings = filterRelayRisks(risks).map(({ relayId }) => {
    const { source, channel } = getRelayFunction(relayId, requestedConfig);
    const followsHottest = source === 'alarm' || source === 'trip';
    return findSourceChannel(followsHottest ? 'max' : channel, values, channelsEnabled);
  });
  return uniqBy(compact(readings), 'index');
}
