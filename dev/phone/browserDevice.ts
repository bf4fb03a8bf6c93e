import type { Settings } from '@buriti/mobile/src/config/settings';
import type { Device } from '@buriti/mobile/src/device/device';
import { createSentryReporter } from '@buriti/mobile/src/device/expo/crashReporter';
import { createExpoDatabase } from '@buriti/mobile/src/device/expo/database';
import { createExpoEventStream } from '@buriti/mobile/src/device/expo/eventStream';
import { createExpoFilePicker } from '@buriti/mobile/src/device/expo/filePicker';
import { createExpoHaptics } from '@buriti/mobile/src/device/expo/haptics';
import { createExpoLocation } from '@buriti/mobile/src/device/expo/location';
import { createExpoNetwork } from '@buriti/mobile/src/device/expo/network';
import { createBrowserCalendar } from './standIns/calendar';
import { createBrowserDraftFiles } from './standIns/draftFiles';
import { createBrowserLinks } from './standIns/links';
import { createBrowserMap } from './standIns/map';
import { createBrowserNotifications } from './standIns/notifications';
import { createBrowserSharing } from './standIns/sharing';
import { createBrowserTokenStorage } from './standIns/tokenStorage';

/** The phone's own adapters where their library runs in a browser, and stand-ins for the rest. */
export function createBrowserDevice(settings: Settings): Device {
  return {
    crashReporter: createSentryReporter(settings.sentryDsn),
    database: createExpoDatabase(),
    eventStream: createExpoEventStream(),
    filePicker: createExpoFilePicker(),
    haptics: createExpoHaptics(),
    location: createExpoLocation(),
    network: createExpoNetwork(settings.apiUrl),

    modelName: null,
    calendar: createBrowserCalendar(),
    draftFiles: createBrowserDraftFiles(),
    links: createBrowserLinks(),
    map: createBrowserMap(),
    notifications: createBrowserNotifications(),
    sharing: createBrowserSharing(),
    tokenStorage: createBrowserTokenStorage(),
  };
}
