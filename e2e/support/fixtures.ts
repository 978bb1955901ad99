import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { launchApp, type OpenAppOptions, type Phone } from './phone';

interface Fixtures {
  /** Installs and launches the app in `page`. */
  openApp: (options?: OpenAppOptions) => Promise<Phone>;
  /** Installs and launches the app on another phone, which has its own page and storage. */
  openSecondDevice: (options?: OpenAppOptions) => Promise<Phone>;
  /** Opens a page that shares no storage with any other. */
  openIsolatedPage: () => Promise<Page>;
  /** Uncaught errors of every page. The test fails unless it ends with none. */
  pageErrors: string[];
}

function recordPageErrors(context: BrowserContext, pageErrors: string[]): void {
  context.on('weberror', (event) => pageErrors.push(event.error().stack ?? event.error().message));
}

export const test = baseTest.extend<Fixtures>({
  pageErrors: [
    async ({ context }, provide) => {
      const pageErrors: string[] = [];
      recordPageErrors(context, pageErrors);
      await provide(pageErrors);
      expect(pageErrors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],

  openIsolatedPage: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      recordPageErrors(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openApp: ({ page }, provide) => provide((options = {}) => launchApp(page, options)),

  openSecondDevice: ({ openIsolatedPage }, provide) =>
    provide(async (options = {}) => launchApp(await openIsolatedPage(), options)),
});

export { expect };
