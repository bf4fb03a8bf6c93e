import { memberApi, type ProfileInput } from '@buriti/contracts/api/member';
import { useMutation } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useSession } from '../../../providers/sessionContext';

// Both mutations update the member query, from which the root navigator selects the next screen.

export function useCreateProfile() {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (profile: ProfileInput) => api.call(memberApi.saveProfile, { body: profile }),
    onSuccess: ({ data }) => queryClient.setQueryData(queryKeys.member, data),
  });
}

export function useAcknowledgeDisclaimer() {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: () => api.call(memberApi.acknowledgeDisclaimer, {}),
    onSuccess: ({ data }) => queryClient.setQueryData(queryKeys.member, data),
  });
}
