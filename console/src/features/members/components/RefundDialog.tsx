import type { Booking } from '@buriti/contracts/api/bookings';
import { cancellationInput, staffMemberApi } from '@buriti/contracts/staff/members';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { FormDialog } from '../../../components/form/FormDialog';
import { TextAreaField } from '../../../components/form/TextAreaField';
import { useFormat } from '../../../hooks/useFormat';
import { useZodForm } from '../../../hooks/useZodForm';

interface RefundDialogProps {
  booking: Booking;
  /** `refund` is for a completed visit, which keeps its status. */
  kind: 'cancel' | 'refund';
  amountCents: number;
  onClose: () => void;
}

export function RefundDialog({ booking, kind, amountCents, onClose }: RefundDialogProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const form = useZodForm(cancellationInput, { reason: '' });
  const mutation = useApiMutation(staffMemberApi.cancelBooking, {
    invalidates: [staffMemberApi.listBookings],
    successMessage: t(`members.bookings.${kind}.done`),
  });
  const params = { memberId: booking.memberId, bookingId: booking.id };

  return (
    <FormDialog
      isDestructive
      title={t(`members.bookings.${kind}.action`)}
      submitLabel={t(`members.bookings.${kind}.action`)}
      form={form}
      onSubmit={(body) => mutation.mutateAsync({ params, body })}
      onClose={onClose}
    >
      <p className="text-muted">
        {t(`members.bookings.${kind}.message`, {
          serviceName: booking.serviceName,
          amount: formatMoney(amountCents),
        })}
      </p>
      <TextAreaField
        autoFocus
        control={form.control}
        name="reason"
        label={t('members.bookings.reason')}
        hint={t('members.bookings.reasonHint')}
      />
    </FormDialog>
  );
}
