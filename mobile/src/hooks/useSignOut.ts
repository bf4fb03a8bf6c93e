import { activationApi } from '@buriti/contracts/api/activation';
import { useMutation } from '@tanstack/react-query';
import { useSession } from '../providers/sessionContext';

/** Removes the account from the device at once, even offline. Revoking the token is best effort. */
export function useSignOut(): () => Promise<void> {
  const { api, endSession } = useSession();
  const { mutate: revokeToken } = useMutation({ mutationFn: () => api.call(activationApi.signOut, {}) });
  return () => {
    revokeToken();
    return endSession();
  };
}
