import { json } from 'node:stream/consumers';
import { bookingApi } from '@buriti/contracts/api/bookings';
import {
  createDependant,
  createEmployer,
  createMember,
  deactivateMember,
} from '../../support/factories/accounts';
import { createPaidBooking } from '../../support/factories/bookings';
import { openProfileRow } from '../support/appProfile';
import { expect, test } from '../support/appTest';
import { checkScreen } from '../support/checkScreen';

test("Profile shows the family's savings and the payment history", async ({ page, stack, app }) => {
  const employer = await createEmployer(stack, { name: 'Transportes Ipê' });
  const member = await createMember(stack, { employer_id: employer.id });
  await createPaidBooking(stack, member, { instalments: 6 });
  const { id } = await createPaidBooking(stack, member);
  await member.api.call(bookingApi.cancelBooking, { params: { id } });

  await app.openSignedIn(member);
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await expect(page.getByText('R$ 140,00')).toBeVisible();
  await checkScreen(page, 'profile');

  await openProfileRow(page, 'Histórico de pagamentos');
  await expect(page.getByRole('button', { name: /em 6×.*Aprovado/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Reembolsado/ })).toBeVisible();
  await checkScreen(page, 'payment-history');
});

test('edited personal data shows in Profile', async ({ page, stack, app }) => {
  await app.openSignedIn(await createMember(stack));
  await openProfileRow(page, 'Dados pessoais');
  await page.getByRole('textbox', { name: 'Nome completo' }).fill('Marina Souza Albuquerque');
  await checkScreen(page, 'personal-data');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await expect(page.getByRole('heading', { name: 'Marina Souza Albuquerque' })).toBeVisible();
});

test('the chosen language reaches the server and survives a restart', async ({ page, stack, app }) => {
  await app.openSignedIn(await createMember(stack));
  await openProfileRow(page, 'Idioma');
  await page.getByRole('radio', { name: 'English' }).hover();
  await checkScreen(page, 'language');
  await page.getByRole('radio', { name: 'English' }).click();
  await expect.poll(() => stack.db('members').pluck('language')).toEqual(['en']);
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'profile-english');

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('Download my data saves a JSON file', async ({ page, stack, app }) => {
  const member = await createMember(stack);
  await createDependant(stack, member.id);
  await app.openSignedIn(member);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    openProfileRow(page, 'Baixar meus dados'),
  ]);
  expect(download.suggestedFilename()).toBe('buriti-meus-dados.json');
  expect(await json(await download.createReadStream())).toMatchObject({
    data: { member: { cpf: member.cpf }, dependants: [{ name: 'Lia Souza' }] },
  });
});

test('help, the disclaimer and the privacy notice open from Profile', async ({ page, stack, app }) => {
  await app.openSignedIn(await createMember(stack));
  await openProfileRow(page, 'Aviso importante');
  await expect(page.getByRole('heading', { name: 'O Buriti não é plano de saúde' })).toBeVisible();
  await checkScreen(page, 'profile-disclaimer');
  await page.getByRole('button', { name: 'Voltar' }).click();

  await openProfileRow(page, 'Privacidade');
  await expect(page.getByRole('heading', { name: 'O que a empresa vê' })).toBeVisible();
  await checkScreen(page, 'privacy');
  await page.getByRole('button', { name: 'Voltar' }).click();

  await openProfileRow(page, 'Ajuda');
  await page.getByRole('button', { name: 'Posso parcelar?' }).click();
  await expect(page.getByText('em até 36 vezes')).toBeVisible();
  await checkScreen(page, 'help');
  await page.getByRole('button', { name: 'Falar com o suporte' }).click();
  await expect(page.getByRole('tab', { name: 'Suporte', selected: true })).toBeVisible();
});

test('an inactive member is warned before signing out', async ({ page, stack, app }) => {
  const member = await createMember(stack);
  await deactivateMember(stack, member);
  await app.openSignedIn(member);
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await page.getByText('Sua família já economizou').waitFor();
  await checkScreen(page, 'profile-inactive');

  await openProfileRow(page, 'Sair');
  await expect(page.getByRole('dialog')).toContainText('Sem um e-mail pessoal');
  await page.getByRole('dialog').getByRole('button', { name: 'Sair' }).click();
  await expect(page.getByRole('textbox', { name: 'CPF' })).toBeVisible();
});
