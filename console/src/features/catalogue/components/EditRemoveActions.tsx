import { Pencil, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowActions } from '../../../components/table/RowActions';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { IconButton } from '../../../components/ui/IconButton';

interface EditRemoveActionsProps {
  name: string;
  removeWarning: string;
  onEdit: () => void;
  /** Called after the user confirms. */
  onRemove: () => Promise<unknown>;
}

export function EditRemoveActions({ name, removeWarning, onEdit, onRemove }: EditRemoveActionsProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <RowActions>
      <IconButton icon={Pencil} label={t('common.editItem', { name })} onClick={onEdit} />
      <IconButton
        icon={Trash2}
        label={t('common.removeItem', { name })}
        onClick={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('catalogue.confirmRemoval', { name })}
          message={removeWarning}
          confirmLabel={t('common.remove')}
          isDestructive
          onConfirm={onRemove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </RowActions>
  );
}
