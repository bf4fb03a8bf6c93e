import type { Feature } from '../../navigation/types';
import { ReminderSync } from './components/ReminderSync';

export const remindersFeature: Feature = {
  screens: {},
  Background: ReminderSync,
  clearAccountData: (device) => device.notifications.clearAll(),
};
