import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Notice } from './Notice';

/** Explains why an action is disabled. Renders nothing while online. */
export function OfflineNote({ message }: { message?: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return <Notice tone="neutral" icon="cloud-offline-outline" message={message ?? t('common.offline.note')} />;
}
