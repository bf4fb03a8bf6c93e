import type { NotificationsDevice } from '@buriti/mobile/src/device/notifications';

const PERMISSION_STORAGE_KEY = 'buriti.notificationPermission';
const SCHEDULE_STORAGE_KEY = 'buriti.notificationSchedule';
/** Dispatch a CustomEvent of this type on `window`, with a booking id as `detail`, to simulate a tap. */
const NOTIFICATION_TAP_EVENT = 'buriti:notificationTap';

/** Records the schedule in localStorage, where a developer or a journey can inspect it. */
export function createBrowserNotifications(): NotificationsDevice {
  return {
    getPermission: () =>
      Promise.resolve(localStorage.getItem(PERMISSION_STORAGE_KEY) ? 'granted' : 'requestable'),
    requestPermission() {
      localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted');
      return Promise.resolve('granted');
    },
    openSettings: () => Promise.resolve(),
    setSchedule: (notifications) =>
      Promise.resolve(localStorage.setItem(SCHEDULE_STORAGE_KEY, JSON.stringify(notifications))),
    clearAll: () => Promise.resolve(localStorage.removeItem(SCHEDULE_STORAGE_KEY)),
    subscribeToTaps(listener) {
      const handleEvent = (event: Event) => listener((event as CustomEvent<string>).detail);
      window.addEventListener(NOTIFICATION_TAP_EVENT, handleEvent);
      return () => window.removeEventListener(NOTIFICATION_TAP_EVENT, handleEvent);
    },
  };
}
