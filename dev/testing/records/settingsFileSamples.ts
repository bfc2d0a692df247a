import set from 'lodash/set';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const VERSION_1_TEXT = readFileSync(
  join(__dirname, '../../../App/Models/Records/fixtures/settingsVersion1.json'),
  'utf8',
);

/** Returns the version 1 file with the value at each key path replaced. Undefined removes a key. */
export function editSettingsFile(valuesByPath: Record<string, unknown>): string {
  const file = JSON.parse(VERSION_1_TEXT);
  Object.entries(valuesByPath).forEach(([path, value]) => set(file, path, value));
  return JSON.stringify(file);
}
