import { REPORT_NAMES, type ReportName } from '@buriti/contracts/staff/finance';
import { Wallet } from 'lucide-react';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../../components/filters/FilterBar';
import { PeriodFilter } from '../../../components/filters/PeriodFilter';
import { Checkbox } from '../../../components/form/Checkbox';
import { PageHeader } from '../../../components/layout/PageHeader';
import { DataTable } from '../../../components/table/DataTable';
import { Tabs } from '../../../components/ui/Tabs';
import { useReportFilter } from '../hooks/useReportFilter';
import { ExportButton } from './ExportButton';
import { SummaryFigures } from './SummaryFigures';

type ReportPageProps<Row> = Pick<ComponentProps<typeof DataTable<Row>>, 'list' | 'columns'> & {
  report: ReportName;
};

export function ReportPage<Row extends { id: string }>({ report, list, columns }: ReportPageProps<Row>) {
  const { t } = useTranslation();
  const { filter, setPeriod, setFlaggedOnly } = useReportFilter();
  const { scope, ...period } = filter;
  const tabs = REPORT_NAMES.map((name) => ({
    to: `/finance${name === 'payments' ? '' : `/${name}`}?${new URLSearchParams(period)}`,
    label: t(`finance.${name}.title`),
  }));

  return (
    <>
      <PageHeader
        title={t('finance.title')}
        subtitle={t(`finance.${report}.subtitle`)}
        actions={<ExportButton report={report} filter={filter} />}
      />
      <SummaryFigures {...period} />
      <Tabs label={t('finance.sections')} tabs={tabs} />
      <FilterBar>
        <PeriodFilter period={period} onChange={setPeriod} />
        {(report === 'payments' || report === 'refunds') && (
          <Checkbox
            label={t(`finance.${report}.flaggedOnly`)}
            hint={t('finance.anyPeriod')}
            checked={scope === 'flagged'}
            onChange={(event) => setFlaggedOnly(event.target.checked)}
          />
        )}
      </FilterBar>
      <DataTable
        label={t(`finance.${report}.title`)}
        list={list}
        columns={columns}
        getRowKey={(row) => row.id}
        empty={{ icon: Wallet, title: t(`finance.${report}.empty`), message: t('finance.emptyMessage') }}
      />
    </>
  );
}
