import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import type { Language } from '@buriti/contracts/fields';
import type { ReportName, ReportRow } from '@buriti/contracts/staff/finance';
import { REPORT_TIME_ZONE } from '@buriti/contracts/staff/period';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import { formatZonedTime } from '../transformers/time';

type CellType = 'text' | 'cpf' | 'integer' | 'money' | 'date' | 'timestamp' | 'status';
type Labels = [portuguese: string, english: string];
type Column<Row> = [field: keyof Row, type: CellType, ...header: Labels];

const COLUMNS: { [Name in ReportName]: Column<ReportRow<Name>>[] } = {
  payments: [
    ['createdAt', 'timestamp', 'Data (Brasília)', 'Date (Brasília)'],
    ['payerName', 'text', 'Pagador', 'Payer'],
    ['payerCpf', 'cpf', 'CPF', 'CPF'],
    ['providerRef', 'text', 'Referência', 'Reference'],
    ['amountCents', 'money', 'Valor (R$)', 'Amount (R$)'],
    ['instalments', 'integer', 'Parcelas', 'Instalments'],
    ['requestedAmountCents', 'money', 'Valor pedido (R$)', 'Requested amount (R$)'],
    ['requestedInstalments', 'integer', 'Parcelas pedidas', 'Requested instalments'],
    ['status', 'status', 'Situação', 'Status'],
  ],
  refunds: [
    ['createdAt', 'timestamp', 'Pedido em (Brasília)', 'Requested (Brasília)'],
    ['payerName', 'text', 'Pagador', 'Payer'],
    ['providerRef', 'text', 'Referência', 'Reference'],
    ['amountCents', 'money', 'Valor (R$)', 'Amount (R$)'],
    ['status', 'status', 'Situação', 'Status'],
    ['completedAt', 'timestamp', 'Concluído em (Brasília)', 'Completed (Brasília)'],
  ],
  policies: [
    ['issuedAt', 'timestamp', 'Emitida em (Brasília)', 'Issued (Brasília)'],
    ['id', 'text', 'Apólice', 'Policy'],
    ['surgeryTypeName', 'text', 'Cirurgia', 'Surgery'],
    ['premiumCents', 'money', 'Prêmio (R$)', 'Premium (R$)'],
    ['coverageCents', 'money', 'Cobertura (R$)', 'Cover (R$)'],
    ['status', 'status', 'Situação', 'Status'],
  ],
  providers: [
    ['name', 'text', 'Prestador', 'Provider'],
    ['city', 'text', 'Cidade', 'City'],
    ['visitCount', 'integer', 'Atendimentos', 'Visits'],
    ['totalCents', 'money', 'Total (R$)', 'Total (R$)'],
    ['refundedCents', 'money', 'Reembolsado (R$)', 'Refunded (R$)'],
  ],
  'tax-records': [
    ['paidOn', 'date', 'Pago em', 'Paid on'],
    ['payerName', 'text', 'Pagador', 'Payer'],
    ['payerCpf', 'cpf', 'CPF', 'CPF'],
    ['providerRef', 'text', 'Referência', 'Reference'],
    ['amountCents', 'money', 'Valor (R$)', 'Amount (R$)'],
    ['refundedOn', 'date', 'Reembolsado em', 'Refunded on'],
  ],
};

const STATUS_LABELS: Record<string, Labels> = {
  pending: ['Pendente', 'Pending'],
  approved: ['Aprovado', 'Approved'],
  declined: ['Recusado', 'Declined'],
  refunded: ['Reembolsado', 'Refunded'],
  done: ['Concluído', 'Done'],
  failed: ['Falhou', 'Failed'],
  active: ['Ativa', 'Active'],
  void: ['Cancelada', 'Void'],
};

/** Strings are written as string cells, which a spreadsheet never evaluates as formulas. */
function buildCell(type: CellType, value: string | number | null, labelIndex: number): Cell {
  if (value === null) return null;
  switch (type) {
    case 'text':
    case 'integer':
      return value;
    case 'cpf':
      return formatCpf(value);
    case 'status':
      return STATUS_LABELS[value]?.[labelIndex];
    case 'money':
      return { value: Number(value) / 100, format: '#,##0.00' };
    case 'date':
      return { value: new Date(value), format: 'dd/mm/yyyy' };
    case 'timestamp': {
      // A cell has no time zone, and the library writes the UTC fields of a Date.
      const localTime = formatZonedTime(new Date(value), REPORT_TIME_ZONE).slice(0, 19);
      return { value: new Date(`${localTime}Z`), format: 'dd/mm/yyyy hh:mm' };
    }
  }
}

export function buildReportWorkbook<Name extends ReportName>(
  name: Name,
  rows: ReportRow<Name>[],
  language: Language,
): Promise<Buffer> {
  const columns = COLUMNS[name];
  const labelIndex = language === 'en' ? 1 : 0;
  const headerRow = columns.map(([, , ...labels]): Cell => ({
    value: labels[labelIndex],
    fontWeight: 'bold',
  }));
  const dataRows = rows.map((row) =>
    columns.map(([field, type]) => buildCell(type, row[field] as string | number | null, labelIndex)),
  );
  return writeExcelFile([headerRow, ...dataRows], {
    columns: columns.map(() => ({ width: 24 })),
    stickyRowsCount: 1,
  }).toBuffer();
}
