import { defineEndpoint } from '../endpoint';

export type EventTopic = 'account' | 'sessions' | 'bookings' | 'referrals' | 'analystQueue' | 'support';

/**
 * The JSON `data` of a server-sent event. It names what changed and carries no record, so the client
 * refetches. `all` is sent first on every connection, which covers changes made while disconnected.
 */
export interface LiveEvent {
  topic: EventTopic | 'all';
  /** Sent only to support staff and admins: the member whose thread or bookings changed. */
  memberId?: string;
}

/** The server writes an SSE comment at this interval; a longer silence means the connection is dead. */
export const HEARTBEAT_INTERVAL_MS = 25_000;

export const eventApi = {
  streamEvents: defineEndpoint({
    method: 'get',
    path: '/events',
    summary: "Stream changes to the member's records",
    response: 'eventStream',
  }),
};
