import type { SupportMessage } from '@buriti/contracts/api/support';
import type { InboxFigures, ThreadSummary } from '@buriti/contracts/staff/support';
import type { SupportMessageRow } from '../db/tables/support';
import type { InboxFiguresRow, ThreadSummaryRow } from '../services/support/inbox';

export function serializeMessage(row: SupportMessageRow): SupportMessage {
  return {
    id: row.id,
    memberId: row.member_id,
    sequence: row.sequence,
    clientId: row.client_id,
    fromStaff: row.from_staff,
    body: row.body,
    sentAt: row.sent_at.toISOString(),
  };
}

export function serializeThreadSummary(row: ThreadSummaryRow): ThreadSummary {
  return {
    memberId: row.member_id,
    memberName: row.member_name,
    excerpt: row.excerpt,
    lastMessageFromStaff: row.from_staff,
    lastMessageAt: row.last_message_at.toISOString(),
    waitingSince: row.waiting_since?.toISOString() ?? null,
  };
}

export function serializeInboxFigures(row: InboxFiguresRow): InboxFigures {
  return {
    waitingCount: row.waiting_count,
    oldestWaitingSince: row.oldest_waiting_since?.toISOString() ?? null,
    answeredCount: row.answered_count,
    medianWaitSeconds: row.median_wait_seconds,
  };
}
