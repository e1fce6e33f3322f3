import type { Entry, WaterTest } from '../../../logbook/records/entries';
import { DAY_MS, getLocalTimeMs } from '../../../logbook/time';
import type { Reading } from '../cells/parseReading';
import { parseTime } from '../cells/parseTime';
import { type Column, findColumn } from '../columns/column';
import type { Row } from '../table/row';
import { getTimeText } from './dateCells';
import { createReadingsReader } from './readReadings';
import type { ReportSkip } from './skippedCell';

type TestReader = (row: Row, entry: Entry) => WaterTest[];

function createTest(entry: Entry, readings: readonly Reading[]): WaterTest {
  const { id, poolId, at, utcOffsetMinutes, note, updatedAt } = entry;
  // A literal is several times faster than a spread that adds properties.
  const test: WaterTest = { id, poolId, at, utcOffsetMinutes, note, updatedAt, values: {} };
  for (const { parameter, value, offScale } of readings) {
    test.values[parameter] = value;
    if (offScale) test.offScale = { ...test.offScale, [parameter]: offScale };
  }
  return test;
}

/** The instant of `timeText` on the entry's day, or the entry's own if `timeText` is no time. */
function getInstantOnSameDay(entry: Entry, timeText: string): number {
  const time = parseTime(timeText);
  return time ? entry.at - (getLocalTimeMs(entry) % DAY_MS) + time.msSinceMidnight : entry.at;
}

function createSingleTestReader(
  allColumns: readonly Column[],
  testIndex: number,
  reportSkip: ReportSkip,
): (row: Row, entry: Entry) => WaterTest | undefined {
  const columns = allColumns.filter((column) => column.testIndex === testIndex);
  const readReadings = createReadingsReader(columns, reportSkip);
  const timeColumn = findColumn(columns, 'time');
  return (row, entry) => {
    const readings = readReadings(row);
    if (readings.length === 0) return undefined;
    if (testIndex === 0) return createTest(entry, readings);
    const at = getInstantOnSameDay(entry, getTimeText(row, timeColumn));
    return createTest({ ...entry, id: `${entry.id}${testIndex}`, at }, readings);
  };
}

/** Returns a function that lists a row's tests. Only the first gets the row's note. */
export function createTestReader(columns: readonly Column[], reportSkip: ReportSkip): TestReader {
  const readers = [...new Set(columns.map(({ testIndex }) => testIndex))].map((testIndex) =>
    createSingleTestReader(columns, testIndex, reportSkip),
  );
  return (row, entry) => {
    const tests: WaterTest[] = [];
    for (const readTest of readers) {
      const test = readTest(row, tests.length === 0 ? entry : { ...entry, note: '' });
      if (test) tests.push(test);
    }
    return tests;
  };
}
