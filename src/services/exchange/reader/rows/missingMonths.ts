// Monthly sheets: day numbers under a title or a caption that names their month.
import { parseCaption } from '../cells/parseCaption';
import { parseDate, parseDayNumber, splitDateTime } from '../cells/parseDate';
import { type Column, findColumn } from '../columns/column';
import type { Row } from '../table/row';
import { getDirection } from './missingYears';

/** A shorter step against the log's direction is a row out of order, not another month. */
const MIN_RESTART_DAYS = 7;
const MIN_ROLLOVER_MONTHS = 3;
/** A name, unlike a number, reads the same in every date order. */
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

type MonthAppender = (row: Row, dateText: string) => string;

/** The date column's day numbers, if they outnumber its dates and no column holds their month. */
function listDayNumbers(columns: readonly Column[]): number[] | undefined {
  const samples = findColumn(columns, 'date')?.samples ?? [];
  const otherTexts = samples
    .map((cell) => splitDateTime(cell).dateText)
    .filter((text) => !parseDate(text));
  const dayNumbers = otherTexts.flatMap((text) => parseDayNumber(text) ?? []);
  const dateCount = samples.length - otherTexts.length;
  return dayNumbers.length > dateCount && !findColumn(columns, 'month') ? dayNumbers : undefined;
}

/**
 * Returns a function, to be called in the file's order, that appends the month and the year to a
 * day number whose month is certain. Undefined if the file's dates are not day numbers.
 */
export function createMonthAppender(
  preamble: string,
  columns: readonly Column[],
): MonthAppender | undefined {
  const dayNumbers = listDayNumbers(columns);
  if (!dayNumbers) return undefined;
  const direction = getDirection(dayNumbers);
  const noteIndex = findColumn(columns, 'note')?.index;
  const title = parseCaption(preamble);
  let monthIndex = title.monthIndexes.length === 1 ? title.monthIndexes[0] : undefined;
  let { year } = title;
  let isMonthCertain = true;
  let previousDay: number | undefined;

  function readCaption({ cells }: Row): void {
    const caption = parseCaption(cells.filter((_, index) => index !== noteIndex).join('\n'));
    const [nextIndex, otherIndex] = caption.monthIndexes;
    if (nextIndex === undefined) return;
    // Other words may make it a remark: "June average", "Next service in July".
    const hasOtherWords = caption.otherWords.some((word) => !title.otherWords.includes(word));
    if (hasOtherWords || otherIndex !== undefined) {
      isMonthCertain &&=
        caption.monthIndexes.every((index) => index === monthIndex) &&
        (caption.year ?? year) === year;
      return;
    }
    const isRollover = ((monthIndex ?? nextIndex) - nextIndex) * direction > MIN_ROLLOVER_MONTHS;
    year = caption.year ?? (year && isRollover ? year + direction : year);
    monthIndex = nextIndex;
    isMonthCertain = true;
    previousDay = undefined;
  }

  return (row, dateText) => {
    const day = parseDayNumber(dateText);
    if (day === undefined) {
      readCaption(row);
      return dateText;
    }
    if (((previousDay ?? day) - day) * direction > MIN_RESTART_DAYS) isMonthCertain = false;
    previousDay = day;
    if (monthIndex === undefined || !isMonthCertain) return '';
    return [day, MONTH_NAMES[monthIndex], year].join(' ').trim();
  };
}
