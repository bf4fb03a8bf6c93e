import type { CalendarDevice } from './calendar';
import type { CrashReporter } from './crashReporter';
import type { Database } from './database';
import type { DraftFiles } from './draftFiles';
import type { EventStream } from './eventStream';
import type { FilePicker } from './filePicker';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { LocationDevice } from './location';
import type { MapDevice } from './map';
import type { Network } from './network';
import type { NotificationsDevice } from './notifications';
import type { SharingDevice } from './sharing';
import type { TokenStorage } from './tokenStorage';

/** The platform capabilities that the app uses. An entry point supplies the implementations. */
export interface Device {
  /** Identifies this phone in the member's list of sessions. */
  modelName: string | null;
  calendar: CalendarDevice;
  crashReporter: CrashReporter;
  database: Database;
  draftFiles: DraftFiles;
  eventStream: EventStream;
  filePicker: FilePicker;
  haptics: Haptics;
  links: Links;
  location: LocationDevice;
  map: MapDevice;
  network: Network;
  notifications: NotificationsDevice;
  sharing: SharingDevice;
  tokenStorage: TokenStorage;
}
