import { activationApi } from '@buriti/contracts/api/activation';
import { memberApi, type Member } from '@buriti/contracts/api/member';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createActivationServer } from '../../../../dev/phone/activationServer';
import { createFakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';
import { TEST_MEMBER, TEST_SETTINGS } from '../../../test/testAccount';
import { ApiError } from '../../api/ApiError';

const { cpf, workEmail } = TEST_MEMBER;
const UNLISTED_CPF = '11144477735';

async function startApp(member?: Member) {
  const server = createActivationServer([{ cpf, workEmail, active: true, member }]);
  const api = createFakeApi();
  api.respond(activationApi.requestCode, ({ body }) => ({ data: server.requestCode(body) }));
  api.respond(activationApi.verifyCode, ({ body }) => ({ data: server.verifyCode(body) }));
  api.respond(memberApi.saveProfile, ({ headers, body }) => ({
    data: server.createProfile(headers.Authorization, body),
  }));
  api.respond(memberApi.acknowledgeDisclaimer, ({ headers }) => ({
    data: server.acknowledgeDisclaimer(headers.Authorization),
  }));
  return { server, api, device: await renderApp(api) };
}

async function typeText(label: string, text: string | undefined) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function submitCredentials(enteredCpf = cpf) {
  await typeText('CPF', enteredCpf);
  await typeText('E-mail do trabalho', workEmail);
  await pressButton('Receber código');
}

async function submitCode(getCode: () => string | undefined) {
  await screen.findByText('Digite o código');
  await typeText('Código de 6 dígitos', getCode());
  await pressButton('Confirmar');
}

afterEach(() => jest.useRealTimers());

test('a new member reaches Home through the code, the profile and the disclaimer', async () => {
  const { server, api } = await startApp();

  await submitCredentials();
  await submitCode(() => server.sentCodes[0]);
  await typeText('Nome completo', 'Marina Souza');
  await typeText('Data de nascimento', '25031990');
  await typeText('Telefone', '11987654321');
  await pressButton(/^Cidade/);
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Recife, PE' }));
  await pressButton('Salvar e continuar');
  await pressButton('Li e entendi');

  expect(await screen.findByRole('tab', { name: 'Início' })).toBeSelected();
  expect(api.getRequests(memberApi.saveProfile)[0]?.body).toEqual({
    name: 'Marina Souza',
    birthDate: '1990-03-25',
    phone: '11987654321',
    city: 'Recife, PE',
  });
});

test('a returning member skips Create profile', async () => {
  const { server } = await startApp(TEST_MEMBER);

  await submitCredentials();
  await submitCode(() => server.sentCodes[0]);

  expect(await screen.findByRole('tab', { name: 'Início' })).toBeSelected();
});

test('an unlisted CPF is refused with a link that calls support', async () => {
  const { device } = await startApp();

  await submitCredentials(UNLISTED_CPF);
  await pressButton('Ligar para o suporte');

  expect(screen.getByText('Sua empresa ainda não ativou você')).toBeOnTheScreen();
  expect(device.links.openDialler).toHaveBeenCalledWith(TEST_SETTINGS.supportPhone);
});

test('a CPF with wrong check digits is refused without a request', async () => {
  const { api } = await startApp();

  await submitCredentials('52998224726');

  expect(await screen.findByText('CPF inválido. Confira os 11 dígitos.')).toBeOnTheScreen();
  expect(api.getRequests(activationApi.requestCode)).toEqual([]);
});

test('an unreachable server offers Retry, which resends what was typed', async () => {
  const { api, server } = await startApp();
  api.respond(activationApi.requestCode, () => Promise.reject(new ApiError('timeout')));
  await submitCredentials();
  await screen.findByText('A conexão demorou demais. Tente novamente.');

  api.respond(activationApi.requestCode, ({ body }) => ({ data: server.requestCode(body) }));
  await pressButton('Tentar novamente');

  expect(await screen.findByText(`Enviamos um código para ${workEmail}.`)).toBeOnTheScreen();
});

test('a wrong code stores no session', async () => {
  const { device } = await startApp();

  await submitCredentials();
  await submitCode(() => '000000');

  expect(await screen.findByText(/^Código incorreto/)).toBeOnTheScreen();
  expect(await device.tokenStorage.read()).toBeNull();
});

test('the code can be resent after the cooldown', async () => {
  jest.useFakeTimers();
  const { server } = await startApp();
  await submitCredentials();
  expect(await screen.findByRole('button', { name: /^Reenviar em/ })).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await pressButton('Reenviar código');

  expect(await screen.findByText('Enviamos um novo código.')).toBeOnTheScreen();
  expect(server.sentCodes).toHaveLength(2);
});
