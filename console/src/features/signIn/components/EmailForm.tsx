import { staffSessionApi } from '@buriti/contracts/staff/session';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Form } from '../../../components/form/Form';
import { TextField } from '../../../components/form/TextField';
import { Button } from '../../../components/ui/Button';
import { useFormat } from '../../../hooks/useFormat';
import { useZodForm } from '../../../hooks/useZodForm';

interface EmailFormProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ defaultEmail, onCodeSent }: EmailFormProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const form = useZodForm(staffSessionApi.requestCode.body, { email: defaultEmail });
  const requestCode = useApiMutation(staffSessionApi.requestCode);

  async function sendCode({ email }: { email: string }): Promise<void> {
    await requestCode.mutateAsync({ body: { email, language } });
    onCodeSent(email);
  }

  const submitButton = (
    <Button type="submit" isBusy={form.formState.isSubmitting}>
      {t('signIn.sendCode')}
    </Button>
  );

  return (
    <Form form={form} onSubmit={sendCode} actions={submitButton}>
      <p className="text-muted">{t('signIn.emailPrompt')}</p>
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        type="email"
        autoComplete="email"
        autoFocus
      />
    </Form>
  );
}
