import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the system's Chromium: `CHROMIUM_PATH`, or else the first match on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name => PATH.split(delimiter).map(entry => join(entry, name)));
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    const cause = CHROMIUM_PATH
      ? `CHROMIUM_PATH is "${CHROMIUM_PATH}", which does not exist`
      : `none of ${EXECUTABLE_NAMES.join(', ')} is on PATH`;
    throw new Error(
      `Chromium was not found: ${cause}. Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
