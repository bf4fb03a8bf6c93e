import { IMPORT_KINDS, MAX_IMPORT_BYTES } from '@buriti/contracts/staff/importColumns';
import { importApi } from '@buriti/contracts/staff/imports';
import { describe, expect, it } from 'vitest';
import { createEmployer } from '../../../../test/support/factories/accounts';
import { createStaff } from '../../../../test/support/factories/staff';
import { buildCatalogueCsv } from '../../../../test/support/importFiles';
import { setUpStack } from '../../../../test/support/setUpStack';
import { openFile } from '../../services/imports/reader/openFile';

const stack = await setUpStack();
const admin = await createStaff(stack, 'admin');
const LIST_FILE = { name: 'lista.csv', content: 'cpf;email\n52998224725;ana@empresa.example' };

function buildCatalogueRequest(content: string | Uint8Array) {
  return { params: { kind: 'catalogue' as const }, file: { name: 'catalogo.csv', content } };
}

describe('preview and apply', () => {
  it('saves nothing on preview', async () => {
    const { data } = await admin.api.call(
      importApi.previewImport,
      buildCatalogueRequest(buildCatalogueCsv([{ codigo: 'PREVIEW' }])),
    );
    expect(data.addedCount).toBe(1);
    expect(await stack.db('offers').where({ code: 'PREVIEW' })).toEqual([]);
  });

  it('reports on apply what it reported on preview', async () => {
    const request = buildCatalogueRequest(buildCatalogueCsv([{ codigo: 'SAME' }, { preco_membro: '1.234' }]));
    const preview = await admin.api.call(importApi.previewImport, request);
    expect(await admin.api.call(importApi.applyImport, request)).toEqual(preview);
  });

  it("audits an employer's import by its counts alone", async () => {
    const { id: employerId } = await createEmployer(stack);
    const staff = await createStaff(stack, 'employer', { employer_id: employerId });
    await staff.api.call(importApi.applyEligibility, { params: { employerId }, file: LIST_FILE });
    expect(
      await stack.db('audit_log').where({ actor_id: staff.id }).select('action', 'target_id', 'details'),
    ).toEqual([
      {
        action: 'import',
        target_id: employerId,
        details: { addedCount: 1, changedCount: 0, unchangedCount: 0, refusedCount: 0 },
      },
    ]);
  });

  it.each([importApi.previewEligibility, importApi.applyEligibility, importApi.downloadEligibilityRefusals])(
    "responds 404 to $path for another employer's list",
    async (endpoint) => {
      const { id: employerId } = await createEmployer(stack);
      const staff = await createStaff(stack, 'employer');
      expect(
        await staff.api.callForError(endpoint, { params: { employerId }, file: LIST_FILE }),
      ).toMatchObject({ status: 404 });
    },
  );
});

describe('refused rows', () => {
  const request = buildCatalogueRequest(
    buildCatalogueCsv(Array.from({ length: 150 }, () => ({ preco_membro: '-5' }))),
  );

  it('are limited to 100 in a report', async () => {
    const { data } = await admin.api.call(importApi.previewImport, request);
    expect([data.refusedCount, data.refusals.length]).toEqual([150, 100]);
  });

  it('are all in the download, as text that a spreadsheet does not evaluate', async () => {
    const response = await admin.api.sendRequest(importApi.downloadRefusals, {
      ...request,
      query: { language: 'pt-BR' },
    });
    const lines = (await response.text()).trim().split('\r\n');
    expect(lines).toHaveLength(151);
    expect(lines.at(-1)).toBe(`151;preco_membro;"'-5 está abaixo do mínimo."`);
  });
});

describe('bad uploads', () => {
  it('explains an unreadable file in the requested language', async () => {
    const error = await admin.api.callForError(importApi.applyImport, {
      params: { kind: 'insurance' },
      query: { language: 'pt-BR' },
      file: LIST_FILE,
    });
    expect(error).toMatchObject({
      status: 400,
      code: 'import_unreadable',
      message: 'Faltam colunas obrigatórias no cabeçalho: tipo_cirurgia, premio.',
    });
  });

  it.each([
    ['no file', {}, 400],
    ['a JSON body', { body: {} }, 415],
    ['an oversized file', { file: { name: 'a.csv', content: new Uint8Array(MAX_IMPORT_BYTES + 1) } }, 413],
  ])('refuses %s', async (_description, input, expectedStatus) => {
    const error = await admin.api.callForError(importApi.applyImport, {
      params: { kind: 'slots' },
      ...input,
    });
    expect(error.status).toBe(expectedStatus);
  });
});

describe('templates', () => {
  it.each(IMPORT_KINDS)('gives %s a header that the reader accepts whole', async (kind) => {
    const response = await admin.api.sendRequest(importApi.downloadTemplate, { params: { kind } });
    const { header } = await openFile(kind, Buffer.from(await response.arrayBuffer()));
    expect(header).toMatchObject({ missingColumns: [], ignoredColumns: [] });
  });
});
