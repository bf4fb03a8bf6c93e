import type { Dependant } from '@buriti/contracts/api/dependants';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/layout/BottomSheet';
import { useDependantForm } from '../hooks/useDependantForm';
import { DependantFields } from './DependantFields';
import { SaveDependantButton } from './SaveDependantButton';

interface AddDependantSheetProps {
  visible: boolean;
  onDismiss: () => void;
  onAdded: (dependant: Dependant) => void;
}

/** The form lives outside the sheet's content, so that a swipe down loses nothing that was typed. */
export function AddDependantSheet({ visible, onDismiss, onAdded }: AddDependantSheetProps) {
  const { t } = useTranslation();
  const { form, saveMutation, submitForm } = useDependantForm(undefined, handleSaved);

  function handleSaved(dependant: Dependant): void {
    form.reset();
    onAdded(dependant);
  }

  return (
    <BottomSheet fullHeight visible={visible} title={t('family.add')} onDismiss={onDismiss}>
      <DependantFields form={form} />
      <SaveDependantButton saveMutation={saveMutation} submitForm={submitForm} />
    </BottomSheet>
  );
}
