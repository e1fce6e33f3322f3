import fc from 'fast-check';

import { POOL_KINDS, SANITIZERS } from '../poolTraits';
import { getChlorineRange, getShockFc } from './chlorineLevels';

describe('getChlorineRange', () => {
  it.each([
    ['pool', 'chlorine', 0, 1, 2, 4],
    ['pool', 'chlorine', 30, 2.25, 5, 7],
    ['pool', 'chlorine', 40, 3, 6, 8],
    ['pool', 'chlorine', 50, 3.75, 7, 9],
    ['pool', 'chlorine', 100, 7.5, 9, 10],
    ['pool', 'chlorine', 300, 7.5, 9, 10],
    ['pool', 'salt', 70, 5.25, 6.25, 10],
    ['pool', 'ionized', 0, 1, 2, 4],
    ['spa', 'chlorine', 20, 3, 4, 6],
  ])(
    'gives a %s on %s at CYA %d the range %d / %d / %d',
    (kind, sanitizer, cya, min, ideal, max) => {
      expect(getChlorineRange(cya, { kind, sanitizer })).toEqual({ min, ideal, max });
    },
  );

  it('is ordered and ends at FC 10 or below for any CYA', () => {
    const traits = fc.record({
      kind: fc.constantFrom(...POOL_KINDS),
      sanitizer: fc.constantFrom(...SANITIZERS),
    });
    fc.assert(
      fc.property(fc.double({ min: 0, max: 1_000, noNaN: true }), traits, (cya, pool) => {
        const { min, ideal, max } = getChlorineRange(cya, pool);
        expect(min).toBeLessThan(ideal);
        expect(ideal).toBeLessThan(max);
        expect(max).toBeLessThanOrEqual(10);
      }),
    );
  });
});

describe('getShockFc', () => {
  it.each([
    ['slam', 0, 10],
    ['slam', 30, 12],
    ['slam', 50, 20],
    ['slam', 70, 28],
    ['mustard', 0, 12],
    ['mustard', 40, 23.6],
    ['mustard', 50, 29.5],
  ])('puts the %s level at CYA %d at exactly %d', (level, cya, expected) => {
    expect(getShockFc(level, cya)).toBe(expected);
  });
});
