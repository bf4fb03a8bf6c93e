import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useMember } from '../../../hooks/useMember';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function PersonalEmailInvitation() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { personalEmail } = useMember();
  if (personalEmail) return null;

  return (
    <Card>
      <ListRow
        icon="mail"
        title={t('profile.personalEmail.add')}
        description={t('profile.personalEmail.invitation')}
        onPress={() => navigation.navigate('PersonalEmail')}
      />
    </Card>
  );
}
