import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { EmergencyBanner } from '../../../components/composite/EmergencyBanner';
import { Screen } from '../../../components/layout/Screen';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useMember } from '../../../hooks/useMember';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { UpcomingBookings } from '../../bookings/components/UpcomingBookings';
import { InactiveMemberNotice } from '../../profile/components/InactiveMemberNotice';
import { PersonalEmailInvitation } from '../../profile/components/PersonalEmailInvitation';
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
      eyebrow={t('common.appName')}
      title={t('home.greeting', { name: getFirstName(member.name) })}
      headerAction={<ProfileButton memberName={member.name} />}
      headerContent={<SearchButton />}
      onRefresh={refreshQueries}
    >
      <EmergencyBanner />
      <InactiveMemberNotice />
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
      <UpcomingBookings />
      <PersonalEmailInvitation />
      <ShortcutsCard />
    </Screen>
  );
}
