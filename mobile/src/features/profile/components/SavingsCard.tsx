import { spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useSavings } from '../hooks/useSavings';

export function SavingsCard() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { data: savings, error, isFetching, isPaused, refetch } = useSavings();

  if (!savings && isPaused) return null;
  if (!savings && isFetching) return <Skeleton cardCount={1} />;
  if (!savings) {
    return (
      <Card>
        <Text variant="subtitle">{t('profile.savings.title')}</Text>
        <ErrorNotice error={error} />
        <Button compact variant="tonal" label={t('common.actions.retry')} onPress={() => refetch()} />
      </Card>
    );
  }

  const detail = t('profile.savings.detail', {
    count: savings.bookingCount,
    memberPrice: formatMoney(savings.memberPriceCents),
    privatePrice: formatMoney(savings.privatePriceCents),
  });
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon="wallet" tone="success" size={52} />
        <View accessible style={styles.texts}>
          <Text variant="label" color="textSecondary">
            {t('profile.savings.title')}
          </Text>
          <Text variant="hero" color="successText">
            {formatMoney(savings.savedCents)}
          </Text>
        </View>
      </View>
      <Text variant="caption" color="textSecondary">
        {savings.bookingCount > 0 ? detail : t('profile.savings.empty')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexShrink: 1 },
});
