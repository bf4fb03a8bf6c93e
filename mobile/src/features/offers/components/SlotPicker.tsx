import type { Slot } from '@buriti/contracts/api/offers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';
import type { SlotsQuery } from '../hooks/useSlots';
import { groupSlotsByDay, hasFreeSeat } from '../slotDays';
import { DayStrip } from './DayStrip';
import { IconLine } from './IconLine';
import { InlineQueryState } from './InlineQueryState';

const SKELETON_HEIGHTS = [68, 44];

interface SlotPickerProps {
  query: { data: Slot[] | undefined } & Pick<
    SlotsQuery,
    | 'error'
    | 'isFetching'
    | 'refetch'
    | 'hasNextPage'
    | 'loadMore'
    | 'isFetchingNextPage'
    | 'isFetchNextPageError'
  >;
  selectedSlotId: string | null | undefined;
  onSelect: (slot: Slot) => void;
  /** The slot that a booking already has. It cannot be selected. */
  currentSlotId?: string | null;
}

export function SlotPicker({ query, selectedSlotId, onSelect, currentSlotId }: SlotPickerProps) {
  const { t } = useTranslation();
  const { formatVisitTime, formatVisitZone } = useFormat();
  const [selectedDate, setSelectedDate] = useState<string>();

  if (!query.data) {
    return (
      <InlineQueryState
        query={query}
        offlineMessage={t('offers.slots.offline')}
        skeletonHeights={SKELETON_HEIGHTS}
      />
    );
  }

  const isSelectable = (slot: Slot) => hasFreeSeat(slot) && slot.id !== currentSlotId;
  const days = groupSlotsByDay(query.data);
  const visibleDay =
    days.find((day) => day.date === selectedDate) ??
    days.find((day) => day.slots.some((slot) => slot.id === selectedSlotId)) ??
    days.find((day) => day.slots.some(isSelectable)) ??
    days[0];
  if (!visibleDay) return <Text color="textSecondary">{t('offers.slots.empty')}</Text>;
  const zone = visibleDay.slots[0] && formatVisitZone(visibleDay.slots[0].startsAt);

  function formatSpokenSlot(slot: Slot): string {
    const label = formatVisitTime(slot.startsAt);
    if (slot.id === currentSlotId) return t('offers.slots.current', { label });
    return hasFreeSeat(slot) ? label : t('offers.slots.full', { label });
  }

  return (
    <>
      <DayStrip days={days} selectedDate={visibleDay.date} onSelect={setSelectedDate}>
        {query.hasNextPage && (
          <Button
            variant="text"
            label={t('offers.slots.moreDates')}
            busy={query.isFetchingNextPage}
            onPress={query.loadMore}
          />
        )}
      </DayStrip>
      <ChipGroup label={t('offers.slots.time')}>
        {visibleDay.slots.map((slot) => (
          <Chip
            key={slot.id}
            label={formatVisitTime(slot.startsAt)}
            accessibilityLabel={formatSpokenSlot(slot)}
            selected={slot.id === selectedSlotId && isSelectable(slot)}
            disabled={!isSelectable(slot)}
            struck={!isSelectable(slot)}
            onPress={() => onSelect(slot)}
          />
        ))}
      </ChipGroup>
      {zone ? <IconLine icon="globe-outline" text={t('offers.slots.zone', { zone })} /> : null}
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
    </>
  );
}
