import { isAcidOrBase } from '../../chemistry/model/effect';
import { getFillValue, replaceWater } from '../../chemistry/model/replaceWater';
import {
  clampToRange,
  type MeasuredParameter,
  PARAMETER_DEFINITIONS,
} from '../../chemistry/parameters';
import { applyDose } from '../../chemistry/products/applyProduct';
import { DAY_MS } from '../time';
import { createPoolWater } from './indices';
import { getCorrectionDirection } from './pendingRetests';
import { type DatedReading, getReadingsAsOf, getReadingValues } from './timeline';
import type { Treatment } from './treatments';
import { listUnexpiredTreatments, type WaterHistory } from './waterHistory';

export const SANITIZER_PARAMETERS: readonly MeasuredParameter[] = ['fc', 'tc', 'bromine'];
const PH_BUFFERS = ['ta', 'cya', 'borate'] as const;

/** Added sanitizer counts as consumed after this time. */
const SANITIZER_LIFETIME_MS = DAY_MS;

function applyToConcentration(
  { pool, now }: WaterHistory,
  parameter: MeasuredParameter,
  startValue: number,
  treatments: Treatment[],
): number {
  const isSanitizer = SANITIZER_PARAMETERS.includes(parameter);
  return treatments.reduce((value, treatment) => {
    if (treatment.kind === 'replacement') {
      const fillValue = getFillValue(pool.fillWater, parameter);
      return value + (fillValue - value) * treatment.fraction;
    }
    const { product, mgPerL, at } = treatment;
    const change = (product.effect.yields[parameter] ?? 0) * mgPerL;
    // A tablet's sanitizer is consumed about as fast as it dissolves.
    const isConsumed = product.method === 'feeder' || now - at > SANITIZER_LIFETIME_MS;
    return isSanitizer && change > 0 && isConsumed ? value : Math.max(value + change, 0);
  }, startValue);
}

/** A tablet's acid enters over days, in which escaping carbon dioxide restores the pH. */
function isPhTreatment(treatment: Treatment): boolean {
  if (treatment.kind === 'replacement') return true;
  return treatment.product.method !== 'feeder' && isAcidOrBase(treatment.product.effect);
}

function applyToPh(history: WaterHistory, ph: number, treatments: Treatment[]): number {
  const { pool, log, readings, targets } = history;
  const phTreatments = treatments.filter(isPhTreatment);
  const startTime = phTreatments[0]?.orderTime;
  if (startTime === undefined) return ph;

  const values = { ...getReadingValues(readings), ph };
  const earlierReadings = getReadingsAsOf(log, startTime);
  for (const buffer of PH_BUFFERS) {
    const reading = earlierReadings[buffer];
    if (reading) values[buffer] = estimateValue(history, buffer, reading, startTime);
  }
  return phTreatments.reduce(
    (water, treatment) =>
      treatment.kind === 'replacement'
        ? replaceWater(water, pool.fillWater, treatment.fraction)
        : applyDose(water, treatment.product, treatment.mgPerL),
    createPoolWater(values, pool, targets),
  ).readings.ph;
}

function applyTreatments(
  history: WaterHistory,
  parameter: MeasuredParameter,
  value: number,
  treatments: Treatment[],
): number {
  if (parameter === 'ph') return applyToPh(history, value, treatments);
  const isConcentration = PARAMETER_DEFINITIONS[parameter].unit === 'ppm';
  return isConcentration ? applyToConcentration(history, parameter, value, treatments) : value;
}

/** The treatments that follow a test at `startTime` and precede one at `endTime`. */
function selectBetween(treatments: Treatment[], startTime: number, endTime: number): Treatment[] {
  return treatments.filter(({ orderTime }) => orderTime >= startTime && orderTime < endTime);
}

/**
 * A test before a dose's retest time shows between none and all of that dose. The settled value is
 * the one predicted from before the dose, clamped to those two extremes.
 */
function estimateSettledValue(
  history: WaterHistory,
  parameter: MeasuredParameter,
  { value, at }: DatedReading,
  treatments: Treatment[],
): number {
  const unsettledTreatments = treatments.filter(
    (treatment) =>
      treatment.orderTime < at &&
      at < treatment.retestAt &&
      getCorrectionDirection(treatment, parameter),
  );
  const firstTreatment = unsettledTreatments[0];
  if (!firstTreatment) return value;

  const baseline = getReadingsAsOf(history.log, firstTreatment.orderTime)[parameter];
  if (!baseline) {
    if (parameter === 'ph') return value;
    // The water holds at least what was added.
    return Math.max(value, applyTreatments(history, parameter, 0, unsettledTreatments));
  }
  const interveningTreatments = selectBetween(treatments, baseline.at, at);
  const predictedValue = applyTreatments(history, parameter, baseline.value, interveningTreatments);
  const extremes = [value, applyTreatments(history, parameter, value, unsettledTreatments)];
  return clampToRange(predictedValue, { min: Math.min(...extremes), max: Math.max(...extremes) });
}

/** `reading` plus the treatments before `endTime` that it does not reflect, unrounded. */
export function estimateValue(
  history: WaterHistory,
  parameter: MeasuredParameter,
  reading: DatedReading,
  endTime = Infinity,
): number {
  const treatments = listUnexpiredTreatments(history, parameter);
  const settledValue = estimateSettledValue(history, parameter, reading, treatments);
  const laterTreatments = selectBetween(treatments, reading.at, endTime);
  return applyTreatments(history, parameter, settledValue, laterTreatments);
}

/** A low estimate of sanitizer: an old or missing reading counts as 0, leaving recent doses. */
export function estimateMinSanitizer(history: WaterHistory, parameter: MeasuredParameter): number {
  const reading = history.readings[parameter];
  return reading && history.now - reading.at <= SANITIZER_LIFETIME_MS
    ? estimateValue(history, parameter, reading)
    : applyToConcentration(history, parameter, 0, listUnexpiredTreatments(history, parameter));
}
