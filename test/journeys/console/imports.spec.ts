import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createEligibility, createEmployer } from '../../support/factories/accounts';
import { createStaff } from '../../support/factories/staff';
import { buildCatalogueCsv, importContent } from '../../support/importFiles';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/consoleTest';

/** Chooses a CSV file in the encoding that Excel saves by default. */
async function chooseCsvFile(page: Page, text: string): Promise<void> {
  const file = { name: 'planilha.csv', mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') };
  await page.getByLabel('Arraste a planilha').setInputFiles(file);
}

async function downloadFile(page: Page, buttonName: string) {
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return pendingDownload;
}

test('an employer imports a list and deactivates the person who left', async ({
  page,
  stack,
  staffConsole,
}) => {
  const { id } = await createEmployer(stack, { name: 'Tecelagem Araucária' });
  await createEligibility(stack, { employer_id: id, work_email: 'davi@araucaria.example' });
  await staffConsole.openSignedIn(await createStaff(stack, 'employer', { employer_id: id }));
  await page.getByRole('button', { name: 'Importar lista' }).click();
  expect((await downloadFile(page, 'Baixar modelo')).suggestedFilename()).toBe('modelo-colaboradores.xlsx');

  await chooseCsvFile(
    page,
    'Relação de ativos\n\nMatrícula;CPF;E-mail\n1;1234567890;bia@araucaria.example\n2;529.982.247-25;ana@',
  );
  await expect(page.getByRole('list', { name: 'Linhas recusadas' })).toContainText('Linha 5');
  const refusals = await downloadFile(page, 'Baixar todas');
  expect(await readFile(await refusals.path(), 'utf8')).toContain('5;email;“ana@” não é um e-mail válido.');
  await page.getByLabel('Desativar essa pessoa').check();
  await checkScreen(page, 'console-import-list-preview');

  await page.getByRole('button', { name: 'Importar e desativar' }).click();
  await page.getByRole('button', { name: 'Desativar 1 pessoa' }).click();
  await expect(page.getByText('1 pessoa foi desativada.')).toBeVisible();
  await checkScreen(page, 'console-import-result');
  await page.getByRole('button', { name: 'Concluir' }).click();
  await expect(page.getByRole('row', { name: /bia@araucaria/ })).toContainText('012.345.678-90');
  await expect(page.getByRole('row', { name: /davi@araucaria/ })).toContainText('Inativo');
});

test('an admin previews price changes, and a repeated catalogue changes nothing', async ({
  page,
  stack,
  staffConsole,
}) => {
  await importContent(stack, { kind: 'catalogue' }, buildCatalogueCsv([{}]));
  const csv = buildCatalogueCsv([
    { preco_membro: '55,90' },
    { codigo: 'RM-1', categoria: 'Exame de imagem', servico: 'Ressonância de crânio' },
    { codigo: 'TC-1', preco_particular: '1.234' },
  ]);
  await staffConsole.openSignedIn(await createStaff(stack, 'admin'), '/catalogue');
  await page.getByRole('button', { name: 'Importar catálogo' }).click();
  await chooseCsvFile(page, csv);
  await expect(page.getByRole('list', { name: 'Amostra das mudanças' })).toContainText('R$ 60,00 → R$ 55,90');
  await checkScreen(page, 'console-import-catalogue-preview');
  await page.getByRole('button', { name: 'Importar 2 linhas' }).click();
  await page.getByRole('button', { name: 'Concluir' }).click();

  await page.getByRole('button', { name: 'Importar catálogo' }).click();
  await chooseCsvFile(page, csv);
  await expect(page.getByText('Este arquivo não muda nada.')).toBeVisible();
});

test('a file without a required column is refused with the name of the column', async ({
  page,
  stack,
  staffConsole,
  browserErrors,
}) => {
  browserErrors.expectFailedRequest(/\/preview/);
  await staffConsole.openSignedIn(await createStaff(stack, 'admin'), '/catalogue');
  await page.getByRole('button', { name: 'Importar catálogo' }).click();
  await chooseCsvFile(page, buildCatalogueCsv([{}]).replace('bairro', 'zona'));
  await expect(page.getByRole('alert')).toHaveText('Faltam colunas obrigatórias no cabeçalho: bairro.');
  await checkScreen(page, 'console-import-file');
});
