import type { DatabaseContext } from '@buriti/server/context';
import type { OfferRow, ProviderRow } from '@buriti/server/db/tables/catalogue';
import { tz } from '@date-fns/tz';
import { addDays, eachDayOfInterval, formatISO, getISODay, parseISO, subDays } from 'date-fns';
import type { Knex } from 'knex';
import { SEEDED_OFFER_CODES } from './catalogue';
import { hashToRange } from './hashToRange';
import { runSeedStep } from './seedSteps';

type ScheduledOffer = Pick<OfferRow, 'id' | 'code' | 'category'> & Pick<ProviderRow, 'time_zone'>;

const HORIZON_DAYS = 28;
const SUNDAY = 7;
/** Has slots every day, so that one always starts within 24 hours. */
const DAILY_OFFER_CODE = 'AROEIRA-CARDIO';
const DAILY_TIMES = ['08:30', '09:30', '11:00', '15:30', '19:00'];
const MORNING_TIMES = ['08:00', '09:00', '10:30', '11:30'];
const AFTERNOON_TIMES = ['14:00', '15:00', '16:30', '17:30'];
const SURGERY_TIMES = ['07:00', '10:00'];

function listLocalTimes({ code, category }: ScheduledOffer, date: string): string[] {
  if (code === DAILY_OFFER_CODE || category === 'telemedicine') return DAILY_TIMES;
  const weekday = getISODay(parseISO(date));
  // Every other offer opens on alternate days: Monday, Wednesday and Friday, or Tuesday, Thursday and Saturday.
  if (weekday === SUNDAY || weekday % 2 !== hashToRange(`${code}:days`, 0, 1)) return [];
  if (category === 'surgery') return SURGERY_TIMES;
  return hashToRange(`${code}:${weekday}`, 0, 1) === 0 ? MORNING_TIMES : AFTERNOON_TIMES;
}

async function insertSlots(trx: Knex, date: string, now: Date): Promise<void> {
  const offers = await trx('offers')
    .join('providers', 'providers.id', 'offers.provider_id')
    .whereIn('offers.code', SEEDED_OFFER_CODES)
    .where('offers.walk_in', false)
    .whereNotIn('providers.id', trx('closed_days').where({ day: date }).select('provider_id'))
    .select<ScheduledOffer[]>('offers.id', 'offers.code', 'offers.category', 'providers.time_zone');
  const slots = offers
    .flatMap((offer) =>
      listLocalTimes(offer, date).map((time) => ({
        offer_id: offer.id,
        starts_at: new Date(parseISO(`${date}T${time}`, { in: tz(offer.time_zone) })),
        capacity: offer.category === 'surgery' ? 1 : 2,
      })),
    )
    .filter((slot) => slot.starts_at > now);
  if (slots.length > 0) await trx('slots').insert(slots).onConflict().ignore();
}

/** Opens the seeded offers' slots up to HORIZON_DAYS ahead. Each date is filled only once. */
export async function extendSlots({ db, clock }: DatabaseContext): Promise<void> {
  const now = clock.now();
  // A provider's local date may be one day behind this machine's.
  for (const day of eachDayOfInterval({ start: subDays(now, 1), end: addDays(now, HORIZON_DAYS) })) {
    const date = formatISO(day, { representation: 'date' });
    await runSeedStep(db, `slots:${date}`, (trx) => insertSlots(trx, date, now));
  }
}
