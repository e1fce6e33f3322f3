import {
  buildAddition,
  buildFormatter,
  buildLog,
  buildMaintenanceEvent,
  buildPool,
  buildTest,
  buildUserData,
  NOW,
} from '../../../../test/builders';
import { buildSeasonLog } from '../../../../test/seasonLog';
import { createTestPlatform } from '../../../../test/testPlatform';
import { createServices } from '../../../services/createServices';
import { ALL_TIME, expandToWholeDays } from '../../../services/logbook/series/periods';
import { DAY_MS, HOUR_MS } from '../../../services/logbook/time';
import { createReport } from '../../../services/report/createReport';
import { TaskCancelledError } from '../../../services/scheduling/timeSlicing';
import { renderReportHtml } from './reportHtml';
import { renderReportText } from './reportText';

const VISIT = {
  kind: 'visit',
  span: expandToWholeDays(NOW, NOW),
  pool: buildPool(),
  format: buildFormatter(),
  customChemicals: [],
  now: NOW,
} as const;
const WHOLE_LOG = { kind: 'period', span: ALL_TIME } as const;

function renderOutputs(report, businessName = '') {
  return {
    html: renderReportHtml(report, businessName, 'a4'),
    text: renderReportText(report, businessName).replaceAll('\u00a0', ' '),
  };
}

async function renderEntries(entries, input = {}, businessName = '') {
  const report = await createReport({ ...VISIT, log: buildLog(entries), ...input });
  return renderOutputs(report, businessName);
}

test('a visit as text has its readings, additions, work and notes', async () => {
  const at = NOW - 2 * HOUR_MS;
  const items = [{ itemId: 'brush', name: 'Brush' }];
  const entries = {
    additions: [buildAddition({ at })],
    maintenanceEvents: [buildMaintenanceEvent({ at, items, note: 'Pump is noisy.' })],
    tests: [buildTest({ ph: 7.5 })],
  };
  expect((await renderEntries(entries, {}, 'Blue Heron')).text).toBe(`Blue Heron
Service report · 7/15/2026
Back garden · Pool · 10,000 gal · Chlorine

Water test · 7/15/2026, 12:00 PM
- pH 7.5, in range, target 7.2 to 7.8

Chemicals added
- Muriatic acid 31.45%: 18 fl oz (10:00 AM)

Work done
- Brush

Notes
- 7/15/2026, 10:00 AM: Pump is noisy.`);
});

test('a dosed reading keeps its measured status, and labels the estimate', async () => {
  const tests = [buildTest({ ph: 8, ta: 80, cya: 40 }, { at: NOW - HOUR_MS })];
  const { text } = await renderEntries({ tests, additions: [buildAddition()] });
  expect(text).toMatch(/pH 8\.0, high, .* Expected after treatment: about 7\.\d/);
});

describe('with a test from 10 days ago', () => {
  const tests = [buildTest({ fc: 5, ch: 300 }, { at: NOW - 10 * DAY_MS }), buildTest({ ph: 7.5 })];

  test('a fresh reading has its date', async () => {
    expect((await renderEntries({ tests })).text).toMatch(
      /Calcium 300 ppm.*Measured on 7\/5\/2026/,
    );
  });

  test('a stale reading is omitted', async () => {
    expect((await renderEntries({ tests })).text).not.toContain('Free chlorine');
  });
});

test('a retest shows the first reading of the day too', async () => {
  const tests = [buildTest({ ph: 8 }, { at: NOW - HOUR_MS }), buildTest({ ph: 7.5 })];
  expect((await renderEntries({ tests })).text).toMatch(/pH 7\.5.*Was 8\.0 at 11:00 AM/);
});

test('both outputs have the do-not-swim warning', async () => {
  const { html, text } = await renderEntries({ tests: [buildTest({ fc: 0, ph: 7.5 })] });
  expect(html).toContain('Do not swim');
  expect(text).toContain('Do not swim');
});

test('an earlier visit has nothing that was logged after it', async () => {
  const at = NOW - 3 * DAY_MS;
  const tests = [buildTest({ ph: 7.5 }, { at }), buildTest({ fc: 0 }, { note: 'Later note' })];
  const entries = { tests, additions: [buildAddition()] };
  const { text } = await renderEntries(entries, { span: expandToWholeDays(at, at) });
  expect(text).not.toMatch(/Later note|Free chlorine|Muriatic|Do not swim/);
});

test("readings and amounts are in the customer's language and units", async () => {
  const unitOverrides = { alkalinity: 'frenchDegree' } as const;
  const format = buildFormatter({ language: 'fr', unitSystem: 'metric', unitOverrides });
  const entries = { tests: [buildTest({ ta: 80 })], additions: [buildAddition()] };
  expect((await renderEntries(entries, { format })).text).toMatch(/37 854 L.*8,0 °f.*532 mL/s);
});

test('user text is escaped wherever it appears in the page', async () => {
  const name = '</title><img src="x">';
  const entries = {
    additions: [buildAddition({ chemicalId: 'custom', name })],
    maintenanceEvents: [buildMaintenanceEvent({ items: [{ itemId: 'custom', name }], note: name })],
  };
  const { html } = await renderEntries(entries, { pool: buildPool({ name }) }, name);
  expect(html).not.toContain('<img');
  // The page title, pool, business, chemical, task and note.
  expect(html.match(/&lt;img src=&quot;x&quot;&gt;/g)).toHaveLength(6);
});

test('the page loads no resource', async () => {
  const { html } = await renderEntries(buildSeasonLog(10), WHOLE_LOG);
  expect(html).not.toMatch(/src=|href=|url\(|@import|<script/);
});

test("a report omits other pools, costs and the pool's own notes", async () => {
  const pool = buildPool({ notes: 'Gate code' });
  const records = {
    pools: [pool, buildPool({ id: 'other', name: 'Neighbour' })],
    tests: [buildTest({ salt: 3_210 }, { poolId: 'other', note: 'Neighbour' })],
    additions: [buildAddition({ cost: 987.65 })],
  };
  const services = await createServices(await createTestPlatform(buildUserData(records)));
  const { html, text } = renderOutputs(await services.report.loadReport({ ...VISIT, pool }));
  expect(text).toContain('Muriatic acid');
  expect(html + text).not.toMatch(/Gate code|Neighbour|3,210|987\.65/);
});

describe('the page for three years', () => {
  let html;
  beforeAll(async () => {
    html = (await renderEntries(buildSeasonLog(1_095), WHOLE_LOG)).html;
  });

  test('is under 60,000 characters', () => {
    expect(html.length).toBeLessThan(60_000);
  });

  test('states how many notes it omits', () => {
    expect(html).toContain('The latest 20 of 157');
  });
});

test('a long report can be cancelled', async () => {
  const input = { ...VISIT, ...WHOLE_LOG, log: buildLog(buildSeasonLog(365)) };
  await expect(createReport(input, AbortSignal.abort())).rejects.toThrow(TaskCancelledError);
});

test('a span with no entry has no report', async () => {
  const log = buildLog({ tests: [buildTest({ ph: 7.5 }, { at: NOW - 2 * DAY_MS })] });
  expect(await createReport({ ...VISIT, log })).toBeNull();
});
