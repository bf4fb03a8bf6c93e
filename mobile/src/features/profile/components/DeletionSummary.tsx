import type { DeletionPreview } from '@buriti/contracts/api/account';
import { CANCEL_WINDOW_HOURS } from '@buriti/contracts/rules/cancelWindow';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow } from '../../../components/composite/DetailRow';
import { SectionCard } from '../../../components/composite/SectionCard';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';
import { DataExportRow } from './DataExportRow';

export function DeletionSummary({ preview }: { preview: DeletionPreview }) {
  const { t } = useTranslation();
  const { formatMoney, formatVisit } = useFormat();
  const removedRecords = [
    { label: t('profile.deletion.dependants'), count: preview.dependantCount },
    { label: t('profile.deletion.referrals'), count: preview.referralCount },
    { label: t('profile.deletion.messages'), count: preview.messageCount },
  ].filter(({ count }) => count > 0);

  return (
    <>
      {preview.keptVouchers.length > 0 && (
        <SectionCard icon="qr-code" title={t('profile.deletion.vouchersTitle')}>
          <Text color="textSecondary">{t('profile.deletion.vouchers', { hours: CANCEL_WINDOW_HOURS })}</Text>
          {preview.keptVouchers.map(({ voucherCode, startsAt }) => (
            <View key={voucherCode}>
              <Text selectable variant="price" color="price">
                {voucherCode}
              </Text>
              <Text variant="caption">{formatVisit(startsAt)}</Text>
            </View>
          ))}
        </SectionCard>
      )}
      {preview.refundedBookingCount > 0 && (
        <SectionCard
          icon="card"
          title={t('profile.deletion.refundTitle', { amount: formatMoney(preview.refundCents) })}
        >
          <Text color="textSecondary">
            {t('profile.deletion.refund', { count: preview.refundedBookingCount })}
          </Text>
        </SectionCard>
      )}
      <SectionCard icon="trash" title={t('profile.deletion.removedTitle')}>
        <Text color="textSecondary">{t('profile.deletion.removed')}</Text>
        {removedRecords.map(({ label, count }) => (
          <DetailRow key={label} label={label} value={String(count)} />
        ))}
      </SectionCard>
      <SectionCard icon="archive" title={t('profile.deletion.keptTitle')}>
        <Text color="textSecondary">{t('profile.deletion.kept')}</Text>
      </SectionCard>
      <Card>
        <DataExportRow />
      </Card>
    </>
  );
}
