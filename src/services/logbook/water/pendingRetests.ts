import { isDilutedParameter } from '../../chemistry/dosing/adjustments';
import type { Direction, MeasuredParameter, Parameter } from '../../chemistry/parameters';
import type { HazardClass } from '../../chemistry/products/product';
import { getStatus } from '../../chemistry/targets/targetRange';
import { type Aeration, listAerations } from './aerations';
import { getComparableValue, isStale } from './timeline';
import type { Treatment } from './treatments';
import { listUnexpiredTreatments, type WaterHistory } from './waterHistory';

export interface PendingRetest {
  /** The entry with the latest retest time. */
  treatment: Treatment | Aeration;
  addedAt: number;
  retestAt: number;
  /** True once a test would release the parameter. */
  isDue: boolean;
}

/** What any product of a class corrects, whatever its label says. */
const CLASS_DIRECTIONS: Partial<Record<HazardClass, Partial<Record<Parameter, Direction>>>> = {
  acid: { ph: 'down', ta: 'down' },
  oxidizer: { cc: 'down', bromine: 'up' },
};

/** The direction in which `treatment` can be used to correct `parameter`, if any. */
export function getCorrectionDirection(
  treatment: Treatment,
  parameter: MeasuredParameter,
): Direction | undefined {
  if (treatment.kind === 'replacement') {
    return parameter === 'cc' || isDilutedParameter(parameter) ? 'down' : undefined;
  }
  const { adjustments, hazardClass } = treatment.product;
  const adjustment = adjustments.find((candidate) => candidate.parameter === parameter);
  return adjustment?.direction ?? CLASS_DIRECTIONS[hazardClass]?.[parameter];
}

/** Refilling a feeder is routine, so it is not a dose. */
function isDoseFor(treatment: Treatment, parameter: MeasuredParameter): boolean {
  return (
    treatment.kind === 'addition' &&
    treatment.product.adjustments[0]?.parameter === parameter &&
    treatment.product.method !== 'feeder'
  );
}

/** The directions in which the reading or its `estimate` must move to be in range. */
function listNeededDirections(
  { readings, targets }: WaterHistory,
  parameter: MeasuredParameter,
  estimate: number | undefined,
): Direction[] {
  const reading = readings[parameter];
  if (!reading) return [];
  return [getComparableValue(reading), estimate ?? reading.value]
    .map((value) => getStatus(parameter, value, targets[parameter]))
    .filter((status) => status !== 'ok')
    .map((status) => (status === 'low' ? 'up' : 'down'));
}

/**
 * The entries since the reading whose effect on it is too uncertain to dose from: the fill water
 * is assumed, and aeration has no known rate. Any later test of `parameter` releases it.
 */
function listOutdatingEntries(
  { pool, log, readings, targets, treatments, now }: WaterHistory,
  parameter: MeasuredParameter,
  estimate: number | undefined,
): (Treatment | Aeration)[] {
  const reading = readings[parameter];
  if (!reading || isStale(parameter, reading.at, now)) return [];
  const status = getStatus(parameter, estimate ?? reading.value, targets[parameter]);
  const isMineral = parameter === 'ta' || isDilutedParameter(parameter);
  if (parameter !== 'ph' && (!isMineral || status === 'ok')) return [];

  const replacements = treatments.filter(
    ({ kind, orderTime }) => kind === 'replacement' && orderTime >= reading.at,
  );
  // Aeration at a high pH is routine maintenance, not a correction.
  return parameter === 'ph' && status !== 'high'
    ? [...replacements, ...listAerations(log, pool.kind, reading.at)]
    : replacements;
}

/**
 * The log does not record a treatment's purpose. It is taken to be the product's main parameter,
 * and any other out-of-range parameter that it corrects: acid for pH also blocks a high TA. Only a
 * test of `parameter` from the retest time onward releases it.
 */
export function findPendingRetest(
  history: WaterHistory,
  parameter: MeasuredParameter,
  estimate: number | undefined,
): PendingRetest | undefined {
  const neededDirections = listNeededDirections(history, parameter, estimate);
  const isIntended = (treatment: Treatment): boolean =>
    isDoseFor(treatment, parameter) ||
    neededDirections.some(
      (direction) => direction === getCorrectionDirection(treatment, parameter),
    );

  const candidates = [
    ...listUnexpiredTreatments(history, parameter).filter(isIntended),
    ...listOutdatingEntries(history, parameter, estimate),
  ];

  let treatment: PendingRetest['treatment'] | undefined;
  let retestAt = history.readings[parameter]?.at ?? -Infinity;
  for (const candidate of candidates) {
    if (candidate.retestAt > retestAt) {
      treatment = candidate;
      retestAt = candidate.retestAt;
    }
  }
  if (!treatment) return undefined;
  return { treatment, addedAt: treatment.at, retestAt, isDue: history.now >= retestAt };
}

/** False when `parameter` was dosed recently, so the next dose is the remainder. */
export function isFirstDose(history: WaterHistory, parameter: MeasuredParameter): boolean {
  return !listUnexpiredTreatments(history, parameter).some((treatment) =>
    isDoseFor(treatment, parameter),
  );
}
