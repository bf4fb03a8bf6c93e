import type { ReferralSummary } from '@buriti/contracts/api/referrals';
import { randomUUID } from 'expo-crypto';
import type { PickedFile } from '../../../device/filePicker';

export interface DraftFile extends Pick<PickedFile, 'kind' | 'name'> {
  /** Names the file on the device, and is the Idempotency-Key of its upload. */
  fileName: string;
  byteCount: number;
  /** A PDF counts as one page until the server has read it. */
  pageCount: number;
  serverFileId: string | null;
}

/** Stored as JSON, so a change to its shape must still read what earlier versions wrote. */
export interface Draft {
  /** Also the Idempotency-Key that creates the referral. */
  id: string;
  /** The draft holds new pages for an unclear referral. */
  isResubmission: boolean;
  referralId: string | null;
  dependantId: string | null;
  note: string;
  files: DraftFile[];
  /** Identifies the draft that a picker's pending result belongs to after a restart. */
  isPickerOpen: boolean;
  /** The submit call got no definite response. The draft is read-only until a retry learns the outcome. */
  isSubmitUnconfirmed: boolean;
  createdAt: string;
}

export function createDraft(unclearReferralId?: string): Draft {
  return {
    // A referral has at most one draft of new pages.
    id: unclearReferralId ?? randomUUID(),
    isResubmission: unclearReferralId !== undefined,
    referralId: unclearReferralId ?? null,
    dependantId: null,
    note: '',
    files: [],
    isPickerOpen: false,
    isSubmitUnconfirmed: false,
    createdAt: new Date().toISOString(),
  };
}

export function hasContent(draft: Draft): boolean {
  return draft.files.length > 0 || draft.note.trim() !== '';
}

export function isDraftSubmitted(draft: Draft, referral: ReferralSummary): boolean {
  const submittedFiles = referral.files.filter((file) => file.submissionNumber <= referral.submissionCount);
  return (
    draft.files.length > 0 &&
    draft.files.every(({ serverFileId }) => submittedFiles.some((file) => file.id === serverFileId))
  );
}
