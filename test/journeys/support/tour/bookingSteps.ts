import { TEST_CARDS, type TestCard } from '../../../../dev/gateway/testCards';
import { payWithCard } from '../../../support/cardForm';
import { getFreeSlot } from '../appBooking';
import type { Tour } from './tour';
import { LONG_TEXTS } from './tourData';

async function submitCard(tour: Tour, buttonName: string, card: TestCard): Promise<void> {
  const popupPromise = tour.page.waitForEvent('popup');
  await tour.pressButton(buttonName);
  await payWithCard(await popupPromise, card);
}

/** Goes from Home to the surgery's Offer detail. */
export async function visitSearch(tour: Tour): Promise<void> {
  const { offers } = tour.texts;
  await tour.checkScreen('home', LONG_TEXTS.telemedicine);
  await tour.pressButton(offers.search.label);
  await tour.checkScreen('search', LONG_TEXTS.provider);
  await tour.pressButton(offers.filters.title);
  await tour.checkDialog('filters', offers.filters.otherCity);
  await tour.page.getByRole('searchbox').fill('colecist');
  await tour.checkScreen('suggestions', offers.search.suggestions);
  await tour.page.getByRole('searchbox').press('Enter');

  await tour.openRow(`${LONG_TEXTS.surgery}. ${LONG_TEXTS.provider}`);
  await tour.getControl('radiogroup', offers.slots.time).waitFor();
  await tour.checkScreen('offer', offers.detail.insuranceTitle);
  await tour.pressButton(offers.instalments.show);
  await tour.checkDialog('instalments', offers.instalments.note);
  await tour.openRow(offers.detail.financing);
  await tour.checkScreen('financing', LONG_TEXTS.partner);
  await tour.goBack();
}

/** Goes from Offer detail to the detail of the paid booking. */
export async function visitCheckout(tour: Tour): Promise<void> {
  const { checkout, common, family, offers } = tour.texts;
  await getFreeSlot(tour.page).click();
  await tour.pressButton(offers.detail.book);
  await tour.checkScreen('booking', LONG_TEXTS.dependant);
  await tour.pressButton(checkout.booking.addDependant);
  await tour.checkDialog('add-dependant', family.form.intro);
  await tour.page.getByRole('radio', { name: LONG_TEXTS.dependant }).click();
  await tour.getControl('switch', checkout.insurance.title).click();
  await tour.pressButton(checkout.booking.continue);

  await tour.checkScreen('checkout', checkout.hold.slotHeld);
  await tour.getControl('radio', '12×').click();
  await submitCard(tour, checkout.payment.pay, TEST_CARDS.declined);
  await tour.checkScreen('checkout-declined', checkout.failure.declined);
  await submitCard(tour, common.actions.retry, TEST_CARDS.approved);
  await tour.checkScreen('confirmed', checkout.confirmed.approved);
  await tour.pressButton(checkout.confirmed.details);
}

/** Goes from the detail of a paid booking to the Bookings tab. */
export async function visitBookings(tour: Tour): Promise<void> {
  const { bookings } = tour.texts;
  await tour.checkScreen('booking-detail', bookings.window.open);
  await tour.pressButton(bookings.cancel.action);
  await tour.checkDialog('cancel', bookings.cancel.policyNote, bookings.cancel.keep);
  await tour.pressButton(bookings.reschedule.title);
  await getFreeSlot(tour.page).click();
  await tour.checkScreen('reschedule', bookings.reschedule.note);
  await tour.goBack();
  await tour.goBack();

  await tour.openTab('bookings');
  await tour.checkScreen('bookings', bookings.list.subtitle);
  await tour.openRow(LONG_TEXTS.telemedicine);
  await tour.checkScreen('booking-telemedicine', bookings.window.closed);
  await tour.goBack();
  await tour.openRow(LONG_TEXTS.labExam);
  await tour.checkScreen('booking-unpaid', bookings.detail.resume);
  await tour.pressButton(bookings.drop.action);
  await tour.checkDialog('drop', bookings.drop.message, bookings.cancel.keep);
  await tour.goBack();
  await tour.getControl('radio', bookings.list.past.label).click();
  await tour.openRow(LONG_TEXTS.consultation);
  await tour.checkScreen('booking-completed', bookings.detail.bookAgain);
  await tour.goBack();
}
