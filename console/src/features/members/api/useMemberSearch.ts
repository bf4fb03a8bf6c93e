import type { MemberRole } from '@buriti/contracts/api/member';
import { staffMemberApi, type MemberSummary } from '@buriti/contracts/staff/members';
import { useState } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import type { PagedList } from '../../../api/usePagedQuery';

/** `text` may be a CPF, so it stays out of the URL, and so do the cursors that depend on it. */
export function useMemberSearch(
  text: string | undefined,
  role: MemberRole | undefined,
): PagedList<MemberSummary> {
  const [paging, setPaging] = useState({ text, role, cursors: [] as string[] });
  const cursors = paging.text === text && paging.role === role ? paging.cursors : [];
  const query = useApiQuery(
    staffMemberApi.searchMembers,
    { body: { text, role, cursor: cursors.at(-1) } },
    { keepsPreviousData: true },
  );
  const nextCursor = query.data?.nextCursor;

  return {
    query,
    rows: query.data?.data ?? [],
    hasPreviousPage: cursors.length > 0,
    hasNextPage: Boolean(nextCursor),
    goToPreviousPage: () => setPaging({ text, role, cursors: cursors.slice(0, -1) }),
    goToNextPage: () => {
      if (nextCursor && !query.isPlaceholderData)
        setPaging({ text, role, cursors: [...cursors, nextCursor] });
    },
  };
}
