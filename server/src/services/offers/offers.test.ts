import { offerApi } from '@buriti/contracts/api/offers';
import { addHours, subHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createHeldBooking, createInsurableOffer } from '../../../../test/support/factories/bookings';
import { createOffer, createProvider, createSlot } from '../../../../test/support/factories/catalogue';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const member = await createMember(stack);

async function fetchOffer(id: string) {
  return (await member.api.call(offerApi.getOffer, { params: { id } })).data;
}

function fetchSlots(id: string, cursor?: string) {
  return member.api.call(offerApi.listSlots, { params: { id }, query: { cursor } });
}

describe('GET /offers/:id', () => {
  it('gives both prices and the discount', async () => {
    const { id } = await createOffer(stack);

    expect(await fetchOffer(id)).toMatchObject({
      privatePriceCents: 20_000,
      memberPriceCents: 6_000,
      discountPercent: 70,
    });
  });

  it('marks a covered surgery as eligible for insurance', async () => {
    const { id } = await createInsurableOffer(stack);

    expect((await fetchOffer(id)).insuranceEligible).toBe(true);
  });

  it('skips a held seat when it gives the next free slot', async () => {
    const { id } = await createOffer(stack);
    const heldSlot = await createSlot(stack, id);
    const freeSlot = await createSlot(stack, id, { starts_at: addHours(heldSlot.starts_at, 1) });
    await createHeldBooking(stack, member, { offerId: id, slotId: heldSlot.id });

    expect(new Date((await fetchOffer(id)).nextSlotAt ?? 0)).toEqual(freeSlot.starts_at);
  });
});

describe.each([offerApi.getOffer, offerApi.listSlots])('GET $path', (endpoint) => {
  it.each([{ active: false }, { member_price_cents: 0 }, { member_price_cents: 20_001 }])(
    'responds 404 for an offer with %o',
    async (overrides) => {
      const { id } = await createOffer(stack, overrides);

      expect(await member.api.callForError(endpoint, { params: { id } })).toMatchObject({ status: 404 });
    },
  );
});

describe('GET /offers/:id/slots', () => {
  it('lists a full slot with no seats left', async () => {
    const { id } = await createOffer(stack);
    await createSlot(stack, id, { capacity: 2, booked: 2 });

    expect((await fetchSlots(id)).data).toMatchObject([{ seatsLeft: 0 }]);
  });

  it('omits past and cancelled slots', async () => {
    const { id } = await createOffer(stack);
    await createSlot(stack, id, { starts_at: subHours(stack.clock.now(), 1) });
    await createSlot(stack, id, { cancelled_at: stack.clock.now() });

    expect((await fetchSlots(id)).data).toEqual([]);
  });

  it("gives times with the provider's offset", async () => {
    const provider = await createProvider(stack, { time_zone: 'America/Manaus' });
    const { id } = await createOffer(stack, { provider_id: provider.id });
    await createSlot(stack, id, { starts_at: new Date('2100-03-01T13:30:00Z') });

    expect((await fetchSlots(id)).data).toMatchObject([{ startsAt: '2100-03-01T09:30:00-04:00' }]);
  });

  it('continues after 200 slots', async () => {
    const { id } = await createOffer(stack);
    const startTime = stack.clock.now();
    const slots = await stack
      .db('slots')
      .insert(
        Array.from({ length: 201 }, (_, index) => ({
          offer_id: id,
          capacity: 1,
          starts_at: addHours(startTime, index + 1),
        })),
      )
      .returning('id');
    const { nextCursor } = await fetchSlots(id);

    expect(await fetchSlots(id, nextCursor ?? '')).toMatchObject({
      data: slots.slice(200),
      nextCursor: null,
    });
  });
});
