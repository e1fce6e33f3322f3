import {
  formatQuestion,
  formatRefusal,
  formatSkipReason,
} from '../../src/screens/Import/importText';
import { MEASURED_PARAMETERS } from '../../src/services/chemistry/parameters';
import { roundToDecimals } from '../../src/services/chemistry/units';
import {
  type ImportPreview,
  previewImport,
} from '../../src/services/exchange/import/previewImport';
import {
  getImportRefusal,
  readImportFile,
} from '../../src/services/exchange/import/readImportFile';
import { createFormatter } from '../../src/services/i18n/formatter';
import { compareEntries, EMPTY_POOL_LOG } from '../../src/services/logbook/poolLog';
import type { WaterTest } from '../../src/services/logbook/records/entries';
import { settingsSchema } from '../../src/services/logbook/records/settings';
import { getLocalTimeMs } from '../../src/services/logbook/time';
import { InputError } from './inputError';
import { getColumnName } from './table';

const PRINTED_DECIMALS = 3;

const format = createFormatter(settingsSchema.parse({}), {
  languageCodes: ['en'],
  regionCode: null,
  measurementSystem: null,
  decimalSeparator: null,
});

interface PrintedTest {
  at: string;
  values: Record<string, number>;
  note: string;
}

interface PrintedLog {
  tests: PrintedTest[];
  skipped: { row: number; reason: string }[];
}

/** The preview that a phone with an empty log would show. */
async function createPreview(bytes: Uint8Array, now: number): Promise<ImportPreview> {
  const file = {
    name: '',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    readText: async () => new TextDecoder().decode(bytes),
  };
  const storedRecords = { ...EMPTY_POOL_LOG, pools: [], chemicals: [], maintenanceItems: [] };
  const context = { storedRecords, currentPoolId: 'pool', format, now };
  return previewImport(await readImportFile(file, {}), {}, context, {});
}

function formatTest(test: WaterTest): PrintedTest {
  const values: PrintedTest['values'] = {};
  for (const parameter of MEASURED_PARAMETERS) {
    const value = test.values[parameter];
    if (value === undefined) continue;
    values[getColumnName(parameter)] = roundToDecimals(value, PRINTED_DECIMALS);
  }
  return {
    at: new Date(getLocalTimeMs(test)).toISOString().slice(0, 'yyyy-mm-ddThh:mm'.length),
    values,
    note: test.note,
  };
}

export async function inspectLog(bytes: Uint8Array, now = Date.now()): Promise<PrintedLog> {
  const { question, records, skippedCells } = await createPreview(bytes, now).catch((error) => {
    throw new InputError(formatRefusal(getImportRefusal(error), format));
  });
  if (question) throw new InputError(formatQuestion(question, format));
  return {
    tests: [...records.tests].sort(compareEntries).map(formatTest),
    skipped: skippedCells.map((cell) => ({
      row: cell.rowNumber,
      reason: [cell.columnTitle, formatSkipReason(cell, format)].filter(Boolean).join(': '),
    })),
  };
}
