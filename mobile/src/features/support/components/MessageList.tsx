import type { SupportMessage } from '@buriti/contracts/api/support';
import { spacing } from '@buriti/contracts/tokens';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../../api/usePagedQuery';
import { QueryState } from '../../../components/feedback/QueryState';
import { Button } from '../../../components/ui/Button';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { Outbox, UnsentMessage } from '../hooks/useOutbox';
import { SavedMessageRow } from './SavedMessageRow';
import { UnsentMessageRow } from './UnsentMessageRow';

type ListedMessage = SupportMessage | UnsentMessage;

interface MessageListProps {
  query: PagedQuery<SupportMessage>;
  outbox: Outbox;
}

/** Inverted, so that the newest message stays beside the composer when the keyboard opens or pages load. */
export function MessageList({ query, outbox }: MessageListProps) {
  const listRef = useRef<FlatList<ListedMessage>>(null);
  const { unsentMessages } = outbox;
  const savedMessages = query.data ?? [];

  const newestUnsentId = unsentMessages[0]?.clientId;
  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestUnsentId]);

  function renderMessage(message: ListedMessage, index: number) {
    if ('status' in message) {
      return (
        <UnsentMessageRow
          message={message}
          onRetry={() => outbox.retryMessage(message)}
          onDiscard={() => outbox.removeMessage(message.clientId)}
        />
      );
    }
    const olderMessage = savedMessages[index - unsentMessages.length + 1];
    const isFirstOfDay = !olderMessage || !isSameDay(olderMessage.sentAt, message.sentAt);
    return <SavedMessageRow message={message} isFirstOfDay={isFirstOfDay} />;
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={[...unsentMessages, ...savedMessages]}
      keyExtractor={(message) => ('id' in message ? message.id : message.clientId)}
      renderItem={({ item, index }) => <View style={styles.row}>{renderMessage(item, index)}</View>}
      ListFooterComponent={
        <QueryState query={query}>{() => <OlderMessagesButton query={query} />}</QueryState>
      }
      onEndReached={query.loadMore}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function OlderMessagesButton({ query }: Pick<MessageListProps, 'query'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label={t('support.loadOlder')}
      busy={query.isFetchingNextPage}
      disabled={isOffline}
      onPress={() => query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { gap: spacing.xs, paddingVertical: spacing.xs },
});
