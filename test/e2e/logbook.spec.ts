import { DAY_MS } from '../../src/services/logbook/time';
import { buildAddition, buildTest, buildUserData, NOW } from '../builders';
import { buildSeasonLog } from '../seasonLog';
import { getButton, getField, getText, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { openGraph, openHistory } from './support/logbook';
import { saveReadings } from './support/testEditor';

function getGraph(page) {
  return page.getByRole('img', { name: /^Graph:/ });
}

async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test("check 8: editing an earlier test's pH updates its graph point and LSI", async ({ page }) => {
  const values = { ph: 7.5, ta: 80, ch: 300, cya: 40, temperature: 26 };
  const tests = [buildTest(values, { at: NOW - 20 * DAY_MS }), buildTest({ ph: 7.6 })];
  await openApp(page, buildUserData({ tests }));
  const selectedReading = page.getByTestId('selected-reading');

  await openGraph(page, 'lsi');
  await getGraph(page).click({ position: { x: 130, y: 120 } });
  await expect(selectedReading).toContainText(/6\/25\/2026.*−0\.1In range/);

  await getButton(page, 'Edit this test').click();
  await saveReadings(page, { ph: 8 });

  await openGraph(page, 'lsi');
  await expect(selectedReading).toContainText(/6\/25\/2026.*\+0\.4High/);
  await openGraph(page, 'ph');
  await expect(selectedReading).toContainText(/6\/25\/2026.*8\.0High/);
  await expect(getGraph(page)).toHaveAccessibleName(
    'Graph: pH, 2 tests. Lowest 7.6, mean 7.8, highest 8.0, 50% in range.',
  );
});

test('check 9: undo in the toast restores a deleted addition', async ({ page }) => {
  await openApp(page, buildUserData({ additions: [buildAddition({ note: 'Deep end' })] }));
  await openHistory(page, 'additions');
  const row = getButton(page, /Muriatic acid 31\.45%, 18\sfl\soz\. Deep end/);

  await swipeLeft(page, row);
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'No records yet')).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(row).toBeVisible();
});

test('search finds a note beyond the first page, ignoring case and accents', async ({ page }) => {
  const log = buildSeasonLog(150);
  log.tests[0].note = 'Après l’orage';
  await openApp(page, buildUserData(log));
  await openHistory(page, 'tests');

  await getField(page, 'Search notes and names').pressSequentially("APRES l'or");
  await expect(getButton(page, /Après l’orage/)).toBeVisible();
  await expect(getButton(page, /^Delete the record/)).toHaveCount(1);

  await page.keyboard.type('x');
  await expect(getText(page, 'Nothing found')).toBeVisible();
});

test('scrolling History reaches the oldest record', async ({ page }) => {
  const log = buildSeasonLog(150);
  log.tests[0].note = 'First fill';
  await openApp(page, buildUserData(log));
  await openHistory(page, 'tests');

  await page.getByTestId('history-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getButton(page, /First fill/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});
