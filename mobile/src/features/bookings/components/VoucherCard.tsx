import type { Booking } from '@buriti/contracts/api/bookings';
import { radius, spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { brand } from '../../../theme/brand';
import { BookingStatusChip } from './BookingStatusChip';
import { VisitRow } from './VisitRow';

const QR_CODE_SIZE = 147;

export function VoucherCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const usableCode = booking.status === 'confirmed' ? booking.voucherCode : null;
  return (
    <Card>
      <View style={styles.voucher}>
        <BookingStatusChip booking={booking} />
        {usableCode !== null && (
          <>
            <View accessible role="img" aria-label={t('bookings.voucher.qrCode')} style={styles.quietZone}>
              <QRCode
                value={usableCode}
                size={QR_CODE_SIZE}
                color={brand.qrForeground}
                backgroundColor={brand.qrBackground}
              />
            </View>
            {/* The spaces make a screen reader spell the code. */}
            <Text
              selectable
              role="heading"
              aria-label={t('bookings.voucher.code', { code: [...usableCode].join(' ') })}
              variant="display"
              color="price"
              align="center"
              style={styles.code}
            >
              {usableCode}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {t(
                booking.category === 'telemedicine' ? 'bookings.voucher.remoteHint' : 'bookings.voucher.hint',
              )}
            </Text>
          </>
        )}
      </View>
      <Divider />
      <VisitRow booking={booking} />
    </Card>
  );
}

const styles = StyleSheet.create({
  voucher: { alignItems: 'center', gap: spacing.xs },
  // Scanners need a light margin around the code, also in the dark theme.
  quietZone: {
    marginTop: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.input,
    backgroundColor: brand.qrBackground,
  },
  code: { letterSpacing: 3 },
});
