import type { ReferralFile } from '../api/referrals';
import { countPages } from './referrals';

/** The path parameters of the page and thumbnail endpoints. */
export type PageParams = Record<'id' | 'fileId' | 'pageNumber', string>;

/** Expands `files` into one entry for each photo and each PDF page, in order. */
export function listPages(referralId: string, files: readonly ReferralFile[]): PageParams[] {
  return files.flatMap((file) =>
    Array.from({ length: file.pageCount }, (_, index) => ({
      id: referralId,
      fileId: file.id,
      pageNumber: String(index + 1),
    })),
  );
}

/** Files that were uploaded but not submitted belong to neither group. */
export function groupFilesBySubmission(referral: {
  files: readonly ReferralFile[];
  submissionCount: number;
}) {
  const { files, submissionCount } = referral;
  return {
    latestFiles: files.filter((file) => file.submissionNumber === submissionCount),
    earlierFiles: files.filter((file) => file.submissionNumber < submissionCount),
  };
}

function isPdf(file: { contentType: string }): boolean {
  return file.contentType === 'application/pdf';
}

export function countPagesByType(files: readonly ReferralFile[]) {
  const pdfPageCount = countPages(files.filter(isPdf));
  return { photoCount: countPages(files) - pdfPageCount, pdfPageCount };
}
