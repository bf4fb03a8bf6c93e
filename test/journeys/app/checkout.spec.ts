import { TEST_CARDS } from '../../../dev/gateway/testCards';
import { createDependant, createEligibility, createMember } from '../../support/factories/accounts';
import { createHeldBooking, createInsurableOffer } from '../../support/factories/bookings';
import { createOffer, createProvider, createSlot } from '../../support/factories/catalogue';
import type { TestStack } from '../../support/stack';
import { activateMember } from '../support/activateMember';
import {
  bookFreeSlot,
  continueToCheckout,
  getFreeSlot,
  openCardForm,
  openOffer,
  payAndConfirm,
  submitCard,
} from '../support/appBooking';
import { expect, test } from '../support/appTest';
import { checkScreen } from '../support/checkScreen';
import { getButton, getVisibleText } from '../support/locators';
import type { PhoneApp } from '../support/phoneApp';

async function openBookingScreen(stack: TestStack, app: PhoneApp, prices = {}) {
  const offer = await createOffer(stack, prices);
  const slot = await createSlot(stack, offer.id);
  const member = await createMember(stack);
  await app.openSignedIn(member);
  await openOffer(app.page);
  await bookFreeSlot(app.page);
  return { offer, slot, member };
}

async function openCheckout(stack: TestStack, app: PhoneApp, prices = {}) {
  const records = await openBookingScreen(stack, app, prices);
  await continueToCheckout(app.page);
  return records;
}

async function openDeclinedCheckout(stack: TestStack, app: PhoneApp) {
  const records = await openCheckout(stack, app);
  await submitCard(app.page, TEST_CARDS.declined);
  await expect(getButton(app.page, 'Tentar novamente')).toBeVisible();
  return records;
}

function listBookingStatuses(stack: TestStack) {
  return stack.db('bookings').orderBy('created_at').pluck('status');
}

test('check 3: immediate booking', async ({ page, stack, app }) => {
  await createSlot(stack, (await createOffer(stack)).id);
  await app.open();
  await activateMember(page, stack.inbox, await createEligibility(stack));
  stack.clock.advanceBy({ minutes: 1 });

  await openOffer(page);
  await bookFreeSlot(page);
  await checkScreen(page, 'booking');
  await continueToCheckout(page);

  await expect(page.getByRole('timer')).toHaveText(/1[45]:\d\d/);
  await checkScreen(page, 'checkout');
});

test('check 5: instalments', async ({ page, stack, app }) => {
  await openCheckout(stack, app, { private_price_cents: 90_000, member_price_cents: 36_000 });
  await page.getByRole('radio', { name: '36×' }).click();

  await expect(getVisibleText(page, '36× de R$ 10,00')).toBeVisible();
  await expect(getButton(page, 'Mais parcelas')).toBeDisabled();
  await payAndConfirm(page);
  expect(await stack.db('payments')).toMatchObject([{ amount_cents: 36_000, instalments: 36 }]);
});

test('check 6: insurance', async ({ page, stack, app }) => {
  const offer = await createInsurableOffer(stack);
  await createSlot(stack, offer.id);
  await app.openSignedIn(await createMember(stack));
  await openOffer(page, 'Cirurgia', offer.name);
  await bookFreeSlot(page);

  const insuranceSwitch = page.getByRole('switch', { name: /Adicionar seguro cirúrgico/ });
  await expect(insuranceSwitch).not.toBeChecked();
  await insuranceSwitch.click();
  await checkScreen(page, 'booking-insurance');
  await continueToCheckout(page);
  await payAndConfirm(page);

  await expect(getVisibleText(page, 'Apólice ativa')).toBeVisible();
  await expect(getVisibleText(page, 'R$ 150.000,00')).toBeVisible();
  expect(await stack.db('insurance_policies')).toMatchObject([
    { coverage_cents: 15_000_000, status: 'active' },
  ]);
  await checkScreen(page, 'booking-confirmed');
});

test('check 7: payment declined', async ({ page, stack, app }) => {
  const { offer, slot } = await openDeclinedCheckout(stack, app);

  await expect(page.getByRole('alert')).toContainText('Saldo insuficiente');
  expect(await listBookingStatuses(stack)).toEqual(['payment_failed']);
  await checkScreen(page, 'checkout-declined');
  const otherBooking = await createHeldBooking(stack, await createMember(stack), {
    offerId: offer.id,
    slotId: slot.id,
  });
  expect(otherBooking.status).toBe('pending_payment');
});

test('check 8: dependant booking', async ({ page, stack, app }) => {
  await openBookingScreen(stack, app);
  await getButton(page, 'Adicionar familiar').click();
  await page.getByRole('textbox', { name: 'Nome completo' }).fill('Lia');
  await page.getByRole('textbox', { name: 'Data de nascimento' }).fill('03092018');
  await page.getByRole('textbox', { name: 'Parentesco' }).fill('Filha');
  await getButton(page, 'Salvar familiar').click();

  await expect(page.getByRole('radio', { name: /^Lia/ })).toBeChecked();
  await expect(getFreeSlot(page)).toBeChecked();
  await continueToCheckout(page);
  await payAndConfirm(page);
  await expect(getVisibleText(page, 'Paciente: Lia')).toBeVisible();
});

