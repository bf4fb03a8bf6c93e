import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/ApiError';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Notice } from '../../../components/feedback/Notice';
import { Button } from '../../../components/ui/Button';
import { CallSupportButton } from './CallSupportButton';

interface SubmitFooterProps {
  label: string;
  mutation: { isPending: boolean; error: unknown };
  onSubmit: () => unknown;
}

/** The main button of a step, under the reason why its last attempt failed. */
export function SubmitFooter({ label, mutation: { isPending, error }, onSubmit }: SubmitFooterProps) {
  const { t } = useTranslation();
  const isUnreachable = hasErrorCode(error, 'network', 'timeout');
  return (
    <>
      {hasErrorCode(error, 'not_eligible') ? (
        <Notice
          tone="danger"
          title={t('errors.codes.not_eligible')}
          message={t('activation.notEligibleHelp')}
        >
          <CallSupportButton />
        </Notice>
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button label={isUnreachable ? t('common.actions.retry') : label} busy={isPending} onPress={onSubmit} />
    </>
  );
}
