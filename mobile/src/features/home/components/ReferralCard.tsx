import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function ReferralCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('SendReferral')} style={styles.card}>
      <IconTile gradient icon="camera" size={52} />
      <View style={styles.texts}>
        <Text variant="subtitle">{t('home.sendReferral.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('home.sendReferral.description')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
