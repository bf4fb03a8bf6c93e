import { beforeEach, describe, expect, it } from 'vitest';
import { createMember } from '../../../../../test/support/factories/accounts';
import { createPaidBooking } from '../../../../../test/support/factories/bookings';
import {
  buildCatalogueCsv,
  importContent,
  type CatalogueCells,
} from '../../../../../test/support/importFiles';
import { setUpStack } from '../../../../../test/support/setUpStack';
import { requireFound } from '../../../errors';

const stack = await setUpStack();
const OPTIONAL_CELLS: CatalogueCells = {
  especialidade: 'Cardiologia',
  descricao: '"Inclui:\r\nretorno \\ laudo"',
  preparo: 'Jejum',
  financiavel: 'Sim',
  codigo_tuss: '10101012',
  sem_horario: 'x',
  codigo_prestador: 'IPE',
  fuso: 'America/Manaus',
  telefone: '(11) 3000-1200',
};

beforeEach(async () => {
  await stack.db.raw('truncate providers cascade');
});

function importCatalogue(...rows: CatalogueCells[]) {
  return importContent(stack, { kind: 'catalogue' }, buildCatalogueCsv(rows));
}

async function getOffer(code = 'CARD-1') {
  return requireFound(await stack.db('offers').where({ code }).first());
}

describe('offers', () => {
  it('stores every column', async () => {
    await importCatalogue({ ...OPTIONAL_CELLS, categoria: 'Exame de imagem', preco_particular: '1.234,50' });
    expect(await getOffer()).toMatchObject({
      category: 'imaging',
      name: 'Consulta com cardiologista',
      specialty: 'Cardiologia',
      description: 'Inclui:\nretorno \\ laudo',
      prep_notes: 'Jejum',
      private_price_cents: 123_450,
      member_price_cents: 6_000,
      financeable: true,
      tuss_code: '10101012',
      walk_in: true,
    });
    expect(await stack.db('providers')).toMatchObject([
      {
        code: 'IPE',
        name: 'Clínica Ipê',
        address: 'Rua dos Ipês, 10',
        neighbourhood: 'Pinheiros',
        city: 'São Paulo, SP',
        lat: -23.5646,
        lng: -46.6917,
        phone: '1130001200',
        time_zone: 'America/Manaus',
      },
    ]);
  });

  it('changes nothing when repeated', async () => {
    await importCatalogue(OPTIONAL_CELLS, { codigo: 'B' });
    expect(await importCatalogue(OPTIONAL_CELLS, { codigo: 'B' })).toMatchObject({
      unchangedCount: 2,
      samples: [],
      notices: [],
    });
  });

  it('keeps the values of absent optional columns', async () => {
    await importCatalogue(OPTIONAL_CELLS);
    const offerBefore = await getOffer();
    const { samples } = await importCatalogue({ preco_membro: '55' });
    expect(samples).toMatchObject([{ changes: [{ column: 'preco_membro', before: 6_000, after: 5_500 }] }]);
    expect(await getOffer()).toEqual({ ...offerBefore, member_price_cents: 5_500 });
  });

  it('clears the values of an offer, and not of its provider, from blank cells', async () => {
    await importCatalogue(OPTIONAL_CELLS);
    await importCatalogue({ especialidade: '', preparo: '-', financiavel: '', telefone: '', fuso: '' });
    expect(await getOffer()).toMatchObject({ specialty: null, prep_notes: '', financeable: false });
    expect(await stack.db('providers')).toMatchObject([{ phone: '1130001200', time_zone: 'America/Manaus' }]);
  });

  it('keeps a deactivated offer inactive', async () => {
    await importCatalogue({});
    await stack.db('offers').update({ active: false });
    await importCatalogue({ preco_membro: '55' });
    expect(await getOffer()).toMatchObject({ active: false });
  });

  it('reports offers that their prices hide', async () => {
    const { notices } = await importCatalogue(
      { preco_membro: '0' },
      { codigo: 'B', preco_membro: '201' },
      { codigo: 'C' },
    );
    expect(notices).toContainEqual({ code: 'hidden_offers', count: 2 });
  });

  it('refuses to move an offer with a paid booking to another provider', async () => {
    await importCatalogue({});
    await createPaidBooking(stack, await createMember(stack), { offerId: (await getOffer()).id });
    const { refusals } = await importCatalogue({ prestador: 'Outra Clínica' });
    expect(refusals).toMatchObject([{ line: 2, cause: 'offer_has_bookings', value: 'Clínica Ipê' }]);
    expect(await stack.db('providers').pluck('name')).toEqual(['Clínica Ipê']);
  });
});

describe('providers', () => {
  it('are the same whatever the letter case, accents and punctuation', async () => {
    await importCatalogue({}, { codigo: 'B', prestador: 'CLINICA IPE', endereco: 'rua dos ipes 10' });
    expect(await stack.db('providers').pluck('name')).toEqual(['Clínica Ipê']);
  });

  it('differ by address or city', async () => {
    await importCatalogue(
      {},
      { codigo: 'B', endereco: 'Rua dos Ipês, 11' },
      { codigo: 'C', cidade: 'Campinas' },
    );
    expect(await stack.db('providers')).toHaveLength(3);
  });

  it('are renamed through their code', async () => {
    await importCatalogue({ codigo_prestador: 'IPE' });
    const report = await importCatalogue({ codigo_prestador: 'IPE', prestador: 'Hospital Ipê' });
    expect(report).toMatchObject({ changedCount: 1, notices: [{ code: 'changed_providers', count: 1 }] });
    expect(await stack.db('providers').pluck('name')).toEqual(['Hospital Ipê']);
  });

  it('take a code that a later file adds', async () => {
    await importCatalogue({});
    await importCatalogue({ codigo_prestador: 'IPE' });
    expect(await stack.db('providers').pluck('code')).toEqual(['IPE']);
  });

  it('need a code when two share a name and address', async () => {
    await importCatalogue({ codigo_prestador: 'A' }, { codigo: 'B', codigo_prestador: 'B' });
    expect((await importCatalogue({ codigo: 'C' })).refusals).toMatchObject([
      { line: 2, cause: 'ambiguous_provider' },
    ]);
  });

  it('have all their rows refused when the rows disagree', async () => {
    const report = await importCatalogue(
      {},
      { codigo: 'B', latitude: '-22,9' },
      { codigo: 'C', prestador: 'Outra' },
    );
    expect(report.refusals).toEqual(
      [2, 3].map((line) => ({ line, column: 'latitude', cause: 'conflicting_provider', value: '2, 3' })),
    );
    expect(await stack.db('providers').pluck('name')).toEqual(['Outra']);
  });

  it('take the time zone of the state that they move to', async () => {
    await importCatalogue({ codigo_prestador: 'IPE' });
    await importCatalogue({ codigo_prestador: 'IPE', cidade: 'Rio Branco', uf: 'Acre' });
    expect(await stack.db('providers').pluck('time_zone')).toEqual(['America/Rio_Branco']);
  });
});
