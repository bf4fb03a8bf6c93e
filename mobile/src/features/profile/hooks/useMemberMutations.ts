import { accountApi, type EmailVerificationInput } from '@buriti/contracts/api/account';
import { memberApi, type Member, type ProfileInput } from '@buriti/contracts/api/member';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';

function useMemberMutation<Input>(mutationFn: (input: Input) => Promise<{ data: Member }>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: ({ data: member }) => queryClient.setQueryData(queryKeys.member, member),
  });
}

export function useSaveProfile() {
  const api = useApi();
  return useMemberMutation((body: ProfileInput) => api.call(memberApi.saveProfile, { body }));
}

export function useRequestEmailCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => api.call(accountApi.requestEmailCode, { body: { email } }),
  });
}

export function useVerifyEmailCode() {
  const api = useApi();
  return useMemberMutation((body: EmailVerificationInput) => api.call(accountApi.verifyEmailCode, { body }));
}
