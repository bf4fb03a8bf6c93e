import type { BookingStatus } from '@buriti/contracts/api/bookings';
import type { ErrorCode } from '@buriti/contracts/errors';
import type { CheckoutState } from '@buriti/server/integrations/paymentProvider';

// The rules restated in memory, with time in minutes. This file shares no code with the server.
const HOLD_MINUTES = 15;
const CANCEL_WINDOW_MINUTES = 24 * 60;
const VISIT_GRACE_MINUTES = 6 * 60;
const MAX_HOLDS = 10;

export type Outcome = 'ok' | ErrorCode;

export interface ModelMember {
  id: string;
  isDeleted: boolean;
}

export interface ModelSlot {
  /** Null for the pseudo-slot of the walk-in offer, whose start and capacity are infinite. */
  id: string | null;
  offerId: string;
  startMinute: number;
  capacity: number;
  isCancelled: boolean;
}

interface ModelBooking {
  id: string;
  member: ModelMember;
  slot: ModelSlot;
  state: 'unpaid' | 'confirmed' | 'completed' | 'cancelled';
  holdEndMinute: number;
  priceVersion: number;
  /** The payment whose decline releases the hold. */
  currentPaymentId?: string;
}

export class BookingModel {
  minute = 0;
  priceVersion = 0;
  readonly bookings: ModelBooking[] = [];
  private readonly bookingsByPaymentId = new Map<string, ModelBooking>();
  private readonly approvedPaymentIds = new Set<string>();

  constructor(
    readonly members: ModelMember[],
    readonly slots: ModelSlot[],
  ) {}

  getStatus(booking: ModelBooking): BookingStatus {
    if (booking.state !== 'unpaid') return booking.state;
    return booking.holdEndMinute > this.minute ? 'pending_payment' : 'payment_failed';
  }

  countFreeSeats(slot: ModelSlot): number {
    const takesSeat = (booking: ModelBooking) =>
      booking.slot === slot && !['cancelled', 'payment_failed'].includes(this.getStatus(booking));
    return slot.capacity - this.bookings.filter(takesSeat).length;
  }

  createBooking(id: string, member: ModelMember, slot: ModelSlot): Outcome {
    if (member.isDeleted) return 'signed_out';
    const booking: ModelBooking = {
      id,
      member,
      slot,
      state: 'unpaid',
      holdEndMinute: 0,
      priceVersion: this.priceVersion,
    };
    const outcome = this.takeHold(booking);
    if (outcome === 'ok') this.bookings.push(booking);
    return outcome;
  }

  startPayment(booking: ModelBooking, paymentId: string): Outcome {
    if (booking.member.isDeleted) return 'not_found';
    if (booking.state !== 'unpaid') return booking.state === 'cancelled' ? 'invalid_state' : 'already_paid';
    if (!this.hasHold(booking)) {
      const outcome = booking.priceVersion === this.priceVersion ? this.takeHold(booking) : 'price_changed';
      if (outcome !== 'ok') return outcome;
    }
    booking.currentPaymentId = paymentId;
    this.bookingsByPaymentId.set(paymentId, booking);
    return 'ok';
  }

  /** Applies an answer that the gateway gave to the server, and names what it did to the booking. */
  applyGatewayAnswer(paymentId: string, status: CheckoutState['status']): string {
    const booking = this.bookingsByPaymentId.get(paymentId);
    if (!booking || status === 'pending' || this.approvedPaymentIds.has(paymentId)) return 'unchanged';
    if (status === 'declined') {
      if (booking.currentPaymentId === paymentId) booking.holdEndMinute = 0;
      return 'declined';
    }
    this.approvedPaymentIds.add(paymentId);
    const isLate = !this.hasHold(booking);
    if (booking.state !== 'unpaid' || (isLate && this.checkSeat(booking.slot) !== 'ok')) return 'refunded';
    booking.state = 'confirmed';
    return isLate ? 'confirmed_late' : 'confirmed';
  }

  cancelByMember(booking: ModelBooking): Outcome {
    if (booking.member.isDeleted) return 'not_found';
    if (booking.state === 'completed') return 'invalid_state';
    if (booking.state === 'confirmed' && this.isInsideCancelWindow(booking)) return 'cancel_window_closed';
    booking.state = 'cancelled';
    return 'ok';
  }

  cancelByStaff(booking: ModelBooking): Outcome {
    if (booking.state === 'cancelled') return 'invalid_state';
    if (booking.state !== 'completed') booking.state = 'cancelled';
    return 'ok';
  }

  rescheduleBooking(booking: ModelBooking, slot: ModelSlot): Outcome {
    if (booking.member.isDeleted) return 'not_found';
    if (booking.state !== 'confirmed') return 'invalid_state';
    if (booking.slot === slot) return 'ok';
    if (this.isInsideCancelWindow(booking)) return 'cancel_window_closed';
    const outcome = slot.offerId === booking.slot.offerId ? this.checkSeat(slot) : 'not_found';
    if (outcome === 'ok') booking.slot = slot;
    return outcome;
  }

  completeBooking(booking: ModelBooking): Outcome {
    if (booking.state !== 'confirmed')
      return booking.state === 'completed' ? 'voucher_used' : 'invalid_state';
    booking.state = 'completed';
    return 'ok';
  }

  cancelSlot(slot: ModelSlot): Outcome {
    slot.isCancelled = true;
    for (const booking of this.bookings) {
      const endMinute = slot.startMinute + (booking.state === 'confirmed' ? VISIT_GRACE_MINUTES : 0);
      if (booking.slot === slot && endMinute > this.minute) this.cancelByStaff(booking);
    }
    return 'ok';
  }

  setCapacity(slot: ModelSlot, capacity: number): Outcome {
    if (capacity < slot.capacity - this.countFreeSeats(slot)) return 'capacity_below_booked';
    slot.capacity = capacity;
    return 'ok';
  }

  deleteAccount(member: ModelMember): Outcome {
    if (member.isDeleted) return 'signed_out';
    for (const booking of this.bookings) if (booking.member === member) this.cancelByMember(booking);
    member.isDeleted = true;
    return 'ok';
  }

  private hasHold(booking: ModelBooking): boolean {
    return this.getStatus(booking) === 'pending_payment';
  }

  private isInsideCancelWindow({ slot }: ModelBooking): boolean {
    return slot.startMinute - this.minute < CANCEL_WINDOW_MINUTES;
  }

  private checkSeat(slot: ModelSlot): Outcome {
    if (slot.isCancelled || slot.startMinute <= this.minute) return 'slot_unavailable';
    return this.countFreeSeats(slot) > 0 ? 'ok' : 'slot_full';
  }

  private takeHold(booking: ModelBooking): Outcome {
    const outcome = this.checkSeat(booking.slot);
    if (outcome !== 'ok') return outcome;
    const holds = this.bookings.filter((other) => other.member === booking.member && this.hasHold(other));
    if (holds.length >= MAX_HOLDS) return 'hold_limit_reached';
    booking.holdEndMinute = Math.min(this.minute + HOLD_MINUTES, booking.slot.startMinute);
    return 'ok';
  }
}
