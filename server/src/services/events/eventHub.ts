import { EventEmitter } from 'node:events';
import type { LiveEvent } from '@buriti/contracts/api/events';
import type pg from 'pg';
import type { Logger } from '../../config/logger';
import { connectClient } from '../../db/connection';
import { EVENT_CHANNEL, type Audience, type EventMessage } from './publishEvent';

const RECONNECT_DELAY_MS = 500;

interface Subscriber {
  onEvent: (topic: LiveEvent['topic'], memberId?: string) => void;
  onShutdown: () => void;
}

/** Holds this process's LISTEN connection and dispatches its notifications to subscribers. */
export class EventHub {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  async start(): Promise<void> {
    const client = await connectClient(this.databaseUrl);
    if (this.isStopped) return client.end();
    this.client = client;
    client.once('end', () => this.scheduleReconnect());
    client.on('notification', ({ payload = '' }) => {
      const { audience, topic, memberId } = JSON.parse(payload) as EventMessage;
      this.emitter.emit(audience, topic, memberId);
    });
    await client.query(`listen ${EVENT_CHANNEL}`);
    // Notifications sent while disconnected are lost, so every subscriber must refetch.
    this.emitter.emit('broadcast', 'all');
  }

  /** Returns the function that unsubscribes. */
  subscribe(audiences: Audience[], { onEvent, onShutdown }: Subscriber): () => void {
    const eventNames = [...audiences, 'broadcast'];
    for (const name of eventNames) this.emitter.on(name, onEvent);
    this.emitter.on('shutdown', onShutdown);
    if (this.isStopped) queueMicrotask(onShutdown);
    return () => {
      for (const name of eventNames) this.emitter.off(name, onEvent);
      this.emitter.off('shutdown', onShutdown);
    };
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    this.emitter.emit('shutdown');
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (this.isStopped) return;
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => {
      this.start().catch((error: unknown) => {
        this.logger.warn('event listener failed to reconnect', { error });
        this.scheduleReconnect();
      });
    }, RECONNECT_DELAY_MS);
  }
}
