import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { LocalNotification, NotificationPermission, NotificationsDevice } from '../notifications';

const CHANNEL_ID = 'reminders';

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function replaceSchedule(notifications: LocalNotification[], channelName: string): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (notifications.length > 0) await createChannel(channelName);
  for (const { title, body, bookingId, deliverAt } of notifications) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { bookingId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: deliverAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

async function removeAllNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export function createExpoNotifications(): NotificationsDevice {
  // Without a handler, a notification that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  // Updates run one at a time: two that interleave would leave duplicate or outdated notifications.
  let lastUpdate = Promise.resolve();
  function enqueueUpdate(update: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  }

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission(channelName) {
      // Android 13 shows its prompt only once a channel exists.
      await createChannel(channelName);
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),
    setSchedule: (notifications, channelName) =>
      enqueueUpdate(() => replaceSchedule(notifications, channelName)),
    clearAll: () => enqueueUpdate(removeAllNotifications),
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const bookingId = response?.notification.request.content.data?.bookingId;
        if (typeof bookingId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(bookingId);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
