import { type MeasuredParameter, PARAMETER_DEFINITIONS } from '../../../chemistry/parameters';
import { type AmountUnit, convertUnit, type ReadingUnit } from '../../../chemistry/units';
import { splitWords } from './words';

/** Units that meters and laboratories report, and that the app never displays. */
type LaboratoryUnit =
  'clarkDegree' | 'mmolPerL' | 'meqPerL' | 'volt' | 'ppmAsCa' | 'ppmAsP' | 'ppmAsN';

export type SourceUnit = ReadingUnit | LaboratoryUnit;

/** 'unsupported' is a unit with no fixed conversion, such as µS/cm, drops or a salt cell's %. */
export type NamedUnit = SourceUnit | AmountUnit | 'unsupported';

/** Patterns over the output of splitWords. The first match wins, so longer names come first. */
const UNIT_PATTERNS: [NamedUnit, RegExp][] = [
  ['unsupported', /\b([um]s ?cm|percent|pct|gpg|drops?|gouttes?|gotas?|psi|bar|kelvin)\b/],
  ['ppmAsCa', /\b((ppm|mg ?l)( as)?|as) ca\b/],
  ['ppmAsP', /\b((ppm|mg ?l)( as)?|as) p\b/],
  ['ppmAsN', /\b((ppm|mg ?l)( as)?|as) n\b/],
  ['ppm', /\b(ppm mg ?l|mg ?l ppm|ppm|mg ?(per )?l(t|iter|itre)?( 1)?|g m3|parts per million)\b/],
  ['ppb', /\b(ppb|ug ?(per )?l|parts per billion)\b/],
  ['gPerL', /\b(gr? ?(per )?l|ppt|kg m3)\b/],
  ['mmolPerL', /\bmmol( ?l)?\b/],
  ['meqPerL', /\b(meq|mval)( ?l)?\b/],
  ['germanDegree', /\b((deg )?d[kg]?h|deg d|degres allemands|grados alemanes)\b/],
  ['frenchDegree', /\b((deg )?(fh|hf)|deg fr|degres francais|grados franceses)\b/],
  ['clarkDegree', /\b(deg e|(deg )?clark)\b/],
  ['celsius', /\b((deg|degrees?|degres?|grados) ?)?(c|celsius|centigrade|centigrados)\b/],
  ['fahrenheit', /\b((deg|degrees?|degres?|grados) ?)?(f|fahrenheit)\b/],
  ['mV', /\b(mv|millivolts?)\b/],
  ['volt', /\b(v|volts?)\b/],
  ['ntu', /\b(ntu|fnu|nfu|ftu|unf|unt|utn)\b/],
  ['impFloz', /\b(imp fl oz|fl oz imp)\b/],
  ['impGal', /\b(imp gal|gal imp)\b/],
  ['floz', /\bfl ?oz\b/],
  ['gal', /\bgal(s|lons?)?\b/],
  ['oz', /\b(oz|ounces?)\b/],
  ['lb', /\b(lbs?|pounds?)\b/],
  ['kg', /\b(kgs?|kilos?)\b/],
  ['ml', /\bml\b/],
  ['g', /\b(gr?|grams?|grammes?|gramos?)\b/],
  ['L', /\b(l$|litres?|liters?|litros?)\b/],
];

/** Words that accompany a unit without changing it, or say that there is none. */
const UNIT_QUALIFIER_PATTERN =
  /^(deg|as|caco3|[ftc]?cl2?|t?br2?|nacl|po4|no3|cu|cya|u?ph|su|units?|unitless|none)$/;

/** The size of each laboratory unit in the parameter's storage unit. */
const LABORATORY_FACTORS: Partial<Record<MeasuredParameter, Partial<Record<SourceUnit, number>>>> =
  {
    ta: { clarkDegree: 14.25, mmolPerL: 50.04, meqPerL: 50.04 },
    ch: { clarkDegree: 14.25, mmolPerL: 100.09, meqPerL: 50.04, ppmAsCa: 2.497 },
    orp: { volt: 1_000 },
    phosphate: { ppmAsP: 3.066 },
    nitrate: { ppmAsN: 4.427 },
  };

const READING_UNITS: Partial<Record<MeasuredParameter, ReadingUnit[]>> = {
  ta: ['ppm', 'frenchDegree', 'germanDegree'],
  ch: ['ppm', 'frenchDegree', 'germanDegree'],
  salt: ['ppm', 'gPerL'],
  tds: ['ppm', 'gPerL'],
  phosphate: ['ppb', 'ppm'],
  copper: ['ppm', 'ppb'],
  temperature: ['celsius', 'fahrenheit'],
};

/** Finds the first unit in `words`, and returns the other words too. */
export function extractUnit(words: string[]): { unit?: NamedUnit; otherWords: string[] } {
  const text = words.join(' ');
  const [unit, pattern] = UNIT_PATTERNS.find(([, candidate]) => candidate.test(text)) ?? [];
  return { unit, otherWords: pattern ? splitWords(text.replace(pattern, ' ')) : words };
}

/** The unit that `text` names. Undefined if it names none, and null if it holds other words. */
export function parseUnit(text: string): NamedUnit | undefined | null {
  const { unit, otherWords } = extractUnit(splitWords(text));
  return otherWords.every((word) => UNIT_QUALIFIER_PATTERN.test(word)) ? unit : null;
}

export function listSourceUnits(parameter: MeasuredParameter): SourceUnit[] {
  const readingUnits = READING_UNITS[parameter] ?? [PARAMETER_DEFINITIONS[parameter].unit];
  return [...readingUnits, ...(Object.keys(LABORATORY_FACTORS[parameter] ?? {}) as SourceUnit[])];
}

/** What `unit` means for `parameter`, or undefined if it cannot measure that parameter. */
export function resolveUnit(
  parameter: MeasuredParameter,
  unit: NamedUnit,
  headerUnit?: SourceUnit,
): SourceUnit | undefined {
  // "mg/L" beside "Nitrate as N" still counts nitrogen.
  if (unit === 'ppm' && headerUnit?.startsWith('ppmAs')) return headerUnit;
  // Logs with a unit column often fill it with "ppm" on pH rows too.
  if (parameter === 'ph' && unit === 'ppm') return 'none';
  // French logs write °F for French degrees of hardness.
  const resolvedUnit = unit === 'fahrenheit' && parameter !== 'temperature' ? 'frenchDegree' : unit;
  return listSourceUnits(parameter).find((candidate) => candidate === resolvedUnit);
}

/** `unit` must be one of listSourceUnits(parameter). */
export function convertToStorageUnit(
  parameter: MeasuredParameter,
  value: number,
  unit: SourceUnit,
): number {
  const factor = LABORATORY_FACTORS[parameter]?.[unit];
  if (factor !== undefined) return value * factor;
  return convertUnit(value, unit as ReadingUnit, PARAMETER_DEFINITIONS[parameter].unit);
}
