import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(() => Promise.resolve({ granted: false, canAskAgain: false })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => ({
    notification: { request: { content: { data: { bookingId: 'booking-1' } } } },
  })),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const library = jest.mocked(Notifications);
const notifications = createExpoNotifications();

test('of two concurrent schedule updates, only the second remains', async () => {
  let scheduledTitles: unknown[] = [];
  library.cancelAllScheduledNotificationsAsync.mockImplementation(() => {
    scheduledTitles = [];
    return Promise.resolve();
  });
  library.scheduleNotificationAsync.mockImplementation(({ content }) => {
    scheduledTitles.push(content.title);
    return Promise.resolve('notification-id');
  });
  const scheduleTitle = (title: string) =>
    notifications.setSchedule(
      [{ title, body: '', bookingId: 'booking-1', deliverAt: new Date() }],
      'Lembretes',
    );

  await Promise.all([scheduleTitle('first'), scheduleTitle('second')]);

  expect(scheduledTitles).toEqual(['second']);
});

test('requesting permission creates the channel on Android only', async () => {
  library.setNotificationChannelAsync.mockClear();
  await notifications.requestPermission('Lembretes');
  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a denial that the system will not ask about again is reported as blocked', async () => {
  expect(await notifications.requestPermission('Lembretes')).toBe('blocked');
});

test('the tap that launched the app is reported, then cleared', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith('booking-1');
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
