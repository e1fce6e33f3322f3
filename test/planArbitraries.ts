import fc from 'fast-check';

import { LINERS, POOL_KINDS } from '../src/services/chemistry/poolTraits';
import { createCheckerWater } from './planChecker';

function createStepArbitrary(min: number, max: number, step: number) {
  return fc
    .noBias(fc.integer({ min: Math.round(min / step), max: Math.round(max / step) }))
    .map((count) => Number((count * step).toFixed(1)));
}

/** A row for `inspect plans` from the ranges of the reference tables, with some carbonate. */
export const planRowArbitrary = fc
  .record({
    ph: createStepArbitrary(6.8, 8.4, 0.1),
    ta: createStepArbitrary(40, 280, 10),
    ch: createStepArbitrary(50, 800, 50),
    cya: createStepArbitrary(0, 120, 10),
    borate: fc.constantFrom(0, 30, 50),
    salt: createStepArbitrary(300, 5_000, 100),
    fc: createStepArbitrary(0, 8, 0.5),
    temp_c: createStepArbitrary(8, 40, 1),
    litres: createStepArbitrary(800, 120_000, 1),
    kind: fc.constantFrom(...POOL_KINDS),
    liner: fc.constantFrom(...LINERS),
    sanitizer: fc.constantFrom('chlorine' as const, 'salt' as const),
    fill_ph: createStepArbitrary(7, 8.2, 0.1),
    fill_ta: createStepArbitrary(20, 200, 10),
    fill_ch: createStepArbitrary(0, 240, 10),
  })
  .filter((row) => createCheckerWater(row).carbon > 10);
