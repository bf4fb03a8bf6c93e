import { messageInput, type MessageInput } from '@buriti/contracts/api/support';
import { staffSupportApi } from '@buriti/contracts/staff/support';
import { useQueryClient } from '@tanstack/react-query';
import { SendHorizontal } from 'lucide-react';
import { useEffect, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Form } from '../../../components/form/Form';
import { TextAreaField } from '../../../components/form/TextAreaField';
import { Button } from '../../../components/ui/Button';
import { useStaffUser } from '../../../hooks/useStaffUser';
import { useZodForm } from '../../../hooks/useZodForm';
import { THREAD_ENDPOINTS } from '../api/threadEndpoints';

function buildDraftKey(staffId: string, memberId: string) {
  return ['replyDraft', staffId, memberId];
}

function submitOnEnter(event: KeyboardEvent<HTMLTextAreaElement>): void {
  if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
  event.preventDefault();
  event.currentTarget.form?.requestSubmit();
}

export function ReplyForm({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { id: staffId } = useStaffUser();
  const form = useZodForm(messageInput, {
    body: queryClient.getQueryData<string>(buildDraftKey(staffId, memberId)) ?? '',
  });
  const { isSubmitting } = form.formState;
  const mutation = useApiMutation(staffSupportApi.sendReply, { invalidates: THREAD_ENDPOINTS });

  // An unsent reply stays in memory while the agent looks at another page.
  useEffect(() => {
    return () => void queryClient.setQueryData(buildDraftKey(staffId, memberId), form.getValues('body'));
  }, [queryClient, form, staffId, memberId]);

  async function sendReply(body: MessageInput): Promise<void> {
    await mutation.mutateAsync({ params: { memberId }, body });
    form.reset({ body: '' });
  }

  return (
    <Form form={form} onSubmit={sendReply} className="mt-3 flex flex-col gap-3">
      <div className="grid grid-cols-1 items-center gap-3 sm:grid-cols-[1fr_auto]">
        <TextAreaField
          autoFocus
          control={form.control}
          name="body"
          label={t('support.thread.reply')}
          hint={t('support.thread.replyHint')}
          readOnly={isSubmitting}
          onKeyDown={submitOnEnter}
        />
        <Button type="submit" icon={SendHorizontal} isBusy={isSubmitting}>
          {t('support.thread.send')}
        </Button>
      </div>
    </Form>
  );
}
