import { createFakeTable } from '../../test/fakes/database';
import type { KeyValueTable } from '../device/database';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { MAX_CHARACTERS_PER_ROOT, persistQueries } from './queryPersistence';

/** Simulates a start of the app on `table`. */
async function startClient(table: KeyValueTable, accountId = 'marina') {
  const queryClient = createQueryClient();
  await persistQueries({ queryClient, table, accountId, onError: jest.fn() });
  return queryClient;
}

test('a listed query is restored as stale data', async () => {
  const table = createFakeTable();
  (await startClient(table)).setQueryData(queryKeys.bookings, ['K7QM-4XD9']);

  const state = (await startClient(table)).getQueryState(queryKeys.bookings);

  expect(state).toMatchObject({ data: ['K7QM-4XD9'], isInvalidated: true });
});

test.each([
  ['an unlisted root', [...queryKeys.offerSearch, 'oncologista']],
  ['coordinates in its key', [...queryKeys.offers, { lat: -23.56, lng: -46.69 }]],
])('a query with %s is not saved', async (_description, queryKey) => {
  const table = createFakeTable();
  (await startClient(table)).setQueryData(queryKey, []);

  expect(await table.readAll()).toEqual([]);
});

test("another account's rows are not restored", async () => {
  const table = createFakeTable();
  (await startClient(table, 'marina')).setQueryData(queryKeys.bookings, ['K7QM-4XD9']);

  expect((await startClient(table, 'otavio')).getQueryData(queryKeys.bookings)).toBeUndefined();
});

test('a full root evicts its own oldest rows and no others', async () => {
  const table = createFakeTable();
  const queryClient = await startClient(table);
  queryClient.setQueryData(queryKeys.bookings, ['K7QM-4XD9']);
  for (const id of ['first', 'second', 'third']) {
    queryClient.setQueryData([...queryKeys.offers, id], 'x'.repeat(MAX_CHARACTERS_PER_ROOT * 0.4));
  }

  const restoredQueries = (await startClient(table)).getQueryCache().getAll();

  expect(restoredQueries.map(({ queryKey }) => queryKey)).toEqual([
    ['bookings'],
    ['offers', 'second'],
    ['offers', 'third'],
  ]);
});

test('a removed query is deleted from the table', async () => {
  const table = createFakeTable();
  const queryClient = await startClient(table);
  queryClient.setQueryData(queryKeys.dependants, ['Lia']);

  queryClient.removeQueries({ queryKey: queryKeys.dependants });

  expect(await table.readAll()).toEqual([]);
});

test('a corrupt row does not prevent the others from being restored', async () => {
  const table = createFakeTable();
  (await startClient(table)).setQueryData(queryKeys.dependants, ['Lia']);
  await table.write('marina:corrupt', '{"queryKey":');

  expect((await startClient(table)).getQueryData(queryKeys.dependants)).toEqual(['Lia']);
});
