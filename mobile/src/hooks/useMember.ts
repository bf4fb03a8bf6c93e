import { memberApi, type Member } from '@buriti/contracts/api/member';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { queryKeys } from '../api/queryKeys';
import { useSession } from '../providers/sessionContext';

export const MemberContext = createContext<Member | null>(null);

/** Its data is null for a session whose profile has not been created. */
export function useMemberQuery() {
  const { api, session } = useSession();
  return useQuery({
    queryKey: queryKeys.member,
    queryFn: async ({ signal }) => (await api.call(memberApi.getMember, {}, { signal })).data,
    enabled: session !== null,
  });
}

export function useMember(): Member {
  const member = use(MemberContext);
  if (!member) throw new Error('useMember requires a signed-in member with a profile');
  return member;
}
