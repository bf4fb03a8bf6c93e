import { STAFF_COOKIE_NAME } from '@buriti/server/middleware/staffCookie';
import type { Locator, Page } from '@playwright/test';
import { SESSION_HINT_COOKIE } from '../../../console/src/api/sessionHint';

/** Drives the console that the server at `serverUrl` serves, in `page`. */
export class StaffConsole {
  constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {}

  async open(path = '/'): Promise<void> {
    await this.page.goto(`${this.serverUrl}/console${path}`);
  }

  async openSignedIn({ token }: { token: string }, path = '/'): Promise<void> {
    const domain = new URL(this.serverUrl).hostname;
    await this.page.context().addCookies([
      { name: STAFF_COOKIE_NAME, value: token, domain, path: '/staff' },
      { ...SESSION_HINT_COOKIE, domain },
    ]);
    await this.open(path);
    await this.page.getByRole('main').waitFor();
  }

  /** Fills in the sign-in page. Calls `readCode` once the code field is shown. */
  async signIn(email: string, readCode: () => string | Promise<string>): Promise<void> {
    await this.page.getByLabel('E-mail', { exact: true }).fill(email);
    await this.page.getByRole('button', { name: 'Enviar código', exact: true }).click();
    const codeInput = this.page.getByLabel('Código de 6 dígitos');
    await codeInput.waitFor();
    await codeInput.fill(await readCode());
    await codeInput.press('Enter');
  }

  /** Types `optionName` into a city, provider or employer picker, and selects that option. */
  async pickOption(combobox: Locator, optionName: string): Promise<void> {
    await combobox.fill(optionName);
    await this.page.getByRole('listbox').getByRole('option', { name: optionName }).first().click();
  }
}
