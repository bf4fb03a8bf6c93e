import type { Knex } from 'knex';
import type { MemberRow } from '../../db/tables/accounts';
import { AppError } from '../../errors';

/** Take it before any other lock. It serializes `trx` with the deletion of the account. */
export function lockAccount(trx: Knex.Transaction, memberId: string): Promise<MemberRow | undefined> {
  return trx('members').where({ id: memberId }).forNoKeyUpdate().first();
}

/** Locks the caller's own account. Throws signed_out if it was deleted after the access check. */
export async function lockOwnAccount(trx: Knex.Transaction, memberId: string): Promise<MemberRow> {
  const member = await lockAccount(trx, memberId);
  if (!member) throw new AppError('signed_out');
  return member;
}
