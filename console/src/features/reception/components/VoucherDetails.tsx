import type { Visit } from '@buriti/contracts/staff/reception';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { DetailList } from '../../../components/ui/DetailList';
import { useFormat } from '../../../hooks/useFormat';

export function VoucherDetails({ visit, today }: { visit: Visit; today: string }) {
  const { t } = useTranslation();
  const { formatVisitDateTime } = useFormat();

  function renderValidity() {
    if (visit.completedAt) {
      return (
        <Notice tone="danger">
          {t('reception.voucher.used', { time: formatVisitDateTime(visit.completedAt) })}
        </Notice>
      );
    }
    if (visit.status !== 'confirmed')
      return <Notice tone="danger">{t('reception.voucher.cancelled')}</Notice>;
    if (visit.startsAt && !visit.startsAt.startsWith(today))
      return <Notice tone="warning">{t('reception.voucher.otherDay')}</Notice>;
    return <Notice tone="success">{t('reception.voucher.valid')}</Notice>;
  }

  return (
    <>
      {renderValidity()}
      <DetailList
        items={[
          { label: t('reception.patient'), value: visit.patientName ?? t('reception.nameRemoved') },
          { label: t('reception.service'), value: visit.serviceName },
          {
            label: t('reception.time'),
            value: visit.startsAt ? formatVisitDateTime(visit.startsAt) : t('reception.walkIn'),
          },
        ]}
      />
    </>
  );
}
