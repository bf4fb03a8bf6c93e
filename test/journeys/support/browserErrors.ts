import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

const FAILED_REQUEST_PREFIX = 'Failed to load resource';
/** On loopback, only a test that simulates being offline causes this. */
const OFFLINE_ERROR = 'net::ERR_INTERNET_DISCONNECTED';

/** Collects uncaught errors and console errors, which include every failed request. */
class BrowserErrors {
  private readonly errors: { text: string; url: string }[] = [];
  private readonly expectedUrlPatterns: RegExp[] = [];

  watchContext(context: BrowserContext): void {
    context.on('weberror', (webError) => {
      const { stack, message } = webError.error();
      this.errors.push({ text: stack || message, url: '' });
    });
    context.on('console', (message) => {
      if (message.type() === 'error') this.errors.push({ text: message.text(), url: message.location().url });
    });
  }

  /** Declares that requests whose URL matches `urlPattern` may fail in this test. */
  expectFailedRequest(urlPattern: RegExp): void {
    this.expectedUrlPatterns.push(urlPattern);
  }

  listUnexpectedErrors(): string[] {
    return this.errors
      .filter(({ text, url }) => !this.isExpectedFailure(text, url))
      .map(({ text, url }) => `${text} ${url}`);
  }

  private isExpectedFailure(text: string, url: string): boolean {
    if (!text.startsWith(FAILED_REQUEST_PREFIX)) return false;
    return text.includes(OFFLINE_ERROR) || this.expectedUrlPatterns.some((pattern) => pattern.test(url));
  }
}

/** The base of every journey: a test fails if the browser logged an error that it did not declare. */
export const test = baseTest.extend<{ browserErrors: BrowserErrors }>({
  browserErrors: [
    async ({ context }, use) => {
      const browserErrors = new BrowserErrors();
      browserErrors.watchContext(context);
      await use(browserErrors);
      expect(browserErrors.listUnexpectedErrors(), 'browser errors').toEqual([]);
    },
    { auto: true },
  ],
});
