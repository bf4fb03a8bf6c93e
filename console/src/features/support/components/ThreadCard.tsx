import { staffSupportApi } from '@buriti/contracts/staff/support';
import { differenceInSeconds } from 'date-fns';
import { Check } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { QueryState } from '../../../components/feedback/QueryState';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { THREAD_ENDPOINTS } from '../api/threadEndpoints';
import { useThreadMessages } from '../api/useThreadMessages';
import { MessageLog } from './MessageLog';
import { ReplyForm } from './ReplyForm';

interface ThreadCardProps {
  memberId: string;
  waitingSince: string | null;
}

export function ThreadCard({ memberId, waitingSince }: ThreadCardProps) {
  const { t } = useTranslation();
  const { formatWait } = useFormat();
  const now = useNow();
  const messagesQuery = useThreadMessages(memberId);
  const lastSequence = messagesQuery.data?.[0]?.sequence;
  const resolveMutation = useApiMutation(staffSupportApi.resolveThread, {
    invalidates: THREAD_ENDPOINTS,
    successMessage: t('support.thread.resolved'),
  });

  const waitActions = waitingSince && lastSequence && (
    <>
      <StatusBadge tone="warning">
        {t('support.thread.waitingFor', { wait: formatWait(differenceInSeconds(now, waitingSince)) })}
      </StatusBadge>
      <Button
        variant="secondary"
        icon={Check}
        isBusy={resolveMutation.isPending}
        onClick={() => resolveMutation.mutate({ params: { memberId }, body: { lastSequence } })}
      >
        {t('support.thread.resolve')}
      </Button>
    </>
  );
  const loadOlderButton = messagesQuery.hasNextPage && (
    <Button
      variant="ghost"
      isBusy={messagesQuery.isFetchingNextPage}
      onClick={() => messagesQuery.fetchNextPage()}
    >
      {t('support.thread.loadOlder')}
    </Button>
  );

  return (
    <Card title={t('support.thread.title')} actions={waitActions}>
      <QueryState query={messagesQuery}>
        {(messages) => <MessageLog messages={messages} header={loadOlderButton} />}
      </QueryState>
      <ReplyForm memberId={memberId} />
    </Card>
  );
}
