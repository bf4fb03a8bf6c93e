import type { SharedDownload, SharingDevice } from '../../src/device/sharing';

export function createFakeSharing() {
  return {
    shareText: jest.fn((_text: string) => Promise.resolve()),
    shareDownload: jest.fn((_download: SharedDownload) => Promise.resolve()),
    deleteDownloads: jest.fn(),
  } satisfies SharingDevice;
}
