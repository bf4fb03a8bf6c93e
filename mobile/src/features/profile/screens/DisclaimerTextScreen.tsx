import { useTranslation } from 'react-i18next';
import { DisclaimerCards } from '../../../components/composite/DisclaimerCards';
import { Screen } from '../../../components/layout/Screen';

export function DisclaimerTextScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.menu.disclaimer')}>
      <DisclaimerCards />
    </Screen>
  );
}
