import { modelName } from 'expo-device';
import type { Settings } from '../../config/settings';
import type { Device } from '../device';
import { createExpoCalendar } from './calendar';
import { createSentryReporter } from './crashReporter';
import { createExpoDatabase } from './database';
import { createExpoDraftFiles } from './draftFiles';
import { createExpoEventStream } from './eventStream';
import { createExpoFilePicker } from './filePicker';
import { createExpoHaptics } from './haptics';
import { createExpoLinks } from './links';
import { createExpoLocation } from './location';
import { createExpoMap } from './map';
import { createExpoNetwork } from './network';
import { createExpoNotifications } from './notifications';
import { createExpoSharing } from './sharing';
import { createExpoTokenStorage } from './tokenStorage';

export function createExpoDevice(settings: Settings): Device {
  return {
    // First, so that it reports a failure of the adapters below.
    crashReporter: createSentryReporter(settings.sentryDsn),
    modelName,
    calendar: createExpoCalendar(),
    database: createExpoDatabase(),
    draftFiles: createExpoDraftFiles(),
    eventStream: createExpoEventStream(),
    filePicker: createExpoFilePicker(),
    haptics: createExpoHaptics(),
    links: createExpoLinks(),
    location: createExpoLocation(),
    map: createExpoMap(settings),
    network: createExpoNetwork(settings.apiUrl),
    notifications: createExpoNotifications(),
    sharing: createExpoSharing(),
    tokenStorage: createExpoTokenStorage(),
  };
}
