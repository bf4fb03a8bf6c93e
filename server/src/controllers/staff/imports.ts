import type { Language } from '@buriti/contracts/fields';
import { describeCause } from '@buriti/contracts/staff/importCauses';
import type { ImportKind } from '@buriti/contracts/staff/importColumns';
import { MAX_REPORTED_REFUSALS, type importApi, type ImportReport } from '@buriti/contracts/staff/imports';
import type { Request } from 'express';
import type { Context } from '../../context';
import { AppError, InvalidInputError } from '../../errors';
import type { StaffActor } from '../../services/actors';
import { requireEmployerAccess } from '../../services/employers/employers';
import { FileError } from '../../services/imports/importErrors';
import { runImport, type ImportTarget } from '../../services/imports/runImport';
import { buildImportTemplate } from '../../templates/importTemplate';
import { streamRefusalsCsv } from '../../templates/refusalsCsv';
import type { FileResult, StaffController } from '../controller';

const FILE_NAMES: Record<Language, Record<ImportKind | 'refusals', string>> = {
  'pt-BR': {
    eligibility: 'modelo-colaboradores.xlsx',
    catalogue: 'modelo-catalogo.xlsx',
    slots: 'modelo-horarios.xlsx',
    insurance: 'modelo-seguro.xlsx',
    refusals: 'linhas-recusadas.csv',
  },
  en: {
    eligibility: 'eligibility-template.xlsx',
    catalogue: 'catalogue-template.xlsx',
    slots: 'slots-template.xlsx',
    insurance: 'insurance-template.xlsx',
    refusals: 'refused-rows.csv',
  },
};

/** A call to any upload endpoint. Those of an employer's list have an `employerId` in place of a `kind`. */
interface UploadCall {
  context: Context;
  actor: StaffActor;
  request: Request;
  params: { kind: Exclude<ImportKind, 'eligibility'> } | { employerId: string };
  query: { language: Language; deactivateMissing?: number };
}

async function resolveTarget({ context, actor, params, query }: UploadCall): Promise<ImportTarget> {
  if ('kind' in params) return params;
  await requireEmployerAccess(context, actor, params.employerId);
  return {
    kind: 'eligibility',
    employer: { id: params.employerId },
    deactivateMissing: query.deactivateMissing,
  };
}

// Each call carries the whole file and the server keeps nothing between them, so any process can serve it.
async function importUpload(call: UploadCall, { isDryRun }: { isDryRun: boolean }): Promise<ImportReport> {
  const { context, actor, request, query } = call;
  const target = await resolveTarget(call);
  if (!request.file) throw new InvalidInputError({ file: 'required' });
  try {
    return await runImport(context, { ...target, bytes: request.file.buffer, actor, isDryRun });
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    throw new AppError('import_unreadable', {
      message: describeCause(error.code, error.value, query.language),
      fields: { file: 'invalid' },
    });
  }
}

function serializeReport(report: ImportReport): { data: ImportReport } {
  return { data: { ...report, refusals: report.refusals.slice(0, MAX_REPORTED_REFUSALS) } };
}

export async function previewImport(call: UploadCall) {
  return serializeReport(await importUpload(call, { isDryRun: true }));
}

export async function applyImport(call: UploadCall) {
  return serializeReport(await importUpload(call, { isDryRun: false }));
}

export async function downloadRefusals(call: UploadCall): Promise<FileResult> {
  const { refusals } = await importUpload(call, { isDryRun: true });
  const { language } = call.query;
  return {
    contentType: 'text/csv; charset=utf-8',
    fileName: FILE_NAMES[language].refusals,
    content: streamRefusalsCsv(refusals, language),
  };
}

export const downloadTemplate: StaffController<typeof importApi.downloadTemplate> = async ({
  params,
  query,
}) => ({
  contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  fileName: FILE_NAMES[query.language][params.kind],
  content: await buildImportTemplate(params.kind, query.language),
});
