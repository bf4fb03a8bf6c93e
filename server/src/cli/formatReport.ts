import { describeCause } from '@buriti/contracts/staff/importCauses';
import type { ImportNotice, ImportReport, MissingPeople, Refusal } from '@buriti/contracts/staff/imports';

const NOTICE_LABELS: Record<ImportNotice['code'], string> = {
  duplicate_rows: 'Identical rows counted once',
  skipped_lines: 'Repeated headers, totals and notes skipped',
  added_providers: 'New providers',
  changed_providers: 'Providers with new details',
  hidden_offers: 'Offers hidden by a member price that is zero or above the private price',
};

function formatRefusal({ line, column, cause, value }: Refusal): string {
  return `Refused line ${line}${column ? ` (${column})` : ''}: ${describeCause(cause, value, 'en')}`;
}

function formatMissingPeople({ count, isDeactivated }: MissingPeople): string {
  if (isDeactivated) return `People missing from the file, deactivated: ${count}`;
  return `People missing from the file, left active: ${count} (to deactivate them, add --deactivate-missing ${count})`;
}

export function formatReport(report: ImportReport, isDryRun: boolean): string {
  const { addedCount, changedCount, unchangedCount, refusedCount, ignoredColumns, missingPeople } = report;
  const lines = [
    ...report.refusals.map(formatRefusal),
    `${addedCount} added, ${changedCount} changed, ${unchangedCount} unchanged, ${refusedCount} refused`,
    ...report.notices.map(({ code, count }) => `${NOTICE_LABELS[code]}: ${count}`),
  ];
  if (ignoredColumns.length > 0) lines.push(`Ignored columns: ${ignoredColumns.join(', ')}`);
  if (missingPeople?.count) lines.push(formatMissingPeople(missingPeople));

  const deactivatedCount = missingPeople?.isDeactivated ? missingPeople.count : 0;
  if (isDryRun) lines.push('Dry run: nothing was saved.');
  else if (addedCount + changedCount + deactivatedCount === 0) lines.push('Nothing changed.');
  return lines.join('\n');
}
