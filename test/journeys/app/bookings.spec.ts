import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addDays, addHours } from 'date-fns';
import { createMember } from '../../support/factories/accounts';
import {
  createCompletedBooking,
  createHeldBooking,
  createPaidBooking,
} from '../../support/factories/bookings';
import { createSlot } from '../../support/factories/catalogue';
import type { TestStack } from '../../support/stack';
import { getFreeSlot, openBookingDetail, openOffer, payAndConfirm } from '../support/appBooking';
import { expect, test } from '../support/appTest';
import { checkScreen } from '../support/checkScreen';
import { getButton, getVisibleText } from '../support/locators';
import type { PhoneApp } from '../support/phoneApp';

async function signInWithBooking(
  stack: TestStack,
  app: PhoneApp,
  createBooking: typeof createPaidBooking | typeof createHeldBooking = createPaidBooking,
  startsAt?: Date,
) {
  const member = await createMember(stack);
  const booking = await createBooking(stack, member, { startsAt, instalments: 6 });
  await app.openSignedIn(member);
  return booking;
}

async function readDownload(page: Page, buttonName: string): Promise<string> {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await downloadPromise).path(), 'utf8');
}

async function cancelBooking(page: Page): Promise<void> {
  await openBookingDetail(page);
  await getButton(page, 'Cancelar').click();
  await checkScreen(page, 'booking-cancel-dialog');
  await getButton(page, 'Cancelar e reembolsar').click();
}

async function rescheduleBooking(page: Page): Promise<void> {
  await openBookingDetail(page);
  await getButton(page, 'Remarcar').click();
  await getFreeSlot(page).click();
  await checkScreen(page, 'reschedule');
  await getButton(page, 'Confirmar novo horário').click();
  await expect(getVisibleText(page, 'Agendamento remarcado')).toBeVisible();
}

test('check 10: offline', async ({ page, stack, app }) => {
  const booking = await signInWithBooking(stack, app);
  await expect(getButton(page, /Paciente:/)).toBeVisible();
  await openOffer(page);
  await expect(getVisibleText(page, 'Avaliação clínica')).toBeVisible();

  await app.setOffline(true);
  await page.reload();
  await openBookingDetail(page);
  await expect(getVisibleText(page, String(booking.voucherCode))).toBeVisible();
  await checkScreen(page, 'booking-offline');

  await getButton(page, 'Voltar').click();
  await page.getByRole('tab', { name: 'Início' }).click();
  await openOffer(page);
  await expect(getButton(page, 'Agendar')).toBeDisabled();
  await expect(getVisibleText(page, /internet.*agendar/i)).toBeVisible();
});

test('check 11: cancel window', async ({ page, stack, app }) => {
  await signInWithBooking(stack, app, createPaidBooking, addHours(stack.clock.now(), 12));
  await openBookingDetail(page);

  await expect(getButton(page, 'Cancelar')).toBeDisabled();
  await expect(getVisibleText(page, 'até 24 horas antes')).toBeVisible();
  await checkScreen(page, 'booking-window-closed');
  await getButton(page, 'Falar com o suporte').click();
  await expect(page.getByRole('tab', { name: 'Suporte', selected: true })).toBeVisible();
});

test('a member with no bookings is led to search', async ({ page, stack, app }) => {
  await app.openSignedIn(await createMember(stack));
  await page.getByRole('tab', { name: 'Agendamentos' }).click();
  await expect(getButton(page, 'Buscar serviços')).toBeVisible();
  await checkScreen(page, 'bookings-empty');
});

test('cancelling shows the refund on the timeline', async ({ page, stack, app }) => {
  await signInWithBooking(stack, app);
  await cancelBooking(page);
  await expect(getVisibleText(page, 'Devolvido ao seu cartão')).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code do voucher' })).toBeHidden();
  await checkScreen(page, 'booking-cancelled');
});

test('an unpaid booking can be resumed', async ({ page, stack, app }) => {
  await signInWithBooking(stack, app, createHeldBooking);
  await openBookingDetail(page);
  await checkScreen(page, 'booking-unpaid');
  await getButton(page, 'Pagar agora').click();
  await payAndConfirm(page);
  await expect(page.getByRole('img', { name: 'QR code do voucher' })).toBeVisible();
});

test('an unpaid booking can be dropped inside 24 hours', async ({ page, stack, app }) => {
  await signInWithBooking(stack, app, createHeldBooking, addHours(stack.clock.now(), 3));
  await openBookingDetail(page);
  await getButton(page, 'Desistir').click();
  await getButton(page, 'Desistir da reserva').click();
  await expect(getVisibleText(page, 'Cancelado por você')).toBeVisible();
});

