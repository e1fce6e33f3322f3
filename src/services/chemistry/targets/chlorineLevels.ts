import type { PoolTraits } from '../poolTraits';
import { roundToDecimals } from '../units';
import { createRange, type TargetRange } from './targetRange';

/** Stored in user data: a level must never be renamed or removed. */
export const SHOCK_LEVELS = ['slam', 'mustard'] as const;
export type ShockLevel = (typeof SHOCK_LEVELS)[number];

/** Above this CYA the everyday FC range stops rising, and water is replaced before any shock. */
export const MAX_MANAGEABLE_CYA = 100;

const MAINTENANCE_CYA_RATIO = 0.075;
const MIN_FC = { pool: 1, spa: 3 };
const MAX_IDEAL_FC = 9;
const MAX_EVERYDAY_FC = 10;

const SHOCK_RULES: Record<ShockLevel, { cyaRatio: number; minFc: number }> = {
  slam: { cyaRatio: 0.4, minFc: 10 },
  mustard: { cyaRatio: 0.59, minFc: 12 },
};

function roundFc(fc: number): number {
  return roundToDecimals(fc, 2);
}

/** The everyday FC range for `cya`, in ppm. Its min is the maintenance level. */
export function getChlorineRange(
  cya: number,
  { kind, sanitizer }: Pick<PoolTraits, 'kind' | 'sanitizer'>,
): TargetRange {
  const cappedCya = Math.min(cya, MAX_MANAGEABLE_CYA);
  const min = Math.max(MAINTENANCE_CYA_RATIO * cappedCya, MIN_FC[kind]);
  const manualIdeal = Math.max(min + 1, Math.min(cappedCya / 10 + 2, MAX_IDEAL_FC));
  const max = Math.max(manualIdeal + 1, Math.min(manualIdeal + 2, MAX_EVERYDAY_FC));
  // A salt cell generates continuously, so it needs no reserve between doses.
  const ideal = sanitizer === 'salt' ? min + 1 : manualIdeal;
  return createRange(roundFc(min), roundFc(ideal), roundFc(max));
}

/** The FC that a SLAM or a mustard algae treatment holds at `cya`, in ppm. */
export function getShockFc(level: ShockLevel, cya: number): number {
  const { cyaRatio, minFc } = SHOCK_RULES[level];
  return roundFc(Math.max(cyaRatio * cya, minFc));
}
