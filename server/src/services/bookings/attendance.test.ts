import { describe, expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createPaidBooking, fetchBooking } from '../../../../test/support/factories/bookings';
import { createProvider } from '../../../../test/support/factories/catalogue';
import { setUpStack } from '../../../../test/support/setUpStack';
import { completeBooking, setNoShow } from './attendance';
import { cancelBooking } from './cancelBooking';
import type { VoucherLookup } from './vouchers';

const stack = await setUpStack();
const { db, clock } = stack;

async function prepareVisit() {
  const member = await createMember(stack);
  const { id, voucherCode, provider } = await createPaidBooking(stack, member);
  const providerId = provider.id;
  return {
    member,
    id,
    voucherCode,
    redeemVoucher: (changes?: Partial<VoucherLookup>) =>
      db.transaction((trx) => completeBooking(trx, clock, { providerId, voucherCode, ...changes })),
    markNoShow: () =>
      db.transaction((trx) => setNoShow(trx, clock, { providerId, bookingId: id, noShow: true })),
  };
}

describe('a voucher', () => {
  test('has two groups of unambiguous characters', async () => {
    expect((await prepareVisit()).voucherCode).toMatch(/^[^01OIL\W]{4}-[^01OIL\W]{4}$/);
  });

  test('is accepted in lower case, with spaces in place of the dash', async () => {
    const { id, voucherCode, redeemVoucher } = await prepareVisit();
    const typedCode = ` ${voucherCode.toLowerCase().replace('-', '  ')}\n`;
    expect(await redeemVoucher({ voucherCode: typedCode })).toMatchObject({ id, status: 'completed' });
  });

  test('works once', async () => {
    const { redeemVoucher } = await prepareVisit();
    await redeemVoucher();
    await expect(redeemVoucher()).rejects.toMatchObject({ code: 'voucher_used' });
  });

  test('is not found at another provider', async () => {
    const { redeemVoucher } = await prepareVisit();
    const { id: providerId } = await createProvider(stack);
    await expect(redeemVoucher({ providerId })).rejects.toMatchObject({ code: 'not_found' });
  });

  test('of a cancelled booking is refused', async () => {
    const { member, id, redeemVoucher } = await prepareVisit();
    await cancelBooking(stack, member.id, id);
    await expect(redeemVoucher()).rejects.toMatchObject({ code: 'invalid_state' });
  });
});

describe('a no-show', () => {
  test('is a flag and refunds nothing', async () => {
    const { member, id, markNoShow } = await prepareVisit();
    clock.advanceBy({ days: 6 });
    await markNoShow();
    expect(await fetchBooking(member, id)).toMatchObject({ status: 'confirmed', noShow: true, refunds: [] });
  });

  test('cannot be marked before the slot starts', async () => {
    await expect((await prepareVisit()).markNoShow()).rejects.toMatchObject({ code: 'invalid_state' });
  });

  test('is cleared when the patient arrives late', async () => {
    const { markNoShow, redeemVoucher } = await prepareVisit();
    clock.advanceBy({ days: 6 });
    await markNoShow();
    expect((await redeemVoucher()).no_show).toBe(false);
  });
});
