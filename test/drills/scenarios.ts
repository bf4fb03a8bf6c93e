import { activationApi } from '@buriti/contracts/api/activation';
import { bookingApi } from '@buriti/contracts/api/bookings';
import { offerApi } from '@buriti/contracts/api/offers';
import { paymentApi } from '@buriti/contracts/api/payments';
import { addMinutes } from 'date-fns';
import type { TestMember } from '../support/factories/accounts';
import { createHeldBooking, createInsurableOffer, startCheckout } from '../support/factories/bookings';
import { createSlot } from '../support/factories/catalogue';
import { createDraftReferral } from '../support/factories/referrals';
import { generateJpeg } from '../support/referralFiles';
import type { TestStack } from '../support/stack';

export type ScenarioName = 'booking' | 'referral' | 'signIn' | 'browsing';

/** What one member does. It ends at its first failed request: nobody retries, so only the server can recover. */
type Scenario = (member: TestMember) => Promise<unknown>;

const SEATS_PER_SLOT = 4;
const ATTEMPTS_PER_SLOT = 6;
const DEFERRED_STEP_COUNT = 4;

export async function createScenarios(stack: TestStack): Promise<Record<ScenarioName, Scenario>> {
  const { gateway } = stack;
  const offer = await createInsurableOffer(stack);
  const photo = await generateJpeg();
  let slot = await createSlot(stack, offer.id, { capacity: SEATS_PER_SLOT });
  const firstStart = slot.starts_at;
  let attemptCount = 0;
  // Later scenarios run these, so that a fault also hits payments that began before it.
  const deferredSteps: (() => Promise<unknown>)[] = [];

  async function payBooking(member: TestMember, id: string, attempt: number): Promise<void> {
    if (attempt % 4 === 0)
      await gateway.decideCheckout((await startCheckout(member, id)).ref, { status: 'declined' });
    const { ref } = await startCheckout(member, id, 6);
    if (attempt % 5 === 0) {
      // No webhook and no status call: only a job can find this approval.
      gateway.ledger.decideCheckout(ref, { status: 'approved' });
    } else if (attempt % 5 === 1) {
      deferredSteps.push(() => gateway.decideCheckout(ref, { status: 'approved' }));
    } else {
      deferredSteps.push(() => member.api.call(bookingApi.cancelBooking, { params: { id } }));
      await Promise.all([
        gateway.decideCheckout(ref, { status: 'approved' }),
        member.api.call(paymentApi.getPayment, { params: { id } }),
      ]);
    }
  }

  return {
    async booking(member) {
      const attempt = ++attemptCount;
      if (attempt % ATTEMPTS_PER_SLOT === 0) {
        slot = await createSlot(stack, offer.id, {
          capacity: SEATS_PER_SLOT,
          starts_at: addMinutes(firstStart, attempt),
        });
      }
      if (attempt % 3 === 0 || deferredSteps.length > DEFERRED_STEP_COUNT) await deferredSteps.shift()?.();
      const { id } = await createHeldBooking(stack, member, { slotId: slot.id, insurance: true });
      await payBooking(member, id, attempt);
    },
    referral: (member) => createDraftReferral(member, { files: [photo] }),
    signIn: ({ api, cpf, work_email }) =>
      api.call(activationApi.requestCode, { body: { cpf, workEmail: work_email } }),
    async browsing({ api }) {
      await api.call(offerApi.getOffer, { params: { id: offer.id } });
      await api.call(bookingApi.listBookings);
    },
  };
}
