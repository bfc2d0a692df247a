import moment from 'moment';

import { MAX_DISPLAY_NAME_LENGTH } from './KnownDevice';

/** Everything except letters, combining marks and digits of any script, `.` and `-`. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}.-]+/gu;

/** A leading `.` hides a file, and a leading `-` reads as a command-line option. */
const OUTER_PUNCTUATION = /^[._-]+|[._-]+$/g;

const FALLBACK_NAME = 'Monitor';

interface FileNameParts {
  /** In Demo this is "Demo monitor", which marks the file as simulated. */
  displayName: string;
  /** Distinguishes the records of one monitor. */
  kind?: 'report' | 'settings';
  ts: number;
  extension: 'csv' | 'json' | 'pdf';
}

function sanitizeName(name: string): string {
  const codePoints = Array.from(name.replace(UNSAFE_CHARACTERS, '_'));
  const truncatedName = codePoints.slice(0, MAX_DISPLAY_NAME_LENGTH).join('');
  return truncatedName.replace(OUTER_PUNCTUATION, '') || FALLBACK_NAME;
}

/** Returns `<displayName>[_<kind>]_<YYYYMMDD-HHmm>.<extension>`, safe in a path and in a URL. */
export function createFileName({ displayName, kind, ts, extension }: FileNameParts): string {
  const parts = [sanitizeName(displayName), kind, moment(ts).format('YYYYMMDD-HHmm')];
  return `${parts.filter(Boolean).join('_')}.${extension}`;
}
