import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { Button } from '../../../components/ui/Button';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { DependantForm } from '../hooks/useDependantForm';

export function SaveDependantButton({ saveMutation, submitForm }: Omit<DependantForm, 'form'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <>
      <OfflineNote />
      <ErrorNotice error={saveMutation.error} />
      <Button
        label={t('family.form.save')}
        busy={saveMutation.isPending}
        disabled={isOffline}
        onPress={submitForm}
      />
    </>
  );
}
