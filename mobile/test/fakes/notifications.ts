import type {
  LocalNotification,
  NotificationPermission,
  NotificationsDevice,
} from '../../src/device/notifications';

export function createFakeNotifications() {
  return {
    getPermission: jest.fn(() => Promise.resolve<NotificationPermission>('granted')),
    requestPermission: jest.fn(() => Promise.resolve<NotificationPermission>('granted')),
    openSettings: jest.fn(() => Promise.resolve()),
    setSchedule: jest.fn((_notifications: LocalNotification[]) => Promise.resolve()),
    clearAll: jest.fn(() => Promise.resolve()),
    subscribeToTaps: jest.fn((_listener: (bookingId: string) => void) => jest.fn()),
  } satisfies NotificationsDevice;
}
