import { describeCause } from '@buriti/contracts/staff/importCauses';
import { MAX_IMPORT_MEGABYTES } from '@buriti/contracts/staff/importColumns';
import { useTranslation } from 'react-i18next';
import { ApiError, type ApiErrorCode } from '../../../api/ApiError';
import { Notice } from '../../../components/feedback/Notice';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormat } from '../../../hooks/useFormat';

export function ImportError({ error }: { error: Error }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const getErrorMessage = useErrorMessage();
  // Reading the local file is the only step that fails with anything else.
  if (!(error instanceof ApiError)) return <Notice tone="danger">{t('imports.errors.localFile')}</Notice>;

  const messages: Partial<Record<ApiErrorCode, string>> = {
    import_unreadable: error.serverMessage,
    file_too_large: describeCause('file_too_large', String(MAX_IMPORT_MEGABYTES), language),
    confirmation_required: t('imports.errors.missingCountChanged'),
    invalid_state: t('imports.errors.concurrentEdit'),
  };
  return <Notice tone="danger">{messages[error.code] ?? getErrorMessage(error)}</Notice>;
}
