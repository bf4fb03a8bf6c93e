import type { Booking } from '@buriti/contracts/api/bookings';
import { spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../theme/useColors';
import { useBookingLabels } from '../../bookings/hooks/useBookingLabels';
import { usePaymentOptions } from '../../offers/hooks/usePaymentOptions';

const TIMER_SIZE = 64;
const WARNING_SECONDS = 120;

export function HoldCard({ booking, secondsLeft }: { booking: Booking; secondsLeft: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const labels = useBookingLabels(booking);
  const holdSeconds = usePaymentOptions().data?.holdSeconds ?? secondsLeft;
  // The estimate of the server's clock lags by the network's latency, which could show 15:01.
  const shownSeconds = Math.min(secondsLeft, holdSeconds);
  const timeLeft = `${Math.floor(shownSeconds / 60)}:${String(shownSeconds % 60).padStart(2, '0')}`;

  return (
    <Card>
      <View style={styles.row}>
        <View accessible role="timer" aria-label={t('checkout.hold.timeLeft', { time: timeLeft })}>
          {/* The library's own clock stops while the phone is locked, so it only draws `shownSeconds`. */}
          <CountdownCircleTimer
            key={shownSeconds}
            duration={holdSeconds}
            initialRemainingTime={shownSeconds}
            size={TIMER_SIZE * fontScale}
            strokeWidth={5}
            colors={(secondsLeft > WARNING_SECONDS ? colors.primary : colors.dangerText) as ColorFormat}
            trailColor={colors.infoTint as ColorFormat}
          >
            {() => <Text variant="bodyStrong">{timeLeft}</Text>}
          </CountdownCircleTimer>
        </View>
        <View style={styles.texts}>
          <Text variant="subtitle">
            {t(booking.slotId ? 'checkout.hold.slotHeld' : 'checkout.hold.priceHeld')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('checkout.hold.details', labels)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1, flexBasis: 160 },
});
