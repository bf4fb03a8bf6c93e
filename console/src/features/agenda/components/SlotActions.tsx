import { agendaApi, type AgendaSlot } from '@buriti/contracts/staff/agenda';
import { CalendarX, Pencil } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { RowActions } from '../../../components/table/RowActions';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { IconButton } from '../../../components/ui/IconButton';
import { useFormat } from '../../../hooks/useFormat';
import { CapacityDialog } from './CapacityDialog';

export function SlotActions({ providerId, slot }: { providerId: string; slot: AgendaSlot }) {
  const { t } = useTranslation();
  const time = useFormat().formatVisitDateTime(slot.startsAt);
  const [openDialog, setOpenDialog] = useState<'capacity' | 'cancel' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const cancel = useApiMutation(agendaApi.cancelSlot, {
    invalidates: [agendaApi.listSlots],
    successMessage: t('agenda.slots.cancelled'),
  });

  return (
    <RowActions>
      <IconButton
        icon={Pencil}
        label={`${t('agenda.slots.changeCapacity')}: ${time}`}
        onClick={() => setOpenDialog('capacity')}
      />
      <IconButton
        icon={CalendarX}
        label={`${t('agenda.slots.cancel')}: ${time}`}
        onClick={() => setOpenDialog('cancel')}
      />
      {openDialog === 'capacity' && (
        <CapacityDialog providerId={providerId} slot={slot} onClose={closeDialog} />
      )}
      {openDialog === 'cancel' && (
        <ConfirmDialog
          isDestructive
          title={t('agenda.slots.cancelTitle')}
          message={`${slot.offerName}, ${time}. ${t('agenda.refundWarning', { count: slot.booked })}`}
          confirmLabel={t('agenda.slots.cancel')}
          onConfirm={() => cancel.mutateAsync({ params: { providerId, id: slot.id } })}
          onClose={closeDialog}
        />
      )}
    </RowActions>
  );
}
