export type NumberError = 'blank' | 'notANumber' | 'excessPrecision';

export type ParsedNumber = { value: number } | { error: NumberError };

/** Hyphen-minus, U+2010 to U+2015, the minus sign and the full-width hyphen-minus. */
const LEADING_MINUS_PATTERN = /^[-\u2010-\u2015\u2212\uFF0D]\s*/;
const LEADING_PLUS_PATTERN = /^\+\s*/;
const MAGNITUDE_PATTERN = /^(\d*)(?:[.,](\d*))?$/;

/** "1,000" may mean one thousand, so three fraction digits are never read as trailing zeros. */
const DIGIT_GROUP_LENGTH = 3;

function splitSign(text: string): { isNegative: boolean; magnitude: string } {
  const trimmedText = text.trim();
  const isNegative = LEADING_MINUS_PATTERN.test(trimmedText);
  const signPattern = isNegative ? LEADING_MINUS_PATTERN : LEADING_PLUS_PATTERN;
  return { isNegative, magnitude: trimmedText.replace(signPattern, '') };
}

/** Parses a decimal number with a point or a comma. It never rounds or truncates. */
export function parseNumber(text: string, maxFractionDigitCount: number): ParsedNumber {
  if (text.trim() === '') {
    return { error: 'blank' };
  }
  const { isNegative, magnitude } = splitSign(text);
  const [, wholeDigits = '', fractionDigits = ''] = MAGNITUDE_PATTERN.exec(magnitude) ?? [];
  if (wholeDigits === '' && fractionDigits === '') {
    return { error: 'notANumber' };
  }
  if (
    fractionDigits.length >= DIGIT_GROUP_LENGTH ||
    fractionDigits.replace(/0+$/, '').length > maxFractionDigitCount
  ) {
    return { error: 'excessPrecision' };
  }
  const value = Number(`${wholeDigits}.${fractionDigits}`);
  return { value: isNegative && value !== 0 ? -value : value };
}

/** Adds or removes the leading minus of a number that may still be incomplete. */
export function toggleSign(text: string): string {
  const { isNegative, magnitude } = splitSign(text);
  return isNegative ? magnitude : `−${magnitude}`;
}
