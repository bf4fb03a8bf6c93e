import { teamApi } from '@buriti/contracts/staff/team';
import { createMember } from '../../support/factories/accounts';
import { createStaff } from '../../support/factories/staff';
import { sendMemberMessage, sendStaffReply } from '../../support/factories/support';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/consoleTest';

test.beforeEach(async ({ stack, staffConsole }) => {
  const admin = await createStaff(stack, 'admin');
  const member = await createMember(stack, { name: 'Marina Souza' });
  await admin.api.call(teamApi.addStaff, { body: { email: 'joana@buriti.example', role: 'finance' } });
  await sendMemberMessage(member);
  await sendStaffReply(admin, member);
  await staffConsole.openSignedIn(admin, '/audit');
});

test('an entry reads in words and can be found by its action', async ({ page }) => {
  await page.getByRole('combobox', { name: 'Ação' }).selectOption('Criou');
  await expect(page.locator('tbody tr')).toHaveText([
    /Criou.*Pessoa da equipe.*joana@buriti\.example.*Perfil: Financeiro/,
  ]);
  await checkScreen(page, 'console-audit');
});

test("a member's entries can be listed without showing their name", async ({ page }) => {
  await page.getByRole('button', { name: /^Membro/ }).click();
  await expect(page.locator('tbody tr')).toHaveText([/Respondeu.*Conversa de suporte/]);
  await expect(page.getByRole('main')).not.toContainText('Marina');
});
