import { createExpoLinks } from '@buriti/mobile/src/device/expo/links';
import type { Links } from '@buriti/mobile/src/device/links';

/** A desktop browser has no dialler, so the app shows the number, as it does on a tablet. */
export function createBrowserLinks(): Links {
  return { ...createExpoLinks(), openDialler: () => Promise.reject(new Error('A browser has no dialler')) };
}
