import { chromium, type Page } from '@playwright/test';

import { getLaunchOptions } from './chromium';

const [serverUrl = 'http://localhost:8081'] = process.argv.slice(2);

async function saveScreenshot(page: Page, name: string): Promise<void> {
  // Charts and content below the fold render after the first paint.
  await page.waitForTimeout(1_500);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

/** Saves the README's screenshots from the demo pools of a running `npm run dev`. */
async function takeScreenshots(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({
    viewport: { width: 375, height: 812 },
    deviceScaleFactor: 2,
    timezoneId: 'UTC',
  });
  const pressButton = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name, exact: true }).click();

  await page.clock.install({ time: Date.UTC(2026, 6, 15, 8, 22) });
  await page.goto(`${serverUrl}/?demo`);
  await page.getByRole('tab', { name: 'Water' }).waitFor();
  await saveScreenshot(page, 'dashboard');

  await pressButton(/^See plan/);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, 'plan');
  await page.emulateMedia({ colorScheme: 'light' });
  await pressButton('Back');

  await page.getByRole('tab', { name: 'Graphs' }).click();
  await saveScreenshot(page, 'graphs');

  for (const name of ['New test', '2', 'Next', '8']) await pressButton(name);
  await saveScreenshot(page, 'test');
  await browser.close();
}

void takeScreenshots();
