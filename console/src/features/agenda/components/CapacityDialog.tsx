import { agendaApi, capacityInput, type AgendaSlot } from '@buriti/contracts/staff/agenda';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { FormDialog } from '../../../components/form/FormDialog';
import { NumberField } from '../../../components/form/NumberField';
import { useZodForm } from '../../../hooks/useZodForm';

interface CapacityDialogProps {
  providerId: string;
  slot: AgendaSlot;
  onClose: () => void;
}

export function CapacityDialog({ providerId, slot: { id, capacity }, onClose }: CapacityDialogProps) {
  const { t } = useTranslation();
  const form = useZodForm(capacityInput, { capacity });
  const save = useApiMutation(agendaApi.setCapacity, {
    invalidates: [agendaApi.listSlots],
    successMessage: t('common.saved'),
  });

  return (
    <FormDialog
      title={t('agenda.slots.changeCapacity')}
      form={form}
      onSubmit={(body) => save.mutateAsync({ params: { providerId, id }, body })}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="capacity"
        label={t('agenda.capacity')}
        hint={t('agenda.slots.capacityHint')}
      />
    </FormDialog>
  );
}
