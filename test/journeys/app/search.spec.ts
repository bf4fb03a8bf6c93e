import type { Page } from '@playwright/test';
import { createMember } from '../../support/factories/accounts';
import { createOffer, createProvider, createSlot } from '../../support/factories/catalogue';
import { getOfferCards, listOfferLabels, openSearch, searchFromHome } from '../support/appSearch';
import { expect, test } from '../support/appTest';
import { checkScreen } from '../support/checkScreen';
import { waitForCachedText } from '../support/phoneDatabase';

const CARDIOLOGISTS = [
  { priceCents: 11_000, name: 'Instituto Paineira', neighbourhood: 'Tatuapé', lat: -23.5402, lng: -46.5764 },
  { priceCents: 6_000, name: 'Clínica Aroeira', neighbourhood: 'Pinheiros', lat: -23.5646, lng: -46.6917 },
  { priceCents: 8_900, name: 'Centro Jatobá', neighbourhood: 'Vila Mariana', lat: -23.5893, lng: -46.6346 },
  {
    priceCents: 5_000,
    name: 'Clínica Samaúma',
    neighbourhood: 'Aleixo',
    city: 'Manaus, AM',
    time_zone: 'America/Manaus',
  },
];

async function expectProviderOrder(page: Page, providerNames: string[]): Promise<void> {
  await expect
    .poll(() => listOfferLabels(page))
    .toEqual(providerNames.map((name) => expect.stringContaining(name)));
}

test.beforeEach(async ({ stack, app }) => {
  for (const { priceCents, ...providerValues } of CARDIOLOGISTS) {
    const provider = await createProvider(stack, providerValues);
    const offer = await createOffer(stack, { provider_id: provider.id, member_price_cents: priceCents });
    await createSlot(stack, offer.id);
  }
  const laboratory = await createProvider(stack, { name: 'Laboratório Manacá' });
  await createOffer(stack, {
    provider_id: laboratory.id,
    category: 'lab',
    name: 'Hemograma completo',
    private_price_cents: 4_000,
    member_price_cents: 1_200,
    walk_in: true,
  });
  await app.openSignedIn(await createMember(stack));
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('check 12: location denied', async ({ page, context }) => {
    // Granting an empty list denies every permission.
    await context.grantPermissions([]);
    await checkScreen(page, 'home-english');
    await searchFromHome(page, 'cardiologist');
    await page.getByRole('radio', { name: 'Nearest' }).click();

    await expect(page.getByText('Without access to your location')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Lowest price' })).toBeChecked();
    await expectProviderOrder(page, ['Aroeira', 'Jatobá', 'Paineira']);
    await expect(page.getByText(/\d\skm/)).toHaveCount(0);
    await checkScreen(page, 'search-location-denied');
  });
});

test.describe('with location granted', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: -23.5502, longitude: -46.5764 } });

  test('sorts by distance', async ({ page }) => {
    await searchFromHome(page, 'médico do coração');
    await page.getByRole('radio', { name: 'Mais perto' }).click();

    await expectProviderOrder(page, ['Paineira', 'Jatobá', 'Aroeira']);
    await expect(page.getByText('Tatuapé · 1,1 km')).toBeVisible();
    await checkScreen(page, 'search-by-distance');
  });

  test('caches offers without the search words or the position', async ({ page, app, stack }) => {
    await searchFromHome(page, 'medico do coracao');
    await expectProviderOrder(page, ['Aroeira', 'Jatobá', 'Paineira']);
    // Only the search by distance returns the new name, so finding it proves that this search was cached.
    await stack.db('providers').where({ name: 'Instituto Paineira' }).update({ name: 'Instituto Cedro' });
    await page.getByRole('radio', { name: 'Mais perto' }).click();

    expect(await waitForCachedText(app, 'Instituto Cedro')).not.toMatch(/coracao|23\.5502/);
  });
});

test('suggests a service while typing', async ({ page }) => {
  await checkScreen(page, 'home');
  const searchField = await openSearch(page);
  await expect(searchField).toBeFocused();
  await page.keyboard.type('hemo');
  const suggestion = page.getByRole('button', { name: 'Buscar por Hemograma completo' });
  await suggestion.waitFor();
  await checkScreen(page, 'search-suggestions');
  await suggestion.click();

  await expect(searchField).toHaveValue('Hemograma completo');
  await expectProviderOrder(page, ['Manacá']);
});

test('cancels the request for text that was replaced', async ({ page }) => {
  const staleUrl = /\/offers\?q=cardio&/;
  // The handler never answers, which keeps the request in flight.
  await page.route(staleUrl, () => undefined);
  const searchField = await openSearch(page);
  const [staleRequest] = await Promise.all([page.waitForRequest(staleUrl), searchField.fill('cardio')]);
  await searchField.fill('hemograma');

  await expect.poll(() => staleRequest.failure()?.errorText).toBe('net::ERR_ABORTED');
});

test('filters by another city until its chip is removed', async ({ page }) => {
  await page.getByRole('button', { name: 'Consultas', exact: true }).click();
  await page.getByRole('button', { name: 'Filtros' }).click();
  await expect(page.getByRole('button', { name: 'Aplicar' })).toBeInViewport();
  await checkScreen(page, 'search-filters');
  await page.getByRole('button', { name: /^Outra cidade/ }).click();
  await page.getByRole('radio', { name: 'Manaus, AM' }).click();
  await page.getByRole('button', { name: 'Aplicar' }).click();
  await expectProviderOrder(page, ['Samaúma']);
  await checkScreen(page, 'search-other-city');

  await page.getByRole('button', { name: 'Remover Manaus, AM' }).click();
  await expectProviderOrder(page, ['Aroeira', 'Jatobá', 'Paineira']);
});

test('invites a referral when nothing matches', async ({ page }) => {
  await searchFromHome(page, 'xyzzyq');

  await expect(page.getByText('Nenhuma opção encontrada')).toBeVisible();
  await checkScreen(page, 'search-empty');
});

test('loads further pages while scrolling', async ({ page, stack }) => {
  const provider = await createProvider(stack);
  for (let index = 1; index <= 45; index++) {
    await createOffer(stack, {
      provider_id: provider.id,
      category: 'imaging',
      name: `Radiografia ${index}`,
      member_price_cents: 3_000 + index,
    });
  }
  await page.getByRole('button', { name: 'Imagem' }).click();
  await getOfferCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(page.getByText('Radiografia 45')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('finds offers already seen after an offline restart', async ({ page, app }) => {
  await searchFromHome(page, 'cardiologista');
  await expectProviderOrder(page, ['Aroeira', 'Jatobá', 'Paineira']);
  await waitForCachedText(app, 'Centro Jatobá');
  await app.setOffline(true);
  await page.reload();

  await searchFromHome(page, 'jatoba');
  await expectProviderOrder(page, ['Jatobá']);
  await checkScreen(page, 'search-offline');
  await getOfferCards(page).click();
  await expect(page.getByRole('button', { name: 'Agendar' })).toBeDisabled();
  await checkScreen(page, 'offer-offline');
});
