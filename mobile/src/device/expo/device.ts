import { modelName } from 'expo-device';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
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
  // iCloud backs up SQLite's default directory but not the cache directory. Android backup is off altogether.
  const databaseDirectory = Platform.OS === 'ios' ? Paths.cache.uri : undefined;
  return {
    // First, so that it reports a failure of the adapters below.
    crashReporter: createSentryReporter(settings.sentryDsn),
    modelName,
    calendar: createExpoCalendar(),
    database: createExpoDatabase(databaseDirectory),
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
