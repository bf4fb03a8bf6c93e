import { credentialsInput } from '@buriti/contracts/api/activation';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BrandMark } from '../../../components/composite/BrandMark';
import { EmergencyBanner } from '../../../components/composite/EmergencyBanner';
import { FormField } from '../../../components/form/FormField';
import { Screen } from '../../../components/layout/Screen';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { applyFieldErrors, useZodForm } from '../../../hooks/useZodForm';
import type { ScreenProps } from '../../../navigation/types';
import { BenefitList } from '../components/BenefitList';
import { SubmitFooter } from '../components/SubmitFooter';
import { useRequestCode } from '../hooks/useActivation';

export function ActivationScreen({ navigation }: ScreenProps<'Activation'>) {
  const { t } = useTranslation();
  const form = useZodForm(credentialsInput, { cpf: '', workEmail: '' });
  const requestCode = useRequestCode();

  const submitForm = form.handleSubmit((credentials) => {
    if (requestCode.isPending) return;
    Keyboard.dismiss();
    requestCode.mutate(credentials, {
      onSuccess: ({ sentTo }) => navigation.navigate('ActivationCode', { credentials, sentTo }),
      onError: (error) => applyFieldErrors(form, error),
    });
  });

  return (
    <Screen
      title={t('common.appName')}
      subtitle={t('activation.tagline')}
      headerAction={<BrandMark size={64} />}
      footer={
        <SubmitFooter
          label={t('activation.credentials.submit')}
          mutation={requestCode}
          onSubmit={submitForm}
        />
      }
    >
      <Card>
        <Text role="heading" aria-level={2} variant="heading">
          {t('activation.credentials.title')}
        </Text>
        <FormField
          control={form.control}
          name="cpf"
          kind="cpf"
          label={t('activation.credentials.cpf')}
          enterKeyHint="next"
          submitBehavior="submit"
          onFocus={() => requestCode.isError && requestCode.reset()}
          onSubmitEditing={() => form.setFocus('workEmail')}
        />
        <FormField
          control={form.control}
          name="workEmail"
          kind="email"
          label={t('activation.credentials.workEmail')}
          hint={t('activation.credentials.workEmailHint')}
          enterKeyHint="send"
          onFocus={() => requestCode.isError && requestCode.reset()}
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <EmergencyBanner />
      <BenefitList />
      <Text variant="caption" color="textSecondary" align="center">
        {t('common.disclaimer.notPlanTitle')}
      </Text>
    </Screen>
  );
}
