import type { FinancingPartner } from '@buriti/contracts/api/financing';
import { spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionCard } from '../../../components/composite/SectionCard';
import { Button } from '../../../components/ui/Button';
import { StatusChip } from '../../../components/ui/StatusChip';
import { Text } from '../../../components/ui/Text';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useDevice } from '../../../providers/environment';
import { showToast } from '../../../store/toastStore';

export function PartnerCard({ partner }: { partner: FinancingPartner }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const isOffline = useIsOffline();

  async function openPartnerPage() {
    try {
      await links.openPage(partner.url);
    } catch {
      // openPage rejects if the URL is not https or the phone has no browser.
      showToast(t('financing.openFailed'));
    }
  }

  return (
    <SectionCard icon="wallet" title={partner.name}>
      <Text color="textSecondary">{partner.summary}</Text>
      <View style={styles.categories}>
        {partner.categories.map((category) => (
          <StatusChip key={category} tone="neutral" label={t(`common.categories.${category}`)} />
        ))}
      </View>
      <Button
        compact
        variant="tonal"
        icon="open-outline"
        label={t('financing.openPartner')}
        accessibilityLabel={t('financing.openNamedPartner', { name: partner.name })}
        disabled={isOffline}
        onPress={openPartnerPage}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
