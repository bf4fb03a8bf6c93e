import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { openProfileRow } from '../support/appProfile';
import { getOfferCards, searchFromHome } from '../support/appSearch';
import { expect, test } from '../support/appTest';
import { writePhoneDatabase } from '../support/phoneDatabase';

/** Written by version 1.0.0 of the app. Never regenerate it: a later format needs a migration that reads it. */
const FIXTURE_PATH = path.join(import.meta.dirname, 'cacheFormat-1.0.0.sqlite');
const FIXTURE_ACCOUNT = { id: '7b0d5c1e-3f52-4a86-9d41-6c2e8a90f713', token: 'unused-while-offline' };

test.describe('a database saved by version 1.0.0', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open();
    await page.getByRole('textbox', { name: 'CPF' }).waitFor();
    await app.setOffline(true);
    await writePhoneDatabase(app, await readFile(FIXTURE_PATH));
    await app.storeSession(FIXTURE_ACCOUNT);
    await app.open();
  });

  test('keeps its voucher', async ({ page }) => {
    await page.getByRole('button', { name: /Consulta com cardiologista/ }).click();
    await expect(page.getByText('K7QM-4XD9')).toBeVisible();
  });

  test('keeps its offers', async ({ page }) => {
    await searchFromHome(page, 'cardiologista');
    await getOfferCards(page).click();
    await expect(page.getByText('Avaliação clínica com eletrocardiograma.')).toBeVisible();
  });

  test('keeps its dependants', async ({ page }) => {
    await openProfileRow(page, 'Família');
    await expect(page.getByRole('button', { name: /Lia Souza/ })).toBeVisible();
  });

  test('keeps its referral draft', async ({ page }) => {
    await page.getByRole('button', { name: /^Meus pedidos médicos/ }).click();
    await page.getByRole('button', { name: /Continuar rascunho/ }).click();
    await expect(page.getByRole('textbox', { name: /^Observação/ })).toHaveValue('Prefiro de manhã');
  });
});
