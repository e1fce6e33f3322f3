import { type LogChoices, readLog } from '../src/services/exchange/reader/readLog';
import { parseTable } from '../src/services/exchange/reader/table/parseTable';
import { getLocalTimeMs } from '../src/services/logbook/time';
import { buildFormatter, NOW } from './builders';

const context = { now: NOW, format: buildFormatter() };

/** Runs the log reader on the lines of a file, and adds summaries that are easy to assert on. */
export async function readCsv(lines: string[], choices: LogChoices = {}) {
  const result = await readLog(await parseTable(lines.join('\n'), {}), choices, context, {});
  const { tests } = result.entries;
  return {
    ...result,
    tests,
    values: tests.map(({ values }) => values),
    localTimes: tests.map((test) => new Date(getLocalTimeMs(test)).toISOString().slice(0, 16)),
    skipReasons: result.skippedCells.map(({ reason }) => reason),
  };
}
