import type { OfferSummary } from '@buriti/contracts/api/offers';
import type { Coordinates } from '@buriti/contracts/rules/distance';
import { spacing } from '@buriti/contracts/tokens';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { PricePair } from '../../../components/composite/PricePair';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { CATEGORY_ICONS } from '../../../theme/categoryIcons';
import { useOfferLabels } from '../hooks/useOfferLabels';
import { IconLine } from './IconLine';

interface OfferCardProps {
  offer: OfferSummary;
  /** The device's position. Without it, the card shows no distance. */
  position?: Coordinates | null;
  onPress: (offer: OfferSummary) => void;
}

export const OfferCard = memo(function OfferCard({ offer, position, onPress }: OfferCardProps) {
  const { formatLocation, formatAvailability, formatSpokenPrice } = useOfferLabels();
  const location = formatLocation(offer, position);
  const availability = formatAvailability(offer);
  const spokenParts = [offer.name, offer.provider.name, location, formatSpokenPrice(offer), availability];

  return (
    <Card accessibilityLabel={spokenParts.join('. ')} onPress={() => onPress(offer)}>
      <View style={styles.header}>
        <IconTile icon={CATEGORY_ICONS[offer.category]} size={44} />
        <View style={styles.titles}>
          <Text variant="subtitle">{offer.name}</Text>
          <Text variant="caption" color="textSecondary">
            {offer.provider.name}
          </Text>
          <IconLine
            icon={offer.category === 'telemedicine' ? 'globe-outline' : 'location-outline'}
            text={location}
          />
        </View>
      </View>
      <Divider />
      <View style={styles.footer}>
        <PricePair privatePriceCents={offer.privatePriceCents} memberPriceCents={offer.memberPriceCents} />
        <IconLine icon={offer.walkIn ? 'walk-outline' : 'time-outline'} text={availability} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
  footer: { gap: spacing.xs },
});
