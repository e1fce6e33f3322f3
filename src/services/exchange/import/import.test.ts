import fc from 'fast-check';

import {
  buildAddition,
  buildFormatter,
  buildMaintenanceEvent,
  buildPool,
  buildTest,
  buildUserData,
  NOW,
} from '../../../../test/builders';
import { createPickedFile } from '../../../../test/doubles/fakeFiles';
import { setUpExchange } from '../../../../test/exchange';
import { readStoredData } from '../../../../test/testPlatform';
import { MEASURED_PARAMETERS } from '../../chemistry/parameters';
import { AMOUNT_UNITS } from '../../chemistry/units';
import { HOUR_MS } from '../../logbook/time';
import { escapeCellText, unescapeCellText } from '../spreadsheetText';
import { previewImport } from './previewImport';
import { getImportRefusal, readImportFile } from './readImportFile';

const SPA = buildPool({ id: 'spa', name: 'Spa', sortOrder: 1 });
const TWO_POOL_CSV = 'Date,Pool,pH\n2026-06-14,Main,7.4\n2026-06-14,spa,7.8';
const NOTES = ['=1+1', "'=1", 'a;b,"c"\nd', '7/8', 'N/A', '-', 'légère 👍'];

const FULL_LOG = {
  chemicals: [
    {
      id: '-mine',
      name: '=Mine',
      kind: 'builtInCopy',
      builtInId: 'salt',
      strengthPct: 99,
      isDeleted: false,
    } as const,
  ],
  maintenanceItems: [{ id: 'gate', name: 'Gate | latch, oil', isDeleted: false }],
  tests: [
    ...NOTES.map((note, index) =>
      buildTest({ ph: 7.5 }, { note, at: NOW - (20 - index) * HOUR_MS }),
    ),
    buildTest(Object.fromEntries(MEASURED_PARAMETERS.map((parameter) => [parameter, 1.125])), {
      offScale: { fc: 'above', cya: 'below' },
      utcOffsetMinutes: 345,
    }),
  ],
  additions: [
    ...AMOUNT_UNITS.map((unit) => buildAddition({ unit, amount: 1.125, cost: 2.5 })),
    buildAddition({ chemicalId: '-mine', name: '=Mine', utcOffsetMinutes: -210 }),
    buildAddition(),
    buildAddition(),
  ],
  maintenanceEvents: [
    buildMaintenanceEvent({
      items: [
        { itemId: 'gate', name: 'Gate | latch, oil' },
        { itemId: 'replace-water', name: 'Replace water' },
      ],
      replacedPct: 33.3,
      note: 'Spring',
    }),
  ],
};

/** What a CSV carries of an entry. It has no ids, and names built-ins in the file's language. */
function getCsvFields({ id, updatedAt, ...entry }) {
  const getName = (itemId, name) => (['-mine', 'gate'].includes(itemId) ? name : undefined);
  return {
    ...entry,
    name: getName(entry.chemicalId, entry.name),
    items: entry.items?.map(({ itemId, name }) => ({ itemId, name: getName(itemId, name) })),
  };
}

describe('the app’s own files', () => {
  test.each([
    { language: 'en' },
    { language: 'es', unitSystem: 'metric' },
    {
      language: 'fr',
      unitOverrides: { alkalinity: 'frenchDegree', hardness: 'frenchDegree', salt: 'gPerL' },
    },
  ] as const)('a CSV written with %j round-trips every entry', async (settings) => {
    const { content } = await (await setUpExchange(buildUserData(FULL_LOG, settings))).exportFile();
    const { importFile, platform } = await setUpExchange(buildUserData());
    await importFile(content);
    const { records } = await readStoredData(platform);
    for (const collection of ['tests', 'additions', 'maintenanceEvents']) {
      expect(records[collection].map(getCsvFields)).toEqual(FULL_LOG[collection].map(getCsvFields));
    }
  });

  test.each(['csv', 'json'] as const)(
    'a %s adds nothing to the log it came from',
    async (fileType) => {
      const data = buildUserData(FULL_LOG, { unitOverrides: { hardness: 'germanDegree' } });
      const { exportFile, importFile, platform } = await setUpExchange(data);
      const before = await readStoredData(platform);
      await importFile((await exportFile({ fileType })).content);
      expect(await readStoredData(platform)).toEqual(before);
    },
  );

  test('a CSV distinguishes two pools with the same name', async () => {
    const pools = [buildPool({ name: 'Spa' }), SPA];
    const tests = pools.map(({ id }) => buildTest({ ph: 7.5 }, { poolId: id }));
    const { content } = await (
      await setUpExchange(buildUserData({ pools, tests }))
    ).exportFile({ poolId: null });
    const { records } = await (await setUpExchange(buildUserData({ pools }))).previewFile(content);
    expect(records.tests.map(({ poolId }) => poolId)).toEqual(['pool-1', 'spa']);
  });

  test('escaping a cell is reversible', () => {
    const text = fc.string({ unit: fc.constantFrom("'", '=', '-', '1', ' ', 'a') });
    fc.assert(fc.property(text, (value) => unescapeCellText(escapeCellText(value)) === value));
  });
});

