import type { Readings } from '../parameters';

const DEFAULT_FILL_WATER = { ph: 7.6, ta: 80, ch: 100, salt: 0, cya: 0, borate: 0, fc: 0 };

export type FillWater = Readings & typeof DEFAULT_FILL_WATER;

/** The user's fill-water values (`pool.fillWater`) over the defaults. */
export function resolveFillWater(enteredValues: Readings): FillWater {
  return { ...DEFAULT_FILL_WATER, ...enteredValues };
}
