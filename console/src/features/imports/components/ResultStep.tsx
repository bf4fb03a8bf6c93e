import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { Button } from '../../../components/ui/Button';
import { DialogActions } from '../../../components/ui/DialogActions';
import type { ImportPreview, ImportTarget } from '../api/importCalls';
import { RefusalList } from './RefusalList';
import { ReportSummary } from './ReportSummary';

interface ResultStepProps extends ImportPreview {
  target: ImportTarget;
  onClose: () => void;
}

export function ResultStep({ target, file, report, onClose }: ResultStepProps) {
  const { t } = useTranslation();
  const { missingPeople, refusedCount } = report;
  return (
    <>
      <Notice tone="success">
        <p className="font-medium">{t('imports.result.title')}</p>
        {missingPeople?.isDeactivated && (
          <p>{t('imports.result.deactivated', { count: missingPeople.count })}</p>
        )}
        {refusedCount > 0 && <p>{t('imports.result.fixRefusals')}</p>}
      </Notice>
      <ReportSummary report={report} />
      <RefusalList target={target} file={file} report={report} />
      <DialogActions>
        <Button autoFocus onClick={onClose}>
          {t('imports.result.done')}
        </Button>
      </DialogActions>
    </>
  );
}
