import type { Booking } from '@buriti/contracts/api/bookings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/feedback/ConfirmDialog';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Button } from '../../../components/ui/Button';
import { useFormat } from '../../../hooks/useFormat';
import { isUnpaid } from '../bookingState';
import { useCancelBooking, useDropBooking } from '../hooks/useBookingMutation';

/** Cancels a paid booking, or drops an unpaid one, after confirmation. */
export function CancelButton({ booking, disabled }: { booking: Booking; disabled: boolean }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const mutations = { cancel: useCancelBooking(booking.id), drop: useDropBooking(booking.id) };
  const [isDialogVisible, setDialogVisible] = useState(false);
  const kind = isUnpaid(booking) ? 'drop' : 'cancel';
  const cancelMutation = mutations[kind];
  const amount = formatMoney(booking.payment?.amountCents ?? booking.totalCents);
  const sentences = [
    t(`bookings.${kind}.message`, { amount }),
    booking.policy && t('bookings.cancel.policyNote'),
  ];

  function closeDialog(): void {
    setDialogVisible(false);
    cancelMutation.reset();
  }

  return (
    <>
      <Button
        variant="danger"
        label={t(`bookings.${kind}.action`)}
        disabled={disabled}
        onPress={() => setDialogVisible(true)}
      />
      <ConfirmDialog
        danger
        visible={isDialogVisible}
        title={t(`bookings.${kind}.title`)}
        message={sentences.filter(Boolean).join(' ')}
        confirmLabel={t(`bookings.${kind}.confirm`)}
        cancelLabel={t('bookings.cancel.keep')}
        busy={cancelMutation.isPending}
        onConfirm={() => cancelMutation.mutate(undefined, { onSuccess: closeDialog })}
        onDismiss={closeDialog}
      >
        <ErrorNotice error={cancelMutation.error} />
      </ConfirmDialog>
    </>
  );
}
