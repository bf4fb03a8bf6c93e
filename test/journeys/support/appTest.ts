import { expect } from '@playwright/test';
import { listLogLeaks } from '../../support/logLeaks';
import { startTestStack, type TestStack } from '../../support/stack';
import { startAppServer } from './appServer';
import { test as baseTest } from './browserErrors';
import { PhoneApp } from './phoneApp';

export { expect };

interface AppFixtures {
  /** The console build that the server serves, if any. */
  consoleDirectory: string | undefined;
  stack: TestStack;
  app: PhoneApp;
  /** Creates another phone, with its own storage, on the same server. */
  createPhone: () => Promise<PhoneApp>;
}

export const test = baseTest.extend<AppFixtures, { appUrl: string }>({
  appUrl: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const appServer = await startAppServer();
      await use(appServer.url);
      appServer.stop();
    },
    { scope: 'worker' },
  ],

  consoleDirectory: [undefined, { option: true }],

  stack: async ({ appUrl, consoleDirectory, context }, use) => {
    const stack = await startTestStack({
      runsJobs: true,
      consoleDirectory,
      environment: { CORS_ORIGINS: appUrl },
    });
    await use(stack);
    // An open page would log the server's shutdown as failed requests.
    await Promise.all(context.pages().map((page) => page.close()));
    await stack.stop();
    expect(listLogLeaks(stack.logLines), 'personal data in the server log').toEqual([]);
  },

  app: ({ page, appUrl, stack }, use) => use(new PhoneApp(page, appUrl, stack.url)),

  createPhone: async ({ browser, browserErrors, appUrl, stack }, use) => {
    const phones: PhoneApp[] = [];
    await use(async () => {
      const context = await browser.newContext();
      browserErrors.watchContext(context);
      const phone = new PhoneApp(await context.newPage(), appUrl, stack.url);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
  },
});
