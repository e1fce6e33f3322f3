import type { Formatter } from '../../../i18n/formatter';
import { createMaintenanceEvent } from '../../../i18n/maintenanceText';
import type { PoolLog } from '../../../logbook/poolLog';
import type {
  Addition,
  Entry,
  MaintenanceEvent,
  WaterTest,
} from '../../../logbook/records/entries';
import { createId, MAX_NOTE_LENGTH } from '../../../logbook/records/fields';
import type { Timestamp } from '../../../logbook/time';
import { mapInSlices, type TaskOptions } from '../../../scheduling/timeSlicing';
import { unescapeCellText } from '../../spreadsheetText';
import { isBlankCell } from '../cells/words';
import { type Column, findColumn } from '../columns/column';
import { getCell, type Row, type Table } from '../table/row';
import { createRowFilter } from './filterRows';
import { groupReadings } from './groupReadings';
import { createTestReader } from './readTests';
import type { DatedRow } from './readTimestamps';
import { createWorkReader } from './readWork';
import type { ReportSkip } from './skippedCell';

export interface ReadContext {
  now: number;
  /** Names the built-in maintenance items. */
  format: Formatter;
}

interface EntrySource extends ReadContext {
  table: Table;
  columns: readonly Column[];
  reportSkip: ReportSkip;
}

/** Adding or subtracting any row number leaves nine digits, so the results sort as text. */
const ID_SUFFIX_BASE = 500_000_000;

function isNewestFirst(rows: readonly DatedRow[]): boolean {
  const first = rows.find(({ timestamp }) => timestamp)?.timestamp;
  const last = rows.findLast(({ timestamp }) => timestamp)?.timestamp;
  return (first?.at ?? 0) > (last?.at ?? 0);
}

function createNoteReader({ table, columns, reportSkip }: EntrySource): (row: Row) => string {
  const noteColumns = columns.filter(({ role, rowLabel }) => role === 'note' && !rowLabel);
  const lastIndex = table.titleParts.length - 1;

  /** Unquoted commas split a note in the last column into further cells. */
  function getNoteText(row: Row, index: number): string {
    const hasOverflowCells = index === lastIndex && row.cells.length > table.titleParts.length;
    return hasOverflowCells
      ? row.cells.slice(index).filter(Boolean).join(', ')
      : getCell(row, index);
  }

  return (row) => {
    const texts = noteColumns.map(({ index }) => unescapeCellText(getNoteText(row, index)));
    const note = texts.filter(Boolean).join('\n');
    if (note.length > MAX_NOTE_LENGTH) reportSkip(row, 'noteTooLong');
    return note.slice(0, MAX_NOTE_LENGTH);
  };
}

/** Each entry's `poolId` is the pool's name in the file, or '' if the file names none. */
export async function readEntries(
  datedRows: readonly DatedRow[],
  source: EntrySource,
  options: TaskOptions,
): Promise<PoolLog> {
  const { table, columns, now, format, reportSkip } = source;
  const isEntryRow = createRowFilter(table, columns, now, reportSkip);
  const readTests = createTestReader(columns, reportSkip);
  const { readAddition, readMaintenance } = createWorkReader(columns, reportSkip);
  const readNote = createNoteReader(source);
  const poolIndex = findColumn(columns, 'pool')?.index;
  const idPrefix = createId();
  const direction = isNewestFirst(datedRows) ? -1 : 1;
  const tests: WaterTest[] = [];
  const additions: Addition[] = [];
  const maintenanceEvents: MaintenanceEvent[] = [];

  function createRowEntry(row: Row, { at, utcOffsetMinutes }: Timestamp): Entry {
    // Ids break ties between equal times, so these keep one day's rows in sequence.
    const id = `${idPrefix}${ID_SUFFIX_BASE + direction * row.number}`;
    const poolId = unescapeCellText(getCell(row, poolIndex));
    return { id, poolId, at, utcOffsetMinutes, note: readNote(row), updatedAt: now };
  }

  function readRow(datedRow: DatedRow): void {
    const { row, timestamp, unreadableTime } = datedRow;
    if (!isEntryRow(datedRow) || !timestamp) return;
    const entry = createRowEntry(row, timestamp);
    const rowTests = readTests(row, entry);
    const addition = readAddition(row);
    const maintenance = readMaintenance(row);
    const hasTest = rowTests.length > 0;

    tests.push(...rowTests);
    if (addition) additions.push(Object.assign({}, entry, addition));
    if (maintenance) {
      const note = hasTest ? '' : entry.note;
      maintenanceEvents.push(createMaintenanceEvent({ ...entry, note }, maintenance, format));
    }
    if (hasTest || addition || maintenance) {
      if (unreadableTime) reportSkip(row, 'unreadableTime', unreadableTime);
    } else if (!isBlankCell(entry.note)) {
      reportSkip(row, 'noteOnly', entry.note);
    }
  }

  await mapInSlices(datedRows, readRow, options);
  const hasReadingPerRow = findColumn(columns, 'parameter') !== undefined;
  return {
    tests: hasReadingPerRow ? await groupReadings(tests, { signal: options.signal }) : tests,
    additions,
    maintenanceEvents,
  };
}
