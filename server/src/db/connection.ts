import { userInfo } from 'node:os';
import knex, { type Knex } from 'knex';
import pg from 'pg';
import { ConfigurationError, type DatabaseSettings } from '../config/settings';

const CONNECT_TIMEOUT_MS = 3_000;
const ACQUIRE_TIMEOUT_MS = 8_000;
const STATEMENT_TIMEOUT_MS = 15_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// Keep `date` columns as YYYY-MM-DD: pg's default parser would shift them into the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
// Counts and sums of cents are bigint in SQL, and far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// pg takes the default user from $USER, which service managers and containers often leave unset.
pg.defaults.user ??= getSystemUserName();

function getSystemUserName(): string | undefined {
  try {
    return userInfo().username;
  } catch {
    // userInfo throws for a uid with no passwd entry; DATABASE_URL must then name the user.
    return undefined;
  }
}

export function getClientConfig(databaseUrl: string) {
  return {
    connectionString: databaseUrl,
    application_name: 'buriti',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  } satisfies pg.ClientConfig;
}

/** `statementTimeoutMs` 0 disables the timeout, for migrations and bulk work. */
export function createDatabase(settings: DatabaseSettings, statementTimeoutMs = STATEMENT_TIMEOUT_MS): Knex {
  return knex({
    client: 'pg',
    connection: {
      ...getClientConfig(settings.DATABASE_URL),
      // JIT compilation takes longer than any of these queries runs.
      options: '-c jit=off',
      statement_timeout: statementTimeoutMs,
      idle_in_transaction_session_timeout: statementTimeoutMs === 0 ? 0 : IDLE_TRANSACTION_TIMEOUT_MS,
    },
    pool: { min: 0, max: settings.DATABASE_POOL_SIZE, idleTimeoutMillis: 300_000 },
    acquireConnectionTimeout: ACQUIRE_TIMEOUT_MS,
    // Keeps bound values, which may be personal data, out of error messages.
    compileSqlOnError: false,
    // Knex prints connection warnings as plain text. The same failures reach the JSON log as errors.
    log: { warn: () => undefined },
  });
}

/** Opens one connection outside the pool, or throws a ConfigurationError that names the address tried. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client(getClientConfig(databaseUrl));
  // Without a listener, a dropped connection would crash the process. Pending queries still reject.
  client.on('error', () => undefined);
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const address = `postgres://${client.user ?? ''}@${client.host}:${client.port}/${client.database ?? ''}`;
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${address} (${message || code}). ` +
        'Set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE.',
    );
  }
}
