import { computeLoopCurrentMa } from './analogOutput';

it.each([
  [-40, 4],
  [-20, 4],
  [30, 8],
  [80, 12],
  [180, 20],
  [250, 20],
])('maps %d °C in a range of −20 to 180 °C to %d mA', (tempC, expectedMa) => {
  expect(computeLoopCurrentMa({ sourceChannel: 'max', minC: -20, maxC: 180 }, tempC)).toBe(
    expectedMa,
  );
});
