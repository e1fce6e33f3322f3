import type { Effect } from '../model/effect';
import type { Direction, MeasuredParameter } from '../parameters';
import type { PoolKind } from '../poolTraits';
import type { Amount } from '../units';
import type { DensityTable } from './density';
import type { BuiltInProductId } from './productIds';

const SPA_RETEST_MINUTES = 30;

export interface Adjustment {
  parameter: MeasuredParameter;
  direction: Direction;
}

/** Decides which products must be kept apart. */
export type HazardClass = 'acid' | 'base' | 'oxidizer' | 'reducer' | 'calcium' | 'neutral';

export type AdditionMethod =
  | 'pourAcid'
  | 'pourCaustic'
  | 'pourAtReturn'
  | 'broadcast'
  | 'broadcastAndBrush'
  | 'dissolveInColdWater'
  | 'feeder'
  | 'sock'
  | 'broadcastWithCellOff'
  | 'followLabel';

export const CONTAINER_KINDS = ['jug', 'bag', 'tablet', 'scoop'] as const;

export const CONTAINER_KINDS_BY_FORM = {
  liquid: ['jug', 'scoop'],
  solid: ['bag', 'tablet', 'scoop'],
} as const;

export interface Container {
  kind: (typeof CONTAINER_KINDS)[number];
  size: Amount;
}

export interface ProductDefinition {
  form: 'solid' | 'liquid';
  /** Percentage of the pure substance; for chlorine products, of available chlorine. */
  strengthPct: number;
  /** Set for a liquid sold by weight %. Other liquids' strength is grams per 100 mL. */
  densityTable?: DensityTable;
  /** g/mL of a poured solid. Absent where grades vary too much to measure by volume. */
  bulkDensity?: number;
  /** For chlorine products, with the added chlorine consumed. */
  effect: Effect;
  /** Chlorine products only: the effect just after mixing. */
  freshEffect?: Effect;
  /** What the product is dosed for, main purpose first. Empty if it can only be logged. */
  adjustments: readonly Adjustment[];
  /** Largest single dose of the pure substance. `getDoseLimit` adds the water's own limits. */
  maxDoseMgPerL?: number;
  /** Replaces the general upper pH limit for a single dose. */
  maxPh?: number;
  /** Fraction of the calculated need to add before a retest, where an overshoot is costly. */
  partialDose?: { fraction: number; appliesTo: 'firstDose' | 'everyDose' };
  /** In a pool: `getRetestMinutes` also covers spas. */
  retestMinutes: number;
  swimWaitMinutes: number;
  hazardClass: HazardClass;
  method: AdditionMethod;
}

export interface Product extends ProductDefinition {
  id: string;
  /** The built-in that this product is or copies; null for a label-rate custom chemical. */
  builtInId: BuiltInProductId | null;
  /** Null for a built-in, whose name is translated from its id. */
  customName: string | null;
  container?: Container;
  /** The effect rests on a default label rate that the user has yet to confirm. */
  isRateUnconfirmed?: boolean;
}

export function canAdjust(
  product: Pick<Product, 'adjustments'>,
  { parameter, direction }: Adjustment,
): boolean {
  return product.adjustments.some(
    (adjustment) => adjustment.parameter === parameter && adjustment.direction === direction,
  );
}

/** Trichlor is too acidic for the small volume of a spa. */
export function isSuitableFor(product: Product, poolKind: PoolKind): boolean {
  return poolKind !== 'spa' || product.builtInId !== 'trichlor';
}

/** A phosphate remover's label rate already includes its strength. */
export function hasEditableStrength({ builtInId }: Pick<Product, 'builtInId'>): boolean {
  return builtInId !== 'phosphate-remover';
}

/** The strength of such a product is its available chlorine. */
export function isDryChlorine({ form, freshEffect, builtInId }: Product): boolean {
  return form === 'solid' && (freshEffect !== undefined || builtInId === 'bromine-blend');
}

/** A fixed pH change per amount ignores the water's buffering. */
export function isApproximate(product: Product): boolean {
  return product.effect.yields.ph !== undefined;
}

/** The fraction of the calculated need to add before a retest. */
export function getPartialFraction({ partialDose }: Product, isFirstDose: boolean): number {
  if (!partialDose) return 1;
  return isFirstDose || partialDose.appliesTo === 'everyDose' ? partialDose.fraction : 1;
}

/** Minutes after an addition from which a test reflects it. */
export function getRetestMinutes(product: Product, poolKind: PoolKind): number {
  const isStabilizer = canAdjust(product, { parameter: 'cya', direction: 'up' });
  return poolKind === 'spa' && !isStabilizer ? SPA_RETEST_MINUTES : product.retestMinutes;
}
