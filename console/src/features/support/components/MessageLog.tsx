import type { SupportMessage } from '@buriti/contracts/api/support';
import clsx from 'clsx';
import { MessagesSquare } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useFormat } from '../../../hooks/useFormat';

interface MessageLogProps {
  /** Newest first. */
  messages: SupportMessage[];
  /** Shown above the oldest message. */
  header: ReactNode;
}

export function MessageLog({ messages, header }: MessageLogProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  if (messages.length === 0) {
    return (
      <EmptyState
        icon={MessagesSquare}
        title={t('support.thread.emptyTitle')}
        message={t('support.thread.emptyMessage')}
      />
    );
  }

  return (
    // A reversed column starts scrolled to its end, and stays there as messages arrive.
    <div
      role="log"
      aria-label={t('support.thread.title')}
      tabIndex={0}
      className="flex h-[calc(100dvh-34rem)] xl:h-[calc(100dvh-25rem)] min-h-64 flex-col-reverse overflow-y-auto rounded-input bg-page p-3"
    >
      <div className="flex flex-col gap-2">
        {header}
        {messages.toReversed().map(({ id, fromStaff, body, sentAt }) => (
          <div
            key={id}
            className={clsx(
              'max-w-[85%] rounded-input px-4 py-2.5',
              fromStaff
                ? 'self-end rounded-br-sm bg-info-tint'
                : 'self-start rounded-bl-sm bg-card shadow-card',
            )}
          >
            <p className="text-xs text-muted">
              {fromStaff ? t('support.thread.staff') : t('support.inbox.member')} · {formatDateTime(sentAt)}
            </p>
            <p className="whitespace-pre-wrap wrap-anywhere">{body}</p>
          </div>
        ))}
      </div>
    </div>
  );
}
