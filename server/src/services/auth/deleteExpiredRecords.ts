import type { DatabaseContext } from '../../context';

const EXPIRING_TABLES = [
  'one_time_codes',
  'rate_counters',
  'member_sessions',
  'staff_sessions',
  'idempotency_keys',
];

export async function deleteExpiredRecords({ db, clock }: DatabaseContext): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await db(table).where('expires_at', '<=', clock.now()).delete();
  }
}
