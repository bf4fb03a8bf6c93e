import type { Page, Route } from '@playwright/test';

/** Holds the app's API calls until the test answers them. */
export class RequestGate {
  private readonly heldRoutes: Route[] = [];

  async install(page: Page, apiUrl: string): Promise<void> {
    await page.route(
      ({ origin }) => origin === apiUrl,
      (route) => void this.heldRoutes.push(route),
    );
    await page.route(`${apiUrl}/health/live*`, (route) => route.continue());
    // The event stream never connects, since each connection makes the app refetch.
    await page.route(`${apiUrl}/events`, () => undefined);
  }

  hasRequest(urlPattern: RegExp): boolean {
    return this.heldRoutes.some((route) => urlPattern.test(route.request().url()));
  }

  /** Passes the held calls to the server. Later calls are held again. */
  async releaseRequests(): Promise<void> {
    await Promise.all(this.heldRoutes.splice(0).map((route) => route.continue()));
  }

  async failRequests(): Promise<void> {
    await Promise.all(this.heldRoutes.splice(0).map((route) => route.fulfill({ status: 503 })));
  }
}
