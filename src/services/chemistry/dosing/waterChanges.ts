import { computeCsi } from '../model/csi';
import { computeLsi } from '../model/lsi';
import type { SaturationIndex } from '../model/saturationIndex';
import { getKnownReadings, type Water } from '../model/water';
import { getDisplayStep, MEASURED_PARAMETERS, type MeasuredParameter } from '../parameters';
import type { Sanitizer } from '../poolTraits';
import { isAdvisedParameter } from '../targets/presets';

/** Unrounded, in storage units. Only the difference is known for an unmeasured parameter. */
export type ReadingChange =
  | { kind: 'measured'; parameter: MeasuredParameter; before: number; after: number }
  | { kind: 'unmeasured'; parameter: MeasuredParameter; difference: number };

interface IndexChange {
  before: SaturationIndex;
  after: SaturationIndex;
}

export interface WaterChanges {
  /** In display order. Omits changes too small to display. */
  readings: ReadingChange[];
  csi: IndexChange;
  lsi: IndexChange;
}

function isVisibleDifference(parameter: MeasuredParameter, difference: number): boolean {
  return Math.abs(difference) >= getDisplayStep(parameter) / 2;
}

export function compareWaters(before: Water, after: Water, sanitizer: Sanitizer): WaterChanges {
  const knownBefore = getKnownReadings(before);
  const readings: ReadingChange[] = [];
  for (const parameter of MEASURED_PARAMETERS) {
    const valueBefore = before.readings[parameter];
    const valueAfter = after.readings[parameter];
    if (valueBefore === undefined || valueAfter === undefined) continue;
    const difference = valueAfter - valueBefore;
    if (!isVisibleDifference(parameter, difference)) continue;
    if (knownBefore[parameter] !== undefined) {
      readings.push({ kind: 'measured', parameter, before: valueBefore, after: valueAfter });
    } else if (isAdvisedParameter(parameter, sanitizer)) {
      readings.push({ kind: 'unmeasured', parameter, difference });
    }
  }
  return {
    readings,
    csi: { before: computeCsi(before), after: computeCsi(after) },
    lsi: { before: computeLsi(knownBefore), after: computeLsi(getKnownReadings(after)) },
  };
}

/** Nearly every product adds a little to these. */
const BACKGROUND_PARAMETERS: readonly MeasuredParameter[] = ['tc', 'salt', 'tds'];

/** The change in `parameter`, then its side effects other than the background ones. */
export function listNotableChanges(
  changes: readonly ReadingChange[],
  parameter: MeasuredParameter,
): ReadingChange[] {
  const sideEffects = changes.filter(
    (change) => change.parameter !== parameter && !BACKGROUND_PARAMETERS.includes(change.parameter),
  );
  return [...changes.filter((change) => change.parameter === parameter), ...sideEffects];
}
