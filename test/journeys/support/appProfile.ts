import type { Page } from '@playwright/test';

export async function openProfileRow(page: Page, rowName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await page.getByRole('button', { name: new RegExp(`^${rowName}`) }).click();
}
