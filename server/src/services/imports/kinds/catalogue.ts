import type { ImportNotice } from '@buriti/contracts/staff/imports';
import type { Importer } from '../importer';
import { lockImportScope, selectRows } from '../staging';
import { planProviders, saveProviders } from './catalogueProviders';
import { CATALOGUE_STAGED_COLUMNS, parseCatalogueRow } from './catalogueRow';
import { matchSurgeryCodes } from './surgeryCodes';

const OFFER_COLUMNS = [
  'provider_id',
  'category',
  'name',
  'private_price_cents',
  'member_price_cents',
  'specialty',
  'description',
  'prep_notes',
  'financeable',
  'surgery_type_code',
  'tuss_code',
  'walk_in',
];

function listOfferColumns(alias: string): string {
  return OFFER_COLUMNS.map((column) => `${alias}.${column}`).join(', ');
}

const CREATE_PLAN = `
  create temporary table import_plan on commit drop as
  select line, stored.id, staged.code, target.*,
    case
      when stored.id is null then 'added'
      when (${listOfferColumns('target')}) is distinct from (${listOfferColumns('stored')}) then 'changed'
      else provider.outcome
    end as outcome
  from import_rows as staged
  join import_row_providers using (line)
  join import_providers as provider on provider.id = import_row_providers.provider_id
  left join offers as stored on stored.code = staged.code
  left join import_surgery_codes as surgery on surgery.spelling = staged.surgery_type_code
  cross join lateral (
    select provider.id as provider_id, staged.category, staged.name,
      staged.private_price_cents, staged.member_price_cents,
      nullif(coalesce(staged.specialty, stored.specialty), '') as specialty,
      coalesce(staged.description, stored.description, '') as description,
      coalesce(staged.prep_notes, stored.prep_notes, '') as prep_notes,
      coalesce(staged.financeable, stored.financeable, false) as financeable,
      nullif(coalesce(surgery.code, staged.surgery_type_code, stored.surgery_type_code), '') as surgery_type_code,
      nullif(coalesce(staged.tuss_code, stored.tuss_code), '') as tuss_code,
      coalesce(staged.walk_in, stored.walk_in, false) as walk_in
  ) as target`;

// A row also counts as changed when only its provider changed; its offer is then not rewritten.
const SAVE_OFFERS = `
  update offers set (${OFFER_COLUMNS.join(', ')}) = (${listOfferColumns('plan')})
  from import_plan as plan
  where plan.id = offers.id and plan.outcome = 'changed'
    and (${listOfferColumns('plan')}) is distinct from (${listOfferColumns('offers')});

  insert into offers (code, ${OFFER_COLUMNS.join(', ')})
  select code, ${OFFER_COLUMNS.join(', ')} from import_plan where outcome = 'added'`;

const SELECT_NOTICES = `
  select 'added_providers' as code, count(*) from import_providers where outcome = 'added'
  union all
  select 'changed_providers', count(*) from import_providers where outcome = 'changed'
  union all
  select 'hidden_offers', count(*) from import_plan where member_price_cents not between 1 and private_price_cents`;

function buildSampleJson(offer: string, provider: string): string {
  return `json_build_object(
    'prestador', ${provider}.name, 'endereco', ${provider}.address, 'bairro', ${provider}.neighbourhood,
    'cidade', ${provider}.city, 'latitude', ${provider}.lat, 'longitude', ${provider}.lng,
    'codigo_prestador', ${provider}.code, 'fuso', ${provider}.time_zone, 'telefone', ${provider}.phone,
    'categoria', ${offer}.category, 'servico', ${offer}.name, 'especialidade', ${offer}.specialty,
    'preco_particular', ${offer}.private_price_cents, 'preco_membro', ${offer}.member_price_cents,
    'descricao', nullif(${offer}.description, ''), 'preparo', nullif(${offer}.prep_notes, ''),
    'financiavel', ${offer}.financeable, 'tipo_cirurgia', ${offer}.surgery_type_code,
    'codigo_tuss', ${offer}.tuss_code, 'sem_horario', ${offer}.walk_in
  )`;
}

const SELECT_SAMPLES = `
  select line, sample.outcome, sample.code || ' · ' || sample.name as label,
    ${buildSampleJson('offers', 'providers')} as before, ${buildSampleJson('sample', 'import_providers')} as after
  from sample
  join import_providers on import_providers.id = sample.provider_id
  left join offers on offers.id = sample.id
  left join providers on providers.id = offers.provider_id`;

export const catalogueImporter: Importer = {
  auditTarget: 'offer',
  stagedColumns: CATALOGUE_STAGED_COLUMNS,
  recordKeySql: 'code',
  sampleSql: SELECT_SAMPLES,
  parseRow: parseCatalogueRow,

  async planChanges(trx) {
    await lockImportScope(trx, 'catalogue');
    const refusals = await planProviders(trx);
    await matchSurgeryCodes(trx, 'import_rows');
    await trx.raw(CREATE_PLAN);
    return {
      refusals,
      notices: await selectRows<ImportNotice>(trx, SELECT_NOTICES),
      async applyChanges() {
        await saveProviders(trx);
        await trx.raw(SAVE_OFFERS);
      },
    };
  },
};
