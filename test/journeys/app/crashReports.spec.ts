import type { Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createMember } from '../../support/factories/accounts';
import { searchFromHome } from '../support/appSearch';
import { test as appTest, expect } from '../support/appTest';

const SEARCH_WORD = 'oncologista';
const CARD_NUMBER = '4111111111111111';
const REFERRAL_NOTE = 'suspeita de linfoma';
const LOCATION = { latitude: -23.4817, longitude: -46.3923 };

/** `sentry` is a loopback server that records what the real Sentry SDK sends to it. */
const test = appTest.extend<{ sentry: { dsn: string; readEnvelopes: () => string } }>({
  sentry: async ({ page }, use) => {
    const envelopes: string[] = [];
    const server = createServer((request, response) => {
      void text(request).then((body) => {
        envelopes.push(body);
        response.setHeader('Access-Control-Allow-Origin', '*').end('{}');
      });
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await use({ dsn: `http://key@127.0.0.1:${port}/1`, readEnvelopes: () => envelopes.join('\n') });
    await page.close();
    server.close().closeAllConnections();
  },
});

/** Puts `secrets` in a log line, an uncaught error and an unhandled rejection. */
function raiseErrors(page: Page, secrets: string): Promise<void> {
  return page.evaluate((secrets) => {
    console.info(secrets);
    const error = new RangeError(`${secrets}\nhttp://127.0.0.1/offers?q=${secrets.replaceAll(' ', '+')}`);
    dispatchEvent(new ErrorEvent('error', { error, message: error.message }));
    dispatchEvent(
      new PromiseRejectionEvent('unhandledrejection', { promise: Promise.resolve(), reason: { secrets } }),
    );
  }, secrets);
}

test.use({ permissions: ['geolocation'], geolocation: LOCATION });

test('Sentry receives errors and failed calls with nothing private in them', async ({
  app,
  page,
  stack,
  sentry,
  browserErrors,
}) => {
  const member = await createMember(stack);
  const privateValues = [
    member.cpf,
    member.work_email,
    member.token,
    member.id,
    'Marina',
    CARD_NUMBER,
    SEARCH_WORD,
    '-23.48',
    '-46.39',
    REFERRAL_NOTE,
  ];
  browserErrors.expectFailedRequest(/\/offers\?/);
  await page.route(/\/offers\?/, (route) => route.fulfill({ status: 502, body: privateValues.join(' ') }));
  await app.storeSession(member);
  await app.open({ sentryDsn: sentry.dsn });

  await searchFromHome(page, SEARCH_WORD);
  const searchByDistance = page.waitForResponse(new RegExp(`q=${SEARCH_WORD}.*lat=-23.48`));
  await page.getByRole('radio', { name: 'Mais perto' }).click();
  await searchByDistance;
  await page.getByRole('button', { name: 'Voltar' }).click();
  await page.getByRole('button', { name: /^Enviar pedido médico/ }).click();
  await page.getByRole('textbox', { name: /^Observação/ }).fill(REFERRAL_NOTE);
  await raiseErrors(page, privateValues.join(' '));

  for (const expectedText of [
    'GET /offers failed',
    'RangeError',
    'UnhandledRejection',
    '"screen":"SendReferral"',
  ]) {
    await expect.poll(sentry.readEnvelopes).toContain(expectedText);
  }
  for (const value of privateValues) expect(sentry.readEnvelopes()).not.toContain(value);
  expect(sentry.readEnvelopes()).not.toContain('"breadcrumbs":');
});
