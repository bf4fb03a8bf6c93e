import { receptionApi } from '@buriti/contracts/staff/reception';
import { addMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createPaidBooking } from '../../../../test/support/factories/bookings';
import { createOffer } from '../../../../test/support/factories/catalogue';
import { createStaff } from '../../../../test/support/factories/staff';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const DATE = '2099-03-02';

/** A paid visit at 23:10 local time, which is the next day in UTC. */
async function setUpVisit(walkIn = false) {
  stack.clock.freezeAt(new Date(`${DATE}T23:00:00-03:00`));
  const offer = await createOffer(stack, { walk_in: walkIn });
  const startsAt = addMinutes(stack.clock.now(), 10);
  const booking = await createPaidBooking(stack, await createMember(stack), { offerId: offer.id, startsAt });
  const { api } = await createStaff(stack, 'provider', { provider_id: offer.provider_id });
  const params = { providerId: offer.provider_id };
  const input = { params, query: { date: DATE } };
  const listVisits = async () => ({
    data: (await api.call(receptionApi.listVisits, input)).data,
    totals: (await api.call(receptionApi.getVisitTotals, input)).data,
  });
  return { api, params, booking, listVisits, body: { voucherCode: String(booking.voucherCode) } };
}

test("a visit is listed on the provider's local day", async () => {
  const { listVisits } = await setUpVisit();
  expect(await listVisits()).toMatchObject({
    data: [{ patientName: 'Marina Souza' }],
    totals: { expectedCount: 1 },
  });
});

test('the list does not reveal voucher codes', async () => {
  const { listVisits, body } = await setUpVisit();
  expect(JSON.stringify(await listVisits())).not.toContain(body.voucherCode);
});

test('a walk-in is listed once it is completed', async () => {
  const { api, params, body, listVisits } = await setUpVisit(true);
  expect((await listVisits()).data).toEqual([]);
  await api.call(receptionApi.completeVisit, { params, body });
  expect((await listVisits()).totals.completedCount).toBe(1);
});

test('another provider does not find the voucher', async () => {
  const { body } = await setUpVisit();
  const { api, params } = await setUpVisit();
  expect(await api.callForError(receptionApi.findVoucher, { params, body })).toMatchObject({ status: 404 });
});

test('a no-show moves the visit out of the expected count', async () => {
  const { api, params, booking, listVisits } = await setUpVisit();
  stack.clock.advanceBy({ minutes: 20 });
  await api.call(receptionApi.setNoShow, { params: { ...params, id: booking.id }, body: { noShow: true } });
  expect((await listVisits()).totals).toEqual({ expectedCount: 0, completedCount: 0, noShowCount: 1 });
});
