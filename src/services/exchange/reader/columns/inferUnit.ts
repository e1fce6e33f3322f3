import { type MeasuredParameter, PARAMETER_DEFINITIONS } from '../../../chemistry/parameters';
import { isLikelyReading } from '../../../chemistry/plausibility/likelyRanges';
import { parseQuantity } from '../cells/parseQuantity';
import { getStoredValue } from '../cells/parseReading';
import { resolveUnit, type SourceUnit } from '../cells/sourceUnits';
import { splitWords } from '../cells/words';
import type { Column } from './column';
import { FRENCH_HARDNESS_WORDS } from './vocabulary';

type UnitPair = [SourceUnit, SourceUnit];

interface InferredUnit {
  unit: SourceUnit;
  fallbackUnit?: SourceUnit;
  ambiguousUnits?: SourceUnit[];
}

/** The two units in which people log a parameter without naming either. */
const UNSTATED_UNITS: Partial<Record<MeasuredParameter, UnitPair>> = {
  temperature: ['celsius', 'fahrenheit'],
  salt: ['ppm', 'gPerL'],
  tds: ['ppm', 'gPerL'],
  phosphate: ['ppb', 'ppm'],
};

function getUnstatedUnits(parameter: MeasuredParameter, title: string): UnitPair | undefined {
  const isFrenchHardness =
    (parameter === 'ta' || parameter === 'ch') &&
    splitWords(title).some((word) => FRENCH_HARDNESS_WORDS.has(word));
  return isFrenchHardness ? ['ppm', 'frenchDegree'] : UNSTATED_UNITS[parameter];
}

/** Positive if `left` has more likely values or, with equally many, more possible ones. */
function compareFit(parameter: MeasuredParameter, left: number[], right: number[]): number {
  const countLikely = (values: number[]): number =>
    values.filter((value) => isLikelyReading(parameter, value)).length;
  return countLikely(left) - countLikely(right) || left.length - right.length;
}

/** The unit of a column whose header names none, inferred from its values. */
export function inferUnit(parameter: MeasuredParameter, { title, samples }: Column): InferredUnit {
  const quantities = samples.flatMap((sample) => parseQuantity(sample) ?? []);
  const unitlessQuantities = quantities.filter(({ unit }) => unit === undefined);
  const units = getUnstatedUnits(parameter, title);
  if (!units || unitlessQuantities.length === 0) {
    const cellUnit = quantities.map(({ unit }) => unit && resolveUnit(parameter, unit))[0];
    return { unit: cellUnit ?? PARAMETER_DEFINITIONS[parameter].unit };
  }

  const [first, second] = units;
  const listValues = (unit: SourceUnit): number[] =>
    unitlessQuantities.flatMap((quantity) => getStoredValue(parameter, quantity, unit) ?? []);
  const [firstValues, secondValues] = [listValues(first), listValues(second)];
  const comparison = compareFit(parameter, firstValues, secondValues);
  if (comparison < 0) return { unit: second, fallbackUnit: first };
  const isAmbiguous =
    comparison === 0 && firstValues.some((value, index) => value !== secondValues[index]);
  return isAmbiguous
    ? { unit: first, ambiguousUnits: units }
    : { unit: first, fallbackUnit: second };
}
