import { personalEmailInput } from '@buriti/contracts/api/account';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/composite/SectionCard';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Notice } from '../../../components/feedback/Notice';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { FormField } from '../../../components/form/FormField';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useMember } from '../../../hooks/useMember';
import { applyFieldErrors, useZodForm } from '../../../hooks/useZodForm';
import { useRequestEmailCode } from '../hooks/useMemberMutations';

interface EmailAddressStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailAddressStep({ initialEmail, onCodeSent }: EmailAddressStepProps) {
  const { t } = useTranslation();
  const { personalEmail } = useMember();
  const isOffline = useIsOffline();
  const form = useZodForm(personalEmailInput, { email: initialEmail });
  const requestMutation = useRequestEmailCode();

  const submitForm = form.handleSubmit(({ email }) => {
    // The keyboard's submit key is not disabled with the button, and a second code would end the first.
    if (requestMutation.isPending) return;
    requestMutation.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => applyFieldErrors(form, error),
    });
  });

  return (
    <Screen
      title={t('profile.personalEmail.title')}
      footer={
        <>
          <OfflineNote />
          <ErrorNotice error={requestMutation.error} />
          <Button
            label={t('profile.personalEmail.sendCode')}
            busy={requestMutation.isPending}
            disabled={isOffline}
            onPress={submitForm}
          />
        </>
      }
    >
      {personalEmail ? (
        <Notice tone="success" message={t('profile.personalEmail.current', { email: personalEmail })} />
      ) : null}
      <Card>
        <FormField
          control={form.control}
          name="email"
          kind="email"
          label={personalEmail ? t('profile.personalEmail.newLabel') : t('profile.personalEmail.title')}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      </Card>
      <SectionCard icon="lock-closed" title={t('profile.personalEmail.reasonTitle')}>
        <Text color="textSecondary">{t('profile.personalEmail.reason')}</Text>
      </SectionCard>
    </Screen>
  );
}
