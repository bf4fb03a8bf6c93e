import { capacityField } from '@buriti/contracts/staff/agenda';
import type { Clock } from '../../../config/clock';
import { buildTakenSeatsSql } from '../../bookings/availability';
import { parseDate, parseTime } from '../cells/dates';
import { createIntegerParser } from '../cells/numbers';
import { parseCode } from '../cells/text';
import type { Importer } from '../importer';
import type { RowReader } from '../reader/rowReader';
import { lockImportScope, refuseRows, type RefusalRule } from '../staging';

const parseCapacity = createIntegerParser(capacityField);

function parseSlotRow(row: RowReader) {
  // The date is read first, so that no other fault in the row hides a month-first date.
  const { date, isOrderAmbiguous } = row.readRequired('data', parseDate);
  return {
    code: row.readRequired('codigo', parseCode),
    local_time: `${date} ${row.readRequired('hora', parseTime)}`,
    capacity: row.readRequired('vagas', parseCapacity),
    is_order_ambiguous: isOrderAmbiguous,
  };
}

const CREATE_SLOTS = `
  create temporary table import_slots on commit drop as
  select staged.*, offers.id as offer_id, offers.walk_in, offers.provider_id, providers.time_zone,
    staged.local_time at time zone providers.time_zone as starts_at
  from import_rows as staged
  left join offers using (code)
  left join providers on providers.id = offers.provider_id;
  analyze import_slots (offer_id, starts_at)`;

// Conflicts with the agenda lock, so that no slot is opened on a day that is being closed.
const LOCK_PROVIDERS = `
  select from providers where id in (select provider_id from import_slots) order by id for share`;

// Same lock and order as a booking. Seats are counted by a later statement, which sees every earlier hold.
const LOCK_CHANGED_SLOTS = `
  create temporary table import_changed_slots on commit drop as
  select slots.id from slots join import_slots as staged using (offer_id, starts_at)
  where staged.capacity <> slots.capacity
  order by slots.id for no key update of slots`;

const DATE_TEXT = `to_char(local_time, 'DD/MM/YYYY')`;
const DATE_TIME_TEXT = `${DATE_TEXT} || ' ' || left(cast(cast(local_time as time) as text), 5)`;

function buildRuleSql(valueSql: string, conditionSql: string): string {
  return `
    select line, cast(${valueSql} as text) as value
    from import_slots as staged left join slots using (offer_id, starts_at)
    where line in (select line from import_rows) and (${conditionSql})`;
}

const REFUSAL_RULES: RefusalRule[] = [
  {
    cause: 'ambiguous_date',
    column: 'data',
    sql: buildRuleSql(DATE_TEXT, ':hasMonthFirstDate and is_order_ambiguous'),
  },
  { cause: 'unknown_offer', column: 'codigo', sql: buildRuleSql('code', 'offer_id is null') },
  { cause: 'walk_in_offer', column: 'codigo', sql: buildRuleSql('code', 'walk_in') },
  {
    cause: 'clock_change',
    column: 'hora',
    // PostgreSQL shifts a skipped local time forward, and resolves a repeated one to its second occurrence.
    sql: buildRuleSql(
      'time_zone',
      `starts_at at time zone time_zone <> local_time
       or (starts_at - interval '1 hour') at time zone time_zone = local_time`,
    ),
  },
  {
    cause: 'cancelled_slot',
    column: 'hora',
    sql: buildRuleSql(DATE_TIME_TEXT, 'slots.cancelled_at is not null'),
  },
  {
    cause: 'closed_day',
    column: 'data',
    sql: buildRuleSql(
      DATE_TEXT,
      '(staged.provider_id, date(local_time)) in (select provider_id, day from closed_days)',
    ),
  },
  {
    cause: 'past_slot',
    column: 'data',
    sql: buildRuleSql(
      DATE_TIME_TEXT,
      'starts_at <= :now and staged.capacity is distinct from slots.capacity',
    ),
  },
  {
    cause: 'capacity_below_booked',
    column: 'vagas',
    sql: buildRuleSql(
      buildTakenSeatsSql('slots'),
      `staged.capacity < slots.capacity and staged.capacity < ${buildTakenSeatsSql('slots')}`,
    ),
  },
];

const CREATE_PLAN = `
  create temporary table import_plan on commit drop as
  select line, slots.id, offer_id, starts_at, staged.capacity, code, local_time,
    case when slots.id is null then 'added' when changed.id is null then 'unchanged' else 'changed' end as outcome
  from import_slots as staged
  left join slots using (offer_id, starts_at)
  left join import_changed_slots as changed on changed.id = slots.id
  where line in (select line from import_rows)`;

const SAVE_SLOTS = `
  update slots set capacity = plan.capacity
  from import_plan as plan where plan.id = slots.id and plan.outcome = 'changed';

  insert into slots (offer_id, starts_at, capacity)
  select offer_id, starts_at, capacity from import_plan where outcome = 'added'`;

export function createSlotImporter(clock: Clock): Importer {
  return {
    auditTarget: 'slot',
    stagedColumns: {
      code: 'text collate "C"',
      local_time: 'timestamp',
      capacity: 'integer',
      is_order_ambiguous: 'boolean',
    },
    recordKeySql: `code || ' ' || local_time`,
    comparedColumns: ['capacity'],
    sampleSql: `
      select line, outcome, code || ' · ' || ${DATE_TIME_TEXT} as label,
        json_build_object('vagas', slots.capacity) as before, json_build_object('vagas', sample.capacity) as after
      from sample left join slots using (id)`,
    parseRow: parseSlotRow,

    async planChanges(trx, parseRefusals) {
      await lockImportScope(trx, 'catalogue');
      await trx.raw(CREATE_SLOTS);
      await trx.raw(LOCK_PROVIDERS);
      await trx.raw(LOCK_CHANGED_SLOTS);
      const refusals = await refuseRows(trx, REFUSAL_RULES, {
        now: clock.now(),
        hasMonthFirstDate: parseRefusals.some(({ cause }) => cause === 'month_first_date'),
      });
      await trx.raw(CREATE_PLAN);
      return {
        refusals,
        async applyChanges() {
          await trx.raw(SAVE_SLOTS);
        },
      };
    },
  };
}
