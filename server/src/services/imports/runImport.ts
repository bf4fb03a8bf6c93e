import type { ImportKind } from '@buriti/contracts/staff/importColumns';
import type { ImportNotice, ImportReport } from '@buriti/contracts/staff/imports';
import type { Knex } from 'knex';
import pg from 'pg';
import type { Clock } from '../../config/clock';
import type { DatabaseContext } from '../../context';
import { AppError } from '../../errors';
import type { Actor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import type { Importer } from './importer';
import { catalogueImporter } from './kinds/catalogue';
import { createEligibilityImporter, type EligibilityOptions } from './kinds/eligibility';
import { insuranceImporter } from './kinds/insurance';
import { createSlotImporter } from './kinds/slots';
import { openFile, type ImportFile } from './reader/openFile';
import { removeDuplicates, stageRows } from './staging';
import { countOutcomes, listSamples } from './summarizePlan';

// unique_violation and deadlock_detected
const CONCURRENT_CHANGE_SQL_STATES = ['23505', '40P01'];

export type ImportTarget =
  { kind: Exclude<ImportKind, 'eligibility'> } | ({ kind: 'eligibility' } & EligibilityOptions);
type ImportRequest = ImportTarget & { bytes: Buffer; actor: Actor; isDryRun: boolean };

function createImporter(clock: Clock, request: ImportRequest): Importer {
  switch (request.kind) {
    case 'eligibility':
      return createEligibilityImporter(clock, request.actor, request);
    case 'catalogue':
      return catalogueImporter;
    case 'slots':
      return createSlotImporter(clock);
    case 'insurance':
      return insuranceImporter;
  }
}

async function importFile(
  trx: Knex.Transaction,
  clock: Clock,
  file: ImportFile,
  request: ImportRequest,
): Promise<ImportReport> {
  // JIT compilation takes longer than it saves on statements that run once.
  await trx.raw(`set local statement_timeout = '10min'; set local work_mem = '64MB'; set local jit = off`);
  const importer = createImporter(clock, request);
  const staged = await stageRows(trx, file, importer);
  const duplicates = await removeDuplicates(trx, importer);
  const plan = await importer.planChanges(trx, staged.refusals);

  const refusals = [...staged.refusals, ...duplicates.refusals, ...(plan.refusals ?? [])];
  const counts = { ...(await countOutcomes(trx)), refusedCount: refusals.length };
  const samples = await listSamples(trx, request.kind, importer.sampleSql);
  const notices: ImportNotice[] = [
    ...(plan.notices ?? []),
    { code: 'duplicate_rows', count: duplicates.duplicateCount },
    { code: 'skipped_lines', count: staged.skippedCount },
  ];

  if (!request.isDryRun) {
    await plan.applyChanges();
    await recordAudit(trx, clock, {
      actor: request.actor,
      action: 'import',
      targetType: importer.auditTarget,
      targetId: plan.auditTargetId,
      details: {
        ...counts,
        ...(plan.missingPeople?.isDeactivated && { deactivatedCount: plan.missingPeople.count }),
      },
    });
  }
  return {
    ...counts,
    refusals: refusals.sort((left, right) => left.line - right.line),
    samples,
    notices: notices.filter(({ count }) => count > 0),
    ignoredColumns: file.header.ignoredColumns,
    missingPeople: plan.missingPeople ?? null,
  };
}

/** Applies the good rows of a file in one transaction, and reports every refused row. Throws FileError. */
export async function runImport(
  { db, clock }: DatabaseContext,
  request: ImportRequest,
): Promise<ImportReport> {
  const file = await openFile(request.kind, request.bytes);
  try {
    return await db.transaction((trx) => importFile(trx, clock, file, request));
  } catch (error) {
    if (error instanceof pg.DatabaseError && CONCURRENT_CHANGE_SQL_STATES.includes(error.code ?? '')) {
      throw new AppError('invalid_state', {
        message: 'The same records were edited during the import. Nothing was applied; repeat the import.',
      });
    }
    throw error;
  }
}
