import { FileSpreadsheet } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { Button } from '../../../components/ui/Button';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { DialogActions } from '../../../components/ui/DialogActions';
import type { ImportPreview, ImportTarget } from '../api/importCalls';
import { LineList } from './LineList';
import { MissingPeopleChoice } from './MissingPeopleChoice';
import { RefusalList } from './RefusalList';
import { ReportSummary } from './ReportSummary';
import { SampleRow } from './SampleRow';

interface PreviewStepProps extends ImportPreview {
  target: ImportTarget;
  isApplying: boolean;
  onApply: (deactivateMissing?: number) => void;
  onDiscard: () => void;
  /** The progress or the failure of applying, shown above the buttons. */
  children: ReactNode;
}

// The file input that had the focus is gone, so the focus moves to the top of the preview.
function focusElement(element: HTMLElement | null): void {
  element?.focus();
}

export function PreviewStep({
  target,
  file,
  report,
  isApplying,
  onApply,
  onDiscard,
  children,
}: PreviewStepProps) {
  const { t } = useTranslation();
  const [isDeactivationChosen, setIsDeactivationChosen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const { missingPeople, samples } = report;
  const rowCount = report.addedCount + report.changedCount;
  const hasChanges = rowCount > 0 || isDeactivationChosen;

  return (
    <>
      <p
        ref={focusElement}
        tabIndex={-1}
        className="flex items-center gap-2 text-sm text-muted outline-none wrap-anywhere"
      >
        <FileSpreadsheet className="size-4 shrink-0" />
        {t('imports.preview.subtitle', { fileName: file.name })}
      </p>
      <ReportSummary report={report} />
      <RefusalList target={target} file={file} report={report} />
      {samples.length > 0 && (
        <LineList
          title={t('imports.samples.title')}
          rows={samples}
          renderRow={(sample) => <SampleRow sample={sample} />}
        />
      )}
      {missingPeople && missingPeople.count > 0 && !isApplying && (
        <MissingPeopleChoice
          missingPeople={missingPeople}
          isChosen={isDeactivationChosen}
          onChange={setIsDeactivationChosen}
        />
      )}
      {!hasChanges && <Notice tone="info">{t('imports.preview.nothingToApply')}</Notice>}
      {children}
      <DialogActions>
        <Button variant={hasChanges ? 'ghost' : 'secondary'} disabled={isApplying} onClick={onDiscard}>
          {t('imports.preview.chooseAnother')}
        </Button>
        {hasChanges && (
          <Button
            isBusy={isApplying}
            onClick={() => (isDeactivationChosen ? setIsConfirming(true) : onApply())}
          >
            {isDeactivationChosen
              ? t('imports.preview.applyAndDeactivate')
              : t('imports.preview.apply', { count: rowCount })}
          </Button>
        )}
      </DialogActions>
      {isConfirming && missingPeople && (
        <ConfirmDialog
          title={t('imports.missing.confirmTitle', { count: missingPeople.count })}
          message={t('employers.deactivate.consequence')}
          confirmLabel={t('imports.missing.confirm', { count: missingPeople.count })}
          isDestructive
          onConfirm={() => onApply(missingPeople.count)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
