import { activationApi } from '@buriti/contracts/api/activation';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createEligibility,
  createEmployer,
  createMember,
} from '../../../../../test/support/factories/accounts';
import { importContent } from '../../../../../test/support/importFiles';
import { setUpStack } from '../../../../../test/support/setUpStack';

const stack = await setUpStack();
const ANA = '529.982.247-25;ana@empresa.example';
const BIA = '1234567890;bia@empresa.example';
let employerId: string;

beforeEach(async () => {
  employerId = (await createEmployer(stack)).id;
});

function importList(lines: string[], deactivateMissing?: number) {
  return importContent(
    stack,
    { kind: 'eligibility', employer: { id: employerId }, deactivateMissing },
    lines.join('\n'),
  );
}

function listStoredRows() {
  return stack
    .db('eligibility')
    .where({ employer_id: employerId })
    .orderBy('work_email')
    .select('cpf', 'work_email', 'active');
}

describe('importing a list', () => {
  it('applies the good rows and reports the others', async () => {
    const report = await importList(['CPF;E-mail corporativo;Setor', ANA, '123;caio@empresa.example', BIA]);
    expect(report).toMatchObject({
      addedCount: 2,
      refusals: [{ line: 3, column: 'cpf', cause: 'invalid_cpf', value: '123' }],
      ignoredColumns: ['Setor'],
    });
    expect(await listStoredRows()).toEqual([
      { cpf: '52998224725', work_email: 'ana@empresa.example', active: true },
      { cpf: '01234567890', work_email: 'bia@empresa.example', active: true },
    ]);
  });

  it('changes nothing when repeated', async () => {
    await importList(['cpf;email', ANA, BIA]);
    expect(await importList(['cpf;email', ANA, BIA])).toMatchObject({
      addedCount: 0,
      changedCount: 0,
      unchangedCount: 2,
    });
  });

  it.each(['cpf;email', 'cpf;email;ativo'])(
    'keeps a row inactive when %s gives no status',
    async (header) => {
      await importList(['cpf;email;ativo', `${ANA};não`]);
      await importList([header, '52998224725;ana.lima@empresa.example']);
      expect(await listStoredRows()).toMatchObject([
        { work_email: 'ana.lima@empresa.example', active: false },
      ]);
    },
  );

  it('counts identical rows once', async () => {
    expect(await importList(['cpf;email', ANA, ANA.toUpperCase()])).toMatchObject({
      addedCount: 1,
      refusedCount: 0,
      notices: [{ code: 'duplicate_rows', count: 1 }],
    });
  });

  it('refuses every row of a CPF whose rows disagree', async () => {
    const { refusals } = await importList(['cpf;email', ANA, BIA, '52998224725;outra@empresa.example']);
    expect(refusals).toEqual(
      [2, 4].map((line) => ({ line, column: null, cause: 'conflicting_rows', value: '2, 4' })),
    );
  });

  it("leaves the same CPF on another employer's list alone", async () => {
    const otherRow = await createEligibility(stack, { cpf: '52998224725' });
    await importList(['cpf;email;ativo', `${ANA};não`], 0);
    expect(await stack.db('eligibility').where({ id: otherRow.id }).first()).toEqual(otherRow);
  });

  it('keeps the sign-in address of an activated account', async () => {
    const { cpf, work_email } = await createMember(stack, { employer_id: employerId });
    await importList(['cpf;email', `${cpf};chefe@empresa.example`]);
    const requestCode = (workEmail: string) =>
      stack.api.sendRequest(activationApi.requestCode, { body: { cpf, workEmail } });
    expect((await requestCode('chefe@empresa.example')).status).toBe(403);
    expect((await requestCode(work_email)).status).toBe(200);
  });
});

describe('people missing from a list', () => {
  beforeEach(async () => {
    await importList(['cpf;email', ANA, BIA]);
  });

  it('stay active by default', async () => {
    const { missingPeople } = await importList(['cpf;email', ANA]);
    expect(missingPeople).toMatchObject({
      count: 1,
      sampleEmails: ['bia@empresa.example'],
      isDeactivated: false,
    });
    expect(await listStoredRows()).toMatchObject([{ active: true }, { active: true }]);
  });

  it('are deactivated when their number is confirmed', async () => {
    await importList(['cpf;email', ANA], 1);
    expect(await listStoredRows()).toMatchObject([{ active: true }, { active: false }]);
  });

  it('stop the whole import when the confirmed number is wrong', async () => {
    const rowsBefore = await listStoredRows();
    await expect(importList(['cpf;email', '52998224725;nova@empresa.example'], 2)).rejects.toMatchObject({
      code: 'confirmation_required',
    });
    expect(await listStoredRows()).toEqual(rowsBefore);
  });

  it.each([
    ['a bad e-mail', ['1234567890;bia@']],
    ['a CPF in scientific notation', ['1,23457E+09;bia@empresa.example']],
    ['shifted columns', [`Bia;${BIA}`]],
    ['an unclosed quote', [`"${BIA}`]],
    ['a conflicting duplicate', ['1234567890;b1@empresa.example', '1234567890;b2@empresa.example']],
  ])('exclude a person whose row was refused for %s', async (_fault, lines) => {
    const report = await importList(['cpf;email', ANA, ...lines]);
    expect(report).toMatchObject({
      refusedCount: lines.length,
      missingPeople: { count: 0, unidentifiedRowCount: 0 },
    });
  });

  it('cannot be deactivated while a refused row matches nobody', async () => {
    await expect(
      importList(['cpf;email', ANA, '1,23457E+09;bia.nova@empresa.example'], 1),
    ).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('cannot be deactivated by a file without rows', async () => {
    await expect(importList(['cpf;email'], 2)).rejects.toMatchObject({ code: 'no_rows' });
  });
});
