import type { Assumption } from '../model/water';
import type { MeasuredParameter, Readings } from '../parameters';
import type { Adjustment, Product } from '../products/product';
import type { DoseOutcome } from './doseOutcome';
import type { PhCorrection } from './phCorrection';
import type { DosingPool, FillWaterTooHigh, Replacement } from './replacement';
import type { BlockedDose, SplitDose, SplitOptions } from './splitDose';
import type { WaterChanges } from './waterChanges';

export interface CalculationRequest extends Adjustment, SplitOptions {
  pool: DosingPool;
  /** In storage units, with the current value of `parameter`. */
  readings: Readings;
  target: number;
  /** Unused where `needsReplacement` is true. */
  product?: Product;
  /** The pool's acid, which follows borax. Defaults to muriatic acid. */
  acid?: Product;
  /** Assumed when a salt pool has no salt or TDS reading. */
  saltTarget?: number;
  /** Whether sanitizer was too high when pH was tested. Defaults to judging by `readings.fc`. */
  isPhUnreliable?: boolean;
}

interface SolvedDose {
  product: Product;
  /** The whole dose of pure substance, before rounding. */
  exactMgPerL: number;
}

/** `changes` are those of `part` alone, before any `phCorrection`. */
export interface DoseCalculation extends SolvedDose, SplitDose, DoseOutcome {
  phCorrection: PhCorrection | null;
}

/** `changes` are those of the first round. */
export interface ReplacementCalculation extends Replacement {
  changes: WaterChanges;
  assumptions: readonly Assumption[];
}

/** Why there is no amount. */
export type CalculationRefusal =
  | { kind: 'atTarget' }
  /** The reading is already past the target in the requested direction. */
  | { kind: 'pastTarget' }
  | { kind: 'missingReading'; parameter: MeasuredParameter }
  | { kind: 'invalidPhTest' }
  /** No product was given, or it does not make the adjustment. */
  | { kind: 'noProduct' }
  | { kind: 'unsuitableForSpa' }
  | { kind: 'unconfirmedLabelRate' }
  | { kind: 'unreachable' }
  | FillWaterTooHigh;

export type Calculation =
  DoseCalculation | (BlockedDose & SolvedDose) | ReplacementCalculation | CalculationRefusal;
