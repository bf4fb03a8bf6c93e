import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { EmergencyBanner } from '../../../components/composite/EmergencyBanner';
import { Notice } from '../../../components/feedback/Notice';
import { Screen } from '../../../components/layout/Screen';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useMember } from '../../../hooks/useMember';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { CategoryChips } from '../components/CategoryChips';
import { ProfileButton } from '../components/ProfileButton';
import { ReferralCard } from '../components/ReferralCard';
import { SearchButton } from '../components/SearchButton';
import { ShortcutsCard } from '../components/ShortcutsCard';
import { getFirstName } from '../memberName';

const REFRESHED_QUERY_KEYS = [queryKeys.member, queryKeys.bookings];

export function HomeScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();

  function refreshQueries() {
    return Promise.all(REFRESHED_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  }

  return (
    <Screen
      eyebrow="Buriti"
      title={t('home.greeting', { name: getFirstName(member.name) })}
      headerAction={<ProfileButton memberName={member.name} />}
      headerContent={<SearchButton />}
      onRefresh={refreshQueries}
    >
      <EmergencyBanner />
      {!member.active && (
        <Notice tone="warning" title={t('home.inactive.title')} message={t('home.inactive.message')} />
      )}
      {member.role === 'analyst' && member.active && (
        <Card>
          <ListRow
            icon="file-tray-full-outline"
            title={t('home.analystQueue.title')}
            description={t('home.analystQueue.description')}
            onPress={() => navigation.navigate('AnalystQueue')}
          />
        </Card>
      )}
      <CategoryChips />
      <ReferralCard />
      <ShortcutsCard />
    </Screen>
  );
}
