import { test as base, expect } from '@playwright/test';

/** Loki logs this while it creates a database, and the data persists regardless. */
const LOKI_FIRST_LOAD_MESSAGE = /Deleting database failed because it's blocked/;

/** What a phone has inside the app package. */
const BUNDLED_RESOURCE_TYPES = ['document', 'script', 'font'];

/** Every test also fails on an uncaught exception, a console error or a network request. */
export const test = base.extend<{ consoleErrorCheck: void; networkCheck: void }>({
  networkCheck: [
    async ({ page, baseURL }, runTest) => {
      const requestedUrls: string[] = [];
      page.on('request', (request) => {
        const url = request.url();
        const isBundled =
          url.startsWith(baseURL) && BUNDLED_RESOURCE_TYPES.includes(request.resourceType());
        if (url.startsWith('http') && !isBundled) requestedUrls.push(url);
      });
      await runTest();
      expect(requestedUrls).toEqual([]);
    },
    { auto: true },
  ],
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
