import type { Provider } from '@buriti/contracts/api/offers';
import type { ProviderRow } from '../db/tables/catalogue';

export function serializeProvider(row: Omit<ProviderRow, 'code'>): Provider {
  const { id, name, address, neighbourhood, city, lat, lng, phone, registration } = row;
  return { id, name, address, neighbourhood, city, lat, lng, phone, registration, timeZone: row.time_zone };
}
