import isEqual from 'lodash/isEqual';

import type { DeviceConfig } from '../DeviceConfig';
import type { LiveValues } from '../LiveFrame';
import { toTenths } from '../temperature';
import { predictThreshold } from './predictThreshold';

interface Load {
  name: 'fan' | 'heater';
  relayId: 'fan1' | 'heater';
  hasFault: boolean;
  /** The current that the load is expected to draw after the save, if it runs. */
  expectedCurrentA: number;
}

function predictLoadFault(
  { name, relayId, hasFault, expectedCurrentA }: Load,
  savedConfig: DeviceConfig,
  config: DeviceConfig,
  values: LiveValues,
): boolean {
  // A load that is off has no current to judge, even if the save starts it.
  if (!values.relays[relayId]) {
    return hasFault;
  }
  // Fans that run for exercise are not held on by their threshold, so the save does not stop them.
  if (
    predictThreshold(relayId, savedConfig, values) &&
    !predictThreshold(relayId, config, values)
  ) {
    return false;
  }
  const limits = config.fansHeater[name];
  if (isEqual(limits, savedConfig.fansHeater[name])) {
    return hasFault;
  }
  const currentTenths = toTenths(expectedCurrentA);
  return (
    currentTenths < toTenths(limits.currentFaultLowA) ||
    currentTenths > toTenths(limits.currentFaultHighA)
  );
}

/** Predicts whether the monitor has any fault once `config` replaces `savedConfig`. */
export function predictFault(
  savedConfig: DeviceConfig,
  config: DeviceConfig,
  values: LiveValues,
): boolean {
  const { channels, fanFaults, alerts, fanCurrentA, heaterCurrentA } = values;
  const bankRatio = config.fansHeater.fan.banks / savedConfig.fansHeater.fan.banks;
  const loads: Load[] = [
    {
      name: 'fan',
      relayId: 'fan1',
      hasFault: fanFaults.length > 0,
      expectedCurrentA: fanCurrentA * bankRatio,
    },
    {
      name: 'heater',
      relayId: 'heater',
      hasFault: alerts.some(({ source }) => source === 'heater'),
      expectedCurrentA: heaterCurrentA,
    },
  ];
  return (
    channels.some(
      ({ index, fault }) => config.thermocouples.channelsEnabled[index - 1] && fault !== 'none',
    ) ||
    alerts.some(({ source }) => source === 'monitor') ||
    loads.some(load => predictLoadFault(load, savedConfig, config, values))
  );
}
