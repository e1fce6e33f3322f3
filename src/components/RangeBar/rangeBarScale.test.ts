import fc from 'fast-check';

import { getBarPosition } from './rangeBarScale';

test.each([
  [3, 0.3],
  [5, 0.5],
  [7, 0.7],
  [11, 0.835],
  [-1, 0.165],
])('%d in the range 3 to 7 is at position %d', (value, expected) => {
  expect(getBarPosition(value, { min: 3, max: 7 })).toBeCloseTo(expected, 10);
});

test('a value equal to a zero-width range is centered', () => {
  expect(getBarPosition(5, { min: 5, max: 5 })).toBeCloseTo(0.5, 10);
});

test('the position is always on the track', () => {
  const magnitude = fc.double({ min: 0, max: 1e6, noNaN: true });
  fc.assert(
    fc.property(magnitude, magnitude, magnitude, (value, min, width) => {
      const position = getBarPosition(value, { min, max: min + width });
      expect(Math.abs(position - 0.5)).toBeLessThan(0.4701);
    }),
  );
});
