import { resolveUnitPreferences } from '../unitPreferences';
import { checkFillWater } from './checkFillWater';

const METRIC = resolveUnitPreferences('metric');

test.each([
  ['ch', 0],
  ['ta', 2],
  ['salt', 5],
  ['tds', 8],
  ['ph', 7.6],
] as const)('accepts fill water with %s %d', (parameter, value) => {
  expect(checkFillWater(parameter, value, METRIC)).toBeUndefined();
});

test.each([
  ['ch', 25, 250],
  ['ta', 800, 80],
  ['ph', 0.76, 7.6],
] as const)('queries fill water with %s %d, and offers %d', (parameter, value, likelyValue) => {
  expect(checkFillWater(parameter, value, METRIC)).toMatchObject({ likelyValue });
});
