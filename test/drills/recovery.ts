import { renderNoticeMail, type NoticeKind } from '@buriti/server/templates/noticeMail';
import { listStoredFiles } from '../support/factories/referrals';
import { listMessagesTo } from '../support/mail';
import { listInvariantViolations } from '../support/moneyInvariants';
import type { TestStack } from '../support/stack';

const EXPECTED_NOTICES_SQL = `
  select members.personal_email as recipient, notices.kind
  from bookings
  join members on members.id = bookings.member_id
  cross join lateral (
    select 'booking_confirmed' as kind where confirmed_at is not null
    union all select 'booking_cancelled' where confirmed_at is not null and cancelled_at is not null
    union all select 'refund_done' from payments where booking_id = bookings.id and payments.status = 'refunded'
  ) notices`;

async function listLostNotices({ db, inbox }: TestStack): Promise<string[]> {
  const { rows } = await db.raw<{ rows: { recipient: string; kind: NoticeKind }[] }>(EXPECTED_NOTICES_SQL);
  return rows
    .filter(({ recipient, kind }) => {
      const expected = renderNoticeMail('en', kind);
      return !listMessagesTo(inbox, recipient).some(({ subject }) => subject === expected.subject);
    })
    .map(({ recipient, kind }) => `lost notice: ${kind} to ${recipient}`);
}

async function listFileViolations(stack: TestStack): Promise<string[]> {
  const fileNames = await listStoredFiles(stack);
  const storageIds = await stack.db('referral_files').pluck('storage_id');
  return [
    ...fileNames
      .filter((name) => !storageIds.some((id) => name.startsWith(id)))
      .map((name) => `orphaned file: ${name}`),
    ...storageIds.filter((id) => !fileNames.includes(id)).map((id) => `missing file: ${id}`),
  ];
}

/** Empty once the servers have recovered from a fault. */
export async function listRecoveryViolations(stack: TestStack): Promise<string[]> {
  return [
    ...(await listInvariantViolations(stack, stack.gateway.ledger)),
    ...(await listLostNotices(stack)),
    ...(await listFileViolations(stack)),
  ];
}
