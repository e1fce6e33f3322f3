import { test as base, expect } from '@playwright/test';

/** Loki logs this while it creates a database, and the data persists regardless. */
const LOKI_FIRST_LOAD_MESSAGE = /Deleting database failed because it's blocked/;

/** Every test also fails on an uncaught exception or a console error. */
export const test = base.extend<{ consoleErrorCheck: void }>({
  consoleErrorCheck: [
    async ({ page }, runTest) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !LOKI_FIRST_LOAD_MESSAGE.test(message.text()))
          errors.push(message.text());
      });
      await runTest();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
