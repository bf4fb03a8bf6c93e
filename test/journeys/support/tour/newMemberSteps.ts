import { createEligibility, createEmployer } from '../../../support/factories/accounts';
import { getLatestCode } from '../../../support/mail';
import type { Tour } from './tour';
import { LONG_TEXTS } from './tourData';

export async function visitActivation(tour: Tour): Promise<void> {
  const { activation, common, errors } = tour.texts;
  const { stack } = tour;
  const employer = await createEmployer(stack, { name: LONG_TEXTS.employer });
  const { cpf } = await createEligibility(stack, {
    employer_id: employer.id,
    work_email: LONG_TEXTS.workEmail,
  });

  await tour.checkScreen('activation', activation.credentials.title);
  await tour.fillField(activation.credentials.cpf, cpf);
  await tour.fillField(activation.credentials.workEmail, LONG_TEXTS.personalEmail);
  await tour.pressButton(activation.credentials.submit);
  await tour.checkScreen('activation-refused', errors.codes.not_eligible);

  await tour.fillField(activation.credentials.workEmail, LONG_TEXTS.workEmail);
  await tour.pressButton(activation.credentials.submit);
  await tour.checkScreen('activation-code', activation.code.sentTo.work);
  await tour.fillField(activation.code.label, getLatestCode(stack.inbox, LONG_TEXTS.workEmail));
  await tour.pressButton(activation.code.submit);

  await tour.fillField(common.profileFields.name, LONG_TEXTS.member);
  await tour.pressButton(activation.profile.submit);
  await tour.checkScreen('create-profile', errors.fields.required);
  await tour.pressButton(activation.signOut.action);
  await tour.checkDialog('onboarding-sign-out', activation.signOut.message, common.actions.cancel);
  await tour.fillField(common.profileFields.birthDate, '25031990');
  await tour.fillField(common.profileFields.phone, '11987654321');
  await tour.openRow(common.city.placeholder);
  await tour.checkScreen('city-sheet', 'Fortaleza, CE');
  await tour.getControl('radio', 'São Paulo, SP').click();
  await tour.pressButton(activation.profile.submit);

  await tour.checkScreen('onboarding-disclaimer', common.disclaimer.notPlanMessage);
  await tour.pressButton(activation.disclaimer.submit);
}

export async function visitEmptyStates(tour: Tour): Promise<void> {
  const { bookings, common, family, financing, home, offers, profile, referrals, support } = tour.texts;

  async function visitRow(rowText: string, screenName: string, expectedText: string): Promise<void> {
    await tour.openRow(rowText);
    await tour.checkScreen(screenName, expectedText);
    await tour.goBack();
  }

  await tour.checkScreen('home-empty', bookings.list.upcoming.emptyTitle);
  await visitRow(common.categories.lab, 'search-empty', offers.empty.title);
  await visitRow(home.financing.description, 'financing-empty', financing.empty.title);
  await visitRow(home.referrals.description, 'referrals-empty', referrals.list.emptyTitle);
  await tour.openTab('bookings');
  await tour.checkScreen('bookings-empty', bookings.list.search);
  await tour.openTab('support');
  await tour.checkScreen('support-empty', support.empty.title);
  await tour.openTab('profile');
  await visitRow(family.title, 'family-empty', family.empty.title);
  await visitRow(profile.payments.title, 'payments-empty', profile.payments.emptyTitle);
}
