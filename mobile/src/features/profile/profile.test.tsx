import { accountApi, type DeletionPreview } from '@buriti/contracts/api/account';
import { paymentApi, type PaymentHistoryItem } from '@buriti/contracts/api/payments';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { TEST_SESSION, TEST_SETTINGS } from '../../../test/testAccount';
import { ApiError } from '../../api/ApiError';
import { SignInAlertDialog } from './components/SignInAlertDialog';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { HelpScreen } from './screens/HelpScreen';
import { PaymentHistoryScreen } from './screens/PaymentHistoryScreen';
import { PersonalDataScreen } from './screens/PersonalDataScreen';
import { PersonalEmailScreen } from './screens/PersonalEmailScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { SessionsScreen } from './screens/SessionsScreen';

const TIMESTAMP = '2026-01-05T12:00:00.000Z';

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

describe('ProfileScreen', () => {
  test('shows what the family saved', async () => {
    const api = createFakeApi();
    api.respond(accountApi.getSavings, () => ({
      data: { bookingCount: 2, privatePriceCents: 40_000, memberPriceCents: 12_000, savedCents: 28_000 },
    }));
    await renderScreen(ProfileScreen, { api });
    expect(await screen.findByText(/280,00/)).toBeOnTheScreen();
  });

  test.each([
    ['member', 0],
    ['analyst', 1],
  ] as const)('the %s role gets %i Analyst queue entries', async (role, expectedCount) => {
    await renderScreen(ProfileScreen, { member: { role }, offline: true });
    expect(screen.queryAllByText('Fila de análise')).toHaveLength(expectedCount);
  });

  test('tells an inactive member what still works', async () => {
    await renderScreen(ProfileScreen, { member: { active: false }, offline: true });
    expect(screen.getByText(/continuam disponíveis/)).toBeOnTheScreen();
  });

  test('hands the export to the share sheet', async () => {
    const { device } = await renderScreen(ProfileScreen);
    await pressButton(/Baixar meus dados/);
    await waitFor(() =>
      expect(device.sharing.shareDownload.mock.lastCall?.[0].target.url).toBe(
        `${TEST_SETTINGS.apiUrl}/me/export`,
      ),
    );
  });
});

describe('DeleteAccountScreen', () => {
  const preview: DeletionPreview = {
    refundedBookingCount: 0,
    refundCents: 0,
    keptVouchers: [],
    dependantCount: 1,
    referralCount: 0,
    messageCount: 0,
  };

  async function confirmDeletion(respond: () => Promise<{ data: Record<string, never> }>) {
    const api = createFakeApi();
    api.respond(accountApi.previewDeletion, () => ({ data: preview }));
    api.respond(accountApi.deleteAccount, respond);
    const { device } = await renderScreen(DeleteAccountScreen, { api });
    await pressButton('Excluir minha conta');
    await pressButton('Excluir de vez');
    return device;
  }

  test('cannot delete before the preview has loaded', async () => {
    await renderScreen(DeleteAccountScreen);
    await screen.findByRole('button', { name: 'Tentar novamente' });
    expect(screen.getByRole('button', { name: 'Excluir minha conta' })).toBeDisabled();
  });

  test('a deletion removes the session from the phone', async () => {
    const device = await confirmDeletion(() => Promise.resolve({ data: {} }));
    await screen.findByText('Sua conta foi excluída');
    expect(await device.tokenStorage.read()).toBeNull();
  });

  test('a failed deletion is shown and keeps the session', async () => {
    const device = await confirmDeletion(() => Promise.reject(new ApiError('timeout')));
    await screen.findByText(/demorou/);
    expect(await device.tokenStorage.read()).toEqual(TEST_SESSION);
  });
});

test('the personal e-mail stays filled in when the member goes back to correct it', async () => {
  const api = createFakeApi();
  api.respond(accountApi.requestEmailCode, () => ({ data: { expiresAt: TIMESTAMP } }));
  await renderScreen(PersonalEmailScreen, { api });
  fireEvent.changeText(screen.getByLabelText('E-mail pessoal'), 'marina@pessoal.example');
  await pressButton('Enviar código');
  await pressButton('Corrigir e-mail');
  expect(screen.getByLabelText('E-mail pessoal')).toHaveDisplayValue('marina@pessoal.example');
});

test('only other phones can be signed out from the list', async () => {
  const api = createFakeApi();
  api.respond(accountApi.listSessions, () => ({
    data: [
      { id: 'other', deviceName: 'Galaxy A15', current: false, createdAt: TIMESTAMP },
      { id: 'own', deviceName: 'Moto G24', current: true, createdAt: TIMESTAMP },
    ],
    nextCursor: null,
  }));
  await renderScreen(SessionsScreen, { api });
  expect(await screen.findByRole('button', { name: /^Desconectar/ })).toHaveAccessibleName(
    'Desconectar Galaxy A15',
  );
});

test('a sign-in alert closes even if its acknowledgement fails', async () => {
  const api = createFakeApi();
  api.respond(accountApi.getSignInAlert, () => ({
    data: { id: 'alert', deviceName: null, signedInAt: TIMESTAMP },
  }));
  api.respond(accountApi.dismissSignInAlert, () => Promise.reject(new ApiError('network')));
  await renderScreen(SignInAlertDialog, { api });
  await pressButton('Fui eu');
  await waitFor(() => expect(screen.queryByText('Novo acesso à sua conta')).not.toBeOnTheScreen());
});

test('a failed refund reads as in progress in the payment history', async () => {
  const payment: PaymentHistoryItem = {
    id: 'payment',
    bookingId: 'booking',
    providerRef: 'reference',
    serviceName: 'Consulta com cardiologista',
    amountCents: 6000,
    instalments: 1,
    status: 'approved',
    refundStatus: 'failed',
    declineReason: null,
    approvedAt: TIMESTAMP,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  };
  const api = createFakeApi();
  api.respond(paymentApi.listPayments, () => ({ data: [payment], nextCursor: null }));
  await renderScreen(PaymentHistoryScreen, { api });
  expect(await screen.findByText('Reembolso em andamento')).toBeOnTheScreen();
});

test('personal data cannot be saved offline', async () => {
  await renderScreen(PersonalDataScreen, { offline: true });
  expect(screen.getByRole('button', { name: 'Salvar' })).toBeDisabled();
});

test('a help topic expands to its answer', async () => {
  await renderScreen(HelpScreen);
  await pressButton(/seguro cirúrgico/);
  expect(screen.getByText(/150\.000,00/)).toBeOnTheScreen();
});

test('the privacy notice says what the employer sees', async () => {
  await renderScreen(PrivacyScreen);
  expect(screen.getByText(/Nunca o que você agendou ou enviou/)).toBeOnTheScreen();
});
