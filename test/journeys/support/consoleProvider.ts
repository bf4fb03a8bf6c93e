import { expect, type Page } from '@playwright/test';
import { checkScreen } from './checkScreen';
import type { StaffConsole } from './staffConsole';

/** Types into the focused field and presses Enter, as a barcode scanner does. */
export async function scanVoucher(page: Page, voucherCode: string): Promise<void> {
  await expect(page.getByLabel('Código do voucher')).toBeFocused();
  await page.keyboard.type(`${voucherCode}\n`);
}

/** From any Agenda page, adds the default pattern: weekday mornings. */
export async function addWeeklyPattern(staffConsole: StaffConsole, offerName: string): Promise<void> {
  const { page } = staffConsole;
  await page.getByRole('link', { name: 'Grade semanal' }).click();
  await page.getByRole('button', { name: 'Nova grade' }).click();
  await staffConsole.pickOption(page.getByRole('combobox', { name: 'Serviço' }), offerName);
  await checkScreen(page, 'console-pattern-dialog');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await expect(page.getByRole('row', { name: offerName })).toBeVisible();
}
