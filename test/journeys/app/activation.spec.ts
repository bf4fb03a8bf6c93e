import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { createEligibility, createMember } from '../../support/factories/accounts';
import { getLatestCode } from '../../support/mail';
import { fillProfile, submitCode, submitCredentials } from '../support/appActivation';
import { expect, test } from '../support/appTest';
import { checkScreen } from '../support/checkScreen';

test('check 1: activation match', async ({ app, page, stack }) => {
  const { cpf, work_email } = await createEligibility(stack, { work_email: 'marina.souza@empresa.example' });
  await app.open();
  await expect(page.getByRole('button', { name: /Emergência\? Ligue 192/ })).toBeVisible();
  await checkScreen(page, 'activation');

  await submitCredentials(page, cpf, work_email);
  await expect(page.getByText(`Enviamos um código para ${work_email}.`)).toBeVisible();
  await checkScreen(page, 'activation-code');

  await submitCode(page, () => getLatestCode(stack.inbox, work_email));
  await expect(page.getByRole('heading', { name: 'Crie seu perfil' })).toBeVisible();
  await fillProfile(page);
  await checkScreen(page, 'create-profile');
  await page.getByRole('button', { name: 'Salvar e continuar' }).click();

  await expect(page.getByRole('heading', { name: 'O Buriti não é plano de saúde' })).toBeVisible();
  await checkScreen(page, 'onboarding-disclaimer');
  await page.getByRole('button', { name: 'Li e entendi' }).click();

  await expect(page.getByRole('tab', { name: 'Início', selected: true })).toBeVisible();
  await checkScreen(page, 'first-home');
  expect(await stack.db('members').where({ cpf }).first()).toMatchObject({
    name: 'Marina Souza',
    birth_date: '1990-03-25',
    phone: '11987654321',
    city: 'São Paulo, SP',
    disclaimer_ack_at: expect.any(Date),
  });
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('check 2: activation refused', async ({ app, page, stack, browserErrors }) => {
    browserErrors.expectFailedRequest(/\/activation\/check$/);
    await app.open();

    await page.getByRole('textbox', { name: 'CPF' }).fill(generateCpf());
    await page.getByRole('textbox', { name: 'Work e-mail' }).fill('marina@empresa.example');
    await page.getByRole('button', { name: 'Send code' }).click();

    await expect(page.getByText("Your company hasn't activated you yet")).toBeVisible();
    await expect(page.getByRole('button', { name: 'Call Support' })).toBeVisible();
    await checkScreen(page, 'activation-refused');
    expect(stack.inbox.messages).toEqual([]);
  });
});

test('a returning member signs in by keyboard and stays signed in after a restart', async ({
  app,
  page,
  stack,
}) => {
  const { cpf, work_email } = await createMember(stack);
  await app.open();

  await page.getByRole('textbox', { name: 'CPF' }).focus();
  await page.keyboard.type(cpf);
  await page.keyboard.press('Tab');
  await page.keyboard.type(`${work_email}\n`);
  await expect(page.getByRole('textbox', { name: 'Código de 6 dígitos' })).toBeFocused();
  await page.keyboard.type(`${getLatestCode(stack.inbox, work_email)}\n`);
  await expect(page.getByRole('tab', { name: 'Início' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Início' })).toBeVisible();
});

test('Create profile shows each error beside its field', async ({ app, page, stack }) => {
  const { cpf, work_email } = await createEligibility(stack);
  await app.open();
  await submitCredentials(page, cpf, work_email);
  await submitCode(page, () => getLatestCode(stack.inbox, work_email));

  await page.getByRole('textbox', { name: 'Data de nascimento' }).fill('31/02/1990');
  await page.getByRole('textbox', { name: 'Telefone' }).fill('98765');
  await page.getByRole('button', { name: /^Cidade/ }).click();
  await expect(page.getByRole('radio', { name: 'Manaus, AM' })).toBeInViewport();
  await checkScreen(page, 'city-picker');
  await page.getByRole('button', { name: 'Fechar' }).click();
  await page.getByRole('button', { name: 'Salvar e continuar' }).click();

  await expect(page.getByRole('alert')).toHaveText([
    'Preencha este campo.',
    'Digite uma data válida, como 25/03/1990.',
    'Digite um telefone válido, com DDD.',
    'Preencha este campo.',
  ]);
  await checkScreen(page, 'create-profile-errors');
});

test('signing out during onboarding returns to Activation', async ({ app, page, stack }) => {
  const { cpf, work_email } = await createEligibility(stack);
  await app.open();
  await submitCredentials(page, cpf, work_email);
  await submitCode(page, () => getLatestCode(stack.inbox, work_email));

  await page.getByRole('button', { name: 'Sair' }).click();
  await checkScreen(page, 'sign-out-dialog');
  await page.getByRole('dialog').getByRole('button', { name: 'Sair' }).click();

  await expect(page.getByRole('textbox', { name: 'CPF' })).toBeEmpty();
});
