import { activationApi } from '@buriti/contracts/api/activation';
import { createMember } from '../../support/factories/accounts';
import { createPaidBooking } from '../../support/factories/bookings';
import { createOffer } from '../../support/factories/catalogue';
import { openProfileRow } from '../support/appProfile';
import { getOfferCards, searchFromHome } from '../support/appSearch';
import { expect, test } from '../support/appTest';
import { checkScreen } from '../support/checkScreen';
import { readPhoneDatabase } from '../support/phoneDatabase';

const SERVICE_NAME = 'Consulta com cardiologista';
const LOCATION = { latitude: -23.4817, longitude: -46.3923 };

test.use({ permissions: ['geolocation'], geolocation: LOCATION });

test('a change made while offline appears when the connection returns', async ({ app, page, stack }) => {
  const member = await createMember(stack);
  await app.openSignedIn(member);
  await app.setOffline(true);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Olá, Marina' })).toBeVisible();
  await expect(page.getByRole('status')).toHaveText(/Offline/);
  await checkScreen(page, 'offline-cold-start');

  await createPaidBooking(stack, member);
  await app.setOffline(false);

  await expect(page.getByText(SERVICE_NAME)).toBeVisible();
});

test('the database file holds the offers found, but no search word or coordinate', async ({
  app,
  page,
  stack,
}) => {
  await createOffer(stack);
  await app.openSignedIn(await createMember(stack));
  await searchFromHome(page, 'medico do coracao');
  await page.getByRole('radio', { name: 'Mais perto' }).click();
  await expect(getOfferCards(page)).toContainText('km');

  await expect(async () => {
    const content = String(await readPhoneDatabase(app));
    expect(content).toContain(SERVICE_NAME);
    expect(content).not.toMatch(/coracao|-23\.48|-46\.39/);
  }).toPass();
});

test('signing out leaves nothing of the account in the database file', async ({ app, page, stack }) => {
  const member = await createMember(stack);
  const { voucherCode } = await createPaidBooking(stack, member);
  await app.openSignedIn(member);
  await expect(page.getByText(SERVICE_NAME)).toBeVisible();

  await openProfileRow(page, 'Sair');
  await page.getByRole('dialog').getByRole('button', { name: 'Sair' }).click();
  await expect(page.getByRole('textbox', { name: 'CPF' })).toBeVisible();

  const privateValues = new RegExp([member.id, member.cpf, voucherCode, SERVICE_NAME].join('|'));
  await expect(async () => expect(String(await readPhoneDatabase(app))).not.toMatch(privateValues)).toPass();
});

test('a revoked token signs the member out at the next start', async ({
  app,
  page,
  stack,
  browserErrors,
}) => {
  browserErrors.expectFailedRequest(new RegExp(`^${stack.url}`));
  const member = await createMember(stack);
  await app.openSignedIn(member);
  await app.close();

  await member.api.call(activationApi.signOut);
  await app.open();

  await expect(page.getByRole('textbox', { name: 'CPF' })).toBeVisible();
});
