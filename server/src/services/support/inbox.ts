import type { InboxQuery } from '@buriti/contracts/staff/support';
import { subHours } from 'date-fns';
import type { DatabaseContext } from '../../context';
import { fetchPage } from '../../db/pagination';
import { defineStatement } from '../../db/statement';
import type { SupportThreadRow } from '../../db/tables/support';
import { requireFound } from '../../errors';
import type { StaffActor } from '../actors';
import { recordAudit } from '../audit/recordAudit';

const EXCERPT_LENGTH = 120;
const FIGURES_WINDOW_HOURS = 24;

export interface ThreadSummaryRow extends Pick<
  SupportThreadRow,
  'member_id' | 'last_message_at' | 'waiting_since'
> {
  member_name: string;
  excerpt: string;
  from_staff: boolean;
}

export interface InboxFiguresRow {
  waiting_count: number;
  oldest_waiting_since: Date | null;
  answered_count: number;
  median_wait_seconds: number | null;
}

const selectFigures = defineStatement<{ since: Date }, InboxFiguresRow>(
  'select_support_figures',
  `select waiting_count, oldest_waiting_since, answered_count, median_wait_seconds
   from (
     select count(*) as waiting_count, min(waiting_since) as oldest_waiting_since
     from support_threads where waiting_since is not null
   ) waiting, (
     select count(*) as answered_count,
       percentile_disc(0.5) within group (order by wait_seconds) as median_wait_seconds
     from support_messages where wait_seconds is not null and sent_at > :since
   ) answered`,
);

export async function listThreads({ db, clock }: DatabaseContext, actor: StaffActor, query: InboxQuery) {
  const isWaiting = query.status === 'waiting';
  const sortColumn = isWaiting ? 'waiting_since' : 'last_message_at';
  const threads = db('support_threads')
    .join('members', 'members.id', 'support_threads.member_id')
    .join('support_messages', { 'support_messages.member_id': 'members.id', sequence: 'last_sequence' })
    .where('waiting_since', isWaiting ? 'is not' : 'is', null)
    .select('support_threads.member_id', 'last_message_at', 'waiting_since', 'from_staff')
    .select('members.name as member_name', db.raw('left(body, ?) as excerpt', [EXCERPT_LENGTH]));
  const page = await fetchPage<ThreadSummaryRow>(threads, {
    cursor: query.cursor,
    sortKeys: [
      { column: sortColumn, property: sortColumn, type: 'timestamp' },
      { column: 'support_threads.member_id', property: 'member_id', type: 'uuid' },
    ],
    direction: isWaiting ? 'asc' : 'desc',
  });
  if (page.data.length > 0) {
    const details = { rowCount: page.data.length };
    await recordAudit(db, clock, { actor, action: 'read', targetType: 'support_thread', details });
  }
  return page;
}

export async function getInboxFigures({ db, clock }: DatabaseContext): Promise<InboxFiguresRow> {
  const [figures] = await selectFigures(db, { since: subHours(clock.now(), FIGURES_WINDOW_HOURS) });
  return requireFound(figures);
}