test('a consultation reaches the card form in six taps from Home', async ({ page, stack, app }) => {
  await page.addInitScript(
    "addEventListener('click', () => (window.tapCount = (window.tapCount ?? 0) + 1), true)",
  );
  await openCheckout(stack, app);
  await expect((await openCardForm(page)).getByLabel('Número do cartão')).toBeVisible();
  expect(await page.evaluate('window.tapCount')).toBe(6);
});

test('Retry after a decline pays the same booking', async ({ page, stack, app }) => {
  await openDeclinedCheckout(stack, app);
  await payAndConfirm(page);
  expect(await listBookingStatuses(stack)).toEqual(['confirmed']);
});

test('Retry leads to another slot when the seat has gone', async ({ page, stack, app, browserErrors }) => {
  const { offer, slot } = await openDeclinedCheckout(stack, app);
  await createHeldBooking(stack, await createMember(stack), { offerId: offer.id, slotId: slot.id });
  browserErrors.expectFailedRequest(/\/payments$/);

  await getButton(page, 'Tentar novamente').click();
  await getButton(page, 'Escolher outro horário').click();

  await expect(page.getByRole('radio', { name: /^\d\d:\d\d, esgotado/ })).toBeDisabled();
  await expect(getButton(page, 'Ir para o pagamento')).toBeDisabled();
});

test('Retry leads back to the offer when its price has changed', async ({
  page,
  stack,
  app,
  browserErrors,
}) => {
  await openDeclinedCheckout(stack, app);
  await stack.db('offers').update({ member_price_cents: 7_500 });
  browserErrors.expectFailedRequest(/\/payments$/);

  await getButton(page, 'Tentar novamente').click();
  await getButton(page, 'Ver a oferta').click();

  await expect(getVisibleText(page, 'R$ 75,00')).toBeVisible();
});

test('the hold timer follows the deadline across a locked phone', async ({ page, stack, app }) => {
  await page.clock.install();
  await openCheckout(stack, app);
  stack.clock.advanceBy({ minutes: 16 });
  await page.clock.fastForward('16:00');

  await expect(getVisibleText(page, 'Reserva expirada')).toBeVisible();
  await checkScreen(page, 'checkout-expired');
});

test('a payment is confirmed by polling when its webhook is lost', async ({ page, stack, app }) => {
  stack.gateway.webhooks.mode = 'drop';
  await openCheckout(stack, app);
  await payAndConfirm(page);
  expect(await listBookingStatuses(stack)).toEqual(['confirmed']);
});

test('going back from Checkout keeps the choices and the hold', async ({ page, stack, app }) => {
  await openCheckout(stack, app);
  await page.getByRole('radio', { name: '6×', exact: true }).click();
  await getButton(page, 'Voltar').click();
  await expect(getFreeSlot(page)).toBeChecked();
  await continueToCheckout(page);

  await expect(page.getByRole('radio', { name: '6×', exact: true })).toBeChecked();
  expect(await listBookingStatuses(stack)).toEqual(['pending_payment']);
});

test('changing the patient after going back replaces the hold on the last seat', async ({
  page,
  stack,
  app,
}) => {
  await createSlot(stack, (await createOffer(stack)).id);
  const member = await createMember(stack);
  await createDependant(stack, member.id);
  await app.openSignedIn(member);
  await openOffer(page);
  await bookFreeSlot(page);
  await continueToCheckout(page);

  await getButton(page, 'Voltar').click();
  await page.getByRole('radio', { name: /^Lia/ }).click();
  await continueToCheckout(page);

  await expect(getVisibleText(page, 'para Lia Souza')).toBeVisible();
  expect(await listBookingStatuses(stack)).toEqual(['cancelled', 'pending_payment']);
});

test('going back from the confirmation leads to Home, not to the paid checkout', async ({
  page,
  stack,
  app,
}) => {
  await openCheckout(stack, app);
  await payAndConfirm(page);
  await getButton(page, 'Voltar').click();
  await expect(page.getByRole('heading', { name: 'Próximos agendamentos' })).toBeVisible();
  await checkScreen(page, 'home-with-booking');
});

test('a walk-in exam is booked without a slot', async ({ page, stack, app }) => {
  await createOffer(stack, { category: 'lab', name: 'Hemograma completo', walk_in: true });
  await app.openSignedIn(await createMember(stack));
  await openOffer(page, 'Laboratório', 'Hemograma completo');
  await getButton(page, 'Agendar').click();
  await continueToCheckout(page);
  await payAndConfirm(page);
  await expect(getVisibleText(page, 'Sem hora marcada')).toBeVisible();
});

test('a telemedicine booking shows how to join once it is paid', async ({ page, stack, app }) => {
  const provider = await createProvider(stack, {
    joining_instructions: 'Acesse sala.example cinco minutos antes.',
  });
  const offer = await createOffer(stack, {
    provider_id: provider.id,
    category: 'telemedicine',
    name: 'Teleconsulta',
  });
  await createSlot(stack, offer.id);
  await app.openSignedIn(await createMember(stack));
  await openOffer(page, 'Telemedicina', 'Teleconsulta');
  await bookFreeSlot(page);
  await continueToCheckout(page);
  await payAndConfirm(page);
  await expect(getVisibleText(page, 'Acesse sala.example')).toBeVisible();
});
