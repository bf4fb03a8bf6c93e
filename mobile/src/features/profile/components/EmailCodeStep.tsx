import { emailVerificationInput } from '@buriti/contracts/api/account';
import { CODE_TTL_MINUTES } from '@buriti/contracts/api/activation';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/composite/SectionCard';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { FormField } from '../../../components/form/FormField';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Text } from '../../../components/ui/Text';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useMember } from '../../../hooks/useMember';
import { useZodForm } from '../../../hooks/useZodForm';
import { showToast } from '../../../store/toastStore';
import { useRequestEmailCode, useVerifyEmailCode } from '../hooks/useMemberMutations';

interface EmailCodeStepProps {
  email: string;
  onChangeAddress: () => void;
  onVerified: () => void;
}

export function EmailCodeStep({ email, onChangeAddress, onVerified }: EmailCodeStepProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { personalEmail } = useMember();
  const form = useZodForm(emailVerificationInput, { email, code: '' });
  const verifyMutation = useVerifyEmailCode();
  const resendMutation = useRequestEmailCode();

  const submitForm = form.handleSubmit((input) => {
    resendMutation.reset();
    // If only the response was lost, the code is used up, and a live event has already updated the member.
    if (personalEmail === email) onVerified();
    else verifyMutation.mutate(input, { onSuccess: onVerified });
  });

  function resendCode(): void {
    verifyMutation.reset();
    form.reset();
    resendMutation.mutate(email, { onSuccess: () => showToast(t('profile.personalEmail.resent')) });
  }

  return (
    <Screen
      title={t('profile.personalEmail.title')}
      footer={
        <>
          <OfflineNote />
          <Button
            label={t('profile.personalEmail.confirm')}
            busy={verifyMutation.isPending}
            disabled={isOffline}
            onPress={submitForm}
          />
        </>
      }
    >
      <SectionCard icon="mail-unread" title={t('profile.personalEmail.codeTitle')}>
        <Text color="textSecondary">
          {t('profile.personalEmail.codeSent', { email, minutes: CODE_TTL_MINUTES })}
        </Text>
        <FormField
          autoFocus
          control={form.control}
          name="code"
          kind="code"
          label={t('profile.personalEmail.code')}
        />
        <ErrorNotice error={verifyMutation.error ?? resendMutation.error} />
        <ButtonRow>
          <Button
            variant="text"
            label={t('profile.personalEmail.resend')}
            busy={resendMutation.isPending}
            disabled={isOffline}
            onPress={resendCode}
          />
          <Button variant="text" label={t('profile.personalEmail.changeAddress')} onPress={onChangeAddress} />
        </ButtonRow>
      </SectionCard>
    </Screen>
  );
}
