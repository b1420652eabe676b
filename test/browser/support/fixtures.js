import { test as baseTest } from '@playwright/test';
import { createPhonePage, launchChromium, startPreviewServer } from './preview';

export { expect } from '@playwright/test';

/** Playwright's `test`, with the system Chromium, a phone-sized `page` and the `previewUrl`. */
export const test = baseTest.extend({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  browser: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const browser = await launchChromium();
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],
  page: async ({ browser }, provide) => {
    const page = await createPhonePage(browser);
    await provide(page);
    await page.context().close();
  },
});
