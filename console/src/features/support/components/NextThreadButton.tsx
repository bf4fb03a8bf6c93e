import { staffSupportApi } from '@buriti/contracts/staff/support';
import { ArrowRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { toast } from 'sonner';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/ui/Button';

/** Reads the inbox at the click, so that it skips threads that other agents have answered meanwhile. */
export function NextThreadButton({ currentMemberId }: { currentMemberId: string }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const inboxRequest = useApiMutation(staffSupportApi.listThreads, {
    onSuccess: ({ data: threads }) => {
      const nextThread = threads.find(({ memberId }) => memberId !== currentMemberId);
      if (nextThread) void navigate(`/support/${nextThread.memberId}`);
      else toast.info(t('support.thread.noNext'));
    },
  });

  return (
    <Button
      variant="secondary"
      icon={ArrowRight}
      isBusy={inboxRequest.isPending}
      onClick={() => inboxRequest.mutate({ query: {} })}
    >
      {t('support.thread.next')}
    </Button>
  );
}
