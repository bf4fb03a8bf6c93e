import { accountApi } from '@buriti/contracts/api/account';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useApi } from '../../../api/useApi';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { ListRow } from '../../../components/ui/ListRow';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useDevice } from '../../../providers/environment';

export function DataExportRow() {
  const { t } = useTranslation();
  const api = useApi();
  const { sharing } = useDevice();
  const isOffline = useIsOffline();
  const {
    mutate: exportData,
    isPending,
    error,
  } = useMutation({
    mutationFn: () =>
      sharing.shareDownload({
        target: api.getRequestTarget(accountApi.exportData),
        fileName: t('profile.export.fileName'),
        mimeType: 'application/json',
      }),
  });
  const isDisabled = isOffline || isPending;

  function handlePress(): void {
    if (!isDisabled) exportData();
  }

  return (
    <>
      <ListRow
        icon="download"
        tone={isOffline ? 'neutral' : 'info'}
        title={t('profile.export.title')}
        description={isOffline ? t('profile.export.offline') : t('profile.export.description')}
        right={isPending ? <ActivityIndicator aria-hidden size={18} /> : undefined}
        aria-busy={isPending}
        aria-disabled={isDisabled}
        onPress={handlePress}
      />
      <ErrorNotice error={error} />
    </>
  );
}
