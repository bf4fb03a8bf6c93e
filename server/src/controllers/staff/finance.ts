import type { financeApi } from '@buriti/contracts/staff/finance';
import { readReportForExport, readReportPage } from '../../services/finance/readReport';
import { retryFailedRefund } from '../../services/finance/retryFailedRefund';
import { getFinanceSummary } from '../../services/finance/summary';
import { writeWorkbook } from '../../services/finance/writeWorkbook';
import type { StaffController } from '../controller';

type Api = typeof financeApi;

export const getSummary: StaffController<Api['getSummary']> = async ({ context, query }) => ({
  data: await getFinanceSummary(context, query),
});

export const listPayments: StaffController<Api['listPayments']> = ({ context, query }) =>
  readReportPage(context, 'payments', query);

export const listRefunds: StaffController<Api['listRefunds']> = ({ context, query }) =>
  readReportPage(context, 'refunds', query);

export const listPolicies: StaffController<Api['listPolicies']> = ({ context, query }) =>
  readReportPage(context, 'policies', query);

export const listProviderTotals: StaffController<Api['listProviderTotals']> = ({ context, query }) =>
  readReportPage(context, 'providers', query);

export const listTaxRecords: StaffController<Api['listTaxRecords']> = ({ context, query }) =>
  readReportPage(context, 'tax-records', query);

export const retryRefund: StaffController<Api['retryRefund']> = async ({ context, actor, params }) => {
  await retryFailedRefund(context, actor, params.id);
  return { data: {} };
};

export const exportReport: StaffController<Api['exportReport']> = async ({
  context,
  actor,
  params,
  query,
}) => {
  const rows = await readReportForExport(context, actor, params.report, query);
  return {
    contentType: 'xlsx',
    fileName: `buriti-${params.report}-${query.from}-${query.to}.xlsx`,
    content: await writeWorkbook(params.report, rows, query.language),
  };
};
