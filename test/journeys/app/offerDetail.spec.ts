import { addDays, addMinutes, startOfHour } from 'date-fns';
import { createMember } from '../../support/factories/accounts';
import { createOffer, createProvider, createSlot } from '../../support/factories/catalogue';
import { getOfferCards, searchFromHome } from '../support/appSearch';
import { expect, test } from '../support/appTest';
import { checkScreen } from '../support/checkScreen';

test.beforeEach(async ({ stack, app }) => {
  await app.openSignedIn(await createMember(stack));
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('check 4: discount display', async ({ page, stack }) => {
    const offer = await createOffer(stack, { private_price_cents: 20_000, member_price_cents: 6_000 });
    for (let dayOffset = 2; dayOffset < 9; dayOffset++) {
      const startsAt = startOfHour(addDays(stack.clock.now(), dayOffset));
      await createSlot(stack, offer.id, { starts_at: startsAt, booked: 1 });
      await createSlot(stack, offer.id, { starts_at: addMinutes(startsAt, 30) });
    }
    await page.getByRole('button', { name: 'Consultations', exact: true }).click();
    await getOfferCards(page).click();
    await page.getByRole('radiogroup', { name: 'Time' }).waitFor();

    const prices = page.getByRole('group', { name: /70% off/ });
    await expect(prices.getByText('70% off')).toBeVisible();
    await expect(prices.getByText('R$ 200.00')).toHaveCSS('text-decoration-line', 'line-through');
    await expect(prices.getByText('R$ 60.00')).toBeVisible();
    await checkScreen(page, 'offer-detail');
  });
});

test("renders from the list's data before the offer has loaded", async ({ page, stack }) => {
  const offer = await createOffer(stack);
  // The handler never answers, which keeps the offer and slots requests in flight.
  await page.route(new RegExp(`/offers/${offer.id}`), () => undefined);
  await searchFromHome(page, 'cardiologista');
  await getOfferCards(page).click();

  await expect(page.getByRole('heading', { name: offer.name })).toBeVisible();
  await expect(page.getByText(offer.prep_notes)).toBeVisible();
  await checkScreen(page, 'offer-loading');
});

test('lists 1 to 36 instalments', async ({ page, stack }) => {
  await createOffer(stack, { private_price_cents: 90_000, member_price_cents: 36_000 });
  await searchFromHome(page, 'cardiologista');
  await getOfferCards(page).click();
  await page.getByRole('button', { name: 'Ver parcelas' }).click();

  const rows = page.getByRole('listitem');
  await expect(rows).toHaveCount(36);
  await expect(rows.last()).toContainText('36× de R$ 10,00');
  await expect(rows.first()).toBeInViewport();
  await checkScreen(page, 'offer-instalments');
});

test("shows a walk-in offer with its provider's address and registration", async ({ page, stack }) => {
  const registration = 'Responsável técnico: CRM-SP 000123';
  const provider = await createProvider(stack, { registration });
  await createOffer(stack, {
    provider_id: provider.id,
    category: 'lab',
    name: 'Hemograma completo',
    walk_in: true,
  });
  await page.getByRole('button', { name: 'Laboratório' }).click();
  await getOfferCards(page).click();
  await page.getByText(registration).scrollIntoViewIfNeeded();

  await expect(page.getByText(provider.address)).toBeVisible();
  await checkScreen(page, 'offer-location');
});

test("opens a financing partner's page from a surgery", async ({ page, context, stack }) => {
  await stack.db('financing_partners').insert([
    {
      name: 'Vereda Crédito',
      summary: 'Financia cirurgias e procedimentos.',
      url: 'https://vereda.example/',
      categories: ['surgery', 'procedure'],
    },
    {
      name: 'Parcela Leve',
      summary: 'Boletos mensais.',
      url: 'https://leve.example/',
      categories: ['wellness'],
    },
  ]);
  await stack.db('surgery_types').where({ code: 'colecistectomia' }).update({ premium_cents: 19_000 });
  const offer = await createOffer(stack, {
    category: 'surgery',
    name: 'Colecistectomia por videolaparoscopia',
    private_price_cents: 2_400_000,
    member_price_cents: 1_080_000,
    surgery_type_code: 'colecistectomia',
    financeable: true,
  });
  await createSlot(stack, offer.id);
  await context.route('https://vereda.example/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: 'Vereda' }),
  );

  await page.getByRole('button', { name: 'Cirurgia', exact: true }).click();
  await getOfferCards(page).click();
  await page.getByRole('radiogroup', { name: 'Horário' }).getByRole('radio').click();
  await checkScreen(page, 'offer-surgery');
  await page.getByRole('button', { name: 'Opções de financiamento' }).click();
  const openButton = page.getByRole('button', { name: /^Abrir parceiro/ });
  await expect(openButton).toHaveCount(1);
  await checkScreen(page, 'financing');

  const [partnerPage] = await Promise.all([context.waitForEvent('page'), openButton.click()]);
  await expect(partnerPage).toHaveURL('https://vereda.example/');
});
