import { supportApi, type SupportMessage } from '@buriti/contracts/api/support';
import { IDEMPOTENCY_KEY_HEADER } from '@buriti/contracts/headers';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '../../../../test/fakeApi';
import { renderScreen } from '../../../../test/renderScreen';
import { TEST_MEMBER, TEST_SETTINGS } from '../../../../test/testAccount';
import { ApiError } from '../../../api/ApiError';
import { invalidateTopic } from '../../../api/queryClient';
import { SupportScreen } from './SupportScreen';

const QUESTION = 'Posso remarcar?';

function buildMessage(overrides: Partial<SupportMessage>): SupportMessage {
  return {
    id: 'message',
    memberId: TEST_MEMBER.id,
    sequence: 1,
    clientId: null,
    fromStaff: false,
    body: QUESTION,
    sentAt: '2026-01-05T12:00:00.000Z',
    ...overrides,
  };
}

function createThreadApi(messages: SupportMessage[] = [], unreadCount = 0) {
  const api = createFakeApi();
  api.respond(supportApi.listMessages, () => ({ data: [...messages], nextCursor: null }));
  api.respond(supportApi.getUnreadCount, () => ({ data: { unreadCount } }));
  return api;
}

function sendQuestion(): void {
  fireEvent.changeText(screen.getByLabelText('Mensagem'), QUESTION);
  fireEvent.press(screen.getByRole('button', { name: 'Enviar' }));
}

test('a message shows as sending until the server responds', async () => {
  const api = createThreadApi();
  api.respond(supportApi.sendMessage, () => new Promise(() => {}));
  await renderScreen(SupportScreen, { api });
  sendQuestion();
  expect(await screen.findByText('Enviando…')).toBeOnTheScreen();
});

test('Retry repeats the Idempotency-Key', async () => {
  const api = createThreadApi();
  api.respond(supportApi.sendMessage, () => Promise.reject(new ApiError('timeout')));
  await renderScreen(SupportScreen, { api });
  sendQuestion();
  fireEvent.press(await screen.findByRole('button', { name: 'Tentar novamente' }));
  await waitFor(() => expect(api.getRequests(supportApi.sendMessage)).toHaveLength(2));
  const [firstKey, secondKey] = api
    .getRequests(supportApi.sendMessage)
    .map(({ headers }) => headers[IDEMPOTENCY_KEY_HEADER]);
  expect(secondKey).toBe(firstKey);
});

test('a message whose response was lost shows once, as sent, after the next refetch', async () => {
  const savedMessages: SupportMessage[] = [];
  const api = createThreadApi(savedMessages);
  api.respond(supportApi.sendMessage, ({ body }) => {
    savedMessages.push(buildMessage(body));
    throw new ApiError('timeout');
  });
  const { queryClient } = await renderScreen(SupportScreen, { api });
  await screen.findByText('Como podemos ajudar?');
  sendQuestion();
  await screen.findByText('Não enviada');

  await act(() => invalidateTopic(queryClient, 'support'));
  await screen.findByText(/^Enviada/);
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
});

test('unread replies are marked read up to the newest one on screen', async () => {
  const api = createThreadApi([buildMessage({ fromStaff: true, sequence: 7 })], 1);
  await renderScreen(SupportScreen, { api });
  await waitFor(() =>
    expect(api.getRequests(supportApi.markRead)).toMatchObject([{ body: { sequence: 7 } }]),
  );
});

test('offline, Send is disabled and the text stays', async () => {
  await renderScreen(SupportScreen, { offline: true });
  sendQuestion();
  expect(screen.getByRole('button', { name: 'Enviar' })).toBeDisabled();
  expect(screen.getByLabelText('Mensagem')).toHaveDisplayValue(QUESTION);
});

test.each([
  [/Ligar para o suporte/, TEST_SETTINGS.supportPhone],
  [/Emergência/, '192'],
])('%s dials %s, also offline', async (name, expectedPhone) => {
  const { device } = await renderScreen(SupportScreen, { offline: true });
  fireEvent.press(screen.getByRole('button', { name }));
  expect(device.links.openDialler).toHaveBeenCalledWith(expectedPhone);
});
