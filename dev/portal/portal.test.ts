import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { TEST_CARDS } from '../gateway/testCards';
import type { InboxMessage } from '../inbox/smtpInbox';
import { MEMBER_LOGINS, STAFF_LOGINS } from '../seed/testLogins';
import { startPortal } from './portal';

const messages: InboxMessage[] = [];
const portal = await startPortal({
  port: 0,
  messages,
  links: {
    appUrl: 'http://app.test/',
    apiUrl: 'http://api.test',
    consoleUrl: 'http://console.test/',
    expoGoUrl: null,
  },
});

afterAll(() => portal.stop());
beforeEach(() => {
  messages.length = 0;
});

async function fetchText(path: string): Promise<string> {
  return (await fetch(`${portal.url}${path}`)).text();
}

function addMessage(text: string): void {
  messages.push({ recipient: 'ana@ipe.example', subject: text, text, html: text, receivedAt: new Date() });
}

describe('the development page', () => {
  it('lists every test login and card', async () => {
    const page = await fetchText('/');
    for (const { email } of [...Object.values(MEMBER_LOGINS), ...STAFF_LOGINS]) expect(page).toContain(email);
    for (const { number } of Object.values(TEST_CARDS)) expect(page).toContain(number);
  });

  it('lists the newest code first', async () => {
    addMessage('Código 111111');
    addMessage('Código 222222');
    const inbox = await fetchText('/inbox');
    expect(inbox.match(/(?<=data-copy=")\d+/g)).toEqual(['222222', '111111']);
  });

  it('escapes markup in a message', async () => {
    addMessage('<b>Olá</b>');
    const inbox = await fetchText('/inbox');
    expect(inbox).toContain('&lt;b&gt;Olá');
    expect(inbox).not.toContain('<b>');
  });
});
