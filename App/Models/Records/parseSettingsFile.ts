import set from 'lodash/set';
import * as z from 'zod/mini';

import { CHANNEL_NAMES, RELAY_NAMES } from '../Config/configSettings';
import { normalizeName } from '../Config/nameRules';
import { getSettingValue } from '../Config/Setting';
import { describeSchemaIssue, findSettingProblems, type SettingProblem } from './settingProblems';
import {
  SETTINGS_FILE_FORMAT,
  SETTINGS_FILE_SCHEMA,
  SETTINGS_FILE_VERSION,
  type SettingsFile,
} from './SettingsFile';

export type SettingsFileError =
  | { cause: 'unreadable' | 'tooLarge' | 'empty' | 'wrongFile' | 'invalidJson' }
  | { cause: 'newerVersion'; version: number }
  | { cause: 'invalidSettings'; problems: SettingProblem[] };

export type ParsedSettingsFile = { file: SettingsFile } | { error: SettingsFileError };

const FORMAT_SCHEMA = z.object({ format: z.literal(SETTINGS_FILE_FORMAT) });
const NEWER_VERSION_SCHEMA = z.object({ version: z.number().check(z.gt(SETTINGS_FILE_VERSION)) });

function validateFile(json: unknown): ParsedSettingsFile {
  if (!FORMAT_SCHEMA.safeParse(json).success) {
    return { error: { cause: 'wrongFile' } };
  }
  const newerFile = NEWER_VERSION_SCHEMA.safeParse(json);
  if (newerFile.success) {
    return { error: { cause: 'newerVersion', version: newerFile.data.version } };
  }
  const parsed = SETTINGS_FILE_SCHEMA.safeParse(json);
  if (!parsed.success) {
    const problems = parsed.error.issues.map(issue => describeSchemaIssue(issue, json));
    return { error: { cause: 'invalidSettings', problems } };
  }

  const file = parsed.data;
  const { names } = file.settings;
  for (const setting of [...CHANNEL_NAMES, ...RELAY_NAMES]) {
    set(names, setting.path, normalizeName(setting, String(getSettingValue(setting, names))));
  }
  const problems = findSettingProblems(file.settings);
  return problems.length > 0 ? { error: { cause: 'invalidSettings', problems } } : { file };
}

export function parseSettingsFile(text: string): ParsedSettingsFile {
  // `trim` also removes a byte order mark, which JSON.parse rejects.
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { error: { cause: 'empty' } };
  }
  let json: unknown;
  try {
    json = JSON.parse(trimmedText);
  } catch {
    return { error: { cause: text.includes(SETTINGS_FILE_FORMAT) ? 'invalidJson' : 'wrongFile' } };
  }
  return validateFile(json);
}
