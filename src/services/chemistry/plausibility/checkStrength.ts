import { BUILT_IN_PRODUCTS } from '../products/builtInProducts';
import type { BuiltInProductId } from '../products/productIds';
import { convertToLabelStrength, type StrengthScale } from '../products/strengthScales';
import { trimFloatError } from '../units';

/** A valid but unlikely strength, with what the label probably meant. */
export interface StrengthIssue {
  cause:
    | 'compoundPct'
    | 'baumeDegrees'
    | 'chlorometricDegrees'
    | 'gramsPerLitre'
    | 'percentAsGramsPerLitre'
    | 'anhydrousPct'
    | 'strongerThanSold';
  likelyPct: number;
}

const MAX_LIQUID_CHLORINE_PCT = 16;

/** 150 g/L, the usual grade where labels print g/L. */
const POOL_GRADE_G_PER_L_PCT = 15;

const MAX_SOLD_PCT: Partial<Record<BuiltInProductId, number>> = {
  'sodium-hypochlorite': MAX_LIQUID_CHLORINE_PCT,
  'calcium-hypochlorite': 80,
  dichlor: 64,
  'lithium-hypochlorite': 40,
  trichlor: 92,
  'bromine-blend': 64,
  'hydrochloric-acid': 38,
  'sodium-hydroxide-liquid': 52,
};

/** Their labels print the compound's share next to the available chlorine. */
const DUAL_LABEL_IDS: readonly BuiltInProductId[] = ['dichlor', 'trichlor', 'bromine-blend'];

const ACID_PCT_BY_BAUME: Record<number, number> = { 18: 27.9, 20: 31.45, 22: 35.2 };
const TRADE_PCT_BY_CHLOROMETRIC_DEGREES: Record<number, number> = { 36: 11, 48: 15.2 };

/** Null when `strengthPct` is likely for the product. */
function checkStrength(id: BuiltInProductId | null, strengthPct: number): StrengthIssue | null {
  if (id === null) return null;
  const acidPct = ACID_PCT_BY_BAUME[strengthPct];
  if (id === 'hydrochloric-acid' && acidPct) return { cause: 'baumeDegrees', likelyPct: acidPct };
  if (id === 'calcium-chloride-dihydrate' && strengthPct >= 70 && strengthPct <= 85) {
    return { cause: 'anhydrousPct', likelyPct: 100 };
  }
  if (strengthPct <= (MAX_SOLD_PCT[id] ?? Infinity)) return null;

  if (id === 'sodium-hypochlorite') {
    const tradePct = TRADE_PCT_BY_CHLOROMETRIC_DEGREES[strengthPct];
    return tradePct
      ? { cause: 'chlorometricDegrees', likelyPct: tradePct }
      : { cause: 'gramsPerLitre', likelyPct: trimFloatError(strengthPct / 10) };
  }
  const cause = DUAL_LABEL_IDS.includes(id) ? 'compoundPct' : 'strongerThanSold';
  return { cause, likelyPct: BUILT_IN_PRODUCTS[id].strengthPct };
}

/** As `checkStrength`, for a `strengthPct` that was typed in `scale`. */
export function checkLabelStrength(
  id: BuiltInProductId | null,
  strengthPct: number,
  scale: StrengthScale,
): StrengthIssue | null {
  const labelValue = convertToLabelStrength(strengthPct, scale);
  if (scale !== 'gPerL') return checkStrength(id, labelValue);
  if (labelValue <= MAX_LIQUID_CHLORINE_PCT)
    return { cause: 'percentAsGramsPerLitre', likelyPct: labelValue };
  return strengthPct > MAX_LIQUID_CHLORINE_PCT
    ? { cause: 'strongerThanSold', likelyPct: POOL_GRADE_G_PER_L_PCT }
    : null;
}
