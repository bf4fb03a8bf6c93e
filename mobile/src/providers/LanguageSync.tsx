import { memberApi } from '@buriti/contracts/api/member';
import type { Language } from '@buriti/contracts/fields';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { queryKeys } from '../api/queryKeys';
import { useApi } from '../api/useApi';
import { useIsOffline } from '../hooks/useIsOffline';
import { useLanguage } from '../hooks/useLanguage';
import { useMember } from '../hooks/useMember';

/** Sends the app's language to the server, which writes e-mails and receipts in it. */
export function LanguageSync() {
  const api = useApi();
  const queryClient = useQueryClient();
  const member = useMember();
  const isOffline = useIsOffline();
  const { language } = useLanguage();
  const { mutate: saveLanguage } = useMutation({
    mutationFn: (language: Language) => api.call(memberApi.savePreferences, { body: { language } }),
    onSuccess: ({ data }) => queryClient.setQueryData(queryKeys.member, data),
  });

  // Not reactive to member.language: two phones in different languages would overwrite each other forever.
  const syncLanguage = useEffectEvent((language: Language) => {
    if (member.language !== language) saveLanguage(language);
  });

  useEffect(() => {
    if (!isOffline) syncLanguage(language);
  }, [language, isOffline]);

  return null;
}
