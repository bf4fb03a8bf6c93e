import { connectClient } from '@buriti/server/db/connection';
import { AppError } from '@buriti/server/errors';
import { vi } from 'vitest';
import type { TestStack } from './stack';

const GATE_LOCK_KEY = 4242;
const WAIT_OPTIONS = { timeout: 60_000, interval: 10 };

// A deferred trigger runs at commit, after all of the transaction's reads and writes.
const INSTALL_SQL = `
  create function wait_at_commit_gate() returns trigger language plpgsql as $$
    begin perform pg_advisory_xact_lock_shared(${GATE_LOCK_KEY}); return null; end
  $$;
  create constraint trigger commit_gate after insert or update on bookings
    deferrable initially deferred for each row execute function wait_at_commit_gate()`;

const WAITING_BACKENDS_SQL = `select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

type Operation = () => Promise<unknown>;

function getOutcome(operation: Operation): Promise<string> {
  return operation().then(
    () => 'ok',
    (error: unknown) => (error instanceof AppError ? error.code : String(error)),
  );
}

/**
 * Returns a function that pauses `first` just before it commits its change to a booking, runs `second`
 * until it blocks or ends, and then lets both finish. Each outcome is 'ok' or an error code.
 */
export async function installCommitGate({ db, database }: TestStack) {
  await db.raw(INSTALL_SQL);

  return async function raceOperations(first: Operation, second: Operation): Promise<string[]> {
    const gate = await connectClient(database.url);
    const countWaiting = async () => (await gate.query(WAITING_BACKENDS_SQL)).rowCount;
    const outcomes: Promise<string>[] = [];
    try {
      await gate.query('select pg_advisory_lock($1)', [GATE_LOCK_KEY]);
      outcomes.push(getOutcome(first));
      await vi.waitUntil(async () => (await countWaiting()) === 1, WAIT_OPTIONS);
      let hasSecondEnded = false;
      outcomes.push(getOutcome(second).finally(() => (hasSecondEnded = true)));
      await vi.waitUntil(async () => hasSecondEnded || (await countWaiting()) === 2, WAIT_OPTIONS);
    } finally {
      await gate.end();
    }
    return Promise.all(outcomes);
  };
}
