import type { OfferVisibility } from '@buriti/contracts/staff/catalogue';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/ui/StatusBadge';

export function VisibilityBadge({ visibility }: { visibility: OfferVisibility }) {
  const { t } = useTranslation();
  const text = t(`catalogue.offers.visibility.${visibility}`);
  if (visibility === 'visible') return <StatusBadge tone="success">{text}</StatusBadge>;
  if (visibility === 'inactive') return <StatusBadge tone="neutral">{text}</StatusBadge>;
  return (
    <>
      <StatusBadge tone="warning">{t('catalogue.offers.hidden')}</StatusBadge>
      <p className="mt-0.5 text-xs text-muted">{text}</p>
    </>
  );
}
