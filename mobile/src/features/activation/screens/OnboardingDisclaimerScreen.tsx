import { useTranslation } from 'react-i18next';
import { DisclaimerCards } from '../../../components/composite/DisclaimerCards';
import { Screen } from '../../../components/layout/Screen';
import { SubmitFooter } from '../components/SubmitFooter';
import { useAcknowledgeDisclaimer } from '../hooks/useOnboarding';

export function OnboardingDisclaimerScreen() {
  const { t } = useTranslation();
  const acknowledgeDisclaimer = useAcknowledgeDisclaimer();
  return (
    <Screen
      title={t('activation.disclaimer.title')}
      subtitle={t('activation.disclaimer.subtitle')}
      footer={
        <SubmitFooter
          label={t('activation.disclaimer.submit')}
          mutation={acknowledgeDisclaimer}
          onSubmit={() => acknowledgeDisclaimer.mutate()}
        />
      }
    >
      <DisclaimerCards />
    </Screen>
  );
}
