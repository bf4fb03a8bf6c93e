import type { Device } from '../../src/device/device';
import { createFakeCalendar } from './calendar';
import { createFakeDatabase } from './database';
import { createFakeDraftFiles } from './draftFiles';
import { createFakeFilePicker } from './filePicker';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakeNotifications } from './notifications';
import { createFakeSharing } from './sharing';
import { createFakeTokenStorage } from './tokenStorage';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function createFakeDevice() {
  return {
    modelName: 'Moto G24',
    calendar: createFakeCalendar(),
    crashReporter: { reportError: jest.fn(), reportFailedCall: jest.fn(), setScreenName: jest.fn() },
    database: createFakeDatabase(),
    draftFiles: createFakeDraftFiles(),
    // A connection that stays open and silent.
    eventStream: { read: () => new Promise<null>(() => {}) },
    filePicker: createFakeFilePicker(),
    haptics: { playTap: jest.fn(), playSuccess: jest.fn() },
    links: {
      openPage: jest.fn((_url: string) => Promise.resolve()),
      openHostedForm: jest.fn((_url: string) => Promise.resolve()),
      closeHostedForm: jest.fn(),
      openDialler: jest.fn((_phone: string) => Promise.resolve()),
    },
    location: createFakeLocation(),
    map: createFakeMap(),
    network: { subscribe: () => jest.fn(), checkReachability: jest.fn() },
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
    tokenStorage: createFakeTokenStorage(),
  } satisfies Device;
}
