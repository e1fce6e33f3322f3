import { BORIC_ACID_PER_BORON } from '../model/totals';
import {
  type MeasuredParameter,
  type NumberRange,
  PARAMETER_DEFINITIONS,
  type Readings,
} from '../parameters';
import { getShockFc } from '../targets/chlorineLevels';
import { getStatus } from '../targets/targetRange';
import { convertToDisplayValue, type UnitPreferences } from '../unitPreferences';
import { convertUnit, type ReadingUnit, trimFloatError } from '../units';
import { isLikelyReading, LIKELY_RANGES } from './likelyRanges';
import { type Correction, type Diagnosis, selectDiagnosis, type ValueIssue } from './valueIssue';

type ReadingCause =
  /** The number was read in `unit` instead of the display unit. */
  | { kind: 'wrongUnit'; unit: ReadingUnit }
  /** A misplaced decimal mark, or an extra or missing zero. */
  | { kind: 'decimalShift' }
  | { kind: 'totalAsCombined' }
  | { kind: 'combinedAsTotal' }
  | { kind: 'belowFreeChlorine' }
  | { kind: 'belowSalt' }
  /** Borate given as boric acid instead of boron. */
  | { kind: 'boricAcid' }
  /** TDS given in µS/cm. The conversion depends on the meter, so no value is offered. */
  | { kind: 'conductivity' };

export type ReadingIssue = ValueIssue<ReadingCause>;

export interface ReadingContext {
  units: UnitPreferences;
  /** The other values of the same test. */
  testValues: Readings;
  /** The pool's latest earlier values. */
  previousValues: Readings;
}

interface TypoRule {
  /** A correction is offered only inside this range. */
  typicalRange: NumberRange;
  /** The units that kits report the parameter in. */
  units?: ReadingUnit[];
  /** The powers of ten that undo a decimal shift. */
  factors: number[];
}

const SANITIZER_RULE: TypoRule = { typicalRange: { min: 1, max: 15 }, factors: [0.1, 0.01] };
const HARDNESS_UNITS: ReadingUnit[] = ['ppm', 'frenchDegree'];
const SALINITY_UNITS: ReadingUnit[] = ['ppm', 'gPerL'];

const TYPO_RULES: Partial<Record<MeasuredParameter, TypoRule>> = {
  fc: SANITIZER_RULE,
  tc: SANITIZER_RULE,
  bromine: SANITIZER_RULE,
  cc: { typicalRange: { min: 0, max: 3 }, factors: [0.1] },
  ph: { typicalRange: LIKELY_RANGES.ph, factors: [0.1, 0.01, 10] },
  ta: { typicalRange: { min: 40, max: 300 }, units: HARDNESS_UNITS, factors: [0.1] },
  ch: { typicalRange: { min: 50, max: 1_000 }, units: HARDNESS_UNITS, factors: [0.1] },
  cya: { typicalRange: { min: 30, max: 150 }, factors: [0.1] },
  salt: { typicalRange: { min: 500, max: 8_000 }, units: SALINITY_UNITS, factors: [0.1, 100] },
  tds: { typicalRange: { min: 300, max: 10_000 }, units: SALINITY_UNITS, factors: [] },
  temperature: {
    typicalRange: { min: 10, max: 42 },
    units: ['celsius', 'fahrenheit'],
    factors: [],
  },
  borate: { typicalRange: { min: 25, max: 65 }, factors: [0.1] },
  phosphate: { typicalRange: { min: 0.05, max: 10 }, units: ['ppm', 'ppb'], factors: [] },
  copper: { typicalRange: { min: 0.2, max: 1 }, factors: [0.1, 0.01] },
  orp: { typicalRange: { min: 500, max: 900 }, factors: [0.1, 10, 1_000] },
};

const FC_MARGIN_OVER_MUSTARD = 5;
const MAX_TYPICAL_CC = 1;

function isLikely(parameter: MeasuredParameter, value: number, context: ReadingContext): boolean {
  if (!isLikelyReading(parameter, value)) return false;
  if (parameter !== 'fc' && parameter !== 'tc') return true;
  const cya = context.testValues.cya ?? context.previousValues.cya ?? 0;
  return value <= getShockFc('mustard', cya) + FC_MARGIN_OVER_MUSTARD;
}

/** Corrections for a value that measures a related quantity instead of `parameter`. */
function listQuantityCorrections(
  parameter: MeasuredParameter,
  value: number,
  { fc }: Readings,
): Correction<ReadingCause>[] {
  if (parameter === 'cc' && fc !== undefined) {
    return [{ cause: { kind: 'totalAsCombined' }, likelyValue: trimFloatError(value - fc) }];
  }
  if (parameter === 'borate') {
    const likelyValue = Math.round(value / BORIC_ACID_PER_BORON);
    return [{ cause: { kind: 'boricAcid' }, likelyValue }];
  }
  return [];
}

function diagnoseUnlikelyValue(
  parameter: MeasuredParameter,
  value: number,
  context: ReadingContext,
): Diagnosis<ReadingCause> {
  const rule = TYPO_RULES[parameter];
  if (!rule) return selectDiagnosis(value, [], LIKELY_RANGES[parameter]);

  const typedValue = convertToDisplayValue(parameter, value, context.units);
  const corrections = listQuantityCorrections(parameter, value, context.testValues);
  for (const unit of rule.units ?? []) {
    const likelyValue = convertUnit(typedValue, unit, PARAMETER_DEFINITIONS[parameter].unit);
    corrections.push({ cause: { kind: 'wrongUnit', unit }, likelyValue });
  }
  for (const factor of rule.factors) {
    const likelyValue = trimFloatError(value * factor);
    corrections.push({ cause: { kind: 'decimalShift' }, likelyValue });
  }

  const diagnosis = selectDiagnosis(value, corrections, rule.typicalRange);
  const isConductivity = parameter === 'tds' && diagnosis.cause.kind === 'tooHigh';
  return isConductivity ? { cause: { kind: 'conductivity' } } : diagnosis;
}

/** Detects a total that is smaller than one of its parts. */
function diagnoseContradiction(
  parameter: MeasuredParameter,
  value: number,
  { fc = 0, salt = 0 }: Readings,
): Diagnosis<ReadingCause> | undefined {
  if (parameter === 'tds' && value < salt) return { cause: { kind: 'belowSalt' } };
  if (parameter !== 'tc' || value >= fc) return undefined;
  return value <= MAX_TYPICAL_CC && value < fc / 2
    ? { cause: { kind: 'combinedAsTotal' }, likelyValue: trimFloatError(fc + value) }
    : { cause: { kind: 'belowFreeChlorine' } };
}

/** Checks a typed `value`, given in storage units. Returns undefined for a likely one. */
export function checkReading(
  parameter: MeasuredParameter,
  value: number,
  context: ReadingContext,
): ReadingIssue | undefined {
  const diagnosis = isLikely(parameter, value, context)
    ? diagnoseContradiction(parameter, value, context.testValues)
    : diagnoseUnlikelyValue(parameter, value, context);
  if (!diagnosis) return undefined;
  const { possibleRange } = PARAMETER_DEFINITIONS[parameter];
  const isPossible = getStatus(parameter, value, possibleRange) === 'ok';
  return { severity: isPossible ? 'unlikely' : 'impossible', ...diagnosis };
}
