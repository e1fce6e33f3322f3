import { type AmountOptions, roundDose, type RoundedDose } from '../amounts/roundDose';
import { aerateWater } from '../model/aeration';
import type { Water } from '../model/water';
import { clampToRange } from '../parameters';
import { applyDose } from '../products/applyProduct';
import type { Product } from '../products/product';
import { getDoseLimit } from './doseLimit';
import { solveDose } from './solveDose';
import { RESTORED_PH, type SplitDose } from './splitDose';

const ACID_TARGET_PH_RANGE = { min: 7.2, max: 7.8 };
const BORAX_TO_ACID_MINUTES = 30;

/** Follows each round of acid when lowering TA. */
interface AerationCorrection {
  kind: 'aeration';
  phAfter: number;
}

/** Follows each part of an alkaline borate, `waitMinutes` later. */
interface AcidCorrection {
  kind: 'acid';
  product: Product;
  whole: RoundedDose;
  /** Null when the first part leaves pH low enough. */
  part: RoundedDose | null;
  waitMinutes: number;
  phAfter: number;
}

export type PhCorrection = AerationCorrection | AcidCorrection;

export function planAeration(water: Water, acid: Product, dose: SplitDose): AerationCorrection {
  const aerated = aerateWater(applyDose(water, acid, dose.part.mgPerL), RESTORED_PH);
  return { kind: 'aeration', phAfter: aerated.readings.ph };
}

/** The acid that undoes the pH rise from `dose` of `base`, or null if none is needed. */
export function planNeutralization(
  water: Water,
  { base, acid }: { base: Product; acid: Product },
  dose: SplitDose,
  options: AmountOptions,
): AcidCorrection | null {
  const targetPh = clampToRange(water.readings.ph, ACID_TARGET_PH_RANGE);
  const wholeMgPerL = solveDose(applyDose(water, base, dose.whole.mgPerL), acid, 'ph', targetPh);
  if (!wholeMgPerL) return null;

  const afterPart = applyDose(water, base, dose.part.mgPerL);
  const maxMgPerL = getDoseLimit(afterPart, acid).mgPerL;
  const partMgPerL = Math.min(solveDose(afterPart, acid, 'ph', targetPh) ?? 0, maxMgPerL);
  const part = partMgPerL > 0 ? roundDose(acid, partMgPerL, options, maxMgPerL) : null;
  return {
    kind: 'acid',
    product: acid,
    whole: roundDose(acid, wholeMgPerL, options),
    part,
    waitMinutes: BORAX_TO_ACID_MINUTES,
    phAfter: applyDose(afterPart, acid, part?.mgPerL ?? 0).readings.ph,
  };
}
