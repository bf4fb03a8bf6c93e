import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import type { MissingPeople } from '@buriti/contracts/staff/imports';
import type { Knex } from 'knex';
import { AppError, requireFound } from '../../../errors';
import type { Cell } from '../cells/cell';
import { selectRows } from '../staging';

const EMAIL_PATTERN = /[\w.+'-]{1,64}@[\w.-]{1,190}\w/g;
// At least nine digits, so that an employee number is not mistaken for a CPF without its leading zeros.
const CPF_PATTERN = /(?<![\d.,])\d{1,3}\.?\d{3}\.?\d{3}-?\d{2}(?!\d)/g;
const SAMPLE_SIZE = 5;

/** A valid CPF or an e-mail address that appears anywhere in a refused row. */
export interface RowIdentifier {
  line: number;
  value: string;
}

interface MissingPeopleQuery {
  employerId: string;
  refusedIdentifiers: RowIdentifier[];
  refusedRowCount: number;
  confirmedCount: number | undefined;
}

/** Searches every cell, because the columns of a refused row may be shifted. */
export function listIdentifiers(cells: Cell[]): string[] {
  const text = cells.join(' ').toLowerCase();
  const cpfs = (text.match(CPF_PATTERN) ?? []).map((cpf) => cpf.replace(/\D/g, '').padStart(11, '0'));
  return [...cpfs.filter((cpf) => isValidCpf(cpf)), ...(text.match(EMAIL_PATTERN) ?? [])];
}

const CREATE_IDENTIFIERS = `
  create temporary table import_identifiers on commit drop as
  select line, value collate "C" from json_to_recordset(:identifiers) as identifiers (line integer, value text)`;

const CREATE_MISSING = `
  create temporary table import_missing on commit drop as
  select id, work_email from eligibility as stored
  where employer_id = :employerId and active
    and not exists (select from import_rows where cpf = stored.cpf)
    and not exists (select from import_duplicates where record_key = stored.cpf)
    and not exists (select from import_identifiers where value = stored.cpf)
    and not exists (select from import_identifiers where value = stored.work_email)`;

// A valid CPF identifies a row even if the person is new. An e-mail does so only if it is on the list.
const SELECT_SUMMARY = `
  select (select count(*) from import_missing) as count,
    array(select work_email from import_missing order by work_email limit :limit) as emails,
    (
      select count(distinct line) from import_identifiers
      left join eligibility as stored on stored.employer_id = :employerId and stored.work_email = value
      where value not like '%@%' or stored.id is not null
    ) as identified_count`;

function assertCanDeactivate({ count, unidentifiedRowCount }: MissingPeople, confirmedCount: number): void {
  if (count > 0 && unidentifiedRowCount > 0) {
    throw new AppError('invalid_state', {
      message:
        `Refused rows with neither a valid CPF nor a listed e-mail: ${unidentifiedRowCount}. ` +
        'They may be people who count as missing, so fix them before deactivating. Nothing was applied.',
    });
  }
  if (count !== confirmedCount) {
    throw new AppError('confirmation_required', {
      message: `The number of people missing from the file is ${count}, not ${confirmedCount}. Nothing was applied.`,
    });
  }
}

/** Creates the temporary table `import_missing`: the active rows that no row of the file mentions. */
export async function findMissingPeople(
  trx: Knex.Transaction,
  query: MissingPeopleQuery,
): Promise<MissingPeople> {
  const { employerId, confirmedCount } = query;
  await trx.raw(CREATE_IDENTIFIERS, { identifiers: JSON.stringify(query.refusedIdentifiers) });
  await trx.raw(CREATE_MISSING, { employerId });
  const [row] = await selectRows<{ count: number; emails: string[]; identified_count: number }>(
    trx,
    SELECT_SUMMARY,
    {
      employerId,
      limit: SAMPLE_SIZE,
    },
  );
  const summary = requireFound(row);
  const missingPeople = {
    count: summary.count,
    sampleEmails: summary.emails,
    unidentifiedRowCount: query.refusedRowCount - summary.identified_count,
    isDeactivated: confirmedCount !== undefined,
  };
  if (confirmedCount !== undefined) assertCanDeactivate(missingPeople, confirmedCount);
  return missingPeople;
}
