import { addHours } from 'date-fns';
import { createDependant, createMember } from '../../support/factories/accounts';
import { createPaidBooking } from '../../support/factories/bookings';
import { getLatestCode } from '../../support/mail';
import type { TestStack } from '../../support/stack';
import { openProfileRow } from '../support/appProfile';
import { expect, test } from '../support/appTest';
import { checkScreen } from '../support/checkScreen';

/** One booking can still be refunded. The other, whose code is returned, is past the deadline. */
async function createMemberWithBookings(stack: TestStack) {
  const member = await createMember(stack);
  await createDependant(stack, member.id);
  await createPaidBooking(stack, member);
  const { voucherCode } = await createPaidBooking(stack, member, {
    startsAt: addHours(stack.clock.now(), 12),
  });
  return { member, keptVoucherCode: String(voucherCode) };
}

test('the app shows what will happen, then deletes the account', async ({
  page,
  stack,
  app,
  browserErrors,
}) => {
  // The live event of the deletion may start a refetch before the response signs the app out.
  browserErrors.expectFailedRequest(/\/sign-in-alerts\/next$/);
  const { member, keptVoucherCode } = await createMemberWithBookings(stack);
  await app.openSignedIn(member);
  await openProfileRow(page, 'Excluir conta');
  await expect(page.getByText(keptVoucherCode)).toBeVisible();
  await expect(page.getByText('Vamos reembolsar R$ 60,00')).toBeVisible();
  await checkScreen(page, 'delete-account');

  await page.getByRole('button', { name: 'Excluir minha conta' }).click();
  await page.getByRole('button', { name: 'Excluir de vez' }).click();
  await expect(page.getByText('Sua conta foi excluída')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'CPF' })).toBeVisible();
  expect(await stack.db('members')).toEqual([]);
  await expect
    .poll(() => stack.db('bookings').orderBy('status').pluck('status'))
    .toEqual(['cancelled', 'confirmed']);
});

test('the web page deletes the account behind the e-mailed code', async ({ page, stack }) => {
  const { member, keptVoucherCode } = await createMemberWithBookings(stack);
  await page.goto(`${stack.url}/delete-account`);
  await page.getByLabel('CPF').fill(member.cpf);
  await page.getByLabel('E-mail do trabalho').fill(member.work_email);
  await checkScreen(page, 'web-deletion-form');
  await page.getByRole('button', { name: 'Enviar código' }).click();

  await page.getByLabel('Código').waitFor();
  await page.getByLabel('Código').fill(getLatestCode(stack.inbox, member.work_email));
  await checkScreen(page, 'web-deletion-code');
  await page.getByRole('button', { name: 'Continuar' }).click();

  await expect(page.getByText(keptVoucherCode)).toBeVisible();
  await expect(page.getByText('R$ 60,00')).toBeVisible();
  expect(await stack.db('members')).toHaveLength(1);
  await checkScreen(page, 'web-deletion-preview');
  await page.getByRole('button', { name: 'Excluir minha conta' }).click();

  await expect(page.getByRole('heading', { name: 'Sua conta foi excluída' })).toBeVisible();
  expect(await stack.db('members')).toEqual([]);
});

test('the web page keeps English when it refuses a CPF', async ({ page, stack, browserErrors }) => {
  browserErrors.expectFailedRequest(/\/delete-account\/check/);
  await page.goto(`${stack.url}/delete-account`);
  await page.getByRole('link', { name: 'English' }).click();
  await page.getByLabel('Work e-mail').fill('marina@empresa.example');
  await page.getByLabel('CPF').fill('111.111.111-11');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('CPF')).toHaveAccessibleDescription('Enter a valid CPF.');
  await checkScreen(page, 'web-deletion-error');
});
