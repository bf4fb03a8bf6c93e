import type { Review } from '@buriti/contracts/api/analyst';
import { referralApi, type Referral, type ReferralFile } from '@buriti/contracts/api/referrals';
import { IDEMPOTENCY_KEY_HEADER } from '@buriti/contracts/headers';
import { ApiError } from '../src/api/ApiError';
import type { FileUpload } from '../src/device/draftFiles';
import { createFakeApi } from './fakeApi';
import { createFakeDevice } from './fakes/device';

export function buildReferralFile(overrides: Partial<ReferralFile> = {}): ReferralFile {
  return {
    id: 'file-1',
    contentType: 'image/jpeg',
    pageCount: 1,
    byteCount: 200_000,
    submissionNumber: 1,
    ...overrides,
  };
}

export function buildReferral(overrides: Partial<Referral> = {}): Referral {
  return {
    id: 'referral-1',
    memberId: 'member-1',
    patientType: 'self',
    dependantId: null,
    patientName: 'Marina Souza',
    note: null,
    status: 'submitted',
    analystNote: null,
    matchedOfferIds: overrides.matchedOffers?.map(({ id }) => id) ?? [],
    matchedOffers: [],
    files: [buildReferralFile()],
    submissionCount: 1,
    createdAt: '2025-03-10T12:00:00.000Z',
    submittedAt: '2025-03-10T12:01:00.000Z',
    claimedAt: null,
    answeredAt: null,
    closedAt: null,
    ...overrides,
  };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  return { ...buildReferral(), city: 'Recife, PE', patientAge: 34, claimState: 'unclaimed', ...overrides };
}

/** Serves the upload calls for one referral, which a test can read or replace through `state.referral`. */
export function createUploadBackend(initialReferral: Referral | null = null) {
  const api = createFakeApi();
  const device = createFakeDevice();
  const state = { referral: initialReferral, losesSubmitResponse: false };

  function getReferral(): Referral {
    if (!state.referral) throw new ApiError('not_found');
    return state.referral;
  }

  function updateReferral(changes: Partial<Referral>): Referral {
    state.referral = { ...getReferral(), ...changes };
    return state.referral;
  }

  function storeUpload({ target }: FileUpload) {
    const { files, submissionCount } = getReferral();
    const [id] = String(target.headers[IDEMPOTENCY_KEY_HEADER]).split('.');
    const file = buildReferralFile({ id, submissionNumber: submissionCount + 1 });
    updateReferral({ files: [...files, file] });
    return Promise.resolve({ status: 201, body: JSON.stringify({ data: file }) });
  }

  api.respond(referralApi.getReferral, () => ({ data: getReferral() }));
  api.respond(referralApi.createReferral, () => {
    state.referral ??= buildReferral({ status: 'draft', files: [], submissionCount: 0 });
    return { data: state.referral };
  });
  api.respond(referralApi.deleteFile, ({ params }) => {
    updateReferral({ files: getReferral().files.filter(({ id }) => id !== params.fileId) });
    return { data: {} };
  });
  api.respond(referralApi.submitReferral, ({ body }) => {
    const data = updateReferral({
      ...body.details,
      status: 'submitted',
      submissionCount: getReferral().submissionCount + 1,
    });
    if (state.losesSubmitResponse) throw new ApiError('network');
    return { data };
  });
  device.draftFiles.uploadFile.mockImplementation(storeUpload);
  return { api, device, state, storeUpload };
}
