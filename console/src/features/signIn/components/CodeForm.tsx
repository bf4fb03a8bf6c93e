import { staffSessionApi } from '@buriti/contracts/staff/session';
import { useTranslation } from 'react-i18next';
import { setSessionUser } from '../../../api/queryClient';
import { useApiMutation } from '../../../api/useApiMutation';
import { Form } from '../../../components/form/Form';
import { TextField } from '../../../components/form/TextField';
import { Button } from '../../../components/ui/Button';
import { useFormat } from '../../../hooks/useFormat';
import { useZodForm } from '../../../hooks/useZodForm';

export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const form = useZodForm(staffSessionApi.verifyCode.body, { email, code: '' });
  const verifyCode = useApiMutation(staffSessionApi.verifyCode, {
    onSuccess: ({ data }) => setSessionUser(data),
  });
  const resendCode = useApiMutation(staffSessionApi.requestCode, { successMessage: t('signIn.codeResent') });

  const actions = (
    <>
      <Button type="submit" isBusy={form.formState.isSubmitting}>
        {t('signIn.submit')}
      </Button>
      <div className="flex flex-wrap justify-center gap-x-4">
        <Button
          variant="ghost"
          isBusy={resendCode.isPending}
          onClick={() => resendCode.mutate({ body: { email, language } })}
        >
          {t('signIn.resendCode')}
        </Button>
        <Button variant="ghost" onClick={onChangeEmail}>
          {t('signIn.changeEmail')}
        </Button>
      </div>
    </>
  );

  return (
    <Form form={form} onSubmit={(body) => verifyCode.mutateAsync({ body })} actions={actions}>
      <p className="text-muted wrap-anywhere">{t('signIn.codePrompt', { email })}</p>
      <TextField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        applyMask={(text) => text.replace(/\D/g, '')}
        className="text-center font-heading text-2xl font-semibold tracking-[0.4em]"
      />
    </Form>
  );
}
