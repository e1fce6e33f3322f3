import Papa from 'papaparse';

import {
  buildAddition,
  buildMaintenanceEvent,
  buildPool,
  buildTest,
  buildUserData,
  NOW,
} from '../../../../test/builders';
import { setUpExchange } from '../../../../test/exchange';
import { HOUR_MS } from '../../logbook/time';

/** 80 °F. The LSI of this water is -0.1. */
const FULL_TEST = { ph: 7.5, ta: 80, ch: 300, cya: 40, temperature: 80 / 3 };

async function exportRows(data, overrides = {}) {
  const { content } = await (await setUpExchange(data)).exportFile(overrides);
  return Papa.parse<Record<string, string>>(content, { header: true, skipEmptyLines: true }).data;
}

test.each([
  ['at its local time', { Date: '2026-07-15 05:00:00', 'UTC offset (h)': '-7' }],
  ['in the user’s units', { 'Temperature (°F)': '80' }],
  ['with its saturation index', { LSI: '-0.1' }],
])('writes a test %s', async (_, expectedCells) => {
  const data = buildUserData({ tests: [buildTest(FULL_TEST, { utcOffsetMinutes: -420 })] });
  expect(await exportRows(data)).toMatchObject([expectedCells]);
});

test('writes French for Excel: a byte order mark, semicolons and decimal commas', async () => {
  const settings = { language: 'fr', unitOverrides: { alkalinity: 'frenchDegree' } } as const;
  const { exportFile } = await setUpExchange(
    buildUserData({ tests: [buildTest({ ph: 7.5, ta: 85 })] }, settings),
  );
  expect((await exportFile()).content).toMatch(
    /^\ufeffDate;Bassin;Type;pH;Alcalinité \(TAC\) \(°f\);.*\r\n2026-07-15 12:00:00;Back garden;Analyse;7,5;8,5;/,
  );
});

test('writes every entry once, oldest first', async () => {
  const times = Array.from({ length: 100 }, (_, index) => NOW - Math.floor(index / 3) * HOUR_MS);
  const rows = await exportRows(
    buildUserData({
      tests: times.map((at) => buildTest({ ph: 7.5 }, { at })),
      additions: times.map((at) => buildAddition({ at: at - 1_000 })),
      maintenanceEvents: [buildMaintenanceEvent()],
    }),
  );
  const dates = rows.map((row) => row.Date);
  expect(dates).toHaveLength(201);
  expect(dates).toEqual([...dates].sort());
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '1/2'])('keeps the note %s as text', async (note) => {
  const rows = await exportRows(buildUserData({ tests: [buildTest({ ph: 7.5 }, { note })] }));
  expect(rows).toMatchObject([{ Note: `'${note}` }]);
});

test('names the file after the pool and the day', async () => {
  const { exportFile } = await setUpExchange(
    buildUserData({ pools: [buildPool({ name: '../A/B é' })] }),
  );
  expect((await exportFile()).name).toMatch(/^Limpid-A-B-é-2026-07-1[56]\.csv$/);
});

test.each(['csv', 'json'] as const)('one pool’s %s holds nothing of another', async (fileType) => {
  const secret = { id: 'secret', name: 'secret', isDeleted: false };
  const inSecretPool = { poolId: 'secret', note: 'secret' };
  const data = buildUserData(
    {
      pools: [buildPool({ products: { secret: { hidden: true } } }), buildPool(secret)],
      chemicals: [{ ...secret, kind: 'builtInCopy', builtInId: 'salt', strengthPct: 99 }],
      maintenanceItems: [secret],
      tests: [buildTest({ ph: 7.5 }), buildTest({ copper: 1 }, inSecretPool)],
      additions: [buildAddition({ ...inSecretPool, chemicalId: 'secret' })],
      maintenanceEvents: [buildMaintenanceEvent(inSecretPool)],
    },
    { activePoolId: 'secret' },
  );
  const { content } = await (await setUpExchange(data)).exportFile({ fileType });
  expect(content).toContain('Back garden');
  expect(content).not.toMatch(/secret|copper/i);
});
