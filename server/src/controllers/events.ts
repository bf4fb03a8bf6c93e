import { HEARTBEAT_INTERVAL_MS, type eventApi, type LiveEvent } from '@buriti/contracts/api/events';
import { AppError } from '../errors';
import type { MemberActor, StaffActor } from '../services/actors';
import { getAudiences, isSessionLive } from '../services/events/audiences';
import type { Controller } from './controller';

const MAX_STREAMS_PER_ACTOR = 20;
// The client then reconnects, which checks its session and role again.
const MAX_STREAM_DURATION_MS = 15 * 60_000;

const streamCounts = new Map<string, number>();

function adjustStreamCount(actorId: string, delta: number): void {
  const streamCount = (streamCounts.get(actorId) ?? 0) + delta;
  if (streamCount > MAX_STREAMS_PER_ACTOR) throw new AppError('rate_limited');
  if (streamCount === 0) streamCounts.delete(actorId);
  else streamCounts.set(actorId, streamCount);
}

export const streamEvents: Controller<typeof eventApi.streamEvents, MemberActor | StaffActor> = ({
  context,
  actor,
  response,
}) => {
  // The client may have disconnected during the access check; `close` would then never fire again.
  if (response.closed) return;
  adjustStreamCount(actor.id, 1);

  const endStream = () => response.end();
  const writeFrame = (frame: string) => {
    if (!response.writableEnded) response.write(`${frame}\n\n`);
  };
  const sendEvent = (topic: LiveEvent['topic'], memberId?: string) => {
    writeFrame(`data: ${JSON.stringify({ topic, memberId } satisfies LiveEvent)}`);
    if (topic !== 'sessions') return;
    isSessionLive(context, actor).then((isLive) => {
      if (!isLive) endStream();
    }, endStream);
  };

  // no-transform stops compression, and X-Accel-Buffering stops nginx, from buffering the stream.
  response.writeHead(200, {
    'Content-Type': 'text/event-stream',
    'Cache-Control': 'no-store, no-transform',
    'X-Accel-Buffering': 'no',
  });
  const unsubscribe = context.eventHub.subscribe(getAudiences(actor), {
    onEvent: sendEvent,
    onShutdown: endStream,
  });
  const heartbeatTimer = setInterval(() => writeFrame(': heartbeat'), HEARTBEAT_INTERVAL_MS);
  const durationTimer = setTimeout(endStream, MAX_STREAM_DURATION_MS);
  response.on('close', () => {
    unsubscribe();
    clearInterval(heartbeatTimer);
    clearTimeout(durationTimer);
    adjustStreamCount(actor.id, -1);
  });
  sendEvent('all');
};
