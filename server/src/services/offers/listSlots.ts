import type { Page } from '@buriti/contracts/endpoint';
import * as z from 'zod';
import type { DatabaseContext } from '../../context';
import { buildPage, CURSOR_VALUE_SCHEMAS, decodeCursor } from '../../db/pagination';
import { defineStatement } from '../../db/statement';
import { requireFound } from '../../errors';
import { buildFreeSeatsSql, buildOpenSlotSql } from '../bookings/availability';

const SLOT_PAGE_SIZE = 200;

const cursorSchema = z.tuple([CURSOR_VALUE_SCHEMAS.timestamp]);

export interface OpenSlot {
  id: string;
  startsAt: Date;
  timeZone: string;
  seatsLeft: number;
}

interface SlotListRow {
  time_zone: string;
  slots: [id: string, startEpochSeconds: number, seatsLeft: number][] | null;
}

const selectSlots = defineStatement<{ offerId: string; after: string; now: Date }, SlotListRow>(
  'select_offer_slots',
  `select providers.time_zone, (
     select json_agg(json_build_array(id, date_part('epoch', starts_at), seats_left) order by starts_at)
     from (
       select slots.id, slots.starts_at, ${buildFreeSeatsSql('slots')} as seats_left from slots
       where slots.offer_id = offers.id and not offers.walk_in
         and slots.starts_at > :after and ${buildOpenSlotSql('slots')}
       order by slots.starts_at limit ${SLOT_PAGE_SIZE + 1}
     ) page
   ) as slots
   from offers join providers on providers.id = offers.provider_id
   where offers.id = :offerId and offers.visible`,
);

/** Lists future slots, full ones included, earliest first. */
export async function listSlots(
  { db, clock }: DatabaseContext,
  offerId: string,
  cursor: string | undefined,
): Promise<Page<OpenSlot>> {
  const [after] = cursor === undefined ? ['-infinity'] : decodeCursor(cursor, cursorSchema);
  const [row] = await selectSlots(db, { offerId, after, now: clock.now() });
  const { slots, time_zone: timeZone } = requireFound(row);
  const openSlots = (slots ?? []).map(([id, startEpochSeconds, seatsLeft]) => ({
    id,
    startsAt: new Date(Math.round(startEpochSeconds * 1000)),
    timeZone,
    seatsLeft,
  }));
  return buildPage(openSlots, SLOT_PAGE_SIZE, (slot) => [slot.startsAt]);
}
