import { premiumField, surgeryTypeInput } from '@buriti/contracts/staff/catalogue';
import { createMoneyParser } from '../cells/numbers';
import { createLineParser, parseCode } from '../cells/text';
import type { Importer } from '../importer';
import { lockImportScope } from '../staging';
import { matchSurgeryCodes } from './surgeryCodes';

const parsePremium = createMoneyParser(premiumField);
const parseName = createLineParser(surgeryTypeInput.shape.name);

const CREATE_PLAN = `
  create temporary table import_plan on commit drop as
  select line, coalesce(stored.code, staged.surgery_type_code) as code, staged.premium_cents,
    coalesce(staged.name, stored.name, staged.surgery_type_code) as name,
    case
      when stored.code is null then 'added'
      when staged.premium_cents is distinct from stored.premium_cents or staged.name <> stored.name then 'changed'
      else 'unchanged'
    end as outcome
  from import_rows as staged
  left join import_surgery_codes as surgery on surgery.spelling = staged.surgery_type_code
  left join surgery_types as stored on stored.code = surgery.code`;

const SAVE_TYPES = `
  insert into surgery_types (code, name, premium_cents)
  select code, name, premium_cents from import_plan where outcome <> 'unchanged'
  on conflict (code) do update set name = excluded.name, premium_cents = excluded.premium_cents`;

// A catalogue imported earlier may spell a new type differently.
const LINK_OFFERS = `
  update offers set surgery_type_code = surgery.code
  from import_surgery_codes as surgery
  where surgery.spelling = offers.surgery_type_code and surgery.spelling <> surgery.code`;

export const insuranceImporter: Importer = {
  auditTarget: 'surgery_type',
  stagedColumns: { surgery_type_code: 'text', premium_cents: 'integer', name: 'text' },
  recordKeySql: 'build_match_key(surgery_type_code)',
  comparedColumns: ['premium_cents', 'name'],
  sampleSql: `
    select line, outcome, code as label,
      json_build_object('premio', stored.premium_cents, 'nome', stored.name) as before,
      json_build_object('premio', sample.premium_cents, 'nome', sample.name) as after
    from sample left join surgery_types as stored using (code)`,

  parseRow: (row) => ({
    surgery_type_code: row.readRequired('tipo_cirurgia', parseCode),
    premium_cents: row.readRequired('premio', parsePremium),
    name: row.readOptional('nome', parseName),
  }),

  async planChanges(trx) {
    await lockImportScope(trx, 'catalogue');
    await matchSurgeryCodes(trx, 'import_rows');
    await trx.raw(CREATE_PLAN);
    return {
      async applyChanges() {
        await trx.raw(SAVE_TYPES);
        await matchSurgeryCodes(trx, 'offers');
        await trx.raw(LINK_OFFERS);
      },
    };
  },
};
