import { addMinutes } from 'date-fns';
import { createMember } from '../../support/factories/accounts';
import { createPaidBooking } from '../../support/factories/bookings';
import { createOffer } from '../../support/factories/catalogue';
import { createStaff } from '../../support/factories/staff';
import type { TestStack } from '../../support/stack';
import { checkScreen } from '../support/checkScreen';
import { addWeeklyPattern, scanVoucher } from '../support/consoleProvider';
import { expect, test } from '../support/consoleTest';
import type { StaffConsole } from '../support/staffConsole';

async function openWithBooking(stack: TestStack, staffConsole: StaffConsole, path: string) {
  // In the past by the browser's clock, so that the page offers to mark a no-show.
  stack.clock.freezeAt(new Date('2026-03-02T09:20:00-03:00'));
  const startsAt = addMinutes(stack.clock.now(), 10);
  const booking = await createPaidBooking(stack, await createMember(stack), { startsAt });
  await staffConsole.openSignedIn(
    await createStaff(stack, 'provider', { provider_id: booking.provider.id }),
    path,
  );
  return booking;
}

test('a scanned voucher completes its visit once', async ({ page, stack, staffConsole }) => {
  const voucherCode = String((await openWithBooking(stack, staffConsole, '/reception')).voucherCode);
  await scanVoucher(page, voucherCode.toLowerCase());
  await expect(page.getByText('Voucher válido e já pago')).toBeVisible();
  await checkScreen(page, 'console-reception');

  await page.getByRole('button', { name: 'Concluir atendimento' }).click();
  await expect(page.getByRole('row', { name: /Marina Souza/ })).not.toContainText('Confirmado');
  await scanVoucher(page, voucherCode);
  await expect(page.getByText('Este voucher já foi usado')).toBeVisible();
});

test('an unknown voucher is explained', async ({ page, stack, staffConsole, browserErrors }) => {
  browserErrors.expectFailedRequest(/vouchers\/lookup$/);
  await staffConsole.openSignedIn(await createStaff(stack, 'provider'));
  await scanVoucher(page, 'AAAA-AAAA');
  await expect(page.getByText('Não há voucher com este código')).toBeVisible();
});

test('a missed visit is marked as a no-show', async ({ page, stack, staffConsole }) => {
  await openWithBooking(stack, staffConsole, '/reception');
  stack.clock.advanceBy({ minutes: 20 });
  await page.getByRole('button', { name: 'Marcar falta' }).click();
  await expect(page.getByRole('row', { name: /Marina Souza/ })).toContainText('Faltou');
});

test('the capacity of a slot is raised', async ({ page, stack, staffConsole }) => {
  await openWithBooking(stack, staffConsole, '/agenda');
  await page.getByRole('button', { name: /^Alterar vagas/ }).click();
  await page.getByRole('dialog').getByLabel('Vagas', { exact: true }).fill('3');
  await page.keyboard.press('Enter');
  await expect(page.getByText('2 vagas livres')).toBeVisible();
});

test('cancelling a slot warns, then refunds those booked', async ({ page, stack, staffConsole }) => {
  await openWithBooking(stack, staffConsole, '/agenda');
  await page.getByRole('button', { name: /^Cancelar horário/ }).click();
  await expect(page.getByText('1 paciente agendado será avisado e reembolsado')).toBeVisible();
  await page.getByRole('button', { name: 'Cancelar horário', exact: true }).click();
  await expect.poll(() => stack.db('refunds').pluck('amount_cents')).toEqual([6_000]);
});

test('closing a day shows how many patients it affects', async ({ page, stack, staffConsole }) => {
  await openWithBooking(stack, staffConsole, '/agenda/closed-days');
  await page.getByRole('button', { name: 'Fechar dias' }).click();
  await page.getByLabel('Primeiro dia').fill('2026-03-02');
  await page.getByLabel('Último dia').fill('2026-03-03');
  await expect(page.getByText('1 paciente agendado')).toBeVisible();
  await page.getByRole('button', { name: 'Fechar estes dias' }).click();
  await expect(page.getByRole('button', { name: 'Reabrir' })).toHaveCount(2);
  await checkScreen(page, 'console-closed-days');
});

test('a weekly pattern opens slots', async ({ page, stack, staffConsole }) => {
  const offer = await createOffer(stack);
  await staffConsole.openSignedIn(
    await createStaff(stack, 'provider', { provider_id: offer.provider_id }),
    '/agenda',
  );
  await addWeeklyPattern(staffConsole, offer.name);
  await checkScreen(page, 'console-patterns');
  await page.getByRole('link', { name: 'Horários' }).click();
  await expect(page.getByText('1 vaga livre')).toHaveCount(20);
  await checkScreen(page, 'console-agenda');
});

test('telemedicine instructions are saved', async ({ page, stack, staffConsole }) => {
  await staffConsole.openSignedIn(await createStaff(stack, 'provider'), '/agenda/telemedicine');
  await page.getByLabel('Como entrar na consulta').fill('Acesse sala.example.');
  await checkScreen(page, 'console-telemedicine');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await expect
    .poll(() => stack.db('providers').pluck('joining_instructions'))
    .toEqual(['Acesse sala.example.']);
});
