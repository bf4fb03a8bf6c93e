import { describe, expect, test } from 'vitest';
import { createDependant, createMember } from '../../../../test/support/factories/accounts';
import {
  createCompletedBooking,
  createPaidBooking,
  fetchBooking,
} from '../../../../test/support/factories/bookings';
import { runJob } from '../../../../test/support/jobs';
import { setUpStack } from '../../../../test/support/setUpStack';
import { completeBooking } from './attendance';
import { cancelBooking } from './cancelBooking';
import { detachDependant, renamePatient } from './patients';

const stack = await setUpStack();
const { db, clock } = stack;

async function prepareFamily() {
  const member = await createMember(stack);
  const { id: dependantId } = await createDependant(stack, member.id);
  return {
    member,
    ids: { memberId: member.id, dependantId },
    past: await createCompletedBooking(stack, member, { dependantId }),
    upcoming: await createPaidBooking(stack, member, { dependantId }),
    getName: async ({ id }: { id: string }) => (await fetchBooking(member, id)).patientName,
  };
}

async function prepareDeletedDependant() {
  const family = await prepareFamily();
  await db.transaction((trx) => detachDependant(trx, clock, family.ids));
  return family;
}

describe('after a dependant is deleted', () => {
  test('a past booking has no name', async () => {
    const { member, past } = await prepareDeletedDependant();
    expect(await fetchBooking(member, past.id)).toMatchObject({
      patientType: 'dependant',
      dependantId: null,
      patientName: null,
    });
  });

  test('an upcoming booking keeps its voucher and the name', async () => {
    const { member, upcoming } = await prepareDeletedDependant();
    await runJob(stack.context, 'anonymize_bookings');
    expect(await fetchBooking(member, upcoming.id)).toEqual({ ...upcoming, dependantId: null });
  });

  test('using the voucher erases the name', async () => {
    const { upcoming, getName } = await prepareDeletedDependant();
    await db.transaction((trx) =>
      completeBooking(trx, clock, { providerId: upcoming.provider.id, voucherCode: upcoming.voucherCode }),
    );
    expect(await getName(upcoming)).toBeNull();
  });

  test('cancelling erases the name', async () => {
    const { member, upcoming, getName } = await prepareDeletedDependant();
    await cancelBooking(stack, member.id, upcoming.id);
    expect(await getName(upcoming)).toBeNull();
  });

  test('a job erases the name once the visit has passed unused', async () => {
    const { upcoming, getName } = await prepareDeletedDependant();
    clock.advanceBy({ days: 6 });
    await runJob(stack.context, 'anonymize_bookings');
    expect(await getName(upcoming)).toBeNull();
  });

  test("renaming the member leaves the dependant's name", async () => {
    const { member, upcoming, getName } = await prepareDeletedDependant();
    await db.transaction((trx) =>
      renamePatient(trx, clock, { memberId: member.id, dependantId: null, name: 'Marina Lima' }),
    );
    expect(await getName(upcoming)).toBe('Lia Souza');
  });
});

test('a rename reaches upcoming bookings only', async () => {
  const { ids, past, upcoming, getName } = await prepareFamily();
  await db.transaction((trx) => renamePatient(trx, clock, { ...ids, name: 'Lia Lima' }));
  expect([await getName(past), await getName(upcoming)]).toEqual(['Lia Souza', 'Lia Lima']);
});
