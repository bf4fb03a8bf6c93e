import type { EventTopic } from '@buriti/contracts/api/events';
import type { Knex } from 'knex';

export const EVENT_CHANNEL = 'buriti_events';

export type Audience = `${'member' | 'staff' | 'provider'}:${string}` | 'analysts' | 'support';

/** The NOTIFY payload. */
export interface EventMessage {
  audience: Audience;
  topic: EventTopic;
  memberId?: string;
}

/** Notifies `audience` on every process. If `db` is a transaction, PostgreSQL delivers only after it commits. */
export async function publishEvent(
  db: Knex,
  audience: Audience,
  topic: EventTopic,
  memberId?: string,
): Promise<void> {
  const message: EventMessage = { audience, topic, memberId };
  await db.raw('select pg_notify(?, ?)', [EVENT_CHANNEL, JSON.stringify(message)]);
}
