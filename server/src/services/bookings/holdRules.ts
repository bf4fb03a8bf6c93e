import { MAX_LIVE_HOLDS } from '@buriti/contracts/api/bookings';
import { buildFreeSeatsSql, buildLiveHoldSql, buildOpenSlotSql } from './availability';

// A first hold and a Retry share these. They expect `slots` to be left-joined: it is null for a walk-in.

export type HoldRefusal = 'slot_unavailable' | 'slot_full' | 'hold_limit_reached';

/** Evaluates to the HoldRefusal for `:memberId`, or to null if the hold can be taken. */
export const HOLD_REFUSAL_SQL = `case
  when slots.id is not null and not ${buildOpenSlotSql('slots')} then 'slot_unavailable'
  when slots.id is not null and ${buildFreeSeatsSql('slots')} = 0 then 'slot_full'
  when (
    select count(*) from bookings holds where holds.member_id = :memberId and ${buildLiveHoldSql('holds')}
  ) >= ${MAX_LIVE_HOLDS} then 'hold_limit_reached'
end`;

/** A hold lasts `:holdSeconds`, and never past the start of its slot. */
export const HOLD_EXPIRY_SQL = `least(cast(:now as timestamptz) + make_interval(secs => :holdSeconds), slots.starts_at)`;
