import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import { formatList } from '../../Helpers/formatList';
import { CHANNEL_SWITCHES } from '../Config/configSettings';
import type { SettingErrors } from '../Config/Setting';
import { validateSection } from '../Config/validateSection';
import type { DeviceConfig } from '../DeviceConfig';

interface LoadedConfigs {
  /** The monitor's values. */
  current: DeviceConfig;
  source: DeviceConfig;
  /** `current` with the chosen sections of `source`. */
  target: DeviceConfig;
}

/** Returns the errors of a loaded section that only the monitor's other sections cause. */
function findConflicts(
  section: 'thermocouples' | 'outputs',
  { current, source, target }: LoadedConfigs,
): SettingErrors {
  if (isEqual(target[section], current[section])) {
    return {};
  }
  // Rules across sections mention no temperature, so the unit does not matter.
  const errors = validateSection(section, { ...current, [section]: target[section] }, 'C');
  return omit(errors, Object.keys(validateSection(section, source, 'C')));
}

/**
 * An output can only read an enabled channel, and sections are saved one at a time. Returns what
 * the user must do to save the loaded Thermocouples and Outputs, or undefined if any order works.
 */
export function describeSaveOrder(configs: LoadedConfigs): string | undefined {
  const { source, target } = configs;
  const channelConflicts = findConflicts('thermocouples', configs);
  const outputConflicts = findConflicts('outputs', configs);

  if (!isEmpty(channelConflicts) && !isEmpty(outputConflicts)) {
    const channels = formatList(
      CHANNEL_SWITCHES.filter(({ path }) => path in channelConflicts).map(({ label }) => label),
    );
    return `The outputs move to channels that are now disabled. Switch ${channels} back on and save Thermocouples. Save Outputs. Then switch ${channels} off and save Thermocouples again.`;
  }
  if (!isEmpty(channelConflicts)) {
    return isEqual(target.outputs, source.outputs)
      ? 'Save Outputs before Thermocouples: an output still reads a channel that will be disabled.'
      : `${Object.values(channelConflicts)[0]}, or load Outputs too.`;
  }
  if (!isEmpty(outputConflicts)) {
    return isEqual(target.thermocouples, source.thermocouples)
      ? 'Save Thermocouples before Outputs: an output will read a channel that is now disabled.'
      : `${Object.values(outputConflicts)[0]}, or load Thermocouples too.`;
  }
  return undefined;
}
