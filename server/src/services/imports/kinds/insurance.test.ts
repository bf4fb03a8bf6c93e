import { offerApi } from '@buriti/contracts/api/offers';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../../../../test/support/factories/accounts';
import { buildCatalogueCsv, importContent } from '../../../../../test/support/importFiles';
import { setUpStack } from '../../../../../test/support/setUpStack';
import { requireFound } from '../../../errors';

const stack = await setUpStack();

function importInsurance(...lines: string[]) {
  return importContent(stack, { kind: 'insurance' }, ['tipo_cirurgia;premio;nome', ...lines].join('\n'));
}

function importSurgeryOffer(code: string, surgeryType: string) {
  const csv = buildCatalogueCsv([{ codigo: code, categoria: 'cirurgia', tipo_cirurgia: surgeryType }]);
  return importContent(stack, { kind: 'catalogue' }, csv);
}

async function getPremiumCents(code: string): Promise<number | null> {
  const offer = await stack.db('offers').where({ code }).first();
  const { id } = requireFound(offer);
  const member = await createMember(stack);
  return (await member.api.call(offerApi.getOffer, { params: { id } })).data.insurancePremiumCents;
}

describe('importing premiums', () => {
  it('updates a type in another letter case and keeps its name', async () => {
    await importInsurance('tipo-a;100;Cirurgia A');
    expect(await importInsurance('TIPO A;R$ 120,50;')).toMatchObject({ addedCount: 0, changedCount: 1 });
    expect(await stack.db('surgery_types').where({ code: 'tipo-a' })).toEqual([
      { code: 'tipo-a', name: 'Cirurgia A', premium_cents: 12_050 },
    ]);
  });

  it('changes nothing when repeated', async () => {
    await importInsurance('tipo-b;100');
    expect(await importInsurance('tipo-b;100')).toMatchObject({ unchangedCount: 1 });
  });

  it('refuses two premiums for one type', async () => {
    expect(await importInsurance('tipo-c;100', 'Tipo C;200')).toMatchObject({
      addedCount: 0,
      refusedCount: 2,
    });
  });

  it('refuses a premium of zero', async () => {
    expect((await importInsurance('tipo-d;0')).refusals).toMatchObject([
      { column: 'premio', cause: 'too_small' },
    ]);
  });

  it('covers an offer imported afterwards in another spelling', async () => {
    await importInsurance('Cirurgia Única E;150');
    await importSurgeryOffer('E', 'cirurgia_unica_e');
    expect(await getPremiumCents('E')).toBe(15_000);
  });

  it('covers an offer imported beforehand in another spelling', async () => {
    await importSurgeryOffer('F', 'cirurgia_unica_f');
    await importInsurance('CIRURGIA ÚNICA F;150');
    expect(await getPremiumCents('F')).toBe(15_000);
    expect(await importSurgeryOffer('F', 'cirurgia_unica_f')).toMatchObject({ unchangedCount: 1 });
  });
});
