import type { Page } from '@buriti/contracts/endpoint';
import * as z from 'zod';
import type { DatabaseContext } from '../../context';
import { buildPage, CURSOR_VALUE_SCHEMAS, decodeCursor, PAGE_SIZE } from '../../db/pagination';
import { defineStatement } from '../../db/statement';
import { requireFound } from '../../errors';
import { RECORD_COLUMNS_SQL, RECORD_JOINS_SQL, type ReferralRecord } from './records';

const cursorSchema = z.tuple([CURSOR_VALUE_SCHEMAS.timestamp, CURSOR_VALUE_SCHEMAS.uuid]);
/** Sorts after every row, so that one statement serves the first page too. */
const FIRST_PAGE_CURSOR = ['infinity', '00000000-0000-0000-0000-000000000000'] as const;

const selectReferralPage = defineStatement<
  { memberId: string; createdAt: string; id: string },
  ReferralRecord
>(
  'select_referral_page',
  `select ${RECORD_COLUMNS_SQL} from referrals ${RECORD_JOINS_SQL}
   where referrals.member_id = :memberId and status <> 'draft'
     and (referrals.created_at, referrals.id) < (:createdAt, :id)
   order by referrals.created_at desc, referrals.id desc limit ${PAGE_SIZE + 1}`,
);

const selectOwnReferral = defineStatement<{ memberId: string; id: string }, ReferralRecord>(
  'select_own_referral',
  `select ${RECORD_COLUMNS_SQL} from referrals ${RECORD_JOINS_SQL}
   where referrals.id = :id and referrals.member_id = :memberId`,
);

export async function listReferrals(
  { db }: DatabaseContext,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<ReferralRecord>> {
  const [createdAt, id] = cursor === undefined ? FIRST_PAGE_CURSOR : decodeCursor(cursor, cursorSchema);
  const records = await selectReferralPage(db, { memberId, createdAt, id });
  return buildPage(records, PAGE_SIZE, (record) => [record.created_at, record.id]);
}

export async function getReferral(
  { db }: DatabaseContext,
  memberId: string,
  id: string,
): Promise<ReferralRecord> {
  const [record] = await selectOwnReferral(db, { memberId, id });
  return requireFound(record);
}
