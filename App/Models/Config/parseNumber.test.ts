import { parseNumber, toggleSign } from './parseNumber';

describe('parseNumber', () => {
  it.each([
    ['90', 90],
    ['  90.5 ', 90.5],
    ['\u00A090\n', 90],
    ['90,5', 90.5],
    ['90.', 90],
    ['.5', 0.5],
    ['90.50', 90.5],
    ['007', 7],
    ['+5', 5],
    ['-5', -5],
    ['−5,5', -5.5],
    ['–5', -5],
    ['- 5', -5],
    ['-0', 0],
  ])('reads %j as %d', (text, value) => {
    expect(parseNumber(text, 1)).toEqual({ value });
  });

  it.each(['', '   '])('reports %j as blank', text => {
    expect(parseNumber(text, 1)).toEqual({ error: 'blank' });
  });

  it.each([
    '-',
    '.',
    'abc',
    '9o',
    '90 °C',
    '9 0',
    '1.2.3',
    '1,2.3',
    '--5',
    '5-',
    '1e2',
    '0x10',
    'Infinity',
  ])('reports %j as not a number', text => {
    expect(parseNumber(text, 1)).toEqual({ error: 'notANumber' });
  });

  it('does not round a second decimal place', () => {
    expect(parseNumber('90.55', 1)).toEqual({ error: 'excessPrecision' });
  });

  it('does not truncate the fraction of an integer setting', () => {
    expect(parseNumber('12.5', 0)).toEqual({ error: 'excessPrecision' });
  });

  it('does not read a thousands separator as a decimal comma', () => {
    expect(parseNumber('1,000', 0)).toEqual({ error: 'excessPrecision' });
  });
});

describe('toggleSign', () => {
  it.each([
    ['5', '−5'],
    ['−5', '5'],
    [' -5,5', '5,5'],
    ['+5', '−5'],
    ['', '−'],
    ['−', ''],
  ])('turns %j into %j', (text, expected) => {
    expect(toggleSign(text)).toBe(expected);
  });
});
