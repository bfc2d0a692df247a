import { getRevealOffset } from './getRevealOffset';

const viewport = { top: 100, height: 300 };

it.each([
  ['keeps the offset for a visible field', { top: 200, height: 90 }, 100],
  ['scrolls down to the bottom of a field under the keyboard', { top: 380, height: 90 }, 178],
  ['scrolls up to the top of a field above the viewport', { top: 60, height: 90 }, 52],
  ['shows the top of a field that is taller than the viewport', { top: 380, height: 400 }, 372],
  ['does not scroll above the content', { top: 0, height: 90 }, 0],
])('%s', (_title, field, expectedOffset) => {
  expect(getRevealOffset(viewport, field)).toBe(expectedOffset);
});
