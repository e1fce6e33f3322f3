import Papa from 'papaparse';

import { MEASURED_PARAMETERS } from '../../chemistry/parameters';
import { compareEntries, EMPTY_POOL_LOG, type PoolLog, sliceByTime } from '../../logbook/poolLog';
import type { Pool } from '../../logbook/records/pool';
import { ENTRY_COLLECTIONS } from '../../logbook/records/recordSet';
import { listTestSnapshots } from '../../logbook/water/testSnapshots';
import { mapInSlices, type TaskOptions } from '../../scheduling/timeSlicing';
import type { StoreState } from '../../storage/state';
import { memoize } from '../memoize';
import { escapeCellText } from '../spreadsheetText';
import { type CsvRow, type CsvStyle, listCsvColumns } from './csvColumns';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
/** Entries of one collection in a batch. Small, because a time slice runs several batches. */
const BATCH_SIZE = 8;

/** One pool's entries with `startTime <= at <= endTime`. */
interface Batch {
  pool: Pool;
  log: PoolLog;
  startTime: number;
  endTime: number;
}

function listBatches(pool: Pool, log: PoolLog): Batch[] {
  const times = new Set<number>();
  for (const entries of ENTRY_COLLECTIONS.map((collection) => log[collection])) {
    for (let index = 0; index < entries.length; index += BATCH_SIZE) {
      times.add(entries[index]?.at ?? 0);
    }
  }
  return [...times]
    .sort((left, right) => left - right)
    .map((startTime, index, startTimes) => ({
      pool,
      log,
      startTime,
      endTime: (startTimes[index + 1] ?? Infinity) - 1,
    }));
}

function listRows({ pool, log, startTime, endTime }: Batch): CsvRow[] {
  const tests = listTestSnapshots(pool, log, startTime, endTime).map((snapshot): CsvRow => ({
    pool,
    collection: 'tests',
    entry: snapshot.test,
    snapshot,
  }));
  const additions = sliceByTime(log.additions, startTime, endTime).map((addition): CsvRow => ({
    pool,
    collection: 'additions',
    entry: addition,
    addition,
  }));
  const events = sliceByTime(log.maintenanceEvents, startTime, endTime).map((event): CsvRow => ({
    pool,
    collection: 'maintenanceEvents',
    entry: event,
    event,
  }));
  return [...tests, ...additions, ...events].sort((left, right) =>
    compareEntries(left.entry, right.entry),
  );
}

/** One row for each entry of `pools`: pool by pool, oldest first. */
export async function writeCsv(
  pools: readonly Pool[],
  state: Pick<StoreState, 'pools' | 'logs'>,
  style: CsvStyle,
  options: TaskOptions,
): Promise<string> {
  const { signal } = options;
  const getLog = (pool: Pool): PoolLog => state.logs[pool.id] ?? EMPTY_POOL_LOG;
  const testedParameters = new Set<string>();
  for (const pool of pools) {
    await mapInSlices(
      getLog(pool).tests,
      ({ values }) => Object.keys(values).forEach((parameter) => testedParameters.add(parameter)),
      { signal },
    );
  }
  const parameters = MEASURED_PARAMETERS.filter((parameter) => testedParameters.has(parameter));
  const columns = listCsvColumns(parameters, state.pools, style);

  // Where the decimal mark is a comma, Excel splits on semicolons.
  const delimiter = style.decimalMark === ',' ? ';' : ',';
  const encodeText = memoize((text: string) =>
    Papa.unparse([[escapeCellText(text)]], { delimiter }),
  );
  const formatRow = (row: CsvRow): string =>
    columns
      .map(({ isText, formatCell }) => (isText ? encodeText(formatCell(row)) : formatCell(row)))
      .join(delimiter);
  const batches = await mapInSlices(pools, (pool) => listBatches(pool, getLog(pool)), { signal });
  const sections = await mapInSlices(
    batches.flat(),
    (batch) => listRows(batch).map(formatRow).join(NEWLINE),
    options,
  );
  const header = Papa.unparse([columns.map(({ title }) => title)], { delimiter });
  return [BYTE_ORDER_MARK + header, ...sections, ''].join(NEWLINE);
}
