import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import { execa } from 'execa';
import { startTestGateway } from '../../../dev/gateway/testGateway';
import { startSmtpInbox, type SmtpInbox } from '../../../dev/inbox/smtpInbox';
import { createTestDatabase } from '../../support/database';
import { listLogLeaks } from '../../support/logLeaks';
import { getLatestCode } from '../../support/mail';
import { startServerProcess } from '../../support/serverProcess';
import { test as appTest } from '../support/appTest';
import { PhoneApp } from '../support/phoneApp';
import { StaffConsole } from '../support/staffConsole';

interface ProductionFixtures {
  /** The built server, as its own process, on an empty database. */
  production: { url: string; inbox: SmtpInbox; runAdminCommand: (...args: string[]) => Promise<unknown> };
  /** Opens the console in a browser profile of its own, and signs in with the e-mailed code. */
  signInStaff: (email: string) => Promise<StaffConsole>;
}

export const test = appTest.extend<ProductionFixtures>({
  production: [
    async ({ appUrl, page }, use) => {
      await execa('npm', ['run', 'build']);
      const [database, inbox, gateway] = [
        await createTestDatabase(),
        await startSmtpInbox(),
        await startTestGateway(),
      ];
      const STORAGE_DIR = await mkdtemp(path.join(tmpdir(), 'buriti-test-'));
      const environment = {
        DATABASE_URL: database.url,
        SMTP_URL: inbox.url,
        STORAGE_DIR,
        CORS_ORIGINS: appUrl,
        ...gateway.environment,
      };
      const server = await startServerProcess({ entry: 'build', environment });
      gateway.webhooks.urls = [`${server.url}/payments/webhook`];

      const runAdminCommand = (...args: string[]) =>
        execa('npm', ['run', 'admin', '--', ...args], { env: environment });
      await use({ url: server.url, inbox, runAdminCommand });

      await page.close();
      const exitCode = await server.stop();
      await Promise.all([
        inbox.stop(),
        gateway.stop(),
        database.drop(),
        rm(STORAGE_DIR, { recursive: true }),
      ]);
      expect(exitCode, 'exit code after SIGTERM').toBe(0);
      expect(listLogLeaks(server.logLines), 'personal data in the server log').toEqual([]);
    },
    { scope: 'test', timeout: 600_000 },
  ],

  app: ({ page, appUrl, production }, use) => use(new PhoneApp(page, appUrl, production.url)),

  signInStaff: async ({ browser, browserErrors, production }, use) => {
    const consoles: StaffConsole[] = [];
    await use(async (email) => {
      const context = await browser.newContext({ viewport: { width: 1280, height: 800 } });
      browserErrors.watchContext(context);
      const staffConsole = new StaffConsole(await context.newPage(), production.url);
      consoles.push(staffConsole);
      await staffConsole.open();
      await staffConsole.signIn(email, () => getLatestCode(production.inbox, email));
      return staffConsole;
    });
    await Promise.all(consoles.map(({ page }) => page.context().close()));
  },
});
