export interface SupportThreadRow {
  member_id: string;
  last_sequence: number;
  last_message_at: Date;
  /** The member has read every message up to this one. */
  read_sequence: number;
  /** The first unread reply at the time of the latest notice mail. */
  notified_sequence: number;
  /** When the member's oldest unanswered message was sent. Null once staff reply or resolve the thread. */
  waiting_since: Date | null;
}

export interface SupportMessageRow {
  id: string;
  member_id: string;
  sequence: number;
  client_id: string | null;
  from_staff: boolean;
  body: string;
  /** How long the member had waited. Set only on the staff reply that ends a wait. */
  wait_seconds: number | null;
  sent_at: Date;
}

declare module 'knex/types/tables' {
  interface Tables {
    support_threads: SupportThreadRow;
    support_messages: SupportMessageRow;
  }
}
