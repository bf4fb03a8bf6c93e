export interface SeedProvider {
  code: string;
  kind: 'clinic' | 'diagnostics' | 'hospital' | 'studio' | 'telemedicine';
  name: string;
  address: string;
  neighbourhood: string;
  lat: number;
  lng: number;
}

/** Cities and neighbourhoods are real. Providers and their street addresses are invented. */
export interface SeedCity {
  name: string;
  timeZone: string;
  areaCode: string;
  providers: SeedProvider[];
}
