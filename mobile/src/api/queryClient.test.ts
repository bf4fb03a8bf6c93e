import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient, invalidateTopic } from './queryClient';
import { queryKeys } from './queryKeys';

test('a topic invalidates only its own roots', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.payments, []);
  queryClient.setQueryData(queryKeys.support, []);

  await invalidateTopic(queryClient, 'bookings');

  expect(queryClient.getQueryState(queryKeys.payments)?.isInvalidated).toBe(true);
  expect(queryClient.getQueryState(queryKeys.support)?.isInvalidated).toBe(false);
});

test('an event that overtakes a response in flight causes another fetch', async () => {
  const queryClient = createQueryClient();
  let resolveFirstFetch: (messages: string[]) => void = jest.fn();
  const queryFn = jest
    .fn(() => Promise.resolve(['question', 'reply']))
    .mockReturnValueOnce(new Promise((resolve) => (resolveFirstFetch = resolve)));
  const unsubscribe = new QueryObserver(queryClient, { queryKey: queryKeys.support, queryFn }).subscribe(
    jest.fn(),
  );

  const invalidation = invalidateTopic(queryClient, 'support');
  resolveFirstFetch(['question']);
  await invalidation;
  unsubscribe();

  expect(queryClient.getQueryData(queryKeys.support)).toEqual(['question', 'reply']);
});

test.each([
  { state: 'loaded', initialData: ['offer'], expected: false },
  { state: 'not loaded', initialData: undefined, expected: true },
])('a stale search that is $state fetches on reconnect: $expected', ({ initialData, expected }) => {
  const options = { queryKey: queryKeys.offerSearch, initialData, staleTime: 0 };
  expect(new QueryObserver(createQueryClient(), options).shouldFetchOnReconnect()).toBe(expected);
});
