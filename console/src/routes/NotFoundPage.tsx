import { Compass } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { MessagePage } from '../components/layout/MessagePage';
import { LinkButton } from '../components/ui/LinkButton';

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <MessagePage icon={Compass} title={t('shell.notFound.title')} message={t('shell.notFound.message')}>
      <LinkButton to="/">{t('shell.goHome')}</LinkButton>
    </MessagePage>
  );
}
