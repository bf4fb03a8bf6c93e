import { useTranslation } from 'react-i18next';
import { EmergencyBanner } from '../../../components/composite/EmergencyBanner';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { useMemberQuery } from '../../../hooks/useMember';
import { SignOutButton } from '../components/SignOutButton';

/** Shown when there is a session but no cached member. */
export function AccountLoadingScreen() {
  const { t } = useTranslation();
  const memberQuery = useMemberQuery();
  return (
    <Screen title={t('common.appName')} headerAction={<SignOutButton />}>
      <EmergencyBanner />
      <QueryState query={memberQuery}>{() => null}</QueryState>
    </Screen>
  );
}
