import type { Tour } from './tour';
import { LONG_TEXTS } from './tourData';

/** Starts at the alert about a sign-in on another phone. */
export async function visitSessions(tour: Tour): Promise<void> {
  const { common, profile } = tour.texts;
  await tour.checkDialog('sign-in-alert', LONG_TEXTS.deviceName, profile.signInAlert.review);
  await tour.checkScreen('sessions', profile.sessions.signedInAt);
  await tour.openRow(LONG_TEXTS.deviceName);
  await tour.checkDialog('end-session', profile.sessions.endMessage, common.actions.cancel);
  await tour.goBack();
}

export async function visitSupport(tour: Tour): Promise<void> {
  await tour.openTab('support');
  await tour.checkScreen('support', LONG_TEXTS.staffReply);
}

export async function visitProfile(tour: Tour): Promise<void> {
  const { common, family, profile } = tour.texts;
  await tour.openTab('profile');
  await tour.checkScreen('profile', profile.savings.detail_other);

  await tour.openRow(family.title);
  await tour.checkScreen('family', LONG_TEXTS.dependant);
  await tour.openRow(LONG_TEXTS.dependant);
  await tour.checkScreen('dependant', family.edit);
  await tour.pressButton(family.delete.action);
  await tour.checkDialog('delete-dependant', family.delete.message, common.actions.cancel);
  await tour.goBack();
  await tour.goBack();

  const screens = [
    { name: 'payments', rowText: profile.payments.title, expectedText: LONG_TEXTS.surgery },
    { name: 'personal-data', rowText: profile.personalData.title, expectedText: LONG_TEXTS.workEmail },
    { name: 'help', rowText: profile.help.title, expectedText: profile.help.topics.cost.question },
    {
      name: 'disclaimer',
      rowText: profile.menu.disclaimerDescription,
      expectedText: common.disclaimer.notPlanMessage,
    },
    { name: 'privacy', rowText: profile.privacy.title, expectedText: profile.privacy.subtitle },
  ];
  for (const { name, rowText, expectedText } of screens) {
    await tour.openRow(rowText);
    await tour.checkScreen(name, expectedText);
    await tour.goBack();
  }
}

export async function visitAccountSettings(tour: Tour): Promise<void> {
  const { common, profile } = tour.texts;
  await tour.openTab('profile');
  await tour.openRow(profile.personalEmail.title);
  await tour.fillField(profile.personalEmail.title, LONG_TEXTS.personalEmail);
  await tour.checkScreen('personal-email', profile.personalEmail.reason);
  await tour.pressButton(profile.personalEmail.sendCode);
  await tour.checkScreen('personal-email-code', profile.personalEmail.codeSent);
  await tour.goBack();

  await tour.openRow(profile.language.title);
  await tour.checkDialog('language', profile.language.options.en);
  await tour.pressButton(profile.signOut.action);
  await tour.checkDialog('sign-out', profile.signOut.message, common.actions.cancel);
  await tour.openRow(profile.deletion.title);
  await tour.checkScreen('delete-account', profile.deletion.vouchersTitle);
  await tour.pressButton(profile.deletion.action);
  await tour.checkDialog('delete-account-dialog', profile.deletion.confirmTitle, common.actions.cancel);
}
