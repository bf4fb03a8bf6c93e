import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/composite/SectionCard';
import { Text } from '../../../components/ui/Text';
import { IconLine } from './IconLine';

export function TelemedicineCard({ registration }: { registration: string | null | undefined }) {
  const { t } = useTranslation();
  return (
    <SectionCard icon="videocam" title={t('offers.detail.telemedicineTitle')}>
      <Text color="textSecondary">{t('offers.detail.telemedicineMessage')}</Text>
      {registration ? <IconLine icon="ribbon-outline" text={registration} /> : null}
    </SectionCard>
  );
}
