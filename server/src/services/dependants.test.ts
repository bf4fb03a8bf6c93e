import { bookingApi } from '@buriti/contracts/api/bookings';
import { dependantApi } from '@buriti/contracts/api/dependants';
import { describe, expect, test } from 'vitest';
import { createDependant, createMember } from '../../../test/support/factories/accounts';
import { createCompletedBooking, createPaidBooking } from '../../../test/support/factories/bookings';
import { setUpStack } from '../../../test/support/setUpStack';

const stack = await setUpStack();
const LIA = { name: 'Lia', birthDate: '2018-09-03', relationship: 'afilhada do coração' };

describe('creating', () => {
  test('needs no CPF, and takes any relationship', async () => {
    const member = await createMember(stack);
    await member.api.call(dependantApi.createDependant, { body: LIA });
    expect((await member.api.call(dependantApi.listDependants)).data).toMatchObject([{ ...LIA, cpf: null }]);
  });

  test('a repeated Idempotency-Key creates one dependant', async () => {
    const member = await createMember(stack);
    const request = { body: LIA, headers: { 'Idempotency-Key': 'lia' } };
    await Promise.all([1, 2, 3].map(() => member.api.call(dependantApi.createDependant, request)));
    expect((await member.api.call(dependantApi.listDependants)).data).toHaveLength(1);
  });

  test('invalid input is refused with the name of each field', async () => {
    const member = await createMember(stack);
    const body = { name: ' ', birthDate: '2018-02-30', relationship: '', cpf: '111.111.111-11' };
    const { fields } = await member.api.callForError(dependantApi.createDependant, { body });
    expect(fields).toEqual({
      name: 'required',
      birthDate: 'invalid_date',
      relationship: 'required',
      cpf: 'invalid_cpf',
    });
  });

  test('a family may be larger than one page', async () => {
    const member = await createMember(stack);
    await Promise.all(Array.from({ length: 100 }, () => createDependant(stack, member.id)));
    await member.api.call(dependantApi.createDependant, { body: LIA });
    const { nextCursor } = await member.api.call(dependantApi.listDependants);
    const secondPage = await member.api.call(dependantApi.listDependants, {
      query: { cursor: nextCursor ?? '' },
    });
    expect(secondPage).toMatchObject({ data: [LIA], nextCursor: null });
  });
});

test("another member's dependant can be neither updated nor deleted", async () => {
  const [owner, otherMember] = [await createMember(stack), await createMember(stack)];
  const dependant = await createDependant(stack, owner.id);
  const params = { id: dependant.id };
  expect(
    (await otherMember.api.callForError(dependantApi.updateDependant, { params, body: LIA })).status,
  ).toBe(404);
  expect((await otherMember.api.callForError(dependantApi.deleteDependant, { params })).status).toBe(404);
  expect(await stack.db('dependants').where(params).first()).toEqual(dependant);
});

describe('bookings of a dependant', () => {
  async function setUpBooking(createBooking: typeof createPaidBooking) {
    const member = await createMember(stack);
    const { id } = await createDependant(stack, member.id, { name: 'Lia Souza' });
    const booking = await createBooking(stack, member, { dependantId: id });
    const readBooking = async () =>
      (await member.api.call(bookingApi.getBooking, { params: { id: booking.id } })).data;
    return { member, params: { id }, readBooking };
  }

  test('a corrected name reaches an upcoming booking', async () => {
    const { member, params, readBooking } = await setUpBooking(createPaidBooking);
    await member.api.call(dependantApi.updateDependant, { params, body: { ...LIA, name: 'Lia Sousa' } });
    expect((await readBooking()).patientName).toBe('Lia Sousa');
  });

  test('after deletion an upcoming booking stays valid and keeps the name', async () => {
    const { member, params, readBooking } = await setUpBooking(createPaidBooking);
    await member.api.call(dependantApi.deleteDependant, { params });
    expect(await readBooking()).toMatchObject({ status: 'confirmed', patientName: 'Lia Souza' });
  });

  test('after deletion a past booking belongs to a former dependant', async () => {
    const { member, params, readBooking } = await setUpBooking(createCompletedBooking);
    await member.api.call(dependantApi.deleteDependant, { params });
    expect(await readBooking()).toMatchObject({
      patientType: 'dependant',
      dependantId: null,
      patientName: null,
    });
  });
});
