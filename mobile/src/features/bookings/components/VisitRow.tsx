import type { Booking } from '@buriti/contracts/api/bookings';
import { spacing } from '@buriti/contracts/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateBadge } from '../../../components/composite/DateBadge';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { useBookingLabels } from '../hooks/useBookingLabels';

export function VisitRow({ booking, children }: { booking: Booking; children?: ReactNode }) {
  const { t } = useTranslation();
  const labels = useBookingLabels(booking);
  return (
    <View style={styles.row}>
      {booking.startsAt ? <DateBadge date={booking.startsAt} /> : <IconTile icon="walk" size={56} />}
      <View style={styles.texts}>
        <Text variant="subtitle">{booking.serviceName}</Text>
        <Text variant="caption" color="textSecondary">{`${labels.time} · ${booking.provider.name}`}</Text>
        <Text variant="caption" color="textSecondary">
          {t('bookings.patient', { name: labels.patient })}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
