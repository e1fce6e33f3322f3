import { calculateVolumeLitres } from './volume';

const DEPTHS = { shallowDepth: 1, deepDepth: 2 };

test.each([
  ['rectangle', { length: 10, width: 5 }, 75_000],
  ['circle', { diameter: 4 }, 18_850],
  ['oval', { length: 8, width: 4 }, 37_699],
  ['straightOval', { length: 8, width: 4 }, 42_850],
  ['straightOval', { length: 4, width: 8 }, 42_850],
  ['kidney', { length: 10, widthA: 4, widthB: 6 }, 67_500],
])('a %s of %j m with a mean depth of 1.5 m holds %i L', (shape, surface, expectedLitres) => {
  expect(calculateVolumeLitres(shape, { ...surface, ...DEPTHS }, 'm')).toBeCloseTo(
    expectedLitres,
    0,
  );
});

test('one cubic foot is 28.316846592 L', () => {
  expect(calculateVolumeLitres('rectangle', { length: 1, width: 1, shallowDepth: 1 }, 'ft')).toBe(
    28.316846592,
  );
});

test('a missing surface dimension gives no volume', () => {
  expect(calculateVolumeLitres('kidney', { length: 10, widthA: 4, ...DEPTHS }, 'm')).toBeNull();
});

test('a missing depth gives no volume', () => {
  expect(calculateVolumeLitres('circle', { diameter: 4 }, 'm')).toBeNull();
});
