import { MAX_NAME_LENGTH } from '../names';
import type { NameSetting } from './Setting';

/** What smart punctuation on a phone's keyboard inserts, and the ASCII that the user typed. */
const ASCII_REPLACEMENTS: readonly [RegExp, string][] = [
  [/[\u2018\u2019\u201A]/g, "'"],
  [/[\u201C-\u201E]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/\u2026/g, '...'],
  [/[\u00A0\u202F]/g, ' '],
];

/** Control, formatting and separator characters. */
const INVISIBLE_PATTERN = /[\p{Cc}\p{Cf}\p{Z}]/u;

/** Converts typed text to the name that the monitor would store. Blank gives the default name. */
export function normalizeName(setting: NameSetting, text: string): string {
  const name = ASCII_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    // NFC joins a letter and its combining accent, so that an error shows the whole letter.
    text.normalize('NFC').trim(),
  );
  return name === '' ? setting.defaultName : name;
}

function describeCharacter(character: string): string {
  if (!INVISIBLE_PATTERN.test(character)) {
    return `“${character}”`;
  }
  const codePoint = Number(character.codePointAt(0)).toString(16).toUpperCase().padStart(4, '0');
  return `the invisible character U+${codePoint}`;
}

export function findNameError({ label }: NameSetting, name: string): string | undefined {
  const character = [...name].find(item => item < ' ' || item > '~');
  if (character !== undefined) {
    return `${label} cannot contain ${describeCharacter(character)}`;
  }
  if (name.length > MAX_NAME_LENGTH) {
    return `${label} has ${name.length} characters; the limit is ${MAX_NAME_LENGTH}`;
  }
  return name.trim() === '' ? `${label} cannot be blank` : undefined;
}
