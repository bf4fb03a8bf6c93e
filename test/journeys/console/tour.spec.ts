import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/consoleTest';
import { createTourData } from '../support/consoleTourData';

const BROWSER_OPTIONS = {
  'in English, dark, on a tablet': {
    locale: 'en-US',
    colorScheme: 'dark',
    viewport: { width: 768, height: 1024 },
  },
  'in Portuguese at 320 px': {
    locale: 'pt-BR',
    colorScheme: 'light',
    viewport: { width: 320, height: 1200 },
  },
} as const;

type TourData = Awaited<ReturnType<typeof createTourData>>;

function listPagePaths({ providerId, visitDate, employerId, memberId, referralId }: TourData) {
  return Object.entries({
    dashboard: '/dashboard',
    referrals: '/referrals',
    'referrals-answered': '/referrals/answered',
    referral: `/referrals/${referralId}`,
    support: '/support',
    'support-answered': '/support/answered',
    thread: `/support/${memberId}`,
    members: '/members',
    member: `/members/${memberId}`,
    reception: `/reception?providerId=${providerId}&date=${visitDate}`,
    slots: `/agenda?providerId=${providerId}`,
    patterns: `/agenda/patterns?providerId=${providerId}`,
    'closed-days': `/agenda/closed-days?providerId=${providerId}`,
    telemedicine: `/agenda/telemedicine?providerId=${providerId}`,
    offers: '/catalogue',
    providers: '/catalogue/providers',
    insurance: '/catalogue/insurance',
    financing: '/catalogue/financing',
    vocabulary: '/catalogue/vocabulary',
    employers: '/employers',
    employer: `/employers/${employerId}`,
    payments: '/finance',
    refunds: '/finance/refunds',
    policies: '/finance/policies',
    'provider-totals': '/finance/providers',
    'tax-records': '/finance/tax-records',
    team: '/team',
    audit: '/audit',
  });
}

async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('[data-skeleton]')).toHaveCount(0);
}

for (const [description, browserOptions] of Object.entries(BROWSER_OPTIONS)) {
  test.describe(description, () => {
    test.use(browserOptions);

    test('every page fits long names and is accessible', async ({ page, stack, staffConsole }) => {
      test.slow();
      const tourData = await createTourData(stack);
      for (const [name, path] of listPagePaths(tourData)) {
        await test.step(name, async () => {
          await staffConsole.openSignedIn(tourData.admin, path);
          await waitUntilLoaded(page);
          await checkScreen(page, `tour-${name}`);
        });
      }
    });

    test('the pages that need no session are accessible', async ({ page, stack }) => {
      for (const path of ['console/', 'delete-account', 'payments/return']) {
        await page.goto(`${stack.url}/${path}`);
        await waitUntilLoaded(page);
        await checkScreen(page, `tour-public-${path.replace('/', '')}`);
      }
    });
  });
}
