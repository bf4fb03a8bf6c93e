import { referralApi, type Referral } from '@buriti/contracts/api/referrals';
import { canAddPages } from '@buriti/contracts/rules/referrals';
import { ApiError, hasErrorCode } from '../../../api/ApiError';
import { isDraftSubmitted, type Draft } from './draft';
import type { DraftStore, SendProgress } from './draftStore';
import { uploadDraftFile, type SendContext } from './uploadDraftFile';

interface DraftContext extends SendContext {
  store: DraftStore;
  onProgress: (progress: SendProgress) => void;
}

async function openReferral({ api, signal }: DraftContext, draft: Draft): Promise<Referral> {
  if (draft.referralId) {
    try {
      return (await api.call(referralApi.getReferral, { params: { id: draft.referralId } }, { signal })).data;
    } catch (error) {
      // The server deletes a referral that stays unsubmitted for a day.
      if (draft.isResubmission || !hasErrorCode(error, 'not_found')) throw error;
    }
  }
  // The patient and note go with the submit call, so that this request is identical however the draft is edited.
  return (await api.call(referralApi.createReferral, { body: {} }, { signal, idempotencyKey: draft.id }))
    .data;
}

/** Frees the allowance held by files that the member removed, or whose upload response was lost. */
async function deleteUnknownFiles(
  { api, signal }: DraftContext,
  draft: Draft,
  referral: Referral,
): Promise<void> {
  for (const { id: fileId, submissionNumber } of referral.files) {
    const isPending = submissionNumber > referral.submissionCount;
    if (isPending && !draft.files.some((file) => file.serverFileId === fileId)) {
      await api.call(referralApi.deleteFile, { params: { id: referral.id, fileId } }, { signal });
    }
  }
}

async function uploadMissingFiles(context: DraftContext, draft: Draft, referral: Referral): Promise<void> {
  const { store, onProgress } = context;
  const totalBytes = draft.files.reduce((total, file) => total + file.byteCount, 0);
  let sentBytes = 0;
  for (const { fileName, byteCount, serverFileId } of draft.files) {
    if (!referral.files.some((file) => file.id === serverFileId)) {
      const reportProgress = (fraction: number) =>
        onProgress({ fileName, fraction: (sentBytes + fraction * byteCount) / totalBytes });
      reportProgress(0);
      const { id, pageCount } = await uploadDraftFile(context, referral.id, {
        fileName,
        onProgress: reportProgress,
      });
      const files = store
        .getLatest(draft)
        .files.map((file) => (file.fileName === fileName ? { ...file, serverFileId: id, pageCount } : file));
      await store.updateDraft(draft, { files });
    }
    sentBytes += byteCount;
  }
  onProgress({ fileName: null, fraction: 1 });
}

async function submitFiles(
  { api, store, signal }: DraftContext,
  draft: Draft,
  id: string,
): Promise<Referral> {
  const body = {
    fileIds: draft.files.flatMap((file) => file.serverFileId ?? []),
    details: draft.isResubmission ? undefined : { dependantId: draft.dependantId, note: draft.note },
  };
  await store.updateDraft(draft, { isSubmitUnconfirmed: true });
  try {
    return (await api.call(referralApi.submitReferral, { params: { id }, body }, { signal })).data;
  } catch (error) {
    const isRefusal = error instanceof ApiError && error.status !== undefined && error.status < 500;
    if (isRefusal) await store.updateDraft(draft, { isSubmitUnconfirmed: false });
    throw error;
  }
}

/**
 * Makes the server's referral match `draft`, then submits it. Every attempt starts from what the server holds,
 * so a retry after any failure or edit yields one referral with each file once.
 */
export async function sendDraft(context: DraftContext, draft: Draft): Promise<Referral> {
  const { store } = context;
  const referral = await openReferral(context, draft);
  if (isDraftSubmitted(draft, referral)) return referral;
  await store.updateDraft(draft, { referralId: referral.id, isSubmitUnconfirmed: false });
  if (!canAddPages(referral.status)) throw new ApiError('invalid_state');

  await deleteUnknownFiles(context, draft, referral);
  await uploadMissingFiles(context, draft, referral);
  return submitFiles(context, store.getLatest(draft), referral.id);
}
