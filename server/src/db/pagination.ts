import type { Page } from '@buriti/contracts/endpoint';
import { dateField, idField } from '@buriti/contracts/fields';
import type { Knex } from 'knex';
import * as z from 'zod';
import { InvalidInputError } from '../errors';

export const PAGE_SIZE = 20;

/** A cursor is client input: each schema admits only values that its PostgreSQL type accepts. */
export const CURSOR_VALUE_SCHEMAS = {
  uuid: idField,
  date: dateField,
  timestamp: z.iso
    .datetime()
    .max(24)
    .refine((timestamp) => timestamp >= '0001'),
  text: z.string().refine((text) => !text.includes('\0')),
  integer: z.int32(),
  bigint: z.int(),
};

export function encodeCursor(values: unknown[]): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

export function decodeCursor<S extends z.ZodType>(cursor: string, schema: S): z.output<S> {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new InvalidInputError({ cursor: 'invalid' });
  }
}

/** Builds a page from a query limited to `pageSize + 1` rows; the extra row signals a next page. */
export function buildPage<Row>(
  rows: Row[],
  pageSize: number,
  getSortValues: (row: Row) => unknown[],
): Page<Row> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { data: rows.slice(0, pageSize), nextCursor: lastRow ? encodeCursor(getSortValues(lastRow)) : null };
}

export function mapPage<Row, Item>(page: Page<Row>, serializeRow: (row: Row) => Item): Page<Item> {
  return { data: page.data.map((row) => serializeRow(row)), nextCursor: page.nextCursor };
}

export interface SortKey<Row> {
  /** A non-null column, qualified if the query has joins. */
  column: string;
  /** The property of a result row that holds the column's value. */
  property: keyof Row;
  type: keyof typeof CURSOR_VALUE_SCHEMAS;
}

interface PageRequest<Row> {
  cursor: string | undefined;
  /** Must identify a row uniquely, so end it with the id. */
  sortKeys: SortKey<Row>[];
  direction: 'asc' | 'desc';
  pageSize?: number;
}

/** Runs `query` with keyset pagination. */
export async function fetchPage<Row>(
  query: Knex.QueryBuilder,
  request: PageRequest<Row>,
): Promise<Page<Row>> {
  const { cursor, sortKeys, direction, pageSize = PAGE_SIZE } = request;
  const columns = sortKeys.map((key) => key.column);
  if (cursor !== undefined) {
    const valueSchemas = sortKeys.map((key) => CURSOR_VALUE_SCHEMAS[key.type]);
    const values = decodeCursor(cursor, z.tuple(valueSchemas as [(typeof valueSchemas)[number]]));
    const columnList = columns.map(() => '??').join(', ');
    const valueList = columns.map(() => '?').join(', ');
    query.whereRaw(`(${columnList}) ${direction === 'asc' ? '>' : '<'} (${valueList})`, [
      ...columns,
      ...values,
    ]);
  }
  const rows = (await query
    .orderBy(columns.map((column) => ({ column, order: direction })))
    .limit(pageSize + 1)) as Row[];
  return buildPage(rows, pageSize, (row) => sortKeys.map((key) => row[key.property]));
}
