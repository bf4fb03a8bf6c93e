import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { employerInput } from '@buriti/contracts/staff/employers';
import { IMPORT_KINDS, type ImportKind } from '@buriti/contracts/staff/importColumns';
import { missingCountField } from '@buriti/contracts/staff/imports';
import { Argument, Command } from 'commander';
import { COMMAND_LINE_ACTOR } from '../services/actors';
import { assertFileSize } from '../services/imports/reader/openFile';
import { runImport, type ImportTarget } from '../services/imports/runImport';
import { formatReport } from './formatReport';
import { runWithDatabase } from './runWithDatabase';
import { createArgumentParser } from './argumentParser';

interface ImportOptions {
  employer?: string;
  deactivateMissing?: number;
  dryRun: boolean;
}

function buildTarget(kind: ImportKind, { employer, deactivateMissing }: ImportOptions): ImportTarget {
  if (kind === 'eligibility') {
    if (employer === undefined) throw new Error('--employer NAME is required for eligibility');
    return { kind, employer: { name: employer }, deactivateMissing };
  }
  if (employer !== undefined || deactivateMissing !== undefined) {
    throw new Error('--employer and --deactivate-missing apply only to eligibility');
  }
  return { kind };
}

async function readImportFile(fileName: string): Promise<Buffer> {
  // npm runs a script in the project root, and passes the directory that the user was in as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileName);
  assertFileSize((await stat(filePath)).size);
  return readFile(filePath);
}

async function importFile(kind: ImportKind, fileName: string, options: ImportOptions): Promise<void> {
  const target = buildTarget(kind, options);
  const bytes = await readImportFile(fileName);
  const report = await runWithDatabase((context) =>
    runImport(context, { ...target, bytes, actor: COMMAND_LINE_ACTOR, isDryRun: options.dryRun }),
  );
  console.log(formatReport(report, options.dryRun));
  if (report.refusedCount > 0) process.exitCode = 1;
}

export const importCommand = new Command('import')
  .description('add and update records from a CSV or XLSX file; exits with 1 if a row is refused')
  .addArgument(new Argument('<kind>', 'what the file holds').choices(IMPORT_KINDS))
  .argument('<file>', 'path of the CSV or XLSX file')
  .option(
    '--employer <name>',
    'employer of an eligibility list, created if new',
    createArgumentParser(employerInput.shape.name),
  )
  .option(
    '--deactivate-missing <count>',
    'deactivate the people missing from an eligibility list, if they are exactly <count>',
    createArgumentParser(missingCountField),
  )
  .option('--dry-run', 'print the report and save nothing', false)
  .action(importFile);
