import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';
import { EmergencyBanner } from './EmergencyBanner';
import { SectionCard } from './SectionCard';

export function DisclaimerCards() {
  const { t } = useTranslation();
  return (
    <>
      <SectionCard icon="information-circle" title={t('common.disclaimer.notPlanTitle')}>
        <Text color="textSecondary">{t('common.disclaimer.notPlanMessage')}</Text>
      </SectionCard>
      <SectionCard icon="medkit" title={t('common.disclaimer.emergencyTitle')}>
        <Text color="textSecondary">{t('common.disclaimer.emergencyMessage')}</Text>
        <EmergencyBanner />
      </SectionCard>
    </>
  );
}
