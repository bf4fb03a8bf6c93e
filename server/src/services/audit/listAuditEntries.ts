import type { Page } from '@buriti/contracts/endpoint';
import { idField } from '@buriti/contracts/fields';
import type { AuditQuery } from '@buriti/contracts/staff/audit';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { filterByWords } from '../../db/filterByWords';
import { fetchPage, mapPage } from '../../db/pagination';
import { defineStatement } from '../../db/statement';
import type { AuditEntryRow } from '../../db/tables/staff';
import { getPeriodBounds } from '../periods';

export type AuditListRow = AuditEntryRow & { actor_email: string | null; target_name: string | null };

// Members and their records are left out on purpose: the log names them by id alone.
const selectTargetNames = defineStatement<{ ids: string[]; codes: string[] }, { id: string; name: string }>(
  'select_audit_target_names',
  `select id::text, name from offers where id = any(:ids)
   union all select id::text, name from providers where id = any(:ids)
   union all select id::text, name from employers where id = any(:ids)
   union all select id::text, name from financing_partners where id = any(:ids)
   union all select id::text, phrase from search_terms where id = any(:ids)
   union all select id::text, email from staff where id = any(:ids)
   union all select code, name from surgery_types where code = any(:codes)`,
);

async function fetchTargetNames(db: Knex, entries: AuditEntryRow[]): Promise<Map<string | null, string>> {
  const targetIds = entries.flatMap((entry) => entry.target_id ?? []);
  const uuids = targetIds.filter((targetId) => idField.safeParse(targetId).success);
  const rows = await selectTargetNames(db, { ids: uuids, codes: targetIds });
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** Runs as a query of its own: with literal ids, the planner can tell a rare actor from a frequent one. */
function findStaffIds(db: Knex, emailText: string): Promise<string[]> {
  const query = db('staff').pluck('id');
  filterByWords(query, 'email', emailText);
  return query;
}

export async function listAuditEntries(
  { db }: DatabaseContext,
  filters: AuditQuery,
): Promise<Page<AuditListRow>> {
  const { start, end } = getPeriodBounds(filters);
  const query = db('audit_log')
    .leftJoin('staff', 'staff.id', 'audit_log.actor_id')
    .where('audit_log.created_at', '>=', start)
    .where('audit_log.created_at', '<', end)
    .select('audit_log.*', 'staff.email as actor_email');
  if (filters.actor) query.whereRaw('audit_log.actor_id = any(?)', [await findStaffIds(db, filters.actor)]);
  if (filters.action) query.where('audit_log.action', filters.action);
  if (filters.targetType) query.where('audit_log.target_type', filters.targetType);
  if (filters.memberId) query.where('audit_log.member_id', filters.memberId);

  const page = await fetchPage<Omit<AuditListRow, 'target_name'>>(query, {
    cursor: filters.cursor,
    sortKeys: [
      { column: 'audit_log.created_at', property: 'created_at', type: 'timestamp' },
      { column: 'audit_log.id', property: 'id', type: 'bigint' },
    ],
    direction: 'desc',
  });
  const targetNames = await fetchTargetNames(db, page.data);
  return mapPage(page, (entry) => ({ ...entry, target_name: targetNames.get(entry.target_id) ?? null }));
}
