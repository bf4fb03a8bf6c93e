// SQL fragments that listing and booking share. Each takes the alias of its table in the caller's query.
// Those that depend on the time use the `:now` binding.

/** Whether the booking holds a seat. A hold ends by its time, whatever the stored status. */
export function buildLiveHoldSql(booking: string): string {
  return `(${booking}.status = 'pending_payment' and ${booking}.hold_expires_at > :now)`;
}

/** Booked seats plus live holds. */
export function buildTakenSeatsSql(slot: string): string {
  return `(${slot}.booked + (
    select count(*) from bookings holds where holds.slot_id = ${slot}.id and ${buildLiveHoldSql('holds')}
  ))`;
}

export function buildFreeSeatsSql(slot: string): string {
  return `greatest(${slot}.capacity - ${buildTakenSeatsSql(slot)}, 0)`;
}

/** Whether the slot is in the future and not cancelled. It may be full. */
export function buildOpenSlotSql(slot: string): string {
  return `(${slot}.starts_at > :now and ${slot}.cancelled_at is null)`;
}

export function buildBookableSlotSql(slot: string): string {
  return `(${buildOpenSlotSql(slot)} and ${buildFreeSeatsSql(slot)} > 0)`;
}

/** The surgical insurance premium in cents, or null if the offer is not eligible. */
export function buildInsurancePremiumSql(offer: string): string {
  return `(case when ${offer}.category = 'surgery' then (
    select premium_cents from surgery_types where surgery_types.code = ${offer}.surgery_type_code
  ) end)`;
}
