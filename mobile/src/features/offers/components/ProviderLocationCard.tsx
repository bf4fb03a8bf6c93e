import type { OfferSummary, Provider } from '@buriti/contracts/api/offers';
import { radius } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionCard } from '../../../components/composite/SectionCard';
import { Text } from '../../../components/ui/Text';
import { useDevice } from '../../../providers/environment';
import { IconLine } from './IconLine';

interface ProviderLocationCardProps {
  provider: OfferSummary['provider'] & Partial<Pick<Provider, 'registration'>>;
}

export function ProviderLocationCard({ provider }: ProviderLocationCardProps) {
  const { t } = useTranslation();
  const { MarkerMap } = useDevice().map;
  return (
    <SectionCard icon="location" title={t('offers.detail.location')}>
      <View>
        <Text variant="bodyStrong">{provider.name}</Text>
        <Text selectable color="textSecondary">
          {`${provider.address} · ${provider.neighbourhood}, ${provider.city}`}
        </Text>
      </View>
      {MarkerMap && (
        <View aria-hidden style={styles.map}>
          <MarkerMap lat={provider.lat} lng={provider.lng} />
        </View>
      )}
      {provider.registration ? <IconLine icon="ribbon-outline" text={provider.registration} /> : null}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  // The map takes no touches, so a drag that starts on it still scrolls the screen.
  map: { height: 150, borderRadius: radius.input, overflow: 'hidden', pointerEvents: 'none' },
});
