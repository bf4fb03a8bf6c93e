import { IMPORT_COLUMNS, type ImportKind } from '@buriti/contracts/staff/importColumns';
import { importApi } from '@buriti/contracts/staff/imports';
import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../../api/useDownload';
import { Button } from '../../../components/ui/Button';
import { DialogActions } from '../../../components/ui/DialogActions';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { useFormat } from '../../../hooks/useFormat';
import { FileDropZone } from './FileDropZone';
import { ImportError } from './ImportError';

interface FileStepProps {
  kind: ImportKind;
  error: Error | null;
  onSelect: (file: File) => void;
}

export function FileStep({ kind, error, onSelect }: FileStepProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const template = useDownload(importApi.downloadTemplate);
  const groups = (['required', 'optional'] as const).filter(
    (group) => IMPORT_COLUMNS[kind][group].length > 0,
  );
  return (
    <>
      <p className="text-sm text-muted">
        {t(`imports.kinds.${kind}.description`)} {t('imports.file.previewFirst')}
      </p>
      {error && <ImportError error={error} />}
      <FileDropZone onSelect={onSelect} />
      <dl className="flex flex-col gap-3">
        {groups.map((group) => (
          <div key={group}>
            <dt className="mb-1.5 text-sm font-medium">{t(`imports.file.${group}`)}</dt>
            <dd className="flex flex-wrap gap-1.5">
              {IMPORT_COLUMNS[kind][group].map((column) => (
                <StatusBadge key={column} tone={group === 'required' ? 'info' : 'neutral'}>
                  {t(`imports.columns.${column}`)}
                </StatusBadge>
              ))}
            </dd>
          </div>
        ))}
      </dl>
      <DialogActions>
        <Button
          variant="secondary"
          icon={Download}
          isBusy={template.isPending}
          onClick={() => template.mutate({ params: { kind }, query: { language } })}
        >
          {t('imports.file.downloadTemplate')}
        </Button>
      </DialogActions>
    </>
  );
}
