import type { Settings } from '@buriti/mobile/src/config/settings';

/** Reads a query parameter, or the value that it had on an earlier load in this tab. */
function readParameter(name: string): string | undefined {
  const storageKey = `buriti.parameter.${name}`;
  const value = new URLSearchParams(location.search).get(name);
  if (value) sessionStorage.setItem(storageKey, value);
  return sessionStorage.getItem(storageKey) ?? undefined;
}

/** Settings come from the page's address at run time, so that one export serves any number of servers. */
export function readBrowserSettings(): Settings {
  const apiUrl: unknown = readParameter('api') ?? process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string')
    throw new Error('Set the api query parameter or EXPO_PUBLIC_API_URL to the server origin');
  return {
    apiUrl: new URL(apiUrl).origin,
    supportPhone: '0800 000 0000',
    appVersion: '1.0.0',
    hasMapsKey: false,
    sentryDsn: readParameter('sentryDsn'),
  };
}
