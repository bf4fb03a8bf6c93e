import type { Page } from '@playwright/test';
import { generateJpeg } from '../../support/referralFiles';

export async function openSendReferral(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Enviar pedido médico/ }).click();
}

export async function openReferralList(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Meus pedidos médicos/ }).click();
}

export async function pickFiles(
  page: Page,
  source: 'Câmera' | 'Galeria' | 'Arquivo',
  files: { name: string; mimeType: string; buffer: Buffer }[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source, exact: true }).click();
  await (await fileChooser).setFiles(files);
}

export async function generatePhotoFile(width?: number, height?: number) {
  return { name: 'pedido.jpg', mimeType: 'image/jpeg', buffer: await generateJpeg(width, height) };
}

/** Playwright waits for the button to be enabled, which is when the picked files are saved. */
export async function sendDraft(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Enviar para análise' }).click();
}
