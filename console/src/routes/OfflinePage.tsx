import { WifiOff } from 'lucide-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MessagePage } from '../components/layout/MessagePage';
import { useIsOnline } from '../hooks/useIsOnline';

/** Reloads when the connection returns, because browsers cache a failed dynamic import. */
export function OfflinePage() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) window.location.reload();
  }, [isOnline]);

  return (
    <MessagePage icon={WifiOff} title={t('common.offline.title')} message={t('common.offline.message')} />
  );
}
