import { Description } from '@headlessui/react';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Notice } from '../feedback/Notice';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

interface ConfirmDialogProps {
  title: string;
  message: ReactNode;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The dialog closes when the result resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const confirmation = useMutation({ mutationFn: async () => await onConfirm(), onSuccess: () => onClose() });

  function requestClose(): void {
    if (!confirmation.isPending) onClose();
  }

  return (
    <Dialog title={title} onClose={requestClose}>
      <Description as="div" className="text-muted wrap-anywhere">
        {message}
      </Description>
      {confirmation.isError && <Notice tone="danger">{getErrorMessage(confirmation.error)}</Notice>}
      <DialogActions>
        <Button variant="ghost" onClick={requestClose}>
          {t('common.back')}
        </Button>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={confirmation.isPending}
          onClick={() => confirmation.mutate()}
        >
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
