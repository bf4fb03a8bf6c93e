import type { QueueFigures, QueueScope } from '@buriti/contracts/api/analyst';
import type { Page } from '@buriti/contracts/endpoint';
import { REPORT_TIME_ZONE } from '@buriti/contracts/staff/period';
import { tz } from '@date-fns/tz';
import { startOfDay } from 'date-fns';
import type { DatabaseContext } from '../../context';
import { fetchPage } from '../../db/pagination';
import { defineStatement } from '../../db/statement';
import { AppError, requireFound } from '../../errors';
import { auditReferral, type Analyst } from './analyst';
import { getRecord, selectRecords, type ReferralRecord } from './records';

/** The predicate of `referrals_queue_index`. */
export const IS_PENDING_SQL = `referrals.status in ('submitted', 'in_review')`;

const selectQueueFigures = defineStatement<
  { dayStart: string },
  { waiting_count: number; in_review_count: number; oldest_submitted_at: Date | null; answered_count: number }
>(
  'select_referral_queue_figures',
  `select count(*) filter (where status = 'submitted') as waiting_count,
     count(*) filter (where status = 'in_review') as in_review_count,
     min(submitted_at) as oldest_submitted_at,
     (select count(*) from referrals where answered_at >= :dayStart) as answered_count
   from referrals where ${IS_PENDING_SQL}`,
);

export async function getQueueFigures({ db, clock }: DatabaseContext): Promise<QueueFigures> {
  const dayStart = startOfDay(clock.now(), { in: tz(REPORT_TIME_ZONE) }).toISOString();
  const figures = requireFound((await selectQueueFigures(db, { dayStart }))[0]);
  return {
    waitingCount: figures.waiting_count,
    inReviewCount: figures.in_review_count,
    oldestSubmittedAt: figures.oldest_submitted_at?.toISOString() ?? null,
    answeredTodayCount: figures.answered_count,
  };
}

export function listQueue(
  { db }: DatabaseContext,
  { scope, cursor }: { scope: QueueScope; cursor?: string },
): Promise<Page<ReferralRecord>> {
  const isPending = scope === 'pending';
  const sortProperty = isPending ? 'submitted_at' : 'answered_at';
  const query = selectRecords(db).whereRaw(isPending ? IS_PENDING_SQL : 'answered_at is not null');
  return fetchPage<ReferralRecord>(query, {
    cursor,
    sortKeys: [
      { column: `referrals.${sortProperty}`, property: sortProperty, type: 'timestamp' },
      { column: 'referrals.id', property: 'id', type: 'uuid' },
    ],
    direction: isPending ? 'asc' : 'desc',
  });
}

export async function getReview(
  { db, clock }: DatabaseContext,
  analyst: Analyst,
  id: string,
): Promise<ReferralRecord> {
  const referral = await getRecord(db, id);
  if (referral.status === 'draft') throw new AppError('not_found');
  await auditReferral(db, clock, { analyst, action: 'read', referral });
  return referral;
}
