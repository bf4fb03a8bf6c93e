import type { Locator, Page } from '@playwright/test';

/** Opens Search results from Home, and returns its search field. */
export async function openSearch(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: /^(Buscar consulta|Search for a consultation)/ }).click();
  return page.getByRole('searchbox');
}

export async function searchFromHome(page: Page, text: string): Promise<void> {
  const searchField = await openSearch(page);
  await searchField.fill(text);
  await searchField.press('Enter');
}

export function getOfferCards(page: Page): Locator {
  return page.getByRole('button', { name: /R\$/ });
}

/** Top to bottom on the screen. FlashList recycles rows, so their order in the document can differ. */
export function listOfferLabels(page: Page): Promise<(string | null)[]> {
  return getOfferCards(page).evaluateAll((cards) =>
    cards
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map((card) => card.ariaLabel),
  );
}
