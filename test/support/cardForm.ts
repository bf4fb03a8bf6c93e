import type { Page } from '@playwright/test';
import type { TestCard } from '../../dev/gateway/testCards';

/** Submits the hosted form of the test gateway, which `page` must be showing or loading. */
export async function payWithCard(page: Page, card: TestCard): Promise<void> {
  await page.getByLabel('Número do cartão').fill(card.number);
  try {
    await page.getByRole('button', { name: /^Pagar/ }).click();
  } catch (error) {
    // The app closes the popup as soon as the payment settles, which can precede the end of click().
    if (!page.isClosed()) throw error;
  }
}
