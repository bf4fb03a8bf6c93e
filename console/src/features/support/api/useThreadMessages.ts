import { staffSupportApi } from '@buriti/contracts/staff/support';
import { useInfiniteQuery } from '@tanstack/react-query';
import { callApi } from '../../../api/client';
import { getQueryKey } from '../../../api/queryKeys';

/** The loaded messages of a thread, newest first. */
export function useThreadMessages(memberId: string) {
  const params = { memberId };
  return useInfiniteQuery({
    queryKey: getQueryKey(staffSupportApi.listMessages, { params, query: {} }),
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi(staffSupportApi.listMessages, { params, query: { cursor } }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.data),
    meta: { topics: ['support'], memberId },
  });
}
