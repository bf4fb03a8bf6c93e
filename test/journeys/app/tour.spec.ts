import { test } from '../support/appTest';
import {
  visitAccountSettings,
  visitProfile,
  visitSessions,
  visitSupport,
} from '../support/tour/accountSteps';
import { visitBookings, visitCheckout, visitSearch } from '../support/tour/bookingSteps';
import { emulateFontScale } from '../support/tour/fontScale';
import { visitActivation, visitEmptyStates } from '../support/tour/newMemberSteps';
import { visitAnalystQueue, visitReferrals } from '../support/tour/referralSteps';
import { en, ptBR } from '../support/tour/texts';
import { Tour } from '../support/tour/tour';
import { createTourData } from '../support/tour/tourData';

const VARIANTS = [
  {
    name: 'in English, dark, at 320 px',
    texts: en,
    fontScale: 1,
    options: { locale: 'en-US', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  },
  {
    name: 'in Portuguese, with text at 200 %',
    texts: ptBR,
    fontScale: 2,
    options: { locale: 'pt-BR', colorScheme: 'light', viewport: { width: 360, height: 720 } },
  },
  {
    name: 'in Portuguese, on a tablet',
    texts: ptBR,
    fontScale: 1,
    options: { locale: 'pt-BR', colorScheme: 'light', viewport: { width: 820, height: 1180 } },
  },
] as const;

const SIGNED_IN_STEPS = [
  visitSessions,
  visitSearch,
  visitCheckout,
  visitBookings,
  visitReferrals,
  visitAnalystQueue,
  visitSupport,
  visitProfile,
  visitAccountSettings,
];

test.describe.configure({ mode: 'parallel', timeout: 900_000 });

for (const { name, texts, fontScale, options } of VARIANTS) {
  test.describe(name, () => {
    test.use(options);

    test('every screen, sheet and dialog is accessible and fits', async ({
      page,
      stack,
      app,
      browserErrors,
    }) => {
      browserErrors.expectFailedRequest(/\/activation\/check$/);
      if (fontScale !== 1) await emulateFontScale(page, fontScale);
      const tour = new Tour(page, stack, texts);

      await app.open();
      await visitActivation(tour);
      await visitEmptyStates(tour);

      await app.close();
      await createTourData(stack);
      await app.open();
      for (const runStep of SIGNED_IN_STEPS) await test.step(runStep.name, () => runStep(tour));
    });
  });
}
