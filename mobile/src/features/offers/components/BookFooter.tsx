import type { Slot } from '@buriti/contracts/api/offers';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';

interface BookFooterProps {
  selectedSlot: Slot | undefined;
  /** Disables the button, and is shown above it. */
  restriction: string | null;
  onBook: () => void;
}

export function BookFooter({ selectedSlot, restriction, onBook }: BookFooterProps) {
  const { t } = useTranslation();
  const { formatVisit } = useFormat();
  return (
    <>
      {restriction !== null && <Notice tone="neutral" message={restriction} />}
      {restriction === null && selectedSlot && (
        <Text variant="label" color="textSecondary" align="center">
          {formatVisit(selectedSlot.startsAt)}
        </Text>
      )}
      <Button label={t('offers.detail.book')} disabled={restriction !== null} onPress={onBook} />
    </>
  );
}
