import { BACKGROUND_REQUEST_HEADER } from '@buriti/contracts/staff/session';
import { createStaff } from '../../support/factories/staff';
import { getLatestCode } from '../../support/mail';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/consoleTest';

const SIGN_IN_HEADING = { name: 'Entrar no console' };

test('signing in by e-mailed code opens the requested page', async ({ page, stack, staffConsole }) => {
  const { email } = await createStaff(stack, 'admin');
  await staffConsole.open('/team');
  await expect(page.getByRole('heading', SIGN_IN_HEADING)).toBeVisible();
  await checkScreen(page, 'console-sign-in');

  await staffConsole.signIn(email, () => getLatestCode(stack.inbox, email));
  await expect(page).toHaveTitle('Equipe · Buriti');
  await page.reload();
  await expect(page.getByRole('row', { name: email })).toBeVisible();
});

test('a wrong code is explained', async ({ page, stack, staffConsole, browserErrors }) => {
  browserErrors.expectFailedRequest(/\/sign-in\/verify$/);
  const { email } = await createStaff(stack, 'admin');
  await staffConsole.open();
  await staffConsole.signIn(email, () =>
    getLatestCode(stack.inbox, email) === '000000' ? '111111' : '000000',
  );
  await expect(page.getByRole('alert')).toContainText('Código incorreto');
  await checkScreen(page, 'console-sign-in-code');
});

test('each role lands on its own page', async ({ page, stack, staffConsole }) => {
  const expectedPaths = [
    ['admin', /\/dashboard/],
    ['analyst', /\/referrals/],
    ['support', /\/support/],
    ['provider', /\/reception/],
    ['employer', /\/employees/],
    ['finance', /\/finance/],
  ] as const;
  for (const [role, expectedPath] of expectedPaths) {
    await page.goto('about:blank');
    await staffConsole.openSignedIn(await createStaff(stack, role));
    await expect(page, role).toHaveURL(expectedPath);
  }
});

test('a page of another role is neither listed nor opened', async ({ page, stack, staffConsole }) => {
  await staffConsole.openSignedIn(await createStaff(stack, 'support'), '/team');
  await expect(page.getByRole('heading', { name: 'Acesso restrito' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Equipe' })).toHaveCount(0);
  await checkScreen(page, 'console-forbidden');
});

test('signing out revokes the session', async ({ page, stack, staffConsole }) => {
  await staffConsole.openSignedIn(await createStaff(stack, 'admin'), '/team');
  await expect(page.getByRole('table')).toBeVisible();
  await page.getByRole('button', { name: 'Sair' }).click();
  await expect(page.getByRole('heading', SIGN_IN_HEADING)).toBeVisible();
  expect(await stack.db('staff_sessions')).toEqual([]);
});

test('an idle session expires although the page keeps polling', async ({
  page,
  stack,
  staffConsole,
  browserErrors,
}) => {
  browserErrors.expectFailedRequest(/\/staff\/me$/);
  const partOfIdleTimeout = { minutes: stack.context.settings.STAFF_IDLE_MINUTES * 0.6 };
  await page.clock.install();
  await staffConsole.openSignedIn(await createStaff(stack, 'admin'), '/team');
  await expect(page.getByRole('table')).toBeVisible();

  async function runSessionPoll(): Promise<number> {
    const poll = page.waitForResponse(
      async (response) => (await response.request().headerValue(BACKGROUND_REQUEST_HEADER)) !== null,
    );
    await page.clock.fastForward('01:01');
    return (await poll).status();
  }

  await runSessionPoll();
  stack.clock.advanceBy(partOfIdleTimeout);
  expect(await runSessionPoll()).toBe(200);
  stack.clock.advanceBy(partOfIdleTimeout);
  expect(await runSessionPoll()).toBe(401);
  await expect(page.getByRole('heading', SIGN_IN_HEADING)).toBeVisible();
});

test("a 401 discards the previous user's cached records", async ({
  page,
  stack,
  staffConsole,
  browserErrors,
}) => {
  browserErrors.expectFailedRequest(/\/staff\/(audit|me|events)/);
  const nextUser = await createStaff(stack, 'admin');
  await staffConsole.openSignedIn(await createStaff(stack, 'admin'), '/team');
  await expect(page.getByRole('table')).toBeVisible();
  await page.route(
    '**/staff/audit*',
    (route) => route.fulfill({ status: 401, json: { error: { code: 'signed_out' } } }),
    { times: 1 },
  );
  await page.getByRole('link', { name: 'Auditoria' }).click();
  await staffConsole.signIn(nextUser.email, () => getLatestCode(stack.inbox, nextUser.email));

  // With the request left pending, any row on screen would come from the cache.
  await page.route('**/staff/team*', () => undefined);
  await page.getByRole('link', { name: 'Equipe' }).click();
  await expect(page.getByRole('heading', { name: 'Equipe' })).toBeVisible();
  await expect(page.getByRole('status', { name: 'Carregando' })).toBeVisible();
});
