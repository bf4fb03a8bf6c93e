import { createEligibility, createEmployer, createMember } from '../../support/factories/accounts';
import { createStaff } from '../../support/factories/staff';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/consoleTest';

test('an admin creates an employer, adds a person and renames the employer', async ({
  page,
  stack,
  staffConsole,
}) => {
  await staffConsole.openSignedIn(await createStaff(stack, 'admin'), '/employers');
  await page.getByRole('button', { name: 'Nova empresa' }).click();
  await page.getByLabel('Nome da empresa').fill('Viação Jequitibá');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await expect(page.getByText('Ninguém na lista ainda')).toBeVisible();
  await checkScreen(page, 'console-eligibility-empty');

  await page.getByRole('button', { name: 'Adicionar pessoa' }).click();
  await page.getByLabel('CPF', { exact: true }).fill('52998224725');
  await page.getByLabel('E-mail corporativo').fill('ana@jequitiba.example');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await expect(page.getByRole('row', { name: /ana@jequitiba/ })).toContainText('529.982.247-25');

  await page.getByRole('link', { name: 'Voltar' }).click();
  await page.getByRole('button', { name: 'Renomear Viação Jequitibá' }).click();
  await page.getByLabel('Nome da empresa').fill('Jequitibá Transportes');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await expect(page.getByRole('link', { name: 'Jequitibá Transportes' })).toBeVisible();
  await checkScreen(page, 'console-employers');
});

test('an employer user finds, edits and deactivates a person on their own list', async ({
  page,
  stack,
  staffConsole,
}) => {
  const { id } = await createEmployer(stack, { name: 'Metalúrgica Jatobá' });
  await createMember(stack, { employer_id: id, work_email: 'ana@jatoba.example' });
  await createEligibility(stack, { employer_id: id, cpf: '01234567890', work_email: 'bia@jatoba.example' });
  await staffConsole.openSignedIn(await createStaff(stack, 'employer', { employer_id: id }));
  await expect(page.getByRole('group', { name: 'Ativaram a conta' })).toContainText('50%');
  await checkScreen(page, 'console-eligibility');

  await page.getByLabel('Buscar por CPF ou e-mail').fill('012.345.678');
  await expect(page.getByText('ana@jatoba.example')).toBeHidden();
  await page.getByRole('button', { name: 'Editar bia@jatoba.example' }).click();
  await page.getByLabel('E-mail corporativo').fill('beatriz@jatoba.example');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await page.getByRole('button', { name: 'Desativar beatriz@jatoba.example' }).click();
  await page.getByRole('button', { name: 'Desativar', exact: true }).click();
  await expect(page.getByRole('row', { name: /beatriz@jatoba/ })).toContainText('Inativo');
  await expect(page.getByRole('group', { name: 'Inativos' })).toContainText('1');
});
