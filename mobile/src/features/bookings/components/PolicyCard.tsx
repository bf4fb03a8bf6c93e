import type { Policy } from '@buriti/contracts/api/bookings';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/composite/DetailRow';
import { SectionCard } from '../../../components/composite/SectionCard';
import { StatusChip } from '../../../components/ui/StatusChip';
import { useFormat } from '../../../hooks/useFormat';

export function PolicyCard({ policy, premiumCents }: { policy: Policy; premiumCents: number }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  return (
    <SectionCard icon="shield-checkmark" title={t('bookings.policy.title')}>
      <StatusChip
        label={t(`bookings.policy.${policy.status}`)}
        tone={policy.status === 'active' ? 'success' : 'neutral'}
      />
      <DetailRow label={t('bookings.policy.coverage')} value={formatMoney(policy.coverageCents)} />
      <DetailRow label={t('bookings.policy.premium')} value={formatMoney(premiumCents)} />
      <DetailRow label={t('bookings.policy.issuedAt')} value={formatDate(policy.issuedAt)} />
      <DetailRow label={t('bookings.policy.reference')} value={policy.id.slice(0, 8).toUpperCase()} />
    </SectionCard>
  );
}
