import { Readable } from 'node:stream';
import type { Page } from '@buriti/contracts/endpoint';
import type { Context, DatabaseContext } from '../../context';
import type { MemberRow } from '../../db/tables/accounts';
import { requireFound } from '../../errors';
import { serializeBooking } from '../../transformers/booking';
import { serializeDependant } from '../../transformers/dependant';
import { serializeMember } from '../../transformers/member';
import { serializeSession } from '../../transformers/memberSession';
import { serializePaymentHistoryItem } from '../../transformers/payment';
import { serializeMessage } from '../../transformers/support';
import type { MemberActor } from '../actors';
import { listBookings } from '../bookings/readBookings';
import { getMember } from '../members';
import { listPayments } from '../payments/listPayments';
import { exportMemberReferrals } from '../referrals/accountData';
import { readMemberFile } from '../referrals/readFile';

type MemberRecords = Awaited<ReturnType<typeof collectRecords>>;

async function fetchAllPages<Row>(fetchPage: (cursor: string | undefined) => Promise<Page<Row>>) {
  const rows: Row[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    rows.push(...page.data);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}

async function exportEligibility({ db }: DatabaseContext, { cpf, employer_id }: MemberRow) {
  const row = requireFound(await db('eligibility').where({ cpf, employer_id }).first());
  return {
    workEmail: row.work_email,
    active: row.active,
    activatedAt: row.activated_at?.toISOString() ?? null,
  };
}

async function exportBookings(context: DatabaseContext, memberId: string) {
  const views = await fetchAllPages((cursor) => listBookings(context, memberId, { scope: 'all', cursor }));
  const rows = await context.db('bookings').where({ member_id: memberId }).select('id', 'cancel_reason');
  const cancelReasons = new Map(rows.map((row) => [row.id, row.cancel_reason]));
  return views
    .map((view) => serializeBooking(view))
    .map((booking) => ({ ...booking, cancelReason: cancelReasons.get(booking.id) ?? null }));
}

/** Says when staff read or changed the member's records, and not who. */
async function exportAuditEntries({ db }: DatabaseContext, memberId: string) {
  const rows = await db('audit_log').where({ member_id: memberId }).orderBy('id');
  return rows.map((row) => ({
    action: row.action,
    targetType: row.target_type,
    createdAt: row.created_at.toISOString(),
  }));
}

async function collectRecords(context: DatabaseContext, actor: MemberActor) {
  const { db, clock } = context;
  const owner = { member_id: actor.id };
  const member = await getMember(context, actor.id);
  const sessions = await db('member_sessions').where(owner).orderBy('created_at');
  const dependants = await db('dependants').where(owner).orderBy('created_at');
  const messages = await db('support_messages').where(owner).orderBy('sequence');
  const payments = await fetchAllPages((cursor) => listPayments(context, actor.id, cursor));

  return {
    exportedAt: clock.now().toISOString(),
    member: requireFound(serializeMember(member)),
    eligibility: await exportEligibility(context, member),
    sessions: sessions.map((row) => serializeSession(row, actor.sessionId)),
    dependants: dependants.map(serializeDependant),
    bookings: await exportBookings(context, actor.id),
    payments: payments.map(serializePaymentHistoryItem),
    referrals: await exportMemberReferrals(context, actor.id),
    supportMessages: messages.map(serializeMessage),
    auditEntries: await exportAuditEntries(context, actor.id),
  };
}

async function* generateJsonChunks(context: Context, records: MemberRecords): AsyncGenerator<string> {
  const locators = records.referrals.flatMap(({ id, files }) =>
    files.map((file) => ({ id, fileId: file.id })),
  );
  yield `{"data":${JSON.stringify(records, null, 2)},"referralFiles":[`;
  for (const [index, locator] of locators.entries()) {
    const { content, fileName } = await readMemberFile(context, records.member.id, locator);
    if (index > 0) yield ',';
    yield JSON.stringify({ id: locator.fileId, fileName, base64: content.toString('base64') });
  }
  yield ']}';
}

/** Streams `{ data, referralFiles }`, reading files one at a time so that memory use does not grow with them. */
export async function exportData(context: Context, actor: MemberActor): Promise<Readable> {
  const records = await collectRecords(context, actor);
  return Readable.from(generateJsonChunks(context, records), { objectMode: false });
}
