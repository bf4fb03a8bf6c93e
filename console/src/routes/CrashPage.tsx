import { RotateCw, TriangleAlert } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessagePage } from '../components/layout/MessagePage';
import { Button } from '../components/ui/Button';
import { useIsOnline } from '../hooks/useIsOnline';
import { OfflinePage } from './OfflinePage';

/** Also shown when a page's chunk fails to load: offline, or after a deployment has removed it. */
export function CrashPage() {
  const { t } = useTranslation();
  const [wasOnline] = useState(useIsOnline());
  if (!wasOnline) return <OfflinePage />;

  return (
    <MessagePage icon={TriangleAlert} title={t('shell.crash.title')} message={t('shell.crash.message')}>
      <Button icon={RotateCw} onClick={() => window.location.reload()}>
        {t('shell.crash.reload')}
      </Button>
    </MessagePage>
  );
}
