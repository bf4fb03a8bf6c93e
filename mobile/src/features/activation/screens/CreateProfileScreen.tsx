import { profileInput } from '@buriti/contracts/api/member';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../../components/form/ProfileFields';
import { Screen } from '../../../components/layout/Screen';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { applyFieldErrors, useZodForm } from '../../../hooks/useZodForm';
import { SignOutButton } from '../components/SignOutButton';
import { SubmitFooter } from '../components/SubmitFooter';
import { useCreateProfile } from '../hooks/useOnboarding';

export function CreateProfileScreen() {
  const { t } = useTranslation();
  const form = useZodForm(profileInput, { name: '', birthDate: '', phone: '', city: '' });
  const createProfile = useCreateProfile();
  const submitForm = form.handleSubmit((profile) =>
    createProfile.mutate(profile, { onError: (error) => applyFieldErrors(form, error) }),
  );

  return (
    <Screen
      title={t('activation.profile.title')}
      subtitle={t('activation.profile.subtitle')}
      headerAction={<SignOutButton />}
      footer={
        <SubmitFooter label={t('activation.profile.submit')} mutation={createProfile} onSubmit={submitForm} />
      }
    >
      <Card>
        <ProfileFields control={form.control} />
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('activation.profile.privacy')}
      </Text>
    </Screen>
  );
}
