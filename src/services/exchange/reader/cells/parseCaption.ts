import { findMonthIndex } from './parseDate';
import { splitWords } from './words';

export interface Caption {
  /** Distinct, from 0 for January. */
  monthIndexes: number[];
  /** Absent unless the text names exactly one. */
  year?: number;
  /** The words that are neither a month, a number nor a label for one. */
  otherWords: string[];
}

/** A prefix is not enough here: "Deck" is no month, and "Mar" is one only before a year. */
const MONTH_PATTERN = new RegExp(
  '\\b(january|february|march|april|may|june|july|august|september|october|november|december' +
    '|enero|febrero|marzo|abril|mayo|junio|julio|agosto|sep?tiembre|octubre|noviembre|diciembre' +
    '|janvier|fevrier|mars|avril|mai|juin|juillet|aout|septembre|octobre|novembre|decembre' +
    '|(janv?|ene|feb|fevr?|mar|a[pbv]r|jun|jui?l|aug|ago|sept?|oct|nov|d[ei]c)(?= (20)?\\d\\d\\b))\\b',
  'g',
);
/** "06/2026" or "2026-06", capturing the month. */
const NUMERIC_MONTH_PATTERN = /\b(0?[1-9]|1[0-2])[/.-]20\d\d\b|\b20\d\d[/-](0[1-9]|1[0-2])\b/g;
/** "3/7/2026", "3 July 2026" or "July 3, 2026", which may be the day that the sheet was printed. */
const FULL_DATE_PATTERN =
  /\d{1,4}[/.-]\w{1,9}[/.-]\d{1,4}|\b\d\d?\w{0,2} (de )?[^\s\d]{3,10} (de )?\d{4}|[a-z]{3,9} \d\d?\w{0,2},? \d{4}/gi;
/** A year that is not part of a numeric date. */
const YEAR_PATTERN = /(?<![\d/.-])20\d\d(?![\d/.-])/g;
const LABEL_PATTERN = /^(\d+|month|mes|mois|year|ano|annee|of|del?|d)$/;

/** The year in a title such as "Pool log 2026", if it names exactly one. */
export function findTitleYear(text: string): number | undefined {
  const [year, otherYear] = new Set(text.match(YEAR_PATTERN));
  return year === undefined || otherYear !== undefined ? undefined : Number(year);
}

/** Finds the months and the year in text such as "Pool log, June 2026". */
export function parseCaption(text: string): Caption {
  const undatedText = text.replace(FULL_DATE_PATTERN, ' ');
  const words = splitWords(undatedText).join(' ');
  const namedMonths = (words.match(MONTH_PATTERN) ?? []).map(findMonthIndex);
  const numericMonths = [...undatedText.matchAll(NUMERIC_MONTH_PATTERN)].map(
    ([, first, last]) => Number(first ?? last) - 1,
  );
  return {
    monthIndexes: [...new Set([...namedMonths, ...numericMonths])],
    year: findTitleYear(words),
    otherWords: splitWords(words.replace(MONTH_PATTERN, ' ')).filter(
      (word) => !LABEL_PATTERN.test(word),
    ),
  };
}
