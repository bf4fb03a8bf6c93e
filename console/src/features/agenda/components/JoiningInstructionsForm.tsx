import {
  joiningInstructionsInput,
  receptionApi,
  type ProviderSettings,
} from '@buriti/contracts/staff/reception';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Form } from '../../../components/form/Form';
import { TextAreaField } from '../../../components/form/TextAreaField';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useZodForm } from '../../../hooks/useZodForm';

export function JoiningInstructionsForm({ provider }: { provider: ProviderSettings }) {
  const { t } = useTranslation();
  const form = useZodForm(joiningInstructionsInput, {
    joiningInstructions: provider.joiningInstructions ?? '',
  });
  const save = useApiMutation(receptionApi.saveJoiningInstructions, {
    invalidates: [receptionApi.getProviderSettings],
    successMessage: t('common.saved'),
  });

  return (
    <Card className="max-w-2xl">
      <Form
        form={form}
        onSubmit={(body) => save.mutateAsync({ params: { providerId: provider.id }, body })}
        actions={
          <Button type="submit" className="self-end" isBusy={save.isPending}>
            {t('common.save')}
          </Button>
        }
      >
        <TextAreaField
          control={form.control}
          name="joiningInstructions"
          rows={6}
          label={t('agenda.telemedicine.instructions')}
          hint={t('agenda.telemedicine.hint')}
        />
      </Form>
    </Card>
  );
}
