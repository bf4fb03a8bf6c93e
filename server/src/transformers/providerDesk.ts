import type { AgendaSlot, SlotPattern } from '@buriti/contracts/staff/agenda';
import type { ProviderSettings, Visit } from '@buriti/contracts/staff/reception';
import type { BookingRow } from '../db/tables/bookings';
import type { ProviderRow } from '../db/tables/catalogue';
import type { AgendaSlotRow } from '../services/agenda/openSlots';
import type { NamedPatternRow } from '../services/agenda/patterns';
import { getLocalDate } from '../services/reception/providerScope';
import { formatZonedTime } from './time';

export function serializeProviderSettings(row: ProviderRow, now: Date): ProviderSettings {
  return {
    id: row.id,
    name: row.name,
    timeZone: row.time_zone,
    today: getLocalDate(now, row.time_zone),
    joiningInstructions: row.joining_instructions,
  };
}

export function serializeVisit(row: BookingRow, { time_zone }: ProviderRow): Visit {
  return {
    id: row.id,
    patientName: row.patient_name,
    serviceName: row.service_name,
    status: row.status,
    noShow: row.no_show,
    startsAt: row.starts_at && formatZonedTime(row.starts_at, time_zone),
    completedAt: row.completed_at && formatZonedTime(row.completed_at, time_zone),
  };
}

export function serializeAgendaSlot(row: AgendaSlotRow, { time_zone }: ProviderRow): AgendaSlot {
  return {
    id: row.id,
    offerName: row.offer_name,
    startsAt: formatZonedTime(row.starts_at, time_zone),
    capacity: row.capacity,
    booked: row.booked,
    seatsLeft: row.seats_left,
  };
}

export function serializePattern(row: NamedPatternRow): SlotPattern {
  return {
    id: row.id,
    offerId: row.offer_id,
    offerName: row.name,
    weekdays: row.weekdays,
    startTime: row.start_time.slice(0, 5),
    endTime: row.end_time.slice(0, 5),
    intervalMinutes: row.interval_minutes,
    capacity: row.capacity,
  };
}
