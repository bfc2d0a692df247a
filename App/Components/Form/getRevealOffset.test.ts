import { getRevealOffset } from './getRevealOffset';

const viewport = { top: 100, height: 300 };

it.each([
  ['keeps the offset for a visible field', { top: 200, height: 90 }, 222, 100],
  ['scrolls down to the error of a field under the keyboard', { top: 380, height: 90 }, 402, 178],
  ['scrolls up to the label of a field above the viewport', { top: 60, height: 90 }, 82, 52],
  [
    'hides the label before the error of a field that does not fit',
    { top: 380, height: 300 },
    402,
    388,
  ],
  ['never scrolls the input out of view', { top: 380, height: 400 }, 402, 394],
  ['does not scroll above the content', { top: 0, height: 90 }, 22, 0],
])('%s', (_title, field, inputTop, expectedOffset) => {
  expect(getRevealOffset(viewport, field, inputTop)).toBe(expectedOffset);
});
