import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/feedback/ConfirmDialog';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { UnsavedChangesGuard } from '../../../components/form/UnsavedChangesGuard';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ScreenProps } from '../../../navigation/types';
import { showToast } from '../../../store/toastStore';
import { DependantFields } from '../components/DependantFields';
import { SaveDependantButton } from '../components/SaveDependantButton';
import { useDependantForm } from '../hooks/useDependantForm';
import { useDeleteDependant } from '../hooks/useDependantMutations';

export function DependantScreen({ route, navigation }: ScreenProps<'Dependant'>) {
  const { dependant } = route.params;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirmingDeletion, setConfirmingDeletion] = useState(false);
  const deleteMutation = useDeleteDependant();

  function closeWithToast(message: string): void {
    showToast(message);
    navigation.goBack();
  }

  function handleDeleted(): void {
    setConfirmingDeletion(false);
    closeWithToast(t('family.delete.done'));
  }

  const { form, saveMutation, submitForm } = useDependantForm(dependant, () =>
    closeWithToast(t('family.form.saved')),
  );
  const isClosing = [saveMutation, deleteMutation].some(({ isPending, isSuccess }) => isPending || isSuccess);

  return (
    <Screen
      title={dependant ? t('family.edit') : t('family.add')}
      footer={<SaveDependantButton saveMutation={saveMutation} submitForm={submitForm} />}
    >
      <UnsavedChangesGuard enabled={form.formState.isDirty && !isClosing} />
      <Card>
        <DependantFields form={form} />
      </Card>
      {dependant && (
        <>
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('family.delete.action')}
            disabled={isOffline}
            onPress={() => setConfirmingDeletion(true)}
          />
          <ConfirmDialog
            danger
            visible={isConfirmingDeletion}
            title={t('family.delete.title', { name: dependant.name })}
            message={t('family.delete.message')}
            confirmLabel={t('common.actions.delete')}
            busy={deleteMutation.isPending}
            onConfirm={() => deleteMutation.mutate(dependant.id, { onSuccess: handleDeleted })}
            onDismiss={() => setConfirmingDeletion(false)}
          >
            <ErrorNotice error={deleteMutation.error} />
          </ConfirmDialog>
        </>
      )}
    </Screen>
  );
}
