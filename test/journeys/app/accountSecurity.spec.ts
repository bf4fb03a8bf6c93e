import { memberApi } from '@buriti/contracts/api/member';
import { createMember } from '../../support/factories/accounts';
import { signInOnPhone } from '../../support/factories/sessions';
import { getLatestCode } from '../../support/mail';
import { expect, test } from '../support/appTest';
import { checkScreen } from '../support/checkScreen';

const PERSONAL_EMAIL = 'marina@pessoal.example';

test('Home invites a personal e-mail until one is verified', async ({ page, stack, app }) => {
  await app.openSignedIn(await createMember(stack));
  const invitation = page.getByRole('button', { name: /^Cadastrar e-mail pessoal/ });
  await invitation.click();
  await page.getByRole('textbox', { name: 'E-mail pessoal' }).fill(PERSONAL_EMAIL);
  await checkScreen(page, 'personal-email');
  await page.getByRole('button', { name: 'Enviar código' }).click();

  const codeInput = page.getByRole('textbox', { name: 'Código' });
  await codeInput.waitFor();
  await codeInput.fill(getLatestCode(stack.inbox, PERSONAL_EMAIL));
  await checkScreen(page, 'personal-email-code');
  await page.getByRole('button', { name: 'Confirmar e-mail' }).click();

  await expect(page.getByRole('tab', { name: 'Início', selected: true })).toBeVisible();
  await expect(invitation).toBeHidden();
  expect(await stack.db('members').pluck('personal_email')).toEqual([PERSONAL_EMAIL]);
});

test('a sign-in while the app was closed is announced, and can be ended', async ({ page, stack, app }) => {
  const member = await createMember(stack);
  const otherPhone = await signInOnPhone(stack, member, 'Galaxy A15');
  await app.storeSession(member);
  await app.open();
  await expect(page.getByRole('dialog')).toContainText('Galaxy A15 entrou na sua conta');
  await checkScreen(page, 'sign-in-alert');

  await page.getByRole('button', { name: 'Revisar' }).click();
  await page.getByText('Este aparelho').waitFor();
  await checkScreen(page, 'sessions');
  await page.getByRole('button', { name: 'Desconectar Galaxy A15' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Desconectar' }).click();

  await expect(page.getByText('Galaxy A15')).toHaveCount(0);
  expect((await otherPhone.callForError(memberApi.getMember)).code).toBe('signed_out');
});

test('a sign-in is announced in an open app', async ({ page, stack, app }) => {
  const member = await createMember(stack);
  await app.openSignedIn(member);
  await signInOnPhone(stack, member);
  await page.getByRole('button', { name: 'Fui eu' }).click();
  await expect.poll(() => stack.db('sign_in_alerts').pluck('id')).toEqual([]);
});
