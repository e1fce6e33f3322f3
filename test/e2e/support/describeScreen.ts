import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '../../../src/services/i18n/translations';
import type { Settings } from '../../../src/services/logbook/records/settings';
import type { UserData } from '../../../src/services/storage/actions';
import { openApp } from './app';
import { expect, test } from './fixtures';
import { applyLargeText, findClippedText } from './layout';

const MAX_SCREENSHOT_HEIGHT = 2_400;

interface ScreenCase {
  data: UserData;
  /** Navigates from the first screen, and waits for the target. `t` is the case's language. */
  open: (page: Page, t: TFunction) => Promise<void>;
}

/** Saves the whole scrollable content when SCREENSHOT_DIRECTORY is set. */
async function saveScreenshot(page: Page, fileName: string) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (!directory) return;
  const viewport = page.viewportSize();
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div')]
        .filter((element) => element.checkVisibility({ visibilityProperty: true }))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  await page.setViewportSize({
    ...viewport,
    height: Math.min(viewport.height + hiddenHeight, MAX_SCREENSHOT_HEIGHT),
  });
  await page.screenshot({ path: path.join(directory, `${fileName}.png`), animations: 'disabled' });
  await page.setViewportSize(viewport);
}

/** Only colours differ between palettes, so three of the four check contrast alone. */
async function findSeriousViolations(page: Page, rules: 'all' | 'contrast') {
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (
    rules === 'all' ? builder : builder.withRules('color-contrast')
  ).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Checks one screen state with axe in all four palettes, and for clipping in French at 320 px. */
export function describeScreen(name: string, { data, open }: ScreenCase) {
  async function openScreen(page: Page, overrides: Partial<Settings>) {
    const settings = { ...data.settings, ...overrides };
    await openApp(page, { ...data, settings });
    await open(page, i18n.getFixedT(settings.language));
  }

  test.describe(`screen: ${name}`, () => {
    test('is accessible in the light and dark palettes', async ({ page }) => {
      await openScreen(page, {});
      await saveScreenshot(page, `${name}.1-light`);
      expect.soft(await findSeriousViolations(page, 'all')).toEqual([]);
      await page.emulateMedia({ colorScheme: 'dark' });
      await saveScreenshot(page, `${name}.2-dark`);
      expect(await findSeriousViolations(page, 'contrast')).toEqual([]);
    });

    test('is accessible in the high-contrast palettes, in Spanish', async ({ page }) => {
      await openScreen(page, { highContrast: true, language: 'es' });
      await saveScreenshot(page, `${name}.3-high-contrast`);
      expect.soft(await findSeriousViolations(page, 'contrast')).toEqual([]);
      await page.emulateMedia({ colorScheme: 'dark' });
      expect(await findSeriousViolations(page, 'contrast')).toEqual([]);
    });

    test('clips no French text at 320 px, at normal and 200% size', async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      await openScreen(page, { language: 'fr', unitSystem: 'metric', dateFormat: 'dmy' });
      await saveScreenshot(page, `${name}.4-french`);
      expect.soft(await findClippedText(page, { allowsSplitWords: false })).toEqual([]);
      await applyLargeText(page);
      await saveScreenshot(page, `${name}.5-large-text`);
      expect(await findClippedText(page, { allowsSplitWords: true })).toEqual([]);
    });
  });
}
