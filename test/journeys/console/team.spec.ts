import { teamApi } from '@buriti/contracts/staff/team';
import type { Page } from '@playwright/test';
import { createProvider } from '../../support/factories/catalogue';
import { createStaff, type TestStaff } from '../../support/factories/staff';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/consoleTest';

const NEW_EMAIL = 'joana@buriti.example';
let admin: TestStaff;

test.beforeEach(async ({ page, stack, staffConsole }) => {
  admin = await createStaff(stack, 'admin');
  await staffConsole.openSignedIn(admin, '/team');
  await expect(page.getByRole('table')).toBeVisible();
});

async function fillStaffDialog(page: Page, email: string) {
  await page.getByRole('button', { name: 'Adicionar pessoa' }).click();
  const dialog = page.getByRole('dialog', { name: 'Adicionar pessoa' });
  await dialog.getByLabel('E-mail').fill(email);
  await dialog.getByLabel('Perfil').selectOption('Suporte');
  return dialog;
}

test("an admin adds a provider's receptionist by keyboard alone", async ({ page, stack }) => {
  await createProvider(stack);
  const addButton = page.getByRole('button', { name: 'Adicionar pessoa' });
  await addButton.press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.type(NEW_EMAIL);
  await page.keyboard.press('Tab');
  await page.keyboard.type('Prest');
  await page.keyboard.press('Tab');
  await page.keyboard.type('aroeira');
  await expect(page.getByRole('option', { name: 'Clínica Aroeira' })).toBeVisible();
  await checkScreen(page, 'console-team-dialog');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('listbox')).toHaveCount(0);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('row', { name: NEW_EMAIL })).toContainText('Clínica Aroeira');
  await expect(addButton).toBeFocused();
  await checkScreen(page, 'console-team');
});

test("the server's field error shows beside its field", async ({ page, browserErrors }) => {
  browserErrors.expectFailedRequest(/\/staff\/team$/);
  const dialog = await fillStaffDialog(page, admin.email);
  await dialog.getByRole('button', { name: 'Salvar' }).click();
  await expect(dialog.getByLabel('E-mail')).toHaveAccessibleDescription(
    'Já existe um cadastro com este valor.',
  );
  await expect(dialog.getByLabel('E-mail')).toBeFocused();
});

test('a dialog asks before discarding typed text', async ({ page }) => {
  const dialog = await fillStaffDialog(page, NEW_EMAIL);
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Voltar' }).click();
  await expect(dialog.getByLabel('E-mail')).toHaveValue(NEW_EMAIL);

  await dialog.getByRole('button', { name: 'Cancelar' }).click();
  await page.getByRole('button', { name: 'Descartar' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an untouched dialog closes without asking', async ({ page }) => {
  await page.getByRole('button', { name: 'Adicionar pessoa' }).click();
  await page.getByRole('dialog').getByLabel('E-mail').focus();
  await page.getByRole('button', { name: 'Cancelar' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('saving again after a lost response creates one record', async ({ page, stack, browserErrors }) => {
  browserErrors.expectFailedRequest(/\/staff\/team$/);
  const dialog = await fillStaffDialog(page, NEW_EMAIL);
  await page.route('**/staff/team', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await dialog.getByRole('button', { name: 'Salvar' }).click();
  await expect(dialog.getByRole('alert')).toContainText('Não foi possível falar com o servidor');
  expect(await stack.db('staff').where({ email: NEW_EMAIL })).toHaveLength(1);

  await dialog.getByRole('button', { name: 'Salvar' }).click();
  await expect(page.getByText('Pessoa adicionada à equipe.')).toBeVisible();
  await expect(page.getByRole('row', { name: NEW_EMAIL })).toHaveCount(1);
});

test('the last admin is told why they cannot be deactivated', async ({ page, browserErrors }) => {
  browserErrors.expectFailedRequest(/\/active$/);
  await page.getByRole('button', { name: `Desativar ${admin.email}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Desativar' }).click();
  await expect(page.getByRole('alert')).toHaveText('É preciso manter pelo menos um administrador ativo.');
  await checkScreen(page, 'console-team-last-admin');
});

test('a deactivated user is signed out without touching the page', async ({ page, stack, browserErrors }) => {
  browserErrors.expectFailedRequest(/\/staff\/(me|events)$/);
  const otherAdmin = await createStaff(stack, 'admin');
  await otherAdmin.api.call(teamApi.setActive, { params: { id: admin.id }, body: { active: false } });
  await expect(page.getByRole('heading', { name: 'Entrar no console' })).toBeVisible();
});
