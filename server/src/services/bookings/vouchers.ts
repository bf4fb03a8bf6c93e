import { randomInt } from 'node:crypto';
import type { Knex } from 'knex';
import type { BookingRow } from '../../db/tables/bookings';

// Omits characters that look like another (0/O, 1/I/L, 2/Z, 5/S, 8/B), and N, which sounds like M.
const ALPHABET = 'ACDEFGHJKMPQRTUVWXY34679';
const GROUP_LENGTH = 4;

function formatVoucherCode(text: string): string {
  const characters = text.toUpperCase().replace(/[^A-Z0-9]/g, '');
  return `${characters.slice(0, GROUP_LENGTH)}-${characters.slice(GROUP_LENGTH)}`;
}

/** Returns a random code that no booking has. A unique index rejects a concurrent duplicate. */
export async function generateVoucherCode(db: Knex): Promise<string> {
  for (;;) {
    const characters = Array.from({ length: 2 * GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]);
    const code = formatVoucherCode(characters.join(''));
    if (!(await db('bookings').where({ voucher_code: code }).first('id'))) return code;
  }
}

export interface VoucherLookup {
  providerId: string;
  /** In any letter case, with or without separators. */
  voucherCode: string;
}

/** Finds completed and cancelled bookings too, so that reception can tell why a voucher is not valid. */
export async function findVoucherBooking(db: Knex, lookup: VoucherLookup): Promise<BookingRow | undefined> {
  return db('bookings')
    .where({ provider_id: lookup.providerId, voucher_code: formatVoucherCode(lookup.voucherCode) })
    .first();
}
