import type { Coordinates } from '@buriti/contracts/rules/distance';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import type { LocationDevice } from '../location';

const MAX_POSITION_AGE_MS = 5 * 60_000;
const POSITION_TIMEOUT_MS = 20_000;

/** expo-location has no timeout option, and a fix may never arrive indoors. */
async function getCurrentLocation(mayShowUserSettingsDialog: boolean) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog };
  try {
    return await Promise.race([Location.getCurrentPositionAsync(options), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

async function readPosition({ mayPrompt }: { mayPrompt: boolean }): Promise<Coordinates | null> {
  const location =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentLocation(mayPrompt));
  return location && { lat: location.coords.latitude, lng: location.coords.longitude };
}

export function createExpoLocation(): LocationDevice {
  return {
    async getPermittedPosition() {
      try {
        const { granted } = await Location.getForegroundPermissionsAsync();
        return granted ? await readPosition({ mayPrompt: false }) : null;
      } catch {
        return null;
      }
    },

    async requestPosition() {
      try {
        const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
        if (!granted) return { position: null, failure: canAskAgain ? 'denied' : 'blocked' };
        const position = await readPosition({ mayPrompt: true });
        return position ? { position, failure: null } : { position: null, failure: 'unavailable' };
      } catch {
        // expo-location rejects while the system's location services are off.
        return { position: null, failure: 'unavailable' };
      }
    },

    openSettings,
  };
}
