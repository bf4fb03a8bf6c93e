import type { AuditTarget } from '@buriti/contracts/staff/auditTerms';
import type { ImportNotice, MissingPeople, Refusal } from '@buriti/contracts/staff/imports';
import type { Knex } from 'knex';
import type { Cell } from './cells/cell';
import type { RowReader } from './reader/rowReader';

/** Values by column of `import_rows`. Null means that the stored value stays as it is. */
export type StagedValues = Record<string, string | number | boolean | null>;

interface ImportPlan {
  /** Rows that conflict with stored records or with each other. */
  refusals?: Refusal[];
  notices?: ImportNotice[];
  missingPeople?: MissingPeople;
  auditTargetId?: string;
  applyChanges(): Promise<void>;
}

/** What is particular to one kind of import. `runImport` does the rest. */
export interface Importer {
  auditTarget: AuditTarget;
  /** SQL type of each column of the temporary table `import_rows`, which also has `line`. */
  stagedColumns: Record<string, string>;
  /** SQL expression over `import_rows` that is equal for rows that describe the same record. */
  recordKeySql: string;
  /** The columns on which two rows for one record must agree. Defaults to all. */
  comparedColumns?: string[];
  /** Selects `line, outcome, label, before, after` from `sample`, a few rows of `import_plan`. */
  sampleSql: string;
  parseRow: (row: RowReader) => StagedValues;
  noteRefusedRow?(line: number, cells: Cell[]): void;
  /**
   * Compares `import_rows` with the stored records, and creates the temporary table `import_plan`, in which
   * each accepted row has a `line` and an `outcome`: added, changed or unchanged.
   */
  planChanges(trx: Knex.Transaction, parseRefusals: Refusal[]): Promise<ImportPlan>;
}