describe('one pool’s JSON', () => {
  const phoneData = buildUserData(
    { pools: [{ ...SPA, sortOrder: 0 }], tests: [buildTest({ ph: 7.2 }, { poolId: 'spa' })] },
    { language: 'fr' },
  );
  const fivePools = [1, 2, 3, 4, 5].map((number) => buildPool({ id: `other-${number}` }));
  let json: string;

  beforeAll(async () => {
    json = (await (await setUpExchange(buildUserData(FULL_LOG))).exportFile({ fileType: 'json' }))
      .content;
  });

  test('is added whole, and replaces nothing', async () => {
    const { importFile, platform } = await setUpExchange(phoneData);
    await importFile(json);
    expect(await readStoredData(platform)).toEqual({
      settings: phoneData.settings,
      records: {
        ...FULL_LOG,
        pools: [...phoneData.records.pools, buildPool({ sortOrder: 1 })],
        tests: [...phoneData.records.tests, ...FULL_LOG.tests],
      },
    });
  });

  async function importAndUndo(laterRecords = {}) {
    const { importFile, exchange, actions, platform } = await setUpExchange(phoneData);
    const { records } = await importFile(json);
    await actions.saveRecords(laterRecords);
    await exchange.undoImport(records);
    return readStoredData(platform);
  }

  test('is removed by one undo', async () => {
    expect(await importAndUndo()).toEqual(phoneData);
  });

  test.each([
    ['tests', buildTest({ ph: 8 })],
    ['additions', buildAddition()],
    ['maintenanceEvents', buildMaintenanceEvent()],
  ])('leaves its pool after an undo, with the %s logged since', async (collection, entry) => {
    const { records } = await importAndUndo({ [collection]: [entry] });
    expect(records).toEqual({
      ...phoneData.records,
      pools: [...phoneData.records.pools, buildPool({ sortOrder: 1 })],
      [collection]: [...phoneData.records[collection], entry],
    });
  });

  test('leaves a chemical after an undo, if a later addition uses it', async () => {
    const additions = [buildAddition({ poolId: 'spa', chemicalId: '-mine' })];
    expect((await importAndUndo({ additions })).records.chemicals).toEqual(FULL_LOG.chemicals);
  });

  test('leaves a maintenance item after an undo, if a later event uses it', async () => {
    const items = [{ itemId: 'gate', name: 'Gate' }];
    const maintenanceEvents = [buildMaintenanceEvent({ poolId: 'spa', items })];
    const { records } = await importAndUndo({ maintenanceEvents });
    expect(records.maintenanceItems).toEqual(FULL_LOG.maintenanceItems);
  });

  test('keeps an entry that was edited since the export', async () => {
    const editedTest = { ...FULL_LOG.tests[0], values: { ph: 8 } };
    const { importFile, platform } = await setUpExchange(buildUserData({ tests: [editedTest] }));
    await importFile(json);
    expect((await readStoredData(platform)).records.tests[0]).toEqual(editedTest);
  });

  test('never becomes a sixth pool', async () => {
    const { previewFile } = await setUpExchange(buildUserData({ pools: fivePools }));
    expect(await previewFile(json)).toMatchObject({
      question: { kind: 'poolLimit' },
      records: { pools: [], tests: [], chemicals: [] },
    });
  });

  test('can go into an existing pool instead', async () => {
    const { previewFile } = await setUpExchange(buildUserData({ pools: fivePools }));
    const { records } = await previewFile(json, { destinations: new Map([['pool-1', 'other-2']]) });
    expect(new Set(records.tests.map(({ poolId }) => poolId))).toEqual(new Set(['other-2']));
  });
});

describe('a spreadsheet', () => {
  test('adds only its new rows the second time', async () => {
    const { importFile } = await setUpExchange(buildUserData());
    await importFile('Date,pH\n2026-06-14,7.4');
    expect(await importFile('Date,pH\n2026-06-14,7.4\n2026-06-14,7.6')).toMatchObject({
      duplicateCount: 1,
      records: { tests: [{ values: { ph: 7.6 } }] },
    });
  });

  test('with several unknown pools asks where they go', async () => {
    const { previewFile } = await setUpExchange(buildUserData());
    expect((await previewFile(TWO_POOL_CSV)).question).toEqual({
      kind: 'pools',
      names: ['Main', 'spa'],
    });
  });

  test('with several pools fills those that match by name', async () => {
    const { previewFile } = await setUpExchange(buildUserData({ pools: [buildPool(), SPA] }));
    const { records } = await previewFile(TWO_POOL_CSV);
    expect(records.tests).toMatchObject([{ poolId: 'spa', values: { ph: 7.8 } }]);
  });

  test('saved as Unicode text is read', async () => {
    const { previewFile } = await setUpExchange(buildUserData());
    const { records } = await previewFile(
      Buffer.from('\ufeffDate\tpH\tNote\r\n2026-06-14\t7,4\tété', 'utf16le'),
    );
    expect(records.tests).toMatchObject([{ values: { ph: 7.4 }, note: 'été' }]);
  });
});

