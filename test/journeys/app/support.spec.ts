import type { Page } from '@playwright/test';
import { ApiClient } from '../../support/apiClient';
import { createMember } from '../../support/factories/accounts';
import { createStaff } from '../../support/factories/staff';
import { sendMemberMessage, sendStaffReply } from '../../support/factories/support';
import { startServerProcess } from '../../support/serverProcess';
import { test as appTest, expect } from '../support/appTest';
import { checkScreen } from '../support/checkScreen';
import { PhoneApp } from '../support/phoneApp';

type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

const QUESTION = 'Minha filha acordou com febre. Consigo cancelar a consulta de hoje?';
const REPLY = 'Olá, Marina! Consegue, sim. Já estou cancelando e pedindo o reembolso.';

const test = appTest.extend<{ startProcess: (port?: number) => Promise<ServerProcess> }>({
  startProcess: async ({ stack, page }, use) => {
    const processes: ServerProcess[] = [];
    await use(async (port) => {
      const serverProcess = await startServerProcess({
        entry: 'source',
        environment: stack.environment,
        port,
      });
      processes.push(serverProcess);
      return serverProcess;
    });
    await page.close();
    await Promise.all(processes.map((serverProcess) => serverProcess.kill()));
  },
});

async function openSupportTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Suporte' }).click();
}

async function sendQuestion(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Mensagem' }).fill(QUESTION);
  await page.getByRole('button', { name: 'Enviar', exact: true }).click();
}

test('a reply taken by another server process arrives live', async ({ page, stack, app, startProcess }) => {
  const member = await createMember(stack);
  const agent = await createStaff(stack, 'support');
  const secondProcess = await startProcess();
  await app.openSignedIn(member);
  await openSupportTab(page);
  await page.getByText('Como podemos ajudar?').waitFor();
  await checkScreen(page, 'support-empty');
  await sendQuestion(page);
  await page.getByText(/^Enviada/).waitFor();

  await sendStaffReply({ api: new ApiClient(secondProcess.url, agent.api.headers) }, member, REPLY);
  await expect(page.getByText(REPLY)).toBeVisible();
  await checkScreen(page, 'support-thread');
});

test('a reply sent while the connection was down arrives after the reconnect', async ({
  page,
  stack,
  appUrl,
  startProcess,
  browserErrors,
}) => {
  const member = await createMember(stack);
  const agent = await createStaff(stack, 'support');
  const phoneProcess = await startProcess();
  browserErrors.expectFailedRequest(new RegExp(phoneProcess.url));
  await new PhoneApp(page, appUrl, phoneProcess.url).openSignedIn(member);
  await openSupportTab(page);
  await page.getByText('Como podemos ajudar?').waitFor();

  await phoneProcess.kill();
  await sendStaffReply(agent, member, REPLY);
  await startProcess(phoneProcess.port);
  await expect(page.getByText(REPLY)).toBeVisible({ timeout: 90_000 });
});

test('the badge counts unread replies until the tab is opened', async ({ page, stack, app }) => {
  const member = await createMember(stack);
  const agent = await createStaff(stack, 'support');
  await app.openSignedIn(member);
  await openSupportTab(page);
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await sendStaffReply(agent, member);
  await sendStaffReply(agent, member);

  await page.getByRole('tab', { name: 'Suporte, 2 mensagens não lidas' }).click();
  await expect(page.getByRole('tab', { name: 'Suporte', exact: true })).toBeVisible();
});

test('a failed message survives a restart, and Retry sends it once', async ({ page, stack, app }) => {
  await app.openSignedIn(await createMember(stack));
  await openSupportTab(page);
  await page.route('**/support/messages', (route) =>
    route.request().method() === 'POST' ? route.abort('internetdisconnected') : route.continue(),
  );
  await sendQuestion(page);
  await expect(page.getByText('Não enviada')).toBeVisible();
  await checkScreen(page, 'support-failed');

  await page.unroute('**/support/messages');
  await page.reload();
  await openSupportTab(page);
  await page.getByRole('button', { name: 'Tentar novamente' }).click();
  await expect(page.getByText(/^Enviada/)).toBeVisible();
  expect(await stack.db('support_messages').pluck('body')).toEqual([QUESTION]);
});

test('sending is disabled offline, and the typed text is kept', async ({ page, stack, app }) => {
  const member = await createMember(stack);
  await sendMemberMessage(member);
  await app.openSignedIn(member);
  await openSupportTab(page);
  await page.getByText('Preciso de ajuda').waitFor();
  await page.getByRole('textbox', { name: 'Mensagem' }).fill(QUESTION);

  await app.setOffline(true);
  await expect(page.getByRole('button', { name: 'Enviar', exact: true })).toBeDisabled();
  await checkScreen(page, 'support-offline');
  await app.setOffline(false);
  await expect(page.getByRole('textbox', { name: 'Mensagem' })).toHaveValue(QUESTION);
});

test('the thread opens at the newest message, and scrolling up loads older ones', async ({
  page,
  stack,
  app,
}) => {
  const member = await createMember(stack);
  for (let number = 1; number <= 35; number += 1) await sendMemberMessage(member, `Mensagem ${number}.`);
  await app.openSignedIn(member);
  await openSupportTab(page);
  await expect(page.getByText('Mensagem 35.')).toBeInViewport();

  await page.getByText('Mensagem 35.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    expect(await page.getByText('Mensagem 1.').count()).toBe(1);
  }).toPass();
});
