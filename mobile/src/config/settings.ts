/** Values that an entry point passes to the app. */
export interface Settings {
  /** Origin of the server, without a trailing slash. */
  apiUrl: string;
  supportPhone: string;
  appVersion: string;
  /** Whether the Android build has a Google Maps key. iOS needs none. */
  hasMapsKey: boolean;
  /** Crash reporting is off without it. */
  sentryDsn?: string;
}
