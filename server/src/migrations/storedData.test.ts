import { readdir, readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { bookingApi } from '@buriti/contracts/api/bookings';
import { dependantApi } from '@buriti/contracts/api/dependants';
import { offerApi } from '@buriti/contracts/api/offers';
import { paymentApi } from '@buriti/contracts/api/payments';
import { referralApi } from '@buriti/contracts/api/referrals';
import { supportApi } from '@buriti/contracts/api/support';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../../test/support/apiClient';
import { createMigratedDatabase, createTestDatabase } from '../../../test/support/database';
import { setUpStack } from '../../../test/support/setUpStack';
import { connectClient } from '../db/connection';
import { migrateDatabase } from '../db/migrate';
import { createMemberSession } from '../services/auth/memberSessions';

const DUMP_DIRECTORY = new URL('../../../test/storedData/', import.meta.url);
const SCHEMA_SQL = `
  select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) as definition
  from information_schema.columns where table_schema = 'public'
  union all select indexname from pg_indexes where schemaname = 'public'
  order by definition`;

async function runQuery<Row extends object>(databaseUrl: string, sql: string): Promise<Row[]> {
  const client = await connectClient(databaseUrl);
  return (await client.query<Row>(sql).finally(() => void client.end())).rows;
}

async function readTables(databaseUrl: string): Promise<Map<string, object[]>> {
  const tables = await runQuery<{ tablename: string }>(
    databaseUrl,
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const rowsByTable = new Map<string, object[]>();
  for (const { tablename } of tables)
    rowsByTable.set(tablename, await runQuery(databaseUrl, `table ${tablename}`));
  return rowsByTable;
}

const dumpNames = (await readdir(DUMP_DIRECTORY)).filter((name) => name.endsWith('.sql.gz'));

describe.each(dumpNames)('the database saved in %s', async (dumpName) => {
  const database = await createTestDatabase();
  await runQuery(database.url, gunzipSync(await readFile(new URL(dumpName, DUMP_DIRECTORY))).toString());
  const savedTables = await readTables(database.url);
  await migrateDatabase(database.url);
  const migratedTables = await readTables(database.url);
  const stack = await setUpStack({ database });

  test('keeps every value of every row through the migrations', () => {
    for (const [table, savedRows] of savedTables) {
      const expectedRows = savedRows.map((row): unknown => expect.objectContaining(row));
      expect(migratedTables.get(table), table).toEqual(expect.arrayContaining(expectedRows));
    }
  });

  test('ends with the same schema as a new database', async () => {
    const newDatabase = await createMigratedDatabase();
    onTestFinished(newDatabase.drop);
    expect(await runQuery(database.url, SCHEMA_SQL)).toEqual(await runQuery(newDatabase.url, SCHEMA_SQL));
  });

  test.each([
    offerApi.searchOffers,
    bookingApi.listBookings,
    paymentApi.listPayments,
    dependantApi.listDependants,
    referralApi.listReferrals,
    supportApi.listMessages,
  ])('is served by GET $path', async (endpoint) => {
    const [memberId] = await stack.db('dependants').pluck('member_id');
    const token = await createMemberSession(stack.db, {
      memberId: String(memberId),
      deviceName: null,
      now: stack.clock.now(),
    });
    const { data } = await new ApiClient(stack.url, { Authorization: `Bearer ${token}` }).call(endpoint);
    expect(data).not.toHaveLength(0);
  });
});

test('several processes can migrate an empty database at once', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  await Promise.all([url, url, url, url].map(migrateDatabase));
  expect(await runQuery(url, 'select distinct batch from knex_migrations')).toEqual([{ batch: 1 }]);
});