describe('text encodings', () => {
  const PROSE_ROW = '2026-06-13,7.2,Brushed the walls and emptied the skimmer after the storm\n';

  async function readLastNote(bytes) {
    const { previewFile } = await setUpExchange(buildUserData());
    return (await previewFile(bytes)).records.tests.at(-1).note;
  }

  test.each([1, 20, 2_000])('UTF-8 keeps its only accent after %d ASCII rows', async (rowCount) => {
    const text = `Date,pH,Note\n${PROSE_ROW.repeat(rowCount)}2026-06-14,7.4,Café`;
    expect(await readLastNote(Buffer.from(text))).toBe('Café');
  });

  test('Windows-1252 keeps the characters that Latin-1 lacks', async () => {
    const bytes = Buffer.from('Date;pH;Note\n2026-06-14;7,4;l\x92\x9cuvre \xe0 5 \x80', 'latin1');
    expect(await readLastNote(bytes)).toBe('l’œuvre à 5 €');
  });
});

describe('refusals', () => {
  test.each([
    ['workbook', 'PK\x03\x04...'],
    ['unknownFormat', '[{"ph": 7.4}]'],
    ['damaged', '{"format":"limpid-backup","version":1'],
    ['newerVersion', '{"format":"limpid-backup","version":999}'],
  ])('names the cause %s', async (kind, content) => {
    const { previewFile } = await setUpExchange(buildUserData());
    expect(await previewFile(content).catch(getImportRefusal)).toEqual({ kind });
  });

  test.each([
    [200_000, 'table'],
    [200_001, 'tooLarge'],
  ])('a file of %d rows gives %s', async (rowCount, kind) => {
    const file = createPickedFile('log', `Date,pH\r\n${'1,7.4\r\n'.repeat(rowCount)}`);
    expect((await readImportFile(file, {}).catch(getImportRefusal)).kind).toBe(kind);
  });

  test('blank rows do not count toward the row limit', async () => {
    const file = createPickedFile('log', `Date,pH\r\n2026-06-14,7.4\r\n${',\r\n'.repeat(200_001)}`);
    expect((await readImportFile(file, {})).kind).toBe('table');
  });

  test('a file over 50 MB is not read', async () => {
    const file = { name: 'log', sizeBytes: 50_000_001, readBytes: jest.fn(), readText: jest.fn() };
    expect(await readImportFile(file, {}).catch(getImportRefusal)).toMatchObject({
      kind: 'tooLarge',
    });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

describe('the backup limits', () => {
  /** Previews a file of one test against a log of one pool and `testCount` tests. */
  async function previewOneTest(testCount: number, note = '') {
    const tests = new Array(testCount).fill(buildTest({ ph: 7.5 }, { note }));
    const context = {
      storedRecords: buildUserData({ tests }).records,
      currentPoolId: 'pool-1',
      now: NOW,
      format: buildFormatter(),
    };
    const file = createPickedFile('log', 'Date,pH\n2026-06-14,7.4');
    return previewImport(await readImportFile(file, {}), {}, context, {});
  }

  test('allow an import that brings the log to 380,000 records', async () => {
    expect((await previewOneTest(379_998)).records.tests).toHaveLength(1);
  });

  test('refuse an import that brings the log to 380,001 records', async () => {
    expect(await previewOneTest(379_999).catch(getImportRefusal)).toEqual({ kind: 'backupLimit' });
  });

  test('refuse an import that brings the backup over 95 MB', async () => {
    // A backup escapes each NUL as six bytes, so these notes take 96 MB.
    const preview = previewOneTest(1_600, '\0'.repeat(10_000));
    expect(await preview.catch(getImportRefusal)).toEqual({ kind: 'backupLimit' });
  });
});

test('UTC times imported in another time zone are not added again', async () => {
  const storedTest = buildTest(
    { ph: 7.4 },
    { at: Date.UTC(2026, 5, 14, 8), utcOffsetMinutes: 345 },
  );
  const { previewFile } = await setUpExchange(buildUserData({ tests: [storedTest] }));
  const { records } = await previewFile('Date,pH\n2026-06-14T08:00:00Z,7.4');
  expect(records.tests).toEqual([]);
});
