import { bookingApi } from '@buriti/contracts/api/bookings';
import { deleteAccount } from '@buriti/server/services/account/deleteAccount';
import { createMember } from '../../support/factories/accounts';
import {
  createCompletedBooking,
  createInsurableOffer,
  createPaidBooking,
} from '../../support/factories/bookings';
import { createStaff } from '../../support/factories/staff';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/consoleTest';

test('each report lists its rows', async ({ page, stack, staffConsole }) => {
  const offerId = (await createInsurableOffer(stack)).id;
  await createPaidBooking(stack, await createMember(stack), { offerId, insurance: true, instalments: 24 });
  const formerMember = await createMember(stack, { name: 'Otávio Reis' });
  await createCompletedBooking(stack, formerMember);
  await deleteAccount(stack.context, formerMember.id);
  await staffConsole.openSignedIn(await createStaff(stack, 'finance'));

  for (const [report, tabName, expectedText] of [
    ['payments', 'Pagamentos', 'Marina Souza'],
    ['policies', 'Apólices', 'R$ 150.000,00'],
    ['providers', 'Por prestador', 'Clínica Aroeira'],
    ['tax-records', 'Contas excluídas', 'Otávio Reis'],
  ] as const) {
    await page.getByRole('link', { name: tabName }).click();
    await expect(page.getByRole('table', { name: tabName })).toContainText(expectedText);
    await checkScreen(page, `console-finance-${report}`);
  }
});

test('a stuck refund is retried', async ({ page, stack, staffConsole }) => {
  const member = await createMember(stack);
  const { id } = await createPaidBooking(stack, member);
  stack.gateway.ledger.refundOutcome = 'failed';
  await member.api.call(bookingApi.cancelBooking, { params: { id } });
  await expect.poll(() => stack.db('refunds').pluck('status')).toEqual(['failed']);
  stack.gateway.ledger.refundOutcome = 'done';

  await staffConsole.openSignedIn(await createStaff(stack, 'finance'), '/finance/refunds?scope=flagged');
  await expect(page.getByRole('row', { name: /Marina Souza/ })).toBeVisible();
  await checkScreen(page, 'console-finance-refunds');
  await page.getByRole('button', { name: 'Reenviar' }).click();

  await expect(page.getByText('Nenhum reembolso')).toBeVisible();
  await expect.poll(() => stack.db('payments').pluck('status')).toEqual(['refunded']);
});
