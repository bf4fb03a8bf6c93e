import { activationApi, type CredentialsInput } from '@buriti/contracts/api/activation';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../../api/useApi';
import { useLanguage } from '../../../hooks/useLanguage';
import { useDevice } from '../../../providers/environment';
import { useSession } from '../../../providers/sessionContext';

export function useRequestCode() {
  const api = useApi();
  const { language } = useLanguage();
  return useMutation({
    mutationFn: async (credentials: CredentialsInput) =>
      (await api.call(activationApi.requestCode, { body: { ...credentials, language } })).data,
  });
}

export function useVerifyCode(credentials: CredentialsInput) {
  const { api, startSession } = useSession();
  const { modelName } = useDevice();
  const { language } = useLanguage();
  return useMutation({
    mutationFn: (code: string) =>
      api.call(activationApi.verifyCode, { body: { ...credentials, code, language, deviceName: modelName } }),
    onSuccess: ({ data: { token, accountId, member } }) => startSession({ token, accountId }, member),
  });
}