test('rescheduling moves the seat and keeps the voucher', async ({ page, stack, app }) => {
  const booking = await signInWithBooking(stack, app);
  const newSlot = await createSlot(stack, booking.offerId, { starts_at: addDays(stack.clock.now(), 9) });
  await rescheduleBooking(page);
  expect(await stack.db('bookings')).toMatchObject([
    { slot_id: newSlot.id, voucher_code: booking.voucherCode },
  ]);
});

test('a completed booking can be booked again', async ({ page, stack, app }) => {
  await signInWithBooking(stack, app, createCompletedBooking);
  await openBookingDetail(page, 'Anteriores');
  await getButton(page, 'Agendar de novo').click();
  await expect(getButton(page, 'Agendar')).toBeVisible();
});

test.describe('shortcuts of a confirmed booking', () => {
  test('Calendar passes the time and address', async ({ page, stack, app }) => {
    const booking = await signInWithBooking(stack, app);
    await openBookingDetail(page);
    await checkScreen(page, 'booking-detail');
    expect(JSON.parse(await readDownload(page, 'Agenda'))).toMatchObject({
      startDate: new Date(String(booking.startsAt)).toISOString(),
      location: expect.stringContaining('Rua das Aroeiras'),
    });
  });

  test('Share passes the voucher code', async ({ page, stack, app }) => {
    const booking = await signInWithBooking(stack, app);
    await openBookingDetail(page);
    expect(await readDownload(page, 'Compartilhar')).toContain(booking.voucherCode);
  });

  test('Receipt passes a PDF', async ({ page, stack, app }) => {
    await signInWithBooking(stack, app);
    await openBookingDetail(page);
    expect(await readDownload(page, 'Recibo')).toMatch(/^%PDF-/);
  });

  test("Call gives the provider's number", async ({ page, stack, app }) => {
    await signInWithBooking(stack, app);
    await openBookingDetail(page);
    await getButton(page, 'Ligar para o local').click();
    await expect(getVisibleText(page, /3000-?1200/)).toBeVisible();
  });
});

test.describe('reminders', () => {
  // The interface of the browser's stand-in for notifications.
  const SCHEDULE_STORAGE_KEY = 'buriti.notificationSchedule';
  const NOTIFICATION_TAP_EVENT = 'buriti:notificationTap';

  async function readReminderTimes(page: Page): Promise<string[]> {
    const schedule = await page.evaluate((key) => localStorage.getItem(key), SCHEDULE_STORAGE_KEY);
    return (JSON.parse(schedule ?? '[]') as { deliverAt: string }[]).map(({ deliverAt }) => deliverAt);
  }

  async function signInWithReminders(stack: TestStack, app: PhoneApp) {
    const booking = await signInWithBooking(stack, app);
    await app.page.getByRole('tab', { name: 'Perfil' }).click();
    await getButton(app.page, 'Permitir notificações').click();
    await expect.poll(() => readReminderTimes(app.page)).toHaveLength(2);
    return booking;
  }

  test('follow a reschedule', async ({ page, stack, app }) => {
    const booking = await signInWithReminders(stack, app);
    const startsAt = addDays(String(booking.startsAt), 4);
    await createSlot(stack, booking.offerId, { starts_at: startsAt });
    await rescheduleBooking(page);
    await expect.poll(() => readReminderTimes(page)).toContain(addHours(startsAt, -48).toISOString());
  });

  test('are removed by a cancellation', async ({ page, stack, app }) => {
    await signInWithReminders(stack, app);
    await cancelBooking(page);
    await expect.poll(() => readReminderTimes(page)).toEqual([]);
  });

  test('can be turned off', async ({ page, stack, app }) => {
    await signInWithReminders(stack, app);
    await page.getByRole('switch', { name: /Lembretes/ }).click();
    await expect.poll(() => readReminderTimes(page)).toEqual([]);
  });

  test('open the booking when tapped', async ({ page, stack, app }) => {
    const booking = await signInWithReminders(stack, app);
    await page.evaluate(({ type, detail }) => dispatchEvent(new CustomEvent(type, { detail })), {
      type: NOTIFICATION_TAP_EVENT,
      detail: booking.id,
    });
    await expect(getVisibleText(page, String(booking.voucherCode))).toBeVisible();
  });
});
