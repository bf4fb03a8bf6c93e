import { createMember, deactivateMember } from '../../support/factories/accounts';
import { createStaff } from '../../support/factories/staff';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/consoleTest';

test('support finds a member by CPF, which reaches no URL, and restores sign-in', async ({
  page,
  stack,
  staffConsole,
}) => {
  const member = await createMember(stack);
  await deactivateMember(stack, member);
  await createMember(stack, { name: 'Otávio Ribeiro', role: 'analyst' });
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url(), page.url()));
  await staffConsole.openSignedIn(await createStaff(stack, 'support'), '/members');
  await page.getByText('Otávio Ribeiro').waitFor();
  await checkScreen(page, 'console-members');

  await page.getByRole('searchbox').fill(member.cpf);
  await expect(page.getByText('Otávio Ribeiro')).toBeHidden();
  await page.getByRole('link', { name: 'Abrir cadastro de Marina Souza' }).click();
  await page.getByRole('button', { name: 'Restaurar acesso' }).click();
  await page.getByLabel('E-mail pessoal').fill('marina@pessoal.example');
  await checkScreen(page, 'console-member-emails');
  await page.getByRole('button', { name: 'Salvar' }).click();

  await expect(page.getByRole('region', { name: 'Cadastro' })).toContainText('marina@pessoal.example');
  await expect(page.getByRole('button', { name: 'Tornar analista' })).toBeHidden();
  expect(urls.join()).not.toContain(member.cpf);
});

test('an admin grants the analyst role, and the open app offers the queue', async ({
  page,
  stack,
  staffConsole,
  createPhone,
}) => {
  const member = await createMember(stack);
  const phone = await createPhone();
  await phone.openSignedIn(member);
  await phone.page.getByRole('tab', { name: 'Perfil' }).click();

  await staffConsole.openSignedIn(await createStaff(stack, 'admin'), `/members/${member.id}`);
  await page.getByRole('button', { name: 'Tornar analista' }).waitFor();
  await checkScreen(page, 'console-member');
  await page.getByRole('button', { name: 'Tornar analista' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Tornar analista' }).click();

  await expect(phone.page.getByRole('button', { name: 'Fila de análise' })).toBeVisible();
});

test('the member list pages forward and back', async ({ page, stack, staffConsole }) => {
  await createMember(stack, { name: 'Célia Moraes' });
  await Promise.all(Array.from({ length: 20 }, () => createMember(stack)));
  await staffConsole.openSignedIn(await createStaff(stack, 'support'), '/members');
  await page.getByRole('button', { name: 'Próxima' }).click();
  await expect(page.getByText('Célia Moraes')).toBeVisible();
  await page.getByRole('button', { name: 'Anterior' }).click();
  await expect(page.getByText('Marina Souza')).toHaveCount(20);
});
