import { getInstalmentCents } from '@buriti/contracts/rules/instalments';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';

export function useFormatInstalments() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (totalCents: number, instalments: number) =>
    t('bookings.instalments', {
      instalments,
      amount: formatMoney(getInstalmentCents(totalCents, instalments)),
    });
}
