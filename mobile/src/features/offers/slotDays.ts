import type { Slot } from '@buriti/contracts/api/offers';

export interface SlotDay {
  /** `YYYY-MM-DD` in the provider's time zone. */
  date: string;
  slots: Slot[];
}

export function hasFreeSeat(slot: Slot): boolean {
  return slot.seatsLeft > 0;
}

/** Undefined once the slot has filled up or is no longer listed. */
export function findFreeSlot(slots: Slot[] | undefined, slotId: string | null | undefined): Slot | undefined {
  return slots?.find((slot) => slot.id === slotId && hasFreeSeat(slot));
}

/** `slots` must be in chronological order. */
export function groupSlotsByDay(slots: Slot[]): SlotDay[] {
  const days: SlotDay[] = [];
  for (const slot of slots) {
    // `startsAt` carries the provider's offset, so its date part is the provider's local date.
    const date = slot.startsAt.slice(0, 10);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.slots.push(slot);
    else days.push({ date, slots: [slot] });
  }
  return days;
}
