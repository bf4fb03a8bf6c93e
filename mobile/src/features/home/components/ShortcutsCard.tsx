import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function ShortcutsCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <ListRow
        icon="document-text-outline"
        title={t('home.referrals.title')}
        description={t('home.referrals.description')}
        onPress={() => navigation.navigate('Referrals')}
      />
      <Divider />
      <ListRow
        icon="wallet-outline"
        title={t('home.financing.title')}
        description={t('home.financing.description')}
        onPress={() => navigation.navigate('Financing')}
      />
    </Card>
  );
}
