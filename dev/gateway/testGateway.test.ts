import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addMinutes } from 'date-fns';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { Ledger } from './ledger';
import { TEST_CARDS } from './testCards';
import { startTestGateway } from './testGateway';

const RETURN_URL = 'https://buriti.example/payments/return';
const gateway = await startTestGateway();
const { provider } = gateway;
afterAll(() => gateway.stop());

function buildOrder() {
  return {
    paymentId: randomUUID(),
    amountCents: 6_000,
    instalments: 6,
    expiresAt: addMinutes(new Date(), 15),
    returnUrl: RETURN_URL,
  };
}

function submitCard(url: string, cardNumber: string): Promise<Response> {
  return fetch(url, { method: 'POST', body: new URLSearchParams({ cardNumber }), redirect: 'manual' });
}

test.each([
  ['approved', { status: 'approved' }],
  ['declined', { status: 'declined', declineReason: 'Saldo insuficiente' }],
  ['late', { status: 'pending' }],
] as const)('the %s card returns the browser and leaves the checkout %o', async (cardName, expected) => {
  const { ref, url } = await provider.createCheckout(buildOrder());
  const response = await submitCard(url, TEST_CARDS[cardName].number);
  expect(response.headers.get('Location')).toBe(RETURN_URL);
  expect(await provider.getCheckout(ref)).toMatchObject(expected);
});

test('any other card number is rejected on the form', async () => {
  const { url } = await provider.createCheckout(buildOrder());
  expect(await (await submitCard(url, '1234')).text()).toContain('Use um dos cartões de teste');
});

test('a closed checkout accepts no card', async () => {
  const { ref, url } = await provider.createCheckout(buildOrder());
  await provider.closeCheckout(ref);
  await submitCard(url, TEST_CARDS.approved.number);
  expect((await provider.getCheckout(ref)).status).toBe('pending');
});

test('a late approval survives a restart through the state file', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'buriti-gateway-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const stateFile = path.join(directory, 'gateway.json');
  const ledger = new Ledger(stateFile);
  const { ref } = ledger.createCheckout(buildOrder());
  ledger.updateCheckout(ref, { approvesAtMs: Date.now() });

  const restarted = await startTestGateway({ stateFile });
  onTestFinished(() => restarted.stop());
  await expect.poll(() => restarted.ledger.getCheckout(ref).status, { timeout: 60_000 }).toBe('approved');
});
