import { createFakeDevice } from '../../test/fakes/device';
import { TEST_MEMBER, TEST_SESSION, TEST_SETTINGS } from '../../test/testAccount';
import { queryKeys } from '../api/queryKeys';
import type { SessionScope } from '../providers/sessionContext';
import { createSessionStore } from './sessionStore';

const OTHER_SESSION = { token: 'other-token', accountId: 'other-account' };

async function startStore(device = createFakeDevice()) {
  const clearAccountData = jest.fn(() => Promise.resolve());
  const store = createSessionStore({ device, settings: TEST_SETTINGS }, [{ clearAccountData }]);
  await store.getState().restoreSession();
  return { device, clearAccountData, getScope: () => store.getState().scope as SessionScope };
}

async function startSignedInStore() {
  const context = await startStore();
  await context.getScope().startSession(TEST_SESSION, TEST_MEMBER);
  context.clearAccountData.mockClear();
  return context;
}

test('a restart restores the session and the member without a request', async () => {
  const { device } = await startSignedInStore();

  const { session, queryClient } = (await startStore(device)).getScope();

  expect(session).toEqual(TEST_SESSION);
  expect(queryClient.getQueryData(queryKeys.member)).toEqual(TEST_MEMBER);
});

test("ending a session wipes the token, the cache, the drafts and each feature's data", async () => {
  const { device, getScope, clearAccountData } = await startSignedInStore();
  await device.database.drafts.write('draft', '{}');

  await getScope().endSession();

  expect(await device.tokenStorage.read()).toBeNull();
  expect(await device.database.queryCache.readAll()).toEqual([]);
  expect(await device.database.drafts.readAll()).toEqual([]);
  expect(clearAccountData).toHaveBeenCalledTimes(1);
});

test('a response that arrives after sign-out is not saved', async () => {
  const { device, getScope } = await startSignedInStore();
  const endedScope = getScope();
  await endedScope.endSession();

  endedScope.queryClient.setQueryData(queryKeys.bookings, ['K7QM-4XD9']);

  expect(await device.database.queryCache.readAll()).toEqual([]);
});

test("the next account sees none of the previous account's queries", async () => {
  const { getScope } = await startSignedInStore();
  getScope().queryClient.setQueryData(queryKeys.bookings, ['K7QM-4XD9']);
  await getScope().endSession();

  await getScope().startSession(OTHER_SESSION, null);

  expect(getScope().queryClient.getQueryData(queryKeys.bookings)).toBeUndefined();
});

test('a late 401 for an ended session leaves the current session alone', async () => {
  const { device, getScope } = await startSignedInStore();
  const endedScope = getScope();
  await endedScope.endSession();
  await getScope().startSession(OTHER_SESSION, null);

  await endedScope.endSession();

  expect(await device.tokenStorage.read()).toEqual(OTHER_SESSION);
});

test('a member can sign in when the database is unusable', async () => {
  const device = createFakeDevice();
  const rejectOperation = () => Promise.reject(new Error('SQLITE_FULL'));
  Object.assign(device.database.queryCache, {
    readAll: rejectOperation,
    write: rejectOperation,
    clear: rejectOperation,
  });
  const { getScope } = await startStore(device);

  await getScope().startSession(TEST_SESSION, TEST_MEMBER);

  expect(getScope().session).toEqual(TEST_SESSION);
});
