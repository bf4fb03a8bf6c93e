import { createStaff } from '../../support/factories/staff';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/consoleTest';

test.beforeEach(async ({ page, stack, staffConsole }) => {
  await staffConsole.openSignedIn(await createStaff(stack, 'admin'), '/team');
  await expect(page.getByRole('table')).toBeVisible();
});

test('the chosen language survives a reload', async ({ page }) => {
  await page.getByRole('button', { name: 'English' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Team' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});

test('the skip link moves the keyboard past the sidebar', async ({ page }) => {
  await page.keyboard.press('Tab');
  await expect(page.getByRole('link', { name: 'Pular para o conteúdo' })).toBeFocused();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Adicionar pessoa' })).toBeFocused();
});

test('at 320 px the sidebar is a drawer that closes on navigation', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await checkScreen(page, 'console-team-narrow');
  await page.getByRole('button', { name: 'Abrir menu' }).click();
  await checkScreen(page, 'console-drawer');
  await page.getByRole('link', { name: 'Auditoria' }).click();
  await expect(page.getByRole('heading', { name: 'Auditoria' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an unknown address leads back to the start page', async ({ page, staffConsole }) => {
  await staffConsole.open('/no/such/page');
  await expect(page.getByRole('heading', { name: 'Página não encontrada' })).toBeVisible();
  await page.getByRole('link', { name: 'Ir para o início' }).click();
  await expect(page).toHaveURL(/\/console\/dashboard$/);
});

test('a page whose code fails to load offers a reload', async ({ page, browserErrors }) => {
  browserErrors.expectFailedRequest(/AuditPage/);
  await page.route('**/AuditPage*', (route) => route.abort());
  await page.getByRole('link', { name: 'Auditoria' }).click();
  await expect(page.getByRole('heading', { name: 'Algo deu errado' })).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Recarregar' }).click();
  await expect(page.getByRole('heading', { name: 'Auditoria' })).toBeVisible();
});

test('a page first opened offline waits for the connection', async ({ page, context }) => {
  await context.setOffline(true);
  await page.getByRole('link', { name: 'Auditoria' }).click();
  await expect(page.getByRole('heading', { name: 'Sem conexão' })).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Auditoria' })).toBeVisible();
});

test('a list that fails to load offers Retry', async ({ page, browserErrors }) => {
  browserErrors.expectFailedRequest(/\/staff\/audit/);
  const failure = { status: 503, json: { error: { code: 'database_unavailable' } } };
  await page.route('**/staff/audit*', (route) => route.fulfill(failure), { times: 1 });
  await page.getByRole('link', { name: 'Auditoria' }).click();
  await expect(page.getByRole('alert')).toContainText('O serviço está indisponível');
  await checkScreen(page, 'console-list-error');
  await page.getByRole('button', { name: 'Tentar de novo' }).click();
  await expect(page.getByText('Nenhum registro')).toBeVisible();
});

test('a filter chosen offline applies when the connection returns', async ({ page, context }) => {
  await context.setOffline(true);
  await page.getByRole('combobox', { name: 'Perfil' }).selectOption('Administrador');
  await expect(page.getByText('Os dados aparecem assim que a conexão voltar.')).toBeVisible();
  await checkScreen(page, 'console-offline');
  await context.setOffline(false);
  await expect(page.getByRole('table')).toBeVisible();
});
