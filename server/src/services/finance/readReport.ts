import type { Page } from '@buriti/contracts/endpoint';
import type { AuditTarget } from '@buriti/contracts/staff/auditTerms';
import {
  MAX_EXPORT_ROWS,
  type ReportFilter,
  type ReportName,
  type ReportRow,
} from '@buriti/contracts/staff/finance';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { fetchPage, mapPage, type SortKey } from '../../db/pagination';
import { AppError } from '../../errors';
import type { Actor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import { processInBatches } from '../processInBatches';
import * as queries from './reportQueries';

type QueryRow = Record<string, unknown>;

interface Report {
  selectRows: (context: DatabaseContext, filter: ReportFilter) => Knex.QueryBuilder;
  sortKey: SortKey<QueryRow>;
  idColumn: string;
  direction: 'asc' | 'desc';
  auditTarget: AuditTarget;
}

const REPORTS: Record<ReportName, Report> = {
  payments: {
    selectRows: queries.selectPayments,
    sortKey: { column: 'payments.created_at', property: 'createdAt', type: 'timestamp' },
    idColumn: 'payments.id',
    direction: 'desc',
    auditTarget: 'payment',
  },
  refunds: {
    selectRows: queries.selectRefunds,
    sortKey: { column: 'refunds.created_at', property: 'createdAt', type: 'timestamp' },
    idColumn: 'refunds.id',
    direction: 'desc',
    auditTarget: 'refund',
  },
  policies: {
    selectRows: queries.selectPolicies,
    sortKey: { column: 'issued_at', property: 'issuedAt', type: 'timestamp' },
    idColumn: 'policies.id',
    direction: 'desc',
    auditTarget: 'policy',
  },
  providers: {
    selectRows: queries.selectProviderTotals,
    sortKey: { column: 'name', property: 'name', type: 'text' },
    idColumn: 'id',
    direction: 'asc',
    auditTarget: 'provider',
  },
  'tax-records': {
    selectRows: queries.selectTaxRecords,
    sortKey: { column: 'paid_on', property: 'paidOn', type: 'date' },
    idColumn: 'id',
    direction: 'desc',
    auditTarget: 'payment',
  },
};

function serializeTimestamps(row: QueryRow): QueryRow {
  return Object.fromEntries(
    Object.entries(row).map(([field, value]) => [field, value instanceof Date ? value.toISOString() : value]),
  );
}

function fetchReportRows(
  context: DatabaseContext,
  name: ReportName,
  query: ReportFilter & { cursor?: string },
  pageSize?: number,
): Promise<Page<QueryRow>> {
  const { selectRows, sortKey, idColumn, direction } = REPORTS[name];
  return fetchPage<QueryRow>(selectRows(context, query), {
    cursor: query.cursor,
    sortKeys: [sortKey, { column: idColumn, property: 'id', type: 'uuid' }],
    direction,
    pageSize,
  });
}

export async function readReportPage<Name extends ReportName>(
  context: DatabaseContext,
  name: Name,
  query: ReportFilter & { cursor?: string },
): Promise<Page<ReportRow<Name>>> {
  const page = await fetchReportRows(context, name, query);
  return mapPage(page, (row) => serializeTimestamps(row) as ReportRow<Name>);
}

/** Refuses a report over MAX_EXPORT_ROWS, since a truncated export would pass for a complete one. */
export async function readReportForExport<Name extends ReportName>(
  context: DatabaseContext,
  actor: Actor,
  name: Name,
  filter: ReportFilter,
): Promise<ReportRow<Name>[]> {
  const { data, nextCursor } = await fetchReportRows(context, name, filter, MAX_EXPORT_ROWS);
  if (nextCursor) {
    throw new AppError('invalid_input', {
      fields: { to: 'too_big' },
      message: `The period has more than ${MAX_EXPORT_ROWS} rows. Export a shorter one.`,
    });
  }
  await recordAudit(context.db, context.clock, {
    actor,
    action: 'export',
    targetType: REPORTS[name].auditTarget,
  });
  const rows: ReportRow<Name>[] = [];
  await processInBatches(data, (row) => rows.push(serializeTimestamps(row) as ReportRow<Name>));
  return rows;
}
