import { trimFloatError } from '../units';

/**
 * How a liquid chlorine label states its strength: US pool (trade %), US laundry (weight % NaOCl),
 * French (% c.a., weight % available chlorine) or Spanish (g/L available chlorine).
 */
export const STRENGTH_SCALES = ['tradePct', 'weightPct', 'activeChlorinePct', 'gPerL'] as const;
export type StrengthScale = (typeof STRENGTH_SCALES)[number];

/** Density is 1 + this × trade %, within 2% of published values. */
const DENSITY_PER_TRADE_PCT = 0.0135;

/** Label units per 1% of available chlorine, and whether the label's share is by weight. */
const SCALE_DEFINITIONS: Record<StrengthScale, { factor: number; isByWeight: boolean }> = {
  tradePct: { factor: 1, isByWeight: false },
  weightPct: { factor: 1.05, isByWeight: true },
  activeChlorinePct: { factor: 1, isByWeight: true },
  gPerL: { factor: 10, isByWeight: false },
};

/** The stored strength (trade %) for a label value. Validate the result, not `labelValue`. */
export function convertFromLabelStrength(labelValue: number, scale: StrengthScale): number {
  const { factor, isByWeight } = SCALE_DEFINITIONS[scale];
  const chlorinePct = labelValue / factor;
  return isByWeight ? chlorinePct / (1 - DENSITY_PER_TRADE_PCT * chlorinePct) : chlorinePct;
}

export function convertToLabelStrength(strengthPct: number, scale: StrengthScale): number {
  const { factor, isByWeight } = SCALE_DEFINITIONS[scale];
  const density = isByWeight ? 1 + DENSITY_PER_TRADE_PCT * strengthPct : 1;
  return trimFloatError((strengthPct * factor) / density);
}
