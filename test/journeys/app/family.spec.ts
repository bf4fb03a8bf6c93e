import { createDependant, createMember } from '../../support/factories/accounts';
import { openProfileRow } from '../support/appProfile';
import { expect, test } from '../support/appTest';
import { checkScreen } from '../support/checkScreen';

test('a dependant is added, edited and deleted', async ({ page, stack, app }) => {
  await app.openSignedIn(await createMember(stack));
  await openProfileRow(page, 'Família');
  await expect(page.getByText('De quem mais você cuida?')).toBeVisible();
  await checkScreen(page, 'family-empty');

  await page.getByRole('button', { name: 'Adicionar familiar' }).click();
  await page.getByRole('textbox', { name: 'Nome completo' }).fill('Lia Souza');
  await page.getByRole('textbox', { name: 'Data de nascimento' }).pressSequentially('03092018');
  await page.getByRole('button', { name: 'Filha' }).click();
  await page.getByRole('button', { name: 'Salvar familiar' }).click();

  await page.getByRole('button', { name: /^Lia Souza.*Filha/ }).click();
  await page.getByRole('textbox', { name: 'Parentesco' }).fill('Afilhada');
  await checkScreen(page, 'family-edit');
  await page.getByRole('button', { name: 'Salvar familiar' }).click();

  await page.getByRole('button', { name: /^Lia Souza.*Afilhada/ }).click();
  await page.getByRole('button', { name: 'Excluir familiar' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Excluir' }).click();
  await expect(page.getByText('De quem mais você cuida?')).toBeVisible();
  expect(await stack.db('dependants')).toEqual([]);
});

test('the family is read-only while offline', async ({ page, stack, app }) => {
  const member = await createMember(stack);
  await createDependant(stack, member.id);
  await createDependant(stack, member.id, {
    name: 'Maria Aparecida da Conceição Albuquerque de Souza',
    birth_date: '1958-02-17',
    relationship: 'Mãe',
  });
  await app.openSignedIn(member);
  await openProfileRow(page, 'Família');
  await page.getByText('Lia Souza').waitFor();

  await app.setOffline(true);
  await expect(page.getByText('Lia Souza')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Adicionar familiar' })).toBeDisabled();
  await checkScreen(page, 'family-offline');
});

test('going back asks before discarding a typed name', async ({ page, stack, app }) => {
  await app.openSignedIn(await createMember(stack));
  await openProfileRow(page, 'Família');
  await page.getByRole('button', { name: 'Adicionar familiar' }).click();
  await page.getByRole('textbox', { name: 'Nome completo' }).fill('Lia');
  await page.getByRole('button', { name: 'Voltar' }).click();
  await page.getByRole('button', { name: 'Continuar editando' }).click();
  await expect(page.getByRole('textbox', { name: 'Nome completo' })).toHaveValue('Lia');
});
