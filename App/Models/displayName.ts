import { MAX_DISPLAY_NAME_LENGTH } from './KnownDevice';

/** Trims `text` and replaces each run of whitespace, such as a pasted line break, with a space. */
export function normalizeDisplayName(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns the error for a normalized name, if any. Length is counted in code points. */
export function validateDisplayName(displayName: string): string | undefined {
  const { length } = Array.from(displayName);
  return length > MAX_DISPLAY_NAME_LENGTH
    ? `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters. This name has ${length}.`
    : undefined;
}
