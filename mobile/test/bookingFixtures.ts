import { bookingApi, type Booking } from '@buriti/contracts/api/bookings';
import type { Payment } from '@buriti/contracts/api/payments';
import { createFakeApi } from './fakeApi';
import { TEST_PROVIDER } from './offerFixtures';

const CREATED_AT = '2099-01-07T12:00:00.000Z';

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    bookingId: 'booking-1',
    providerRef: 'ref-1',
    amountCents: 6_000,
    instalments: 6,
    status: 'approved',
    declineReason: null,
    approvedAt: CREATED_AT,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Defaults to a confirmed booking. */
export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'booking-1',
    memberId: 'member-1',
    patientType: 'self',
    dependantId: null,
    patientName: 'Marina Souza',
    offerId: 'offer-1',
    serviceName: 'Consulta com cardiologista',
    category: 'consultation',
    prepNotes: '',
    provider: TEST_PROVIDER,
    slotId: 'slot-thursday',
    startsAt: '2099-01-15T09:30:00-03:00',
    cancelDeadline: '2099-01-14T09:30:00-03:00',
    status: 'confirmed',
    failureReason: null,
    noShow: false,
    privatePriceCents: 20_000,
    priceCents: 6_000,
    insurance: false,
    insurancePremiumCents: 0,
    totalCents: 6_000,
    holdExpiresAt: null,
    voucherCode: 'K7QM-4XD9',
    joiningInstructions: null,
    payment: buildPayment(),
    refunds: [],
    policy: null,
    createdAt: CREATED_AT,
    completedAt: null,
    cancelledAt: null,
    cancelledBy: null,
    ...overrides,
  };
}

export function buildHeldBooking(overrides: Partial<Booking> = {}): Booking {
  const holdExpiresAt = new Date(Date.now() + 900_000).toISOString();
  return buildBooking({
    status: 'pending_payment',
    voucherCode: null,
    payment: null,
    holdExpiresAt,
    ...overrides,
  });
}

/** Render options for a screen that takes `bookingId`, with a server that returns `booking`. */
export function buildBookingScreenOptions(booking: Booking) {
  const api = createFakeApi();
  api.respond(bookingApi.getBooking, () => ({ data: booking }));
  return { api, params: { bookingId: booking.id } };
}
