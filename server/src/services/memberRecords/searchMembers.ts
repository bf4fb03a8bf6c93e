import { parseCpf } from '@brazilian-utils/brazilian-utils/parse-cpf';
import type { MemberSearchInput } from '@buriti/contracts/staff/members';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { fetchPage } from '../../db/pagination';
import type { StaffActor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import type { MemberDetailRow } from '../members';
import { buildMemberQuery } from './readMember';

const CPF_PREFIX = /^\d[\d.\-\s]*$/;

function filterByText(query: Knex.QueryBuilder, text: string): void {
  if (CPF_PREFIX.test(text)) {
    query.whereLike('members.cpf', `${parseCpf(text)}%`);
    return;
  }
  for (const word of text.split(/\s+/)) {
    // Escaped after unaccent, which turns full-width punctuation into LIKE metacharacters.
    query.whereRaw(
      `members.search_text like
         '%' || regexp_replace(build_member_search_text(?, null, null), '[!%_]', '!\\&', 'g') || '%' escape '!'`,
      [word],
    );
  }
}

/** Matches the start of a CPF, or every word anywhere in the name and e-mails. Newest account first. */
export async function searchMembers(
  { db, clock }: DatabaseContext,
  actor: StaffActor,
  input: MemberSearchInput,
) {
  const query = buildMemberQuery(db);
  if (input.text !== null) filterByText(query, input.text);
  if (input.role !== undefined) query.where('members.role', input.role);
  const page = await fetchPage<MemberDetailRow>(query, {
    cursor: input.cursor,
    sortKeys: [
      { column: 'members.created_at', property: 'created_at', type: 'timestamp' },
      { column: 'members.id', property: 'id', type: 'uuid' },
    ],
    direction: 'desc',
  });
  const details = { rowCount: page.data.length };
  await recordAudit(db, clock, { actor, action: 'read', targetType: 'member', details });
  return page;
}
