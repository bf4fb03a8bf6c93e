import { agendaApi, slotInput } from '@buriti/contracts/staff/agenda';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { DateField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDialog } from '../../../components/form/FormDialog';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../hooks/useZodForm';
import { OfferField } from './OfferField';

interface SlotDialogProps {
  providerId: string;
  offerId: string | undefined;
  date: string | undefined;
  onClose: () => void;
}

export function SlotDialog({ providerId, offerId = '', date = '', onClose }: SlotDialogProps) {
  const { t } = useTranslation();
  const form = useZodForm(slotInput, { offerId, date, time: '', capacity: 1 });
  const { control } = form;
  const create = useApiMutation(agendaApi.createSlot, {
    invalidates: [agendaApi.listSlots],
    successMessage: t('agenda.slots.created'),
  });

  return (
    <FormDialog
      title={t('agenda.slots.add')}
      form={form}
      onSubmit={(body) => create.mutateAsync({ params: { providerId }, body })}
      onClose={onClose}
    >
      <OfferField control={control} name="offerId" label={t('reception.service')} providerId={providerId} />
      <FieldRow>
        <DateField control={control} name="date" label={t('reception.day')} />
        <TextField control={control} name="time" type="time" label={t('agenda.slots.localTime')} />
      </FieldRow>
      <NumberField control={control} name="capacity" label={t('agenda.capacity')} />
    </FormDialog>
  );
}
