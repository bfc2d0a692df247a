import compact from 'lodash/compact';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';

import type { ConfigSection, DeviceConfig } from '../DeviceConfig';
import type { ChannelTemperature, LiveValues } from '../LiveFrame';
import { findSourceChannel } from './findSourceChannel';
import { predictRelays, PROTECTIVE_RELAY_IDS, type ProtectiveRelayId } from './predictRelays';

/** The sections that determine the states of the protective relays. */
export const RELAY_SECTIONS: readonly ConfigSection[] = ['thresholds', 'thermocouples', 'outputs'];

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
  if (!RELAY_SECTIONS.includes(section)) {
    return [];
  }
  const risks: SaveRisk[] = values
    ? findRelayRisks(requestedConfig, values)
    : [{ type: 'staleData' }];
  if (requestedConfig.thermocouples.tcType !== savedConfig.thermocouples.tcType) {
    risks.push({ type: 'thermocoupleType' });
  }
  return risks;
}

function findRelayRisks(requestedConfig: DeviceConfig, values: LiveValues): RelayRisk[] {
  const predicted = predictRelays(requestedConfig, values);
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

/** Returns the channel, or `max`, whose temperature switches the relay; null if there is none. */
function getRelaySource(relayId: ProtectiveRelayId, config: DeviceConfig): number | 'max' | null {
  if (relayId === 'alarm' || relayId === 'trip') {
    return 'max';
  }
  const { source, channel } = config.outputs.spareOutputs[relayId === 'spare1' ? 0 : 1];
  return source === 'alarm' || source === 'trip' ? 'max' : channel;
}

/** Returns the readings that cause the relay switches in `risks`. */
export function findCausingReadings(
  risks: SaveRisk[],
  requestedConfig: DeviceConfig,
  values: LiveValues,
): ChannelTemperature[] {
  const { channelsEnabled } = requestedConfig.thermocouples;
  const readings = filterRelayRisks(risks).map(({ relayId }) =>
    findSourceChannel(getRelaySource(relayId, requestedConfig), values, channelsEnabled),
  );
  return uniqBy(compact(readings), 'index');
}
