import { spacing } from '@buriti/contracts/tokens';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import type { SlotDay } from '../slotDays';
import { DayTile } from './DayTile';

interface DayStripProps {
  days: SlotDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
  /** Rendered after the last day. */
  children?: ReactNode;
}

export function DayStrip({ days, selectedDate, onSelect, children }: DayStripProps) {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);

  // A day selected on the previous screen may start outside the viewport.
  function revealIfSelected(date: string, { x, width }: LayoutRectangle) {
    if (date === selectedDate)
      scrollView.current?.scrollTo({ x: Math.max(0, x - 2 * width), animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label={t('offers.slots.day')} style={styles.days}>
        {days.map((day) => (
          <View key={day.date} onLayout={(event) => revealIfSelected(day.date, event.nativeEvent.layout)}>
            <DayTile day={day} selected={day.date === selectedDate} onPress={() => onSelect(day.date)} />
          </View>
        ))}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of the surrounding card, so that the days scroll to its edges.
  strip: { marginHorizontal: -spacing.lg },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  days: { flexDirection: 'row', gap: spacing.sm },
});
