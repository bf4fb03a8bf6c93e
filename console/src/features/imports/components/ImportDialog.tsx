import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/ui/Dialog';
import type { ImportTarget } from '../api/importCalls';
import { useImport } from '../api/useImport';
import { FileStep } from './FileStep';
import { ImportError } from './ImportError';
import { ImportProgress } from './ImportProgress';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';

export function ImportDialog({ target, onClose }: { target: ImportTarget; onClose: () => void }) {
  const { t } = useTranslation();
  const { preview, apply, uploadFraction, discardFile } = useImport(target);

  // The server finishes an import even if the dialog closes, so it stays open to show the result.
  function requestClose(): void {
    if (!apply.isPending) onClose();
  }

  function renderStep() {
    if (preview.isPending) return <ImportProgress phase="checking" uploadFraction={uploadFraction} />;
    if (!preview.data) return <FileStep kind={target.kind} error={preview.error} onSelect={preview.mutate} />;
    const { file } = preview.data;
    if (apply.data) return <ResultStep target={target} file={file} report={apply.data} onClose={onClose} />;
    return (
      <PreviewStep
        target={target}
        {...preview.data}
        isApplying={apply.isPending}
        onApply={(deactivateMissing) => apply.mutate({ file, deactivateMissing })}
        onDiscard={discardFile}
      >
        {apply.isPending && <ImportProgress phase="applying" uploadFraction={uploadFraction} />}
        {apply.error && <ImportError error={apply.error} />}
      </PreviewStep>
    );
  }

  return (
    <Dialog
      title={t(`imports.kinds.${target.kind}.title`)}
      size={preview.data ? 'xl' : 'lg'}
      onClose={requestClose}
    >
      {renderStep()}
    </Dialog>
  );
}
