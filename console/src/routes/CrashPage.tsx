import { RotateCw, TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { MessagePage } from '../components/layout/MessagePage';
import { Button } from '../components/ui/Button';

/** Also shown when a deployment has removed a page's chunk, which a reload fixes. */
export function CrashPage() {
  const { t } = useTranslation();
  return (
    <MessagePage icon={TriangleAlert} title={t('shell.crash.title')} message={t('shell.crash.message')}>
      <Button icon={RotateCw} onClick={() => window.location.reload()}>
        {t('shell.crash.reload')}
      </Button>
    </MessagePage>
  );
}
