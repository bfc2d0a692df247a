import get from 'lodash/get';
import truncate from 'lodash/truncate';
import type * as z from 'zod/mini';

import { SECTION_SETTINGS } from '../Config/configSettings';
import { getSettingValue, type Setting } from '../Config/Setting';
import { validateSection } from '../Config/validateSection';
import { CONFIG_SECTIONS, type DeviceConfig } from '../DeviceConfig';

/** One reason why a settings file cannot be loaded. */
export interface SettingProblem {
  /** For example "Trip must be from −40 to 250 °C". */
  message: string;
  /** The key and its value in the file, for example "settings.thresholds.tripC: 300". */
  location: string;
}

const MAX_QUOTED_LENGTH = 60;

const TYPE_DESCRIPTIONS: Record<string, string> = {
  number: 'a number, without quotes or a unit',
  string: 'text in quotes',
  boolean: 'true or false',
  array: 'a list in [ ]',
  tuple: 'a list in [ ]',
  object: 'a group in { }',
};

/** Limits text from a file to a length that a message can show. */
export function shortenText(text: string): string {
  return truncate(text, { length: MAX_QUOTED_LENGTH, omission: '…' });
}

function getKeyPath({ section, path }: Setting): string {
  return `settings.${section}.${path}`;
}

function formatLocation(keyPath: string, value: unknown): string {
  if (value === undefined || (typeof value === 'object' && value !== null)) {
    return keyPath;
  }
  return `${keyPath}: ${typeof value === 'string' ? `"${shortenText(value)}"` : value}`;
}

function describeRequirement(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_DESCRIPTIONS[issue.expected]}`;
    case 'invalid_value': {
      const values = issue.values.map(value => JSON.stringify(value));
      return values.length === 1 ? `must be ${values[0]}` : `must be one of ${values.join(', ')}`;
    }
    case 'too_small':
      return `must have ${issue.minimum} entries`;
    case 'too_big':
      return `must have ${issue.maximum} entries`;
    case 'unrecognized_keys':
      return `has the unknown setting “${shortenText(issue.keys[0])}”`;
    default:
      return 'is not valid';
  }
}

/** Describes an issue that `SETTINGS_FILE_SCHEMA` found in `json`. */
export function describeSchemaIssue(issue: z.core.$ZodIssue, json: unknown): SettingProblem {
  const keyPath = issue.path.join('.');
  const value: unknown = get(json, keyPath);
  const setting = Object.values(SECTION_SETTINGS)
    .flat()
    .find(candidate => getKeyPath(candidate) === keyPath);
  const label = setting?.label ?? `“${keyPath.slice(keyPath.lastIndexOf('.') + 1)}”`;
  return {
    message: `${label} ${value === undefined ? 'is missing' : describeRequirement(issue)}`,
    location: formatLocation(keyPath, value),
  };
}

/** Applies the rules of the Configuration forms to `config`, with messages in °C as in the file. */
export function findSettingProblems(config: DeviceConfig): SettingProblem[] {
  return CONFIG_SECTIONS.flatMap(section => {
    const errors = validateSection(section, config, 'C');
    return SECTION_SETTINGS[section]
      .filter(({ path }) => path in errors)
      .map(setting => ({
        message: errors[setting.path],
        location: formatLocation(getKeyPath(setting), getSettingValue(setting, config[section])),
      }));
  });
}
