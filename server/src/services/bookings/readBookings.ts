import type { BookingScope } from '@buriti/contracts/api/bookings';
import type { Page } from '@buriti/contracts/endpoint';
import * as z from 'zod';
import type { DatabaseContext } from '../../context';
import { buildPage, CURSOR_VALUE_SCHEMAS, decodeCursor, PAGE_SIZE } from '../../db/pagination';
import { defineStatement } from '../../db/statement';
import { requireFound } from '../../errors';
import { buildUpcomingSql } from './bookingState';
import { buildBookingViewSql, type BookingView } from './bookingView';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
/** Sorts walk-in bookings after those that have a start time. */
const WALK_IN_SORT_TIME = '9999-01-01T00:00:00.000Z';

const cursorSchema = z.tuple([CURSOR_VALUE_SCHEMAS.timestamp, CURSOR_VALUE_SCHEMAS.uuid]);

interface SortOrder {
  timeSql: string;
  direction: 'asc' | 'desc';
  getTime(booking: BookingView): string;
}

const NEWEST_FIRST: SortOrder = {
  timeSql: 'bookings.created_at',
  direction: 'desc',
  getTime: (booking) => booking.created_at,
};

const SOONEST_FIRST: SortOrder = {
  timeSql: 'coalesce(bookings.starts_at, :walkInTime)',
  direction: 'asc',
  getTime: (booking) => booking.starts_at ?? WALK_IN_SORT_TIME,
};

function defineBookingList(scope: BookingScope, filterSql: string, order: SortOrder) {
  const { timeSql, direction } = order;
  const orderSql = `${timeSql} ${direction}, bookings.id ${direction}`;
  const selectPage = defineStatement<
    { memberId: string; now: Date; cursorTime: string; cursorId: string; walkInTime: string },
    { booking: BookingView }
  >(
    `select_${scope}_bookings`,
    buildBookingViewSql(
      `select * from bookings
       where member_id = :memberId and ${filterSql}
         and (${timeSql}, id) ${direction === 'asc' ? '>' : '<'} (:cursorTime, :cursorId)
       order by ${orderSql} limit ${PAGE_SIZE + 1}`,
      orderSql,
    ),
  );
  const firstPosition = [direction === 'asc' ? '-infinity' : 'infinity', NIL_UUID] as const;

  return async ({ db, clock }: DatabaseContext, memberId: string, cursor: string | undefined) => {
    const [cursorTime, cursorId] = cursor ? decodeCursor(cursor, cursorSchema) : firstPosition;
    const rows = await selectPage(db, {
      memberId,
      now: clock.now(),
      cursorTime,
      cursorId,
      walkInTime: WALK_IN_SORT_TIME,
    });
    const bookings = rows.map((row) => row.booking);
    return buildPage(bookings, PAGE_SIZE, (booking) => [new Date(order.getTime(booking)), booking.id]);
  };
}

const BOOKING_LISTS = {
  all: defineBookingList('all', 'true', NEWEST_FIRST),
  upcoming: defineBookingList('upcoming', buildUpcomingSql('bookings'), SOONEST_FIRST),
  past: defineBookingList('past', `not ${buildUpcomingSql('bookings')}`, NEWEST_FIRST),
};

export function listBookings(
  context: DatabaseContext,
  memberId: string,
  query: { scope: BookingScope; cursor?: string },
): Promise<Page<BookingView>> {
  return BOOKING_LISTS[query.scope](context, memberId, query.cursor);
}

const selectBooking = defineStatement<{ id: string; memberId: string; now: Date }, { booking: BookingView }>(
  'select_booking',
  buildBookingViewSql('select * from bookings where id = :id and member_id = :memberId', 'bookings.id'),
);

export async function getBooking(
  { db, clock }: DatabaseContext,
  memberId: string,
  id: string,
): Promise<BookingView> {
  const [row] = await selectBooking(db, { id, memberId, now: clock.now() });
  return requireFound(row).booking;
}
