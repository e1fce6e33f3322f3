import {
  type AmountOptions,
  exceedsLimit,
  roundDose,
  type RoundedDose,
} from '../amounts/roundDose';
import { createWater, type Water } from '../model/water';
import type { Direction } from '../parameters';
import { applyDose } from '../products/applyProduct';
import { getPartialFraction, type Product } from '../products/product';
import { type DoseLimit, getDoseLimit } from './doseLimit';
import { getPhDirection } from './solveDose';

/** A pH this close to its limit leaves no part worth adding. */
const MIN_PH_MARGIN = 0.05;

/** The pH that the user is expected to restore between parts. */
export const RESTORED_PH = 7.6;

export interface SplitOptions extends AmountOptions {
  /** Defaults to true. False once a partial dose of salt or CYA has been added and retested. */
  isFirstDose?: boolean;
}

type PartLimit = DoseLimit | { kind: 'partialDose'; mgPerL: number; fraction: number };

export interface SplitDose {
  kind: 'dose';
  whole: RoundedDose;
  /** The amount to add now. Equal to `whole` when `partCount` is 1. */
  part: RoundedDose;
  /** An estimate, since each later part follows from a retest. */
  partCount: number;
  /** Why `part` is less than `whole`. */
  limit: PartLimit | null;
}

/** Nothing can be added until pH has moved in `requiredPhDirection`. */
export interface BlockedDose {
  kind: 'blockedByPh';
  whole: RoundedDose;
  limitPh: number;
  requiredPhDirection: Direction;
}

function getPartLimit(
  water: Water,
  product: Product,
  mgPerL: number,
  isFirstDose = true,
): PartLimit {
  const limit = getDoseLimit(water, product);
  const fraction = getPartialFraction(product, isFirstDose);
  return fraction < 1 && fraction * mgPerL < limit.mgPerL
    ? { kind: 'partialDose', mgPerL: fraction * mgPerL, fraction }
    : limit;
}

/** Sizes the later parts by the limit halfway through the dose. */
function estimatePartCount(
  water: Water,
  product: Product,
  mgPerL: number,
  firstMgPerL: number,
): number {
  const { readings } = applyDose(water, product, mgPerL / 2);
  const laterLimit = getDoseLimit(createWater({ ...readings, ph: RESTORED_PH }), product);
  return 1 + Math.max(Math.ceil((mgPerL - firstMgPerL) / laterLimit.mgPerL), 1);
}

/** Limits and rounds a positive dose of `mgPerL`. */
export function splitDose(
  water: Water,
  product: Product,
  mgPerL: number,
  options: SplitOptions,
): SplitDose | BlockedDose {
  const limit = getPartLimit(water, product, mgPerL, options.isFirstDose);
  const maxWholeMgPerL = exceedsLimit(mgPerL, limit.mgPerL) ? Infinity : limit.mgPerL;
  const whole = roundDose(product, mgPerL, options, maxWholeMgPerL);
  if (!exceedsLimit(whole.mgPerL, limit.mgPerL)) {
    return { kind: 'dose', whole, part: whole, partCount: 1, limit: null };
  }

  if (
    limit.kind === 'ph' &&
    (limit.mgPerL === 0 || Math.abs(limit.ph - water.readings.ph) < MIN_PH_MARGIN)
  ) {
    const requiredPhDirection = getPhDirection(water, product) === 'up' ? 'down' : 'up';
    return { kind: 'blockedByPh', whole, limitPh: limit.ph, requiredPhDirection };
  }
  const part = roundDose(product, limit.mgPerL, options, limit.mgPerL);
  const partCount = estimatePartCount(water, product, mgPerL, limit.mgPerL);
  return { kind: 'dose', whole, part, partCount, limit };
}
