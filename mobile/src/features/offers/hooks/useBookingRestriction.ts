import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useMember } from '../../../hooks/useMember';
import { usePaymentOptions } from './usePaymentOptions';

/** The translated reason why the member cannot book now, or null if they can. */
export function useBookingRestriction(): string | null {
  const { t } = useTranslation();
  const member = useMember();
  const isOffline = useIsOffline();
  const paymentOptions = usePaymentOptions().data;

  if (!member.active) return t('offers.restrictions.inactive');
  if (isOffline) return t('offers.restrictions.offline');
  if (paymentOptions?.available === false) return t('offers.restrictions.paymentsUnavailable');
  return null;
}
