import type { Savings } from '@buriti/contracts/api/account';
import type { DatabaseContext } from '../../context';
import { defineStatement } from '../../db/statement';
import { requireFound } from '../../errors';

interface SavingsRow {
  booking_count: number;
  private_price_cents: number;
  price_cents: number;
}

// A missed or refunded visit saved nothing. Insurance has no private price, so premiums are left out.
const selectTotals = defineStatement<{ memberId: string }, SavingsRow>(
  'select_member_savings',
  `select count(*) as booking_count, coalesce(sum(private_price_cents), 0) as private_price_cents,
     coalesce(sum(price_cents), 0) as price_cents
   from bookings
   where member_id = :memberId and status in ('confirmed', 'completed') and not no_show
     and not exists (select from refunds where refunds.payment_id = bookings.payment_id)`,
);

export async function getSavings({ db }: DatabaseContext, memberId: string): Promise<Savings> {
  const [row] = await selectTotals(db, { memberId });
  const totals = requireFound(row);
  return {
    bookingCount: totals.booking_count,
    privatePriceCents: totals.private_price_cents,
    memberPriceCents: totals.price_cents,
    savedCents: totals.private_price_cents - totals.price_cents,
  };
}
