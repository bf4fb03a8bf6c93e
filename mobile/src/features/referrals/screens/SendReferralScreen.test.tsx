import { referralApi } from '@buriti/contracts/api/referrals';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { PICKED_PHOTO } from '../../../../test/fakes/filePicker';
import { createUploadBackend } from '../../../../test/referralFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { CameraDeniedError } from '../../../device/filePicker';
import { PendingPhotoRecovery } from '../components/PendingPhotoRecovery';
import { ReferralsScreen } from './ReferralsScreen';
import { SendReferralScreen } from './SendReferralScreen';

let backend: ReturnType<typeof createUploadBackend>;

async function pressButton(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

async function readStoredDrafts(): Promise<unknown[]> {
  return (await backend.device.database.drafts.readAll()).map(({ value }) => JSON.parse(value) as unknown);
}

beforeEach(() => {
  backend = createUploadBackend();
});

it('cannot send without a file', async () => {
  await renderScreen(SendReferralScreen, backend);
  expect(await screen.findByRole('button', { name: 'Enviar para análise' })).toBeDisabled();
});

it('sends the photos, deletes the draft and opens the referral', async () => {
  const { getNavigationActions } = await renderScreen(SendReferralScreen, backend);
  await pressButton('Galeria');
  await pressButton('Enviar para análise');
  await waitFor(() =>
    expect(getNavigationActions()).toMatchObject([{ payload: { name: 'ReferralDetail' } }]),
  );
  expect(backend.state.referral?.files).toHaveLength(2);
  expect([await readStoredDrafts(), backend.device.draftFiles.listSourceUris()]).toEqual([[], []]);
});

it('explains a camera denial and offers file picking', async () => {
  backend.device.filePicker.takePhoto.mockRejectedValue(new CameraDeniedError());
  await renderScreen(SendReferralScreen, backend);
  await pressButton('Câmera');
  expect(await screen.findByText('Sem acesso à câmera')).toBeOnTheScreen();
  await pressButton('Escolher arquivo');
  expect(await screen.findByText('pedido.pdf')).toBeOnTheScreen();
});

it.each([
  ['offline', { offline: true }],
  ['inactive', { member: { active: false } }],
])('saves a draft but cannot send it while %s', async (_name, options) => {
  await renderScreen(SendReferralScreen, { ...backend, ...options });
  await pressButton('Câmera');
  await screen.findByRole('button', { name: 'Remover Foto 1' });
  expect(screen.getByRole('button', { name: 'Enviar para análise' })).toBeDisabled();
  expect(await readStoredDrafts()).toHaveLength(1);
});

it('keeps the draft, with no error, when the member pauses', async () => {
  backend.device.draftFiles.uploadFile.mockImplementation(
    ({ signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted')))),
  );
  await renderScreen(SendReferralScreen, backend);
  await pressButton('Câmera');
  await pressButton('Enviar para análise');
  await pressButton('Pausar');
  expect(await screen.findByRole('button', { name: 'Remover Foto 1' })).toBeOnTheScreen();
  expect(screen.queryByText('Não foi possível concluir o envio')).toBeNull();
});

describe('after a lost submit response', () => {
  beforeEach(async () => {
    backend.state.losesSubmitResponse = true;
    await renderScreen(SendReferralScreen, backend);
    await pressButton('Câmera');
    await pressButton('Enviar para análise');
    await screen.findByText(/Seu pedido pode já ter chegado/);
  });

  it('makes the draft read-only', () => {
    expect(screen.queryByRole('button', { name: /Remover|Câmera/ })).toBeNull();
  });

  it('deletes the draft once the list shows the referral', async () => {
    const { referral } = backend.state;
    backend.api.respond(referralApi.listReferrals, () => ({
      data: referral ? [referral] : [],
      nextCursor: null,
    }));
    await renderScreen(ReferralsScreen, backend);
    await screen.findByText('Enviado');
    expect(await readStoredDrafts()).toEqual([]);
  });
});

it('recovers the note and the photo after the app is killed behind the camera', async () => {
  backend.device.filePicker.takePhoto.mockReturnValue(new Promise(() => {}));
  await renderScreen(SendReferralScreen, backend);
  await fireEventAsync.changeText(await screen.findByLabelText('Observação (opcional)'), 'Só à tarde');
  await pressButton('Câmera');
  await waitFor(() => expect(backend.device.filePicker.takePhoto).toHaveBeenCalled());

  backend.device.filePicker.readPendingPhotos.mockResolvedValue([PICKED_PHOTO]);
  const { getNavigationActions } = await renderScreen(PendingPhotoRecovery, backend);
  await waitFor(async () =>
    expect(await readStoredDrafts()).toMatchObject([
      { note: 'Só à tarde', files: [{ kind: 'photo' }], isPickerOpen: false },
    ]),
  );
  expect(getNavigationActions()).toMatchObject([{ payload: { name: 'SendReferral' } }]);
});
