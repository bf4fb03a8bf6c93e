import { expect, type Locator, type Page } from '@playwright/test';
import { TEST_CARDS, type TestCard } from '../../../dev/gateway/testCards';
import { payWithCard } from '../../support/cardForm';
import { getButton } from './locators';

export const CARDIOLOGY = 'Consulta com cardiologista';

export function getFreeSlot(page: Page): Locator {
  return page.getByRole('radio', { name: /^\d\d:\d\d$/ }).first();
}

/** From Home, in two taps. */
export async function openOffer(page: Page, category = 'Consultas', serviceName = CARDIOLOGY): Promise<void> {
  await getButton(page, category).click();
  await getButton(page, new RegExp(`^${serviceName}`)).click();
}

/** From Offer detail to Booking, in two taps. */
export async function bookFreeSlot(page: Page): Promise<void> {
  await getFreeSlot(page).click();
  await getButton(page, 'Agendar').click();
}

export async function continueToCheckout(page: Page): Promise<void> {
  await getButton(page, 'Ir para o pagamento').click();
  await expect(page.getByRole('timer')).toBeVisible();
}

export async function openCardForm(page: Page): Promise<Page> {
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, /^(Pagar R\$|Tentar novamente)/).click();
  return popupPromise;
}

export async function submitCard(page: Page, card: TestCard): Promise<void> {
  await payWithCard(await openCardForm(page), card);
}

export async function payAndConfirm(page: Page): Promise<void> {
  await submitCard(page, TEST_CARDS.approved);
  await expect(page.getByRole('heading', { name: 'Agendamento confirmado' })).toBeVisible();
}

export async function openBookingDetail(
  page: Page,
  scope: 'Próximos' | 'Anteriores' = 'Próximos',
): Promise<void> {
  await page.getByRole('tab', { name: 'Agendamentos' }).click();
  await page.getByRole('radio', { name: scope }).click();
  await getButton(page, /Paciente:/).click();
  await expect(page.getByRole('heading', { name: 'Agendamento', exact: true })).toBeVisible();
}
