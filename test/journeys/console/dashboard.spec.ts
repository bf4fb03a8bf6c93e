import { createMember } from '../../support/factories/accounts';
import { createPaidBooking } from '../../support/factories/bookings';
import { createProvider } from '../../support/factories/catalogue';
import { createStaff } from '../../support/factories/staff';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/consoleTest';

test('a new installation lists the steps that remain', async ({ page, stack, staffConsole }) => {
  await createProvider(stack);
  await staffConsole.openSignedIn(await createStaff(stack, 'admin'));
  await expect(page.getByRole('link', { name: 'Concluído' })).toHaveText(['Cadastre um prestador']);
  await checkScreen(page, 'console-dashboard-empty');
  await page.getByRole('link', { name: 'Publique uma oferta' }).click();
  await expect(page.getByText('Nenhuma oferta ainda')).toBeVisible();
});

test('the figures follow the chosen period', async ({ page, stack, staffConsole }) => {
  stack.clock.advanceBy({ days: -20 });
  await createPaidBooking(stack, await createMember(stack));
  stack.clock.reset();
  await createPaidBooking(stack, await createMember(stack));
  await staffConsole.openSignedIn(await createStaff(stack, 'admin'));

  await expect(page.getByRole('group', { name: 'Receita' })).toContainText('R$ 120,00');
  await expect(page.getByRole('group', { name: 'Economia dos membros' })).toContainText('R$ 280,00');
  await expect(page.getByRole('application', { name: 'Agendamentos por dia' })).toBeVisible();
  await checkScreen(page, 'console-dashboard');

  await page.getByRole('button', { name: '7 dias' }).click();
  await expect(page.getByRole('group', { name: 'Receita' })).toContainText('R$ 60,00');
});
