import { supportApi, type MessageInput, type SupportMessage } from '@buriti/contracts/api/support';
import type { Page } from '@buriti/contracts/endpoint';
import {
  skipToken,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect } from 'react';
import { useApi } from '../../../api/useApi';
import { supportKeys } from './supportKeys';

type OutboxEntry = Required<MessageInput>;
type CachedThread = InfiniteData<Page<SupportMessage>>;

export interface UnsentMessage extends OutboxEntry {
  status: 'sending' | 'failed';
}

export type Outbox = ReturnType<typeof useOutbox>;

function prependMessage(thread: CachedThread | undefined, message: SupportMessage): CachedThread | undefined {
  const [newestPage, ...olderPages] = thread?.pages ?? [];
  if (!thread || !newestPage) return thread;
  const isAlreadyFetched = newestPage.data.some(({ sequence }) => sequence >= message.sequence);
  if (isAlreadyFetched) return thread;
  return { ...thread, pages: [{ ...newestPage, data: [message, ...newestPage.data] }, ...olderPages] };
}

/**
 * Messages that the server has not confirmed. They live in the persisted query cache, so that they survive
 * a restart and are wiped at sign-out.
 */
export function useOutbox(savedMessages: SupportMessage[]) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data: entries = [] } = useQuery<OutboxEntry[]>({
    queryKey: supportKeys.outbox,
    queryFn: skipToken,
  });

  const removeMessage = useCallback(
    (clientId: string) => {
      queryClient.setQueryData<OutboxEntry[]>(supportKeys.outbox, (outbox) =>
        outbox?.filter((entry) => entry.clientId !== clientId),
      );
    },
    [queryClient],
  );

  const { mutate: deliverMessage } = useMutation({
    mutationKey: supportKeys.outbox,
    // Mutations of one scope run in series, which keeps the messages in order.
    scope: { id: 'supportOutbox' },
    mutationFn: ({ body, clientId }: OutboxEntry) =>
      api.call(supportApi.sendMessage, { body: { body, clientId } }, { idempotencyKey: clientId }),
    onSuccess: ({ data: message }, { clientId }) => {
      queryClient.setQueryData<CachedThread>(supportKeys.messages, (thread) =>
        prependMessage(thread, message),
      );
      void queryClient.invalidateQueries({ queryKey: supportKeys.messages });
      removeMessage(clientId);
    },
  });
  const sendingIds = useMutationState({
    filters: { mutationKey: supportKeys.outbox, status: 'pending' },
    select: ({ state }) => (state.variables as OutboxEntry).clientId,
  });

  // When only the response was lost, the message shows up in the thread while it is still in the outbox.
  const savedIds = new Set(savedMessages.map(({ clientId }) => clientId));
  const deliveredId = entries.find(({ clientId }) => savedIds.has(clientId))?.clientId;
  useEffect(() => {
    if (deliveredId) removeMessage(deliveredId);
  }, [deliveredId, removeMessage]);

  function sendMessage(body: string): void {
    const entry = { body, clientId: randomUUID() };
    deliverMessage(entry);
    queryClient.setQueryData<OutboxEntry[]>(supportKeys.outbox, (outbox = []) => [entry, ...outbox]);
  }

  const unsentMessages = entries
    .filter(({ clientId }) => !savedIds.has(clientId))
    .map((entry): UnsentMessage => ({
      ...entry,
      status: sendingIds.includes(entry.clientId) ? 'sending' : 'failed',
    }));

  return { unsentMessages, sendMessage, retryMessage: deliverMessage, removeMessage };
}
