import { addHours } from 'date-fns';
import { createMember } from '../../support/factories/accounts';
import { createCompletedBooking, createPaidBooking } from '../../support/factories/bookings';
import { createStaff } from '../../support/factories/staff';
import { sendMemberMessage } from '../../support/factories/support';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/consoleTest';

test('support works through a live inbox, longest wait first', async ({ page, stack, staffConsole }) => {
  const marina = await createMember(stack);
  const otavio = await createMember(stack, { name: 'Otávio Ribeiro' });
  await staffConsole.openSignedIn(await createStaff(stack, 'support'));
  await expect(page.getByText('Ninguém está esperando')).toBeVisible();

  await sendMemberMessage(marina, 'Meu voucher vale em outra unidade da mesma clínica?');
  await sendMemberMessage(otavio, 'Deu tudo certo, obrigado!');
  await expect(page.getByRole('row')).toContainText(['Marina Souza', 'Otávio Ribeiro']);
  await expect(page.getByRole('group', { name: 'Na fila' })).toContainText('2');
  await checkScreen(page, 'console-support-inbox');

  await page.getByRole('link', { name: 'Abrir conversa com Marina Souza' }).click();
  const replyInput = page.getByRole('textbox', { name: 'Resposta' });
  await replyInput.fill('Ele vale só na unidade escolhida.');
  await replyInput.press('Enter');
  await expect(page.getByRole('log')).toContainText('Ele vale só na unidade escolhida.');
  await expect(replyInput).toBeEmpty();

  await page.getByRole('button', { name: 'Próxima da fila' }).click();
  await expect(page.getByRole('heading', { name: 'Otávio Ribeiro' })).toBeVisible();
  await page.getByRole('button', { name: 'Marcar como resolvida' }).click();
  await page.getByRole('link', { name: 'Voltar' }).click();
  await expect(page.getByText('Ninguém está esperando')).toBeVisible();
  await page.getByRole('link', { name: 'Respondidas' }).click();
  await expect(page.getByRole('row')).toContainText(['Equipe: Ele vale', 'Otávio Ribeiro']);
});

test('support cancels and refunds a booking beside the thread', async ({ page, stack, staffConsole }) => {
  const member = await createMember(stack);
  await createCompletedBooking(stack, member);
  const { id } = await createPaidBooking(stack, member, { startsAt: addHours(stack.clock.now(), 5) });
  await sendMemberMessage(member, 'Bom dia!');
  await staffConsole.openSignedIn(await createStaff(stack, 'support'), `/support/${member.id}`);
  await expect(page.getByRole('log')).toContainText('Bom dia!');
  await sendMemberMessage(member, 'Acordei com febre. Consigo cancelar a consulta de hoje?');
  await expect(page.getByRole('log')).toContainText('Acordei com febre');
  await checkScreen(page, 'console-support-thread');

  await page.getByRole('button', { name: 'Cancelar e reembolsar' }).click();
  await page.getByLabel('Motivo').fill('Paciente com febre');
  await checkScreen(page, 'console-support-refund');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancelar e reembolsar' }).click();
  await expect(page.getByRole('region', { name: 'Agendamentos' })).toContainText('Reembolso de R$ 60,00');
  expect(await stack.db('bookings').where({ id }).first()).toMatchObject({
    status: 'cancelled',
    cancel_reason: 'Paciente com febre',
  });
});

test("an open thread follows its own member's changes only", async ({ page, stack, staffConsole }) => {
  const member = await createMember(stack);
  await staffConsole.openSignedIn(await createStaff(stack, 'support'), `/support/${member.id}`);
  await expect(page.getByText('Nenhuma mensagem ainda')).toBeVisible();
  await sendMemberMessage(member, 'Bom dia!');
  await expect(page.getByRole('log')).toContainText('Bom dia!');
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await sendMemberMessage(await createMember(stack));
  // Events arrive in order, so the message has been handled once this booking shows.
  await createPaidBooking(stack, member);

  await expect(page.getByRole('region', { name: 'Agendamentos' })).toContainText('Confirmado');
  expect(requestUrls.filter((url) => url.includes('/staff/support'))).toEqual([]);
});

test('an unsent reply is kept while the agent visits another page', async ({ page, stack, staffConsole }) => {
  const member = await createMember(stack);
  await sendMemberMessage(member);
  await staffConsole.openSignedIn(await createStaff(stack, 'support'), `/support/${member.id}`);
  await page.getByRole('textbox', { name: 'Resposta' }).fill('Um momento');
  await page.getByRole('link', { name: 'Voltar' }).click();
  await page.getByRole('link', { name: 'Abrir conversa com Marina Souza' }).click();
  await expect(page.getByRole('textbox', { name: 'Resposta' })).toHaveValue('Um momento');
});
