import { accountApi } from '@buriti/contracts/api/account';
import { expect, test } from 'vitest';
import {
  createFullAccount,
  PERSONAL_VALUES,
  PREVIOUS_EMAIL,
} from '../../../../test/support/factories/fullAccount';
import { listStoredFiles } from '../../../../test/support/factories/referrals';
import { runDueJobs, runJob } from '../../../../test/support/jobs';
import { setUpStack } from '../../../../test/support/setUpStack';

type DatabaseDump = Map<string, string>;

const stack = await setUpStack();

/** Reads the table list from PostgreSQL, so that a table added later is covered too. */
async function dumpDatabase(): Promise<DatabaseDump> {
  const tables = await stack
    .db<{ schemaname: string; tablename: string }>('pg_tables')
    .whereNotIn('schemaname', ['pg_catalog', 'information_schema'])
    .orderBy('tablename');
  const dump: DatabaseDump = new Map();
  for (const { schemaname, tablename } of tables) {
    dump.set(tablename, JSON.stringify(await stack.db(tablename).withSchema(schemaname)));
  }
  return dump;
}

function findTables(dump: DatabaseDump, value: string): string[] {
  return [...dump].filter(([, content]) => content.includes(value)).map(([tableName]) => tableName);
}

const member = await createFullAccount(stack);
const personalValues = {
  ...PERSONAL_VALUES,
  previousEmail: PREVIOUS_EMAIL,
  id: member.id,
  cpf: member.cpf,
  workEmail: member.work_email,
};

/** Maps the name of each personal value that is still stored to the tables that hold it. */
function locatePersonalValues(dump: DatabaseDump): Record<string, string[]> {
  const locations = Object.entries(personalValues).map(
    ([name, value]) => [name, findTables(dump, value)] as const,
  );
  return Object.fromEntries(locations.filter(([, tableNames]) => tableNames.length > 0));
}

const dumpBeforeDeletion = await dumpDatabase();
const filesBeforeDeletion = await listStoredFiles(stack);
await member.api.call(accountApi.deleteAccount);
const dumpAfterDeletion = await dumpDatabase();

stack.clock.advanceBy({ days: 2 });
await runDueJobs(stack.context);
await runJob(stack.context, 'anonymize_bookings');
const dumpAfterClosing = await dumpDatabase();

test('before the deletion, the scan finds every personal value, queued jobs and files', () => {
  const locations = locatePersonalValues(dumpBeforeDeletion);
  expect(Object.keys(locations)).toEqual(Object.keys(personalValues));
  expect(locations.id).toContain('_private_jobs');
  expect(filesBeforeDeletion).not.toEqual([]);
});

test('right after it, only open visits and payments hold more than is finally kept', () => {
  expect(locatePersonalValues(dumpAfterDeletion)).toEqual({
    dependantName: ['bookings'],
    name: ['payments', 'tax_records'],
    cpf: ['eligibility', 'payments', 'tax_records'],
    workEmail: ['eligibility'],
    id: ['audit_log'],
  });
});

test('no one-time code or session is left', () => {
  expect(dumpAfterDeletion.get('one_time_codes')).toBe('[]');
  expect(dumpAfterDeletion.get('member_sessions')).toBe('[]');
});

test("once visits and refunds close, only tax records, the employer's row and audit ids are left", () => {
  expect(locatePersonalValues(dumpAfterClosing)).toEqual({
    name: ['tax_records'],
    cpf: ['eligibility', 'tax_records'],
    workEmail: ['eligibility'],
    id: ['audit_log'],
  });
});

test('no id or reference links a tax record to a visit', async () => {
  const taxRecords = await stack.db('tax_records');
  const identifiers = taxRecords.flatMap(({ id, provider_ref }) => [id, String(provider_ref)]);
  const tableNames = identifiers.flatMap((identifier) => findTables(dumpAfterClosing, identifier));
  expect(taxRecords).toHaveLength(4);
  expect(new Set(tableNames)).toEqual(new Set(['tax_records']));
});

test('no stored file is left', async () => {
  expect(await listStoredFiles(stack)).toEqual([]);
});
