import { extractUnit, parseUnit, resolveUnit, type SourceUnit } from '../cells/sourceUnits';
import { splitWords } from '../cells/words';
import { type ColumnRole, isParameterRole } from './column';
import {
  DISTINCTIVE_NAMES,
  EXACT_NAMES,
  GENERIC_NAMES,
  NEUTRAL_WORDS,
  NON_READING_WORDS,
} from './vocabulary';

/** When columns compete for one role, the highest rank wins. */
export const MATCH_RANKS = { none: 0, partial: 1, generic: 2, exact: 3, chosen: 4 };

export interface HeaderMatch {
  role: ColumnRole;
  rank: number;
  unit?: SourceUnit;
}

interface Name {
  role: ColumnRole;
  words: string[];
  kind: 'distinctive' | 'exact' | 'generic';
}

export const NO_MATCH: HeaderMatch = { role: 'ignored', rank: MATCH_RANKS.none };

const MAX_TITLE_LENGTH = 120;

/** A hint in brackets that holds a number, such as "(ideal 7.2-7.6)". */
const RANGE_HINT_PATTERN = /[([][^)\]]*\b\d[^)\]]*[)\]]/g;
/** "pH+" and "TAC -" are products. */
const PRODUCT_SIGN_PATTERN = /\b(ph|tac|th|ta|ch)\s*\(?[+−–-]\)?\s*($|[([])/i;

function listNames(table: typeof EXACT_NAMES, kind: Name['kind']): Name[] {
  return Object.entries(table).flatMap(([role, names]) =>
    names.split(', ').map((name) => ({ role: role as ColumnRole, words: name.split(' '), kind })),
  );
}

const NAMES = [
  ...listNames(DISTINCTIVE_NAMES, 'distinctive'),
  ...listNames(EXACT_NAMES, 'exact'),
  ...listNames(GENERIC_NAMES, 'generic'),
];

function findContainedNames(words: string[]): Name[] {
  return NAMES.filter((name) => name.words.every((word) => words.includes(word)));
}

/** The role whose names account for every word that is not neutral: "Free chlorine (FC) level". */
function matchAllWords(words: string[]): HeaderMatch | undefined {
  const containedNames = findContainedNames(words);
  const significantWords = words.filter((word) => !NEUTRAL_WORDS.has(word) && !/^\d+$/.test(word));
  for (const { role } of containedNames) {
    const names = containedNames.filter((name) => name.role === role);
    if (significantWords.every((word) => names.some((name) => name.words.includes(word)))) {
      const isGeneric = names.every((name) => name.kind === 'generic');
      return { role, rank: isGeneric ? MATCH_RANKS.generic : MATCH_RANKS.exact };
    }
  }
  return undefined;
}

/** The role of the only distinctive name among unknown words. */
function matchSomeWords(words: string[]): HeaderMatch | undefined {
  const [name, ...otherNames] = findContainedNames(words).filter(
    ({ kind }) => kind === 'distinctive',
  );
  if (!name || otherNames.some(({ role }) => role !== name.role)) return undefined;
  return { role: name.role, rank: MATCH_RANKS.partial };
}

function getNameWords(title: string): string[] {
  return extractUnit(splitWords(title.replace(RANGE_HINT_PATTERN, ' '))).otherWords;
}

/** The column's name without the group name above it or the unit under it. */
function getOwnName(titleParts: readonly string[]): string {
  return titleParts.findLast((part) => !parseUnit(part)) ?? '';
}

/** Titles such as "Water (°F)", where only the unit names the parameter. */
function matchTemperatureUnit(title: string): HeaderMatch | undefined {
  const { unit, otherWords } = extractUnit(splitWords(title));
  const isTemperature =
    (unit === 'celsius' || unit === 'fahrenheit') &&
    title.length > 1 &&
    otherWords.every((word) => NEUTRAL_WORDS.has(word));
  return isTemperature ? { role: 'temperature', rank: MATCH_RANKS.generic } : undefined;
}

function isNonReadingTitle(title: string): boolean {
  return (
    PRODUCT_SIGN_PATTERN.test(title) ||
    getNameWords(title).some((word) => NON_READING_WORDS.has(word))
  );
}

/** `titleParts` are one column's cells in each header row, from the top. */
export function matchHeader(titleParts: readonly string[]): HeaderMatch {
  const title = titleParts.join(' ');
  if (title.length > MAX_TITLE_LENGTH) return NO_MATCH;

  // Tried before removing a unit, because the F of "F Cl" is not Fahrenheit.
  const unitlessMatch = matchAllWords(splitWords(title));
  const match =
    unitlessMatch ??
    matchAllWords(getNameWords(title)) ??
    matchAllWords(getNameWords(getOwnName(titleParts))) ??
    matchTemperatureUnit(title) ??
    matchSomeWords(getNameWords(title)) ??
    NO_MATCH;
  if (!isParameterRole(match.role)) return match;
  if (isNonReadingTitle(title)) return NO_MATCH;

  const namedUnit = unitlessMatch ? undefined : extractUnit(splitWords(title)).unit;
  if (!namedUnit) return match;
  const unit = resolveUnit(match.role, namedUnit);
  return unit ? { ...match, unit } : NO_MATCH;
}
