import type { Knex } from 'knex';
import type { Clock } from './config/clock';
import type { Logger } from './config/logger';
import type { Settings } from './config/settings';
import type { Mailer } from './integrations/mailer';
import type { PaymentProvider } from './integrations/paymentProvider';
import type { FileStorage } from './integrations/storage';
import type { EventHub } from './services/events/eventHub';

/** All that a service needs when it only touches the database. The command line provides just this. */
export interface DatabaseContext {
  db: Knex;
  clock: Clock;
}

/** The dependencies of a server process. Every service takes it as its first parameter. */
export interface Context extends DatabaseContext {
  settings: Settings;
  logger: Logger;
  mailer: Mailer;
  storage: FileStorage;
  /** Null when PAYMENT_ADAPTER is not set. */
  paymentProvider: PaymentProvider | null;
  eventHub: EventHub;
}
