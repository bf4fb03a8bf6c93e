export const MAX_SUBMISSION_PAGES = 5;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
/** Longest side of a stored image, in pixels. */
export const MAX_IMAGE_SIDE = 1600;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_MATCHED_OFFERS = 30;

/** A `draft` is still being uploaded. It appears in no list, and only its owner can read it. */
export const REFERRAL_STATUSES = [
  'draft',
  'submitted',
  'in_review',
  'options_ready',
  'unclear',
  'closed',
] as const;
export type ReferralStatus = (typeof REFERRAL_STATUSES)[number];

export function canAddPages(status: ReferralStatus): boolean {
  return status === 'draft' || status === 'unclear';
}

export function isAwaitingAnswer(status: ReferralStatus): boolean {
  return status === 'submitted' || status === 'in_review';
}

export function canCloseReferral(status: ReferralStatus): boolean {
  return status === 'options_ready' || status === 'unclear';
}

export function countPages(files: readonly { pageCount: number }[]): number {
  return files.reduce((total, file) => total + file.pageCount, 0);
}
