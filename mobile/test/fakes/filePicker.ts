import type { FilePicker, PickedFile } from '../../src/device/filePicker';

export const PICKED_PHOTO: PickedFile = { kind: 'photo', uri: 'file:///cache/photo.heic', name: null };

export function createFakeFilePicker() {
  return {
    takePhoto: jest.fn(() => Promise.resolve([PICKED_PHOTO])),
    pickPhotos: jest.fn((_maxCount: number) => Promise.resolve([PICKED_PHOTO, PICKED_PHOTO])),
    pickDocuments: jest.fn(() =>
      Promise.resolve<PickedFile[]>([{ kind: 'pdf', uri: 'file:///cache/order.pdf', name: 'pedido.pdf' }]),
    ),
    readPendingPhotos: jest.fn(() => Promise.resolve<PickedFile[]>([])),
    encodePhoto: jest.fn((_uri: string) => Promise.resolve('file:///cache/encoded.jpg')),
  } satisfies FilePicker;
}
