import type { Page } from '@playwright/test';

export async function submitCredentials(page: Page, cpf: string, workEmail: string): Promise<void> {
  await page.getByRole('textbox', { name: 'CPF' }).fill(cpf);
  await page.getByRole('textbox', { name: 'E-mail do trabalho' }).fill(workEmail);
  await page.getByRole('button', { name: 'Receber código' }).click();
}

/** Calls `readCode` once the code screen is open, by when the e-mail has been sent. */
export async function submitCode(page: Page, readCode: () => string): Promise<void> {
  const codeInput = page.getByRole('textbox', { name: 'Código de 6 dígitos' });
  await codeInput.waitFor();
  await codeInput.fill(readCode());
  await page.getByRole('button', { name: 'Confirmar' }).click();
}

/** Fills in Create profile as Marina Souza, of São Paulo. */
export async function fillProfile(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Nome completo' }).fill('Marina Souza');
  await page.getByRole('textbox', { name: 'Data de nascimento' }).pressSequentially('25031990');
  await page.getByRole('textbox', { name: 'Telefone' }).pressSequentially('11987654321');
  await page.getByRole('button', { name: /^Cidade/ }).click();
  await page.getByRole('searchbox', { name: 'Buscar cidade' }).fill('sao paulo');
  await page.getByRole('radio', { name: 'São Paulo, SP' }).click();
}
