import type { Context } from '@buriti/server/context';
import { addMinutes } from 'date-fns';
import { createMember } from '../../support/factories/accounts';
import { createInsurableOffer } from '../../support/factories/bookings';
import { createOffer, createSlot } from '../../support/factories/catalogue';
import type { TestStack } from '../../support/stack';
import { BookingModel, type ModelMember, type ModelSlot } from './model';
import { ObservedGateway } from './observedGateway';

const START_TIME = new Date('2040-03-05T12:00:00Z');
const MEMBER_COUNT = 3;

// One slot starts during a hold, one is about to enter the cancel window, and two are far from it.
const SLOTS = [
  { startMinute: 20, capacity: 1 },
  { startMinute: 24 * 60 + 15, capacity: 1 },
  { startMinute: 72 * 60, capacity: 1 },
  { startMinute: 96 * 60, capacity: 2 },
];

const RESET_SQL = [
  'graphile_worker._private_jobs',
  'tax_records',
  'insurance_policies',
  'payments',
  'bookings',
  'slots',
  'members',
]
  .map((table) => `delete from ${table};`)
  .join(' ');

export interface Fixture {
  context: Context & Pick<TestStack, 'clock'>;
  gateway: ObservedGateway;
  model: BookingModel;
  /** Counts an event, so that the test can show what the sequences reached. */
  recordEvent: (name: string) => void;
}

/** Returns a function that resets the database and builds the initial state of one sequence. */
export async function createFixtureFactory(stack: TestStack, recordEvent: Fixture['recordEvent']) {
  const surgery = await createInsurableOffer(stack);
  const walkIn = await createOffer(stack, { walk_in: true });

  return async function createFixture(): Promise<Fixture> {
    await stack.db.raw(RESET_SQL);
    stack.clock.freezeAt(START_TIME);
    stack.logLines.length = 0;

    const members: ModelMember[] = [];
    while (members.length < MEMBER_COUNT)
      members.push({ id: (await createMember(stack)).id, isDeleted: false });
    const slots: ModelSlot[] = [];
    for (const { startMinute, capacity } of SLOTS) {
      const { id } = await createSlot(stack, surgery.id, {
        starts_at: addMinutes(START_TIME, startMinute),
        capacity,
      });
      slots.push({ id, offerId: surgery.id, startMinute, capacity, isCancelled: false });
    }
    slots.push({
      id: null,
      offerId: walkIn.id,
      startMinute: Infinity,
      capacity: Infinity,
      isCancelled: false,
    });

    const model = new BookingModel(members, slots);
    const gateway = new ObservedGateway(({ paymentId, status }) =>
      recordEvent(`settle: ${model.applyGatewayAnswer(paymentId, status)}`),
    );
    return {
      context: { ...stack.context, clock: stack.clock, paymentProvider: gateway },
      gateway,
      model,
      recordEvent,
    };
  };
}
