import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Dialog, type DialogProps } from '../ui/Dialog';
import { DialogActions } from '../ui/DialogActions';
import { Form, type FormProps } from './Form';

interface FormDialogProps<Values extends FieldValues, Output>
  extends DialogProps, Pick<FormProps<Values, Output>, 'form' | 'onSubmit'> {
  submitLabel?: string;
  isDestructive?: boolean;
}

/** Closes after `onSubmit` resolves. Closing, Back and reload ask first when the form has unsaved changes. */
export function FormDialog<Values extends FieldValues, Output>({
  title,
  size,
  form,
  onSubmit,
  onClose,
  submitLabel,
  isDestructive,
  children,
}: FormDialogProps<Values, Output>) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = form.formState;
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const blocker = useBlocker(({ historyAction }) => isDirty && historyAction === NavigationType.Pop);
  useBeforeUnload((event) => {
    if (isDirty) event.preventDefault();
  });

  function requestClose(): void {
    if (isSubmitting) return;
    if (isDirty) setIsCloseRequested(true);
    else onClose();
  }

  function resumeEditing(): void {
    setIsCloseRequested(false);
    blocker.reset?.();
  }

  async function submitAndClose(values: Output): Promise<void> {
    await onSubmit(values);
    onClose();
  }

  const actions = (
    <DialogActions>
      <Button variant="ghost" onClick={requestClose}>
        {isDestructive ? t('common.back') : t('common.cancel')}
      </Button>
      <Button type="submit" variant={isDestructive ? 'danger' : 'primary'} isBusy={isSubmitting}>
        {submitLabel ?? t('common.save')}
      </Button>
    </DialogActions>
  );

  return (
    <Dialog title={title} size={size} onClose={requestClose}>
      <Form
        form={form}
        onSubmit={submitAndClose}
        actions={actions}
        footerClassName="sticky -bottom-2 -my-2 bg-card pt-1 pb-3 sm:-bottom-6"
      >
        {children}
      </Form>
      {(isCloseRequested || blocker.state === 'blocked') && (
        <ConfirmDialog
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          isDestructive
          onConfirm={onClose}
          onClose={resumeEditing}
        />
      )}
    </Dialog>
  );
}
