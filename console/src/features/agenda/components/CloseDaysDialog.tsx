import { agendaApi } from '@buriti/contracts/staff/agenda';
import { periodQuery } from '@buriti/contracts/staff/period';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { Notice } from '../../../components/feedback/Notice';
import { DateField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDialog } from '../../../components/form/FormDialog';
import { useZodForm } from '../../../hooks/useZodForm';

export function CloseDaysDialog({ providerId, onClose }: { providerId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const params = { providerId };
  const form = useZodForm(periodQuery, { from: '', to: '' });
  const { control } = form;
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const preview = useApiQuery(
    agendaApi.previewClosure,
    { params, query: { from, to } },
    { enabled: periodQuery.safeParse({ from, to }).success, topics: ['bookings'] },
  ).data?.data;
  const close = useApiMutation(agendaApi.closeDays, {
    invalidates: [agendaApi.listClosedDays, agendaApi.listSlots],
    successMessage: t('agenda.closedDays.closed'),
  });

  return (
    <FormDialog
      isDestructive
      title={t('agenda.closedDays.add')}
      submitLabel={t('agenda.closedDays.confirm')}
      form={form}
      onSubmit={(body) => close.mutateAsync({ params, body })}
      onClose={onClose}
    >
      <FieldRow>
        <DateField control={control} name="from" label={t('agenda.closedDays.from')} />
        <DateField control={control} name="to" label={t('agenda.closedDays.to')} />
      </FieldRow>
      <Notice tone={preview?.bookingCount === 0 ? 'info' : 'warning'}>
        {t('agenda.closedDays.warning')}{' '}
        {preview && t('agenda.refundWarning', { count: preview.bookingCount })}
      </Notice>
    </FormDialog>
  );
}
