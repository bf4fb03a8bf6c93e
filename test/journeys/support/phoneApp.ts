import { expect, type Page } from '@playwright/test';

/** Where the browser's stand-in for secure storage keeps the session. */
const SESSION_STORAGE_KEY = 'buriti.session';

interface SignedInMember {
  id: string;
  token: string;
}

/** Drives the phone app in `page`. The server at `apiUrl` must list `appUrl` in CORS_ORIGINS. */
export class PhoneApp {
  constructor(
    readonly page: Page,
    private readonly appUrl: string,
    private readonly apiUrl: string,
  ) {}

  /** `settings` are the query parameters that the browser entry point reads. */
  async open(settings: { sentryDsn?: string } = {}): Promise<void> {
    await this.page.goto(`${this.appUrl}/?${new URLSearchParams({ api: this.apiUrl, ...settings })}`);
  }

  /** Ends the app, and leaves the page on its origin, where its storage can be read. */
  async close(): Promise<void> {
    const blankUrl = `${this.appUrl}/blank`;
    await this.page.route(blankUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
      times: 1,
    });
    await this.page.goto(blankUrl);
  }

  /** Stores a session as activation would, once, so that signing out survives a reload. */
  async storeSession({ token, id: accountId }: SignedInMember): Promise<void> {
    await this.close();
    await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: SESSION_STORAGE_KEY,
      value: JSON.stringify({ token, accountId }),
    });
  }

  async openSignedIn(member: SignedInMember): Promise<void> {
    await this.storeSession(member);
    await this.open();
    await this.page.getByRole('tablist').waitFor();
  }

  /** Cuts or restores the connection to the server. The app's own files still load, as they do on a phone. */
  async setOffline(isOffline: boolean): Promise<void> {
    const apiPattern = `${this.apiUrl}/**`;
    if (isOffline) await this.page.route(apiPattern, (route) => route.abort('internetdisconnected'));
    else await this.page.unroute(apiPattern);
    // NetInfo probes the server when the browser reports a network change.
    await this.page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
    await expect(this.page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible({
      visible: isOffline,
    });
  }
}
