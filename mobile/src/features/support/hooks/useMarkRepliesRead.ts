import { supportApi, type SupportMessage } from '@buriti/contracts/api/support';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../api/useApi';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { supportKeys } from './supportKeys';
import { useUnreadCount } from './useUnreadCount';

/** While the screen is focused, marks the replies in `messages` (newest first) as read. */
export function useMarkRepliesRead(messages: SupportMessage[]): void {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const unreadCount = useUnreadCount();
  const { mutate: markRead } = useMutation({
    mutationFn: (sequence: number) => api.call(supportApi.markRead, { body: { sequence } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: supportKeys.unreadCount }),
  });

  const latestReplySequence = messages.find(({ fromStaff }) => fromStaff)?.sequence;
  const showsUnreadReplies = isFocused && unreadCount > 0;
  useAnnouncement(showsUnreadReplies ? t('support.newReply') : null);
  useEffect(() => {
    if (showsUnreadReplies && !isOffline && latestReplySequence) markRead(latestReplySequence);
  }, [showsUnreadReplies, isOffline, latestReplySequence, markRead]);
}
