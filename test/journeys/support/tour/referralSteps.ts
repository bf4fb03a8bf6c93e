import { createMember } from '../../../support/factories/accounts';
import { createReferral } from '../../../support/factories/referrals';
import { generatePhotoFile } from '../appReferrals';
import type { Tour } from './tour';
import { LONG_TEXTS } from './tourData';

export async function visitReferrals(tour: Tour): Promise<void> {
  const { common, home, referrals } = tour.texts;
  await tour.openTab('home');
  await tour.openRow(home.referrals.description);
  await tour.openRow(referrals.status.unclear);
  await tour.checkScreen('referral-unclear', LONG_TEXTS.analystNote);
  await tour.pressButton(referrals.send.newPagesTitle);
  await tour.checkScreen('send-new-pages', referrals.files.hint);
  await tour.goBack();
  await tour.goBack();

  await tour.openRow(referrals.status.options_ready);
  await tour.checkScreen('referral-options', LONG_TEXTS.surgery);
  await tour.pressButton(referrals.pages.open);
  await tour.checkDialog('page-viewer', referrals.viewer.title);
  await tour.pressButton(referrals.close.action);
  await tour.checkDialog('close-referral', referrals.close.message, common.actions.cancel);
  await tour.goBack();

  await tour.pressButton(referrals.send.title);
  const fileChooserPromise = tour.page.waitForEvent('filechooser');
  await tour.pressButton(referrals.sources.library);
  await (await fileChooserPromise).setFiles(await generatePhotoFile());
  await tour.checkScreen('send-referral', referrals.discard.action);
  await tour.pressButton(referrals.discard.action);
  await tour.checkDialog('discard-draft', referrals.discard.message, common.actions.cancel);
  await tour.goBack();
  await tour.checkScreen('referrals', referrals.drafts.notSent);
  await tour.goBack();
}

export async function visitAnalystQueue(tour: Tour): Promise<void> {
  const { analyst, common, home } = tour.texts;
  const patient = await createMember(tour.stack, { name: LONG_TEXTS.dependant });
  await tour.openTab('home');
  await tour.openRow(home.analystQueue.description);
  await tour.checkScreen('analyst-queue-empty', analyst.queue.pending.emptyTitle);
  await createReferral(tour.stack, patient, { note: 'Prefiro perto do metrô, depois das 18 horas.' });
  await tour.checkScreen('analyst-queue', tour.texts.referrals.photoCount_one);

  await tour.pressButton(analyst.queue.claimNext);
  await tour.checkScreen('analyst-review', analyst.answer.send);
  await tour.pressButton(analyst.search.title);
  await tour.page.getByRole('checkbox').first().click();
  await tour.checkDialog('analyst-search', LONG_TEXTS.surgery);
  await tour.goBack();
  await tour.checkDialog('unsaved-changes', common.unsavedChanges.message, common.unsavedChanges.discard);
  await tour.goBack();
}
