import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { profileInput } from '@buriti/contracts/api/member';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/composite/DetailRow';
import { SectionCard } from '../../../components/composite/SectionCard';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { ProfileFields } from '../../../components/form/ProfileFields';
import { UnsavedChangesGuard } from '../../../components/form/UnsavedChangesGuard';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useMember } from '../../../hooks/useMember';
import { applyFieldErrors, useZodForm } from '../../../hooks/useZodForm';
import type { ScreenProps } from '../../../navigation/types';
import { showToast } from '../../../store/toastStore';
import { useSaveProfile } from '../hooks/useMemberMutations';

export function PersonalDataScreen({ navigation }: ScreenProps<'PersonalData'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { name, birthDate, phone, city, employerName, cpf, workEmail } = useMember();
  const form = useZodForm(profileInput, { name, birthDate, phone, city });
  const saveMutation = useSaveProfile();

  const submitForm = form.handleSubmit((input) =>
    saveMutation.mutate(input, {
      onSuccess: () => {
        showToast(t('profile.personalData.saved'));
        navigation.goBack();
      },
      onError: (error) => applyFieldErrors(form, error),
    }),
  );

  return (
    <Screen
      title={t('profile.personalData.title')}
      footer={
        <>
          <OfflineNote />
          <ErrorNotice error={saveMutation.error} />
          <Button
            label={t('common.actions.save')}
            busy={saveMutation.isPending}
            disabled={isOffline}
            onPress={submitForm}
          />
        </>
      }
    >
      <UnsavedChangesGuard
        enabled={form.formState.isDirty && !saveMutation.isPending && !saveMutation.isSuccess}
      />
      <Card>
        <ProfileFields control={form.control} />
      </Card>
      <SectionCard icon="business" title={t('profile.personalData.employerTitle')}>
        <DetailRow label={t('profile.personalData.employer')} value={employerName} />
        <DetailRow label={t('profile.personalData.cpf')} value={formatCpf(cpf)} />
        <DetailRow label={t('profile.personalData.workEmail')} value={workEmail} />
        <Text variant="caption" color="textSecondary">
          {t('profile.personalData.employerHint')}
        </Text>
      </SectionCard>
    </Screen>
  );
}
