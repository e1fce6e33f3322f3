import type { DateFormat } from '../../../logbook/records/settings';
import { createTimestamp, MINUTE_MS, type Timestamp } from '../../../logbook/time';
import { mapInSlices, type TaskOptions } from '../../../scheduling/timeSlicing';
import { memoize } from '../../memoize';
import { createPhaseOptions } from '../../taskPhase';
import { findTitleYear } from '../cells/parseCaption';
import { type ParsedDate, splitDateTime } from '../cells/parseDate';
import { parseUngroupedNumber } from '../cells/parseQuantity';
import { MAX_OFFSET_MINUTES, NOON, parseTime, type TimeOfDay } from '../cells/parseTime';
import { type Column, findColumn } from '../columns/column';
import { getCell, type Row, type Table } from '../table/row';
import { createDateCellReader, type DateCells } from './dateCells';
import { type DateOrder, resolveDateOrder } from './dateOrder';
import { createYearAssigner } from './missingYears';

export interface DateChoices {
  dateOrder?: DateFormat;
  /** The year of the first date that has none. */
  firstYear?: number;
}

export interface DateSettings {
  order: DateOrder;
  /** Absent if every date has a year. `value` is undefined when the user has to choose. */
  firstYear?: { value: number | undefined; example: string };
}

export interface DatedRow {
  row: Row;
  /** Absent if the row has no readable date. */
  timestamp?: Timestamp;
  /** A time that could not be read, in place of which the row got noon. */
  unreadableTime?: string;
}

/** The instant at which the device's clock showed `localTimeMs`, read as UTC fields. */
function getDeviceInstant(localTimeMs: number): number {
  const estimate = localTimeMs - createTimestamp(localTimeMs).utcOffsetMinutes * MINUTE_MS;
  return localTimeMs - createTimestamp(estimate).utcOffsetMinutes * MINUTE_MS;
}

function createRowTimestamp(localTimeMs: number, offset: TimeOfDay['offset']): Timestamp {
  if (offset === 'utc') return createTimestamp(localTimeMs);
  const at =
    offset === undefined ? getDeviceInstant(localTimeMs) : localTimeMs - offset * MINUTE_MS;
  return { at, utcOffsetMinutes: (localTimeMs - at) / MINUTE_MS };
}

function parseOffsetHours(cell: string): number | undefined {
  const minutes = Math.round((parseUngroupedNumber(cell) ?? NaN) * 60);
  return Math.abs(minutes) <= MAX_OFFSET_MINUTES ? minutes : undefined;
}

function hasUtcTitle(columns: readonly Column[]): boolean {
  return columns.some(
    ({ role, title }) => (role === 'date' || role === 'time') && /utc\W*$/i.test(title),
  );
}

/** A time column may repeat a date before the time. */
function parseTimeCell(cell: string): TimeOfDay | undefined {
  return cell === '' ? undefined : (parseTime(cell) ?? parseTime(splitDateTime(cell).timeText));
}

/** Dates every row. `datedRows` is empty while `dateSettings` holds an open question. */
export async function readTimestamps(
  table: Table,
  columns: readonly Column[],
  choices: DateChoices,
  options: TaskOptions,
): Promise<{ dateSettings: DateSettings; datedRows: DatedRow[] }> {
  const datesByText = new Map<string, ParsedDate>();
  const readDateCells = createDateCellReader(table.preamble, columns, datesByText);
  const rows = await mapInSlices(table.rows, readDateCells, createPhaseOptions(options, 0, 0.5));

  const detectedOrder = resolveDateOrder(datesByText, columns);
  const order = choices.dateOrder ?? detectedOrder.value;
  const firstYear = choices.firstYear ?? findTitleYear(table.preamble);
  const yearlessText = [...datesByText].find(([, date]) => !date.hasYear)?.[0];
  const dateSettings: DateSettings = {
    order: { ...detectedOrder, value: order },
    firstYear: yearlessText ? { value: firstYear, example: yearlessText } : undefined,
  };
  if (!order || (yearlessText && !firstYear)) return { dateSettings, datedRows: [] };

  const yearlessDays = [...datesByText.values()].flatMap(({ hasYear, days }) =>
    hasYear ? [] : (days[order] ?? []),
  );
  const assignYear = createYearAssigner(yearlessDays, firstYear ?? 0);
  const offsetIndex = findColumn(columns, 'utcOffset')?.index;
  const getOffset = memoize(parseOffsetHours);
  const titleZone = hasUtcTitle(columns) ? 'utc' : undefined;

  const createDatedRow = ({ row, date, timeText }: DateCells): DatedRow => {
    const parsedDay = date?.days[order];
    const day = parsedDay === undefined || date?.hasYear ? parsedDay : assignYear(parsedDay);
    if (day === undefined) return { row };
    const parsedTime = parseTimeCell(timeText);
    const time = parsedTime ?? date?.time ?? NOON;
    const offset = time.offset ?? getOffset(getCell(row, offsetIndex)) ?? (parsedTime && titleZone);
    const timestamp = createRowTimestamp(day + time.msSinceMidnight, offset);
    return { row, timestamp, unreadableTime: parsedTime || timeText === '' ? undefined : timeText };
  };
  const datedRows = await mapInSlices(rows, createDatedRow, createPhaseOptions(options, 0.5, 1));
  return { dateSettings, datedRows };
}
