import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './app';

declare global {
  interface Window {
    touchCount: number;
  }
}

/** Counts in the page itself, so that no driver can touch or scroll without being counted. */
export function startTouchCounter(page: Page) {
  return page.evaluate(() => {
    window.touchCount = 0;
    for (const eventType of ['pointerdown', 'wheel', 'keydown']) {
      window.addEventListener(eventType, () => (window.touchCount += 1), { capture: true });
    }
  });
}

export function getTouchCount(page: Page) {
  return page.evaluate(() => window.touchCount);
}

export function expectOnScreen(locator: Locator) {
  return expect(locator).toBeInViewport({ ratio: 1 });
}

/** Fails for a control that is not wholly on screen, which Playwright would scroll to uncounted. */
export async function touchControl(control: Locator) {
  await expectOnScreen(control);
  await control.click();
}

export async function touchButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await touchControl(getButton(page, name));
}
