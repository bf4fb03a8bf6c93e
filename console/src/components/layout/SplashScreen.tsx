import { useTranslation } from 'react-i18next';
import { BrandMark } from './BrandMark';

export function SplashScreen() {
  const { t } = useTranslation();
  return (
    <div role="status" aria-label={t('common.loading')} className="grid min-h-dvh place-items-center">
      <BrandMark className="size-16 text-primary motion-safe:animate-pulse" />
    </div>
  );
}
