import type { Language } from '@buriti/contracts/fields';
import { MAX_IMPORT_BYTES, type ImportKind } from '@buriti/contracts/staff/importColumns';
import { importApi, type ImportReport } from '@buriti/contracts/staff/imports';
import { ApiError } from '../../../api/ApiError';
import { callApi } from '../../../api/client';

export type ImportTarget =
  { kind: Exclude<ImportKind, 'eligibility'> } | { kind: 'eligibility'; employerId: string };

export interface ImportPreview {
  file: File;
  report: ImportReport;
}

interface Upload {
  file: File;
  query: { language: Language; deactivateMissing?: number };
  onUploadProgress: (fraction: number) => void;
}

export async function previewImport(target: ImportTarget, upload: Upload): Promise<ImportPreview> {
  if (upload.file.size > MAX_IMPORT_BYTES) throw new ApiError('file_too_large');
  // An in-memory copy, so that what is applied is what was previewed even if the file changes on disk.
  const file = new File([await upload.file.arrayBuffer()], upload.file.name);
  const { data: report } = await (target.kind === 'eligibility'
    ? callApi(importApi.previewEligibility, { ...upload, file, params: target })
    : callApi(importApi.previewImport, { ...upload, file, params: target }));
  return { file, report };
}

export async function applyImport(target: ImportTarget, upload: Upload): Promise<ImportReport> {
  const { data: report } = await (target.kind === 'eligibility'
    ? callApi(importApi.applyEligibility, { ...upload, params: target })
    : callApi(importApi.applyImport, { ...upload, params: target }));
  return report;
}
