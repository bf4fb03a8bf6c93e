import type { OfferSummary } from '@buriti/contracts/api/offers';
import { getInstalmentCents, getMaxInstalments } from '@buriti/contracts/rules/instalments';
import { spacing } from '@buriti/contracts/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { PricePair } from '../../../components/composite/PricePair';
import { BottomSheet } from '../../../components/layout/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useIsNarrowLayout } from '../../../theme/fontScale';
import { usePaymentOptions } from '../hooks/usePaymentOptions';
import { InstalmentTable } from './InstalmentTable';

export function PriceCard({ offer }: { offer: OfferSummary }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const [isTableVisible, setTableVisible] = useState(false);
  const totalCents = offer.memberPriceCents;
  const maxInstalments = getMaxInstalments(totalCents, usePaymentOptions().data?.limits);
  const amount = formatMoney(getInstalmentCents(totalCents, maxInstalments));

  return (
    <Card>
      <PricePair large privatePriceCents={offer.privatePriceCents} memberPriceCents={totalCents} />
      <Divider />
      <View style={!isNarrowLayout && styles.instalments}>
        <Text variant="caption" color="textSecondary" style={styles.summary}>
          {t('offers.instalments.summary', { count: maxInstalments, amount })}
        </Text>
        <Button
          variant="text"
          label={t('offers.instalments.show')}
          onPress={() => setTableVisible(true)}
          style={isNarrowLayout ? styles.stackedLink : styles.link}
        />
      </View>
      {offer.financeable && (
        <>
          <Divider />
          <ListRow
            icon="wallet-outline"
            title={t('offers.detail.financing')}
            onPress={() => navigation.navigate('Financing', { category: offer.category })}
          />
        </>
      )}
      <BottomSheet
        visible={isTableVisible}
        title={t('offers.instalments.title')}
        onDismiss={() => setTableVisible(false)}
      >
        <InstalmentTable totalCents={totalCents} maxInstalments={maxInstalments} />
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  instalments: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flexGrow: 1, flexShrink: 1 },
  // Aligns the label with the card's content while the touch target keeps its full size.
  link: { maxWidth: '55%', margin: -spacing.md, marginLeft: -spacing.sm },
  stackedLink: { alignSelf: 'flex-start', marginLeft: -spacing.md },
});
