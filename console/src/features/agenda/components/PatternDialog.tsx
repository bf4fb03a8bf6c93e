import { agendaApi, patternInput } from '@buriti/contracts/staff/agenda';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Checkbox } from '../../../components/form/Checkbox';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDialog } from '../../../components/form/FormDialog';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../hooks/useZodForm';
import { useFormatWeekday } from '../hooks/useFormatWeekday';
import { OfferField } from './OfferField';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const DEFAULT_PATTERN = {
  offerId: '',
  weekdays: [1, 2, 3, 4, 5],
  startTime: '08:00',
  endTime: '12:00',
  intervalMinutes: 30,
  capacity: 1,
};

export function PatternDialog({ providerId, onClose }: { providerId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const formatWeekday = useFormatWeekday();
  const form = useZodForm(patternInput, DEFAULT_PATTERN);
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const create = useApiMutation(agendaApi.createPattern, {
    invalidates: [agendaApi.listPatterns, agendaApi.listSlots],
    successMessage: t('agenda.patterns.created'),
  });

  function setWeekday(weekday: number, isChecked: boolean): void {
    field.onChange(isChecked ? [...field.value, weekday] : field.value.filter((other) => other !== weekday));
  }

  return (
    <FormDialog
      title={t('agenda.patterns.add')}
      form={form}
      onSubmit={(body) => create.mutateAsync({ params: { providerId }, body })}
      onClose={onClose}
    >
      <OfferField control={control} name="offerId" label={t('reception.service')} providerId={providerId} />
      <fieldset>
        <legend className="text-sm font-medium">{t('agenda.patterns.weekdays')}</legend>
        <div className="grid grid-cols-3 capitalize sm:grid-cols-4">
          {WEEKDAYS.map((weekday) => (
            <Checkbox
              key={weekday}
              label={formatWeekday(weekday)}
              checked={field.value.includes(weekday)}
              onChange={(event) => setWeekday(weekday, event.target.checked)}
            />
          ))}
        </div>
        {fieldState.invalid && (
          <p role="alert" className="text-sm text-danger">
            {t('agenda.patterns.weekdayRequired')}
          </p>
        )}
      </fieldset>
      <FieldRow>
        <TextField control={control} name="startTime" type="time" label={t('agenda.patterns.startTime')} />
        <TextField control={control} name="endTime" type="time" label={t('agenda.patterns.endTime')} />
      </FieldRow>
      <FieldRow>
        <NumberField control={control} name="intervalMinutes" label={t('agenda.patterns.interval')} />
        <NumberField control={control} name="capacity" label={t('agenda.patterns.capacity')} />
      </FieldRow>
    </FormDialog>
  );
}
