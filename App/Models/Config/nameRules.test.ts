import { CHANNEL_NAMES } from './configSettings';
import { findNameError, normalizeName } from './nameRules';

const setting = CHANNEL_NAMES[1];

const findTypedNameError = text => findNameError(setting, normalizeName(setting, text));

describe('normalizeName', () => {
  it.each([
    ['  Top oil ', 'Top oil'],
    ['Bob’s “core”', 'Bob\'s "core"'],
    ['HV–LV—B', 'HV-LV-B'],
    ['Core…', 'Core...'],
    ['Top\u00A0oil', 'Top oil'],
  ])('turns %j into %j', (text, name) => {
    expect(normalizeName(setting, text)).toBe(name);
  });

  it.each(['', '   '])('restores the default name for %j', text => {
    expect(normalizeName(setting, text)).toBe('Ch 2');
  });
});

describe('findNameError', () => {
  it.each(['A', '1234567890123456', '! ~', ' 1234567890123456 '])('accepts %j', text => {
    expect(findTypedNameError(text)).toBeUndefined();
  });

  it('rejects 17 characters', () => {
    expect(findTypedNameError('12345678901234567')).toBe(
      'Channel 2 name has 17 characters; the limit is 16',
    );
  });

  it('counts the characters that replace an ellipsis', () => {
    expect(findTypedNameError('12345678901234…')).toContain('has 17 characters');
  });

  it.each([
    ['Côté', '“ô”'],
    ['Co\u0302te', '“ô”'],
    ['90°', '“°”'],
    ['Hot 🔥', '“🔥”'],
    ['Top\toil', 'the invisible character U+0009'],
    ['Top\u007F', 'the invisible character U+007F'],
    ['Top\u200Boil', 'the invisible character U+200B'],
  ])('names the character that %j may not contain', (text, description) => {
    expect(findTypedNameError(text)).toBe(`Channel 2 name cannot contain ${description}`);
  });

  it('rejects a stored name that is blank', () => {
    expect(findNameError(setting, '')).toBe('Channel 2 name cannot be blank');
  });
});
