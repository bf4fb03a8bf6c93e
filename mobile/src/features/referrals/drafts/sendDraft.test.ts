import { referralApi } from '@buriti/contracts/api/referrals';
import { IDEMPOTENCY_KEY_HEADER } from '@buriti/contracts/headers';
import { PICKED_PHOTO } from '../../../../test/fakes/filePicker';
import { buildReferral, createUploadBackend } from '../../../../test/referralFixtures';
import { ApiError } from '../../../api/ApiError';
import { createApiClient } from '../../../api/client';
import { addPickedFiles } from './addPickedFiles';
import { createDraft, type Draft } from './draft';
import { createDraftStore, type DraftStore, type SendProgress } from './draftStore';
import { sendDraft } from './sendDraft';

let backend: ReturnType<typeof createUploadBackend>;
let store: DraftStore;
let draft: Draft;

async function setUpDraft(unclearReferralId?: string): Promise<void> {
  backend = createUploadBackend(unclearReferralId ? buildReferral({ status: 'unclear' }) : null);
  store = createDraftStore(backend.device, 'member-1');
  await store.loaded;
  draft = createDraft(unclearReferralId);
  await addPickedFiles(backend.device, store, draft, [PICKED_PHOTO, PICKED_PHOTO]);
}

function attemptSend(onProgress: (progress: SendProgress) => void = jest.fn()) {
  const { device } = backend;
  backend.api.install();
  const api = createApiClient({ baseUrl: '', token: 'token', device, onUnauthorized: jest.fn() });
  return sendDraft(
    { api, device, store, signal: new AbortController().signal, onProgress },
    store.getLatest(draft),
  );
}

async function loseSecondUploadResponse(): Promise<void> {
  backend.device.draftFiles.uploadFile
    .mockImplementationOnce(backend.storeUpload)
    .mockImplementationOnce(async (upload) => {
      await backend.storeUpload(upload);
      throw new Error('Connection reset');
    });
  await expect(attemptSend()).rejects.toMatchObject({ code: 'network' });
}

beforeEach(() => setUpDraft());
afterEach(() => jest.useRealTimers());

it('reports progress over the bytes of all files', async () => {
  backend.device.draftFiles.uploadFile.mockImplementation((upload) => {
    upload.onProgress(0.5);
    return backend.storeUpload(upload);
  });
  const fractions: number[] = [];
  await attemptSend(({ fraction }) => fractions.push(fraction));
  expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

it('repeats an identical create request after an edit', async () => {
  backend.api.respond(referralApi.createReferral, () => Promise.reject(new ApiError('timeout')));
  for (const note of ['Manhã', 'Tarde']) {
    await store.updateDraft(draft, { note });
    await expect(attemptSend()).rejects.toMatchObject({ code: 'timeout' });
  }
  const [firstRequest, secondRequest] = backend.api.getRequests(referralApi.createReferral);
  expect(secondRequest).toEqual(firstRequest);
  expect(secondRequest?.headers[IDEMPOTENCY_KEY_HEADER]).toBe(draft.id);
});

describe('a retry after a lost upload response', () => {
  beforeEach(loseSecondUploadResponse);

  it('sends only the unconfirmed file again, and leaves each file once', async () => {
    expect((await attemptSend()).files).toHaveLength(2);
    expect(backend.device.draftFiles.uploadFile).toHaveBeenCalledTimes(3);
  });

  it('follows the edits made in between', async () => {
    const files = store.getLatest(draft).files.slice(1);
    await store.updateDraft(draft, { files, note: 'Tarde', dependantId: 'dependant-1' });
    expect(await attemptSend()).toMatchObject({
      note: 'Tarde',
      dependantId: 'dependant-1',
      files: [{ id: files[0]?.fileName.replace('.jpg', '') }],
    });
  });

  it('starts over if the server has deleted the abandoned referral', async () => {
    backend.state.referral = null;
    expect((await attemptSend()).files).toHaveLength(2);
  });
});

it('does not submit again after a lost submit response', async () => {
  backend.state.losesSubmitResponse = true;
  await expect(attemptSend()).rejects.toMatchObject({ code: 'network' });
  expect(await attemptSend()).toMatchObject({ status: 'submitted', submissionCount: 1 });
});

it('leaves the draft editable after a refused submission', async () => {
  backend.api.respond(referralApi.submitReferral, () => Promise.reject(new ApiError('not_found')));
  await expect(attemptSend()).rejects.toMatchObject({ code: 'not_found' });
  expect(store.getLatest(draft).isSubmitUnconfirmed).toBe(false);
});

it('adds new pages to an unclear referral and keeps its earlier ones', async () => {
  await setUpDraft('referral-1');
  expect((await attemptSend()).files.map((file) => file.submissionNumber)).toEqual([1, 2, 2]);
});

it('does not report new pages as sent if another phone resubmitted first', async () => {
  await setUpDraft('referral-1');
  backend.state.referral = buildReferral({ status: 'submitted', submissionCount: 2 });
  await expect(attemptSend()).rejects.toMatchObject({ code: 'invalid_state' });
});

describe('an upload', () => {
  it('fails as a network error if a captive portal responds', async () => {
    backend.device.draftFiles.uploadFile.mockResolvedValue({ status: 200, body: '<html>' });
    await expect(attemptSend()).rejects.toMatchObject({ code: 'network' });
  });

  it('is refused if the file is missing from the device', async () => {
    backend.device.draftFiles.deleteAllFiles();
    await expect(attemptSend()).rejects.toMatchObject({ code: 'file_corrupt' });
  });

  it('times out 20 seconds after its latest progress', async () => {
    jest.useFakeTimers();
    backend.device.draftFiles.uploadFile.mockImplementation(({ signal, onProgress }) => {
      setTimeout(() => onProgress(0.5), 15_000);
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      );
    });
    const onError = jest.fn();
    void attemptSend().catch(onError);
    await jest.advanceTimersByTimeAsync(34_000);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(2_000);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });
});
