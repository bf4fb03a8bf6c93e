import type { OfferSummary } from '@buriti/contracts/api/offers';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { useFormat } from '../../../hooks/useFormat';
import { useOfferLabels } from '../../offers/hooks/useOfferLabels';

interface OfferRowProps {
  offer: OfferSummary;
  isAttached: boolean;
  /** Omitted for a read-only row. */
  onToggle?: (offer: OfferSummary) => void;
}

export function OfferRow({ offer, isAttached, onToggle }: OfferRowProps) {
  const { formatMoney } = useFormat();
  const { formatAvailability } = useOfferLabels();
  const { name, neighbourhood } = offer.provider;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isAttached}
      title={offer.name}
      description={`${name} · ${neighbourhood}\n${formatMoney(offer.memberPriceCents)} · ${formatAvailability(offer)}`}
      right={
        onToggle && (
          <Icon
            name={isAttached ? 'checkbox' : 'square-outline'}
            size={24}
            color={isAttached ? 'primary' : 'inputBorder'}
          />
        )
      }
      onPress={onToggle && (() => onToggle(offer))}
    />
  );
}
