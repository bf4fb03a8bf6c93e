// The legacy form needs no permission on Android or from iOS 17. Its replacement needs calendar access.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarDevice } from '../calendar';

const FIRST_IOS_WITHOUT_PERMISSION = 17;

export function createExpoCalendar(): CalendarDevice {
  return {
    async openEventForm(event) {
      if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_WITHOUT_PERMISSION) {
        const { granted } = await requestCalendarPermissionsAsync();
        if (!granted) return 'denied';
      }
      await createEventInCalendarAsync(event);
      return 'opened';
    },
  };
}
