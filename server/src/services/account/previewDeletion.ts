import type { DeletionPreview } from '@buriti/contracts/api/account';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { serializeBooking } from '../../transformers/booking';
import { previewBookingClosure } from '../bookings/accountClosure';

async function countMemberRows(db: Knex, table: string, memberId: string): Promise<number> {
  const [row] = await db(table).where({ member_id: memberId }).count();
  return Number(row?.count);
}

export async function previewDeletion(context: DatabaseContext, memberId: string): Promise<DeletionPreview> {
  const { refunded, kept } = await previewBookingClosure(context, memberId);
  const refundedPayments = refunded.flatMap((view) => serializeBooking(view).payment ?? []);
  const keptVouchers = kept.flatMap((view) => {
    const { voucherCode, startsAt } = serializeBooking(view);
    return voucherCode && startsAt ? { voucherCode, startsAt } : [];
  });
  return {
    refundedBookingCount: refunded.length,
    refundCents: refundedPayments.reduce((total, { amountCents }) => total + amountCents, 0),
    keptVouchers,
    dependantCount: await countMemberRows(context.db, 'dependants', memberId),
    referralCount: await countMemberRows(context.db, 'referrals', memberId),
    messageCount: await countMemberRows(context.db, 'support_messages', memberId),
  };
}
