import { useTranslation } from 'react-i18next';
import { DayVisits } from '../components/DayVisits';
import { ProviderPage } from '../components/ProviderPage';
import { VoucherCard } from '../components/VoucherCard';

export function ReceptionPage() {
  const { t } = useTranslation();
  return (
    <ProviderPage title={t('reception.title')}>
      {(provider) => (
        <>
          <VoucherCard provider={provider} />
          <DayVisits provider={provider} />
        </>
      )}
    </ProviderPage>
  );
}
