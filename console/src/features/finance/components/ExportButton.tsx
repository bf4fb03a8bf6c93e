import {
  financeApi,
  MAX_EXPORT_ROWS,
  type ReportFilter,
  type ReportName,
} from '@buriti/contracts/staff/finance';
import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../../api/useDownload';
import { Button } from '../../../components/ui/Button';
import { useFormat } from '../../../hooks/useFormat';

export function ExportButton({ report, filter }: { report: ReportName; filter: ReportFilter }) {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();
  const download = useDownload(financeApi.exportReport, {
    invalid_input: t('finance.exportTooLarge', { rowCount: formatNumber(MAX_EXPORT_ROWS) }),
  });
  return (
    <Button
      icon={Download}
      isBusy={download.isPending}
      onClick={() => download.mutate({ params: { report }, query: { ...filter, language } })}
    >
      {t('finance.export')}
    </Button>
  );
}
