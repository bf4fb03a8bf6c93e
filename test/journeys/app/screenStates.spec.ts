import { createMember } from '../../support/factories/accounts';
import { expect, test as appTest } from '../support/appTest';
import { checkScreen } from '../support/checkScreen';
import { waitForCachedText } from '../support/phoneDatabase';
import { RequestGate } from '../support/requestGate';
import { en } from '../support/tour/texts';
import { Tour } from '../support/tour/tour';
import { createTourData, LONG_TEXTS } from '../support/tour/tourData';

const { common, errors, family, home, offers, profile, referrals } = en;

const DATA_SCREENS = [
  { name: 'search', tab: 'home', rowText: common.categories.surgery, url: /\/offers/ },
  { name: 'financing', tab: 'home', rowText: home.financing.description, url: /financing/ },
  { name: 'referrals', tab: 'home', rowText: home.referrals.description, url: /referrals/ },
  { name: 'analyst-queue', tab: 'home', rowText: home.analystQueue.description, url: /scope=pending/ },
  { name: 'support', tab: 'support', rowText: null, url: /support\/messages/ },
  { name: 'family', tab: 'profile', rowText: family.title, url: /dependants/ },
  { name: 'payments', tab: 'profile', rowText: profile.payments.title, url: /payments/ },
  { name: 'sessions', tab: 'profile', rowText: profile.sessions.title, url: /sessions/ },
  { name: 'delete-account', tab: 'profile', rowText: profile.deletion.title, url: /deletion/ },
] as const;

const test = appTest.extend<{ gate: RequestGate; tour: Tour }>({
  gate: async ({ page, stack }, use) => {
    const gate = new RequestGate();
    await gate.install(page, stack.url);
    await use(gate);
  },
  tour: async ({ page, stack, app, gate }, use) => {
    await createMember(stack, { language: 'en' });
    await app.storeSession(await createTourData(stack));
    await app.open();
    const tour = new Tour(page, stack, en);
    await expect(async () => {
      await gate.releaseRequests();
      expect(await tour.getText(LONG_TEXTS.telemedicine).isVisible()).toBe(true);
    }).toPass();
    await use(tour);
  },
});

test.use({ locale: 'en-US' });

async function waitForRequests(gate: RequestGate, ...urlPatterns: RegExp[]): Promise<void> {
  await expect.poll(() => urlPatterns.filter((pattern) => !gate.hasRequest(pattern))).toEqual([]);
}

test('each data screen has offline, slow and failed states', async ({
  page,
  app,
  gate,
  tour,
  browserErrors,
}) => {
  test.slow();
  browserErrors.expectFailedRequest(new RegExp(tour.stack.url));
  const skeleton = page.getByRole('progressbar', { name: common.loading });

  for (const { name, tab, rowText, url } of DATA_SCREENS) {
    await test.step(name, async () => {
      await app.setOffline(true);
      await tour.openTab(tab);
      if (rowText) await tour.openRow(rowText);
      await tour.checkScreen(
        `${name}-offline`,
        name === 'search' ? offers.empty.offlineTitle : common.offline.emptyTitle,
      );

      await app.setOffline(false);
      await waitForRequests(gate, url);
      await expect(skeleton).toBeVisible();
      await checkScreen(page, `tour-${name}-slow`);

      await gate.failRequests();
      await tour.checkScreen(`${name}-failed`, errors.loadFailed);

      await tour.pressButton(common.actions.retry);
      await waitForRequests(gate, url);
      await gate.releaseRequests();
      await expect(skeleton).toBeHidden();
      await expect(tour.getText(errors.loadFailed)).toBeHidden();
      if (rowText) await tour.goBack();
    });
  }
});

test('a call that times out offers Retry', async ({ gate, tour }) => {
  await tour.openRow(home.financing.description);
  await expect(tour.getText(errors.codes.timeout)).toBeVisible({ timeout: 60_000 });
  await checkScreen(tour.page, 'timeout');

  const retryPromise = tour.page.waitForRequest(/financing/);
  await tour.pressButton(common.actions.retry);
  await retryPromise;
  await expect(async () => {
    await gate.releaseRequests();
    expect(await tour.getText(LONG_TEXTS.partner).isVisible()).toBe(true);
  }).toPass();
});

test('Home paints from the cache while no call is answered', async ({ app, gate, tour }) => {
  await waitForCachedText(app, LONG_TEXTS.telemedicine);
  await tour.page.reload();

  await expect(tour.getText(LONG_TEXTS.telemedicine)).toBeVisible();
  await waitForRequests(gate, /bookings/);
});

test('Offer detail paints from the list, and makes its calls together', async ({ gate, tour }) => {
  await tour.openRow(common.categories.surgery);
  await waitForRequests(gate, /\/offers/);
  await gate.releaseRequests();
  await tour.openRow(LONG_TEXTS.surgery);

  await expect(tour.getControl('button', offers.detail.book)).toBeEnabled();
  await waitForRequests(gate, /\/offers\/[^/]+$/, /\/slots/);
  await checkScreen(tour.page, 'offer-slow');
});

test('Referral detail loads with its offers in one call', async ({ gate, tour }) => {
  await tour.openRow(home.referrals.description);
  await waitForRequests(gate, /referrals/);
  await gate.releaseRequests();
  await tour.openRow(referrals.status.options_ready);
  await waitForRequests(gate, /\/referrals\/[^/]+$/);
  await gate.releaseRequests();

  await expect(tour.getText(LONG_TEXTS.surgery)).toBeVisible();
});
