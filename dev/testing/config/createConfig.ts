import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';

import type { DeviceConfig } from '../../../App/Models/DeviceConfig';
import { DEFAULT_CONFIG } from '../../FakeTransport';

/** Returns the default config with `changes`, whose keys are paths such as `thresholds.tripC`. */
export function createConfig(changes: Record<string, unknown> = {}): DeviceConfig {
  const config = cloneDeep(DEFAULT_CONFIG);
  Object.entries(changes).forEach(([path, value]) => set(config, path, value));
  return config;
}

export function createChannelOver(channel: number | null, setpointC: number | null) {
  return { source: 'channelOver', channel, setpointC };
}
