import { DARK_THEME, LIGHT_THEME } from './palette';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'surfaceMuted'];
const TONES = ['accent', 'success', 'warning', 'critical'];
const TINTED_BACKGROUNDS = TONES.map(tone => `${tone}Background`);

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...NEUTRAL_BACKGROUNDS, ...TINTED_BACKGROUNDS],
  textSecondary: [...NEUTRAL_BACKGROUNDS, ...TINTED_BACKGROUNDS],
  ...Object.fromEntries(TONES.map(tone => [tone, ['background', 'surface', `${tone}Background`]])),
  onPrimary: ['primary'],
  onHeader: ['header'],
  onHeaderSecondary: ['header'],
  onFill: ['text', 'textSecondary', 'warning', 'critical'],
};

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
  backgrounds.map(background => [textColor, background]),
);

test('black on white has a contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([LIGHT_THEME, DARK_THEME])('the $scheme theme', ({ colors, seriesColors }) => {
  test.each(TEXT_PAIRS)('%s on %s has text contrast', (textColor, background) => {
    expect(getContrast(colors[textColor], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(seriesColors)('a channel number on %s has text contrast', seriesColor => {
    expect(getContrast(colors.onFill, seriesColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([colors.outline, ...seriesColors])('a %s line is visible on a card', lineColor => {
    expect(getContrast(lineColor, colors.surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
