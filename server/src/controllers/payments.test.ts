import { bookingApi } from '@buriti/contracts/api/bookings';
import { paymentApi } from '@buriti/contracts/api/payments';
import { describe, expect, test } from 'vitest';
import { createMember } from '../../../test/support/factories/accounts';
import { createOffer } from '../../../test/support/factories/catalogue';
import { setUpStack } from '../../../test/support/setUpStack';

const stack = await setUpStack({ hasGateway: false });

describe('with no gateway', () => {
  test('the payment options say so', async () => {
    const { api } = await createMember(stack);
    expect((await api.call(paymentApi.getPaymentOptions)).data).toEqual({
      available: false,
      holdSeconds: 900,
      limits: null,
    });
  });

  test('booking says that payments are not available', async () => {
    const { api } = await createMember(stack);
    const body = { offerId: (await createOffer(stack, { walk_in: true })).id };
    expect(await api.callForError(bookingApi.createBooking, { body })).toMatchObject({
      status: 503,
      code: 'payments_unavailable',
    });
  });

  test('a webhook is acknowledged', async () => {
    expect((await stack.api.sendRequest(paymentApi.receiveWebhook, { body: {} })).status).toBe(200);
  });
});

describe('the return page', () => {
  async function fetchPage(headers: Record<string, string>): Promise<string> {
    return (await stack.api.sendRequest(paymentApi.showReturnPage, { headers })).text();
  }

  test.each([
    ['pt-BR,en;q=0.5', 'Voltar ao Buriti'],
    ['en-US', 'Back to Buriti'],
  ])('links to the app in the language of %s', async (languages, label) => {
    expect(await fetchPage({ 'Accept-Language': languages })).toContain(
      `<a href="buriti://payment-return">${label}</a>`,
    );
  });

  test.each([
    ['Mozilla/5.0 (Linux; Android 14) Mobile', true],
    ['Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)', true],
    ['Mozilla/5.0 (X11; Linux x86_64)', false],
  ])('for %s, opens the app by itself: %s', async (userAgent, expected) => {
    expect((await fetchPage({ 'User-Agent': userAgent })).includes('http-equiv="refresh"')).toBe(expected);
  });
});
