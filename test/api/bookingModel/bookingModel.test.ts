import { buildFreeSeatsSql } from '@buriti/server/services/bookings/availability';
import { buildBookingStatusSql } from '@buriti/server/services/bookings/bookingState';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { listInvariantViolations } from '../../support/moneyInvariants';
import { setUpStack } from '../../support/setUpStack';
import type { Action } from './action';
import { createFixtureFactory, type Fixture } from './fixture';
import { memberActions } from './memberActions';
import { retryFailedRefunds, staffActions } from './staffActions';
import { advanceTime, runAllJobs, systemActions } from './systemActions';

const RUN_COUNT = Number(process.env.MODEL_RUNS ?? 40);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = RUN_COUNT * 10_000;

const ACTIONS = { ...memberActions, ...staffActions, ...systemActions };
type ActionName = keyof typeof ACTIONS;

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries<Action>(ACTIONS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name as ActionName),
    })),
  ),
  targetIndex: fc.nat(3),
  variantIndex: fc.nat(119),
});

const stack = await setUpStack();
vi.spyOn(stack.context.mailer, 'sendMail').mockResolvedValue();
const eventCounts: Record<string, number> = {};
const createFixture = await createFixtureFactory(stack, (name) => {
  eventCounts[name] = (eventCounts[name] ?? 0) + 1;
});

async function expectStateToMatchModel({ context: { db, clock }, model }: Fixture): Promise<void> {
  const { rows } = await db.raw<{ rows: { id: string; value: string }[] }>(
    `select id, ${buildBookingStatusSql('bookings')} as value from bookings
     union all select id, cast(${buildFreeSeatsSql('slots')} as text) from slots`,
    { now: clock.now() },
  );
  expect(Object.fromEntries(rows.map(({ id, value }) => [id, value]))).toEqual(
    Object.fromEntries([
      ...model.bookings.map((booking) => [booking.id, model.getStatus(booking)]),
      ...model.slots
        .filter(({ id }) => id !== null)
        .map((slot) => [slot.id, String(model.countFreeSeats(slot))]),
    ]),
  );
}

/** Ends the outage, and lets the jobs and finance finish. No poll is more than a day away. */
async function drainPendingWork(fixture: Fixture): Promise<void> {
  fixture.gateway.availability = 'up';
  fixture.gateway.ledger.refundOutcome = 'done';
  for (const minutes of [1, 24 * 60, 0]) {
    advanceTime(fixture, minutes);
    await retryFailedRefunds(fixture.context);
    await runAllJobs(fixture);
  }
}

test(
  'any sequence of events follows the model and loses no seat or cent',
  { timeout: TIMEOUT_MS },
  async () => {
    const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' });
    const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
      const fixture = await createFixture();
      for (const step of steps) {
        const result = await ACTIONS[step.name].run(fixture, step);
        if (result) {
          expect(result.actual, step.name).toBe(result.expected);
          fixture.recordEvent(`${step.name}: ${result.actual}`);
        }
        await expectStateToMatchModel(fixture);
      }
      await drainPendingWork(fixture);
      await expectStateToMatchModel(fixture);
      expect(await listInvariantViolations(fixture.context, fixture.gateway.ledger)).toEqual([]);
    });
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });

    if (process.env.MODEL_RUNS) console.table(Object.fromEntries(Object.entries(eventCounts).sort()));
    // Guards against action weights under which the sequences would no longer reach the hard cases.
    expect(Object.keys(eventCounts)).toEqual(
      expect.arrayContaining([
        'settle: confirmed_late',
        'settle: refunded',
        'createBooking: slot_full',
        'rescheduleBooking: ok',
        'deleteAccount: ok',
      ]),
    );
  },
);

test(
  'events that run concurrently never deadlock and lose no seat or cent',
  { timeout: TIMEOUT_MS },
  async () => {
    const batchArbitrary = fc.array(stepArbitrary, { minLength: 3, maxLength: 6 });
    const property = fc.asyncProperty(
      fc.array(batchArbitrary, { minLength: 12, maxLength: 20 }),
      async (batches) => {
        const fixture = await createFixture();
        for (const batch of batches)
          await Promise.all(batch.map(async (step) => ACTIONS[step.name].run(fixture, step)));
        await drainPendingWork(fixture);
        expect(await listInvariantViolations(fixture.context, fixture.gateway.ledger)).toEqual([]);
      },
    );
    await fc.assert(property, {
      seed: SEED,
      numRuns: Math.ceil(RUN_COUNT / 5),
      unbiased: true,
      endOnFailure: true,
    });
  },
);
