import { describeCause } from '@buriti/contracts/staff/importCauses';
import { importApi } from '@buriti/contracts/staff/imports';
import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../../api/useDownload';
import { Button } from '../../../components/ui/Button';
import { useFormat } from '../../../hooks/useFormat';
import type { ImportPreview, ImportTarget } from '../api/importCalls';
import { LineList } from './LineList';

export function RefusalList({ target, file, report }: ImportPreview & { target: ImportTarget }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const download = useDownload(
    target.kind === 'eligibility' ? importApi.downloadEligibilityRefusals : importApi.downloadRefusals,
  );
  const { refusals, refusedCount } = report;
  if (refusedCount === 0) return null;
  return (
    <LineList
      title={
        refusals.length < refusedCount
          ? t('imports.refusals.partialTitle', { shown: refusals.length })
          : t('imports.refusals.title')
      }
      action={
        <Button
          variant="ghost"
          icon={Download}
          isBusy={download.isPending}
          onClick={() => download.mutate({ params: target, query: { language }, file })}
        >
          {t('imports.refusals.download')}
        </Button>
      }
      rows={refusals}
      renderRow={({ column, cause, value }) => (
        <>
          {column && <span className="font-medium">{t(`imports.columns.${column}`)}: </span>}
          {describeCause(cause, value, language)}
        </>
      )}
    />
  );
}
