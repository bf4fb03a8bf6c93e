import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { CameraDeniedError } from '../filePicker';
import { createExpoFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PHOTO_URI = 'file:///cache/ImagePicker/1.jpeg';
const PHOTO_RESULT: ImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ uri: PHOTO_URI, width: 0, height: 0 }],
};
const EXPECTED_PHOTOS = [{ kind: 'photo', uri: PHOTO_URI, name: null }];

const imagePicker = jest.mocked(ImagePicker);
const filePicker = createExpoFilePicker();

function mockCameraPermission(granted: boolean): void {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.CameraPermissionResponse);
}

function mockDecodedImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue({ uri: 'encoded.jpg' }),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: () => Promise.resolve(image),
    release: jest.fn(),
  };
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context as never);
  return { image, context };
}

beforeEach(() => jest.clearAllMocks());

describe('takePhoto', () => {
  it('returns the photo once the permission is granted', async () => {
    mockCameraPermission(true);
    imagePicker.launchCameraAsync.mockResolvedValue(PHOTO_RESULT);
    expect(await filePicker.takePhoto()).toEqual(EXPECTED_PHOTOS);
  });

  it('does not launch the camera after a denial', async () => {
    mockCameraPermission(false);
    await expect(filePicker.takePhoto()).rejects.toBeInstanceOf(CameraDeniedError);
    expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it("treats Android 9's refused storage permission as a denial", async () => {
    mockCameraPermission(true);
    imagePicker.launchCameraAsync.mockRejectedValue(
      Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
    );
    await expect(filePicker.takePhoto()).rejects.toBeInstanceOf(CameraDeniedError);
  });
});

it('returns no photos when the library is cancelled', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickPhotos(5)).toEqual([]);
});

it('limits the library selection to maxCount', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(PHOTO_RESULT);
  await filePicker.pickPhotos(3);
  expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

it('treats an image from the document picker as a photo', async () => {
  const assets = ['image/png', 'application/pdf', undefined].map((mimeType) => ({
    uri: 'uri',
    name: 'name',
    lastModified: 0,
    mimeType,
  }));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  expect((await filePicker.pickDocuments()).map(({ kind }) => kind)).toEqual(['photo', 'pdf', 'pdf']);
});

it.each([
  ['a photo', PHOTO_RESULT, EXPECTED_PHOTOS],
  ['an error', { code: 'ERR_FAILED', message: 'failed' }, []],
  ['null', null, []],
])('reads a pending result that is %s', async (_name, result, expectedPhotos) => {
  imagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await filePicker.readPendingPhotos()).toEqual(expectedPhotos);
});

describe('encodePhoto', () => {
  it.each([
    [4000, 3000, { width: 1600 }],
    [3000, 4000, { height: 1600 }],
  ])('limits the longest side of %i × %i', async (width, height, expectedSize) => {
    const { context } = mockDecodedImage(width, height);
    await filePicker.encodePhoto(PHOTO_URI);
    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('re-encodes a small photo as JPEG without enlarging it', async () => {
    const { context, image } = mockDecodedImage(800, 600);
    expect(await filePicker.encodePhoto(PHOTO_URI)).toBe('encoded.jpg');
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    expect(context.resize).not.toHaveBeenCalled();
  });

  it('releases the native bitmaps when saving fails', async () => {
    const { context, image } = mockDecodedImage(4000, 3000);
    image.saveAsync.mockRejectedValue(new Error('disk full'));
    await expect(filePicker.encodePhoto(PHOTO_URI)).rejects.toThrow('disk full');
    expect(image.release).toHaveBeenCalledTimes(2);
    expect(context.release).toHaveBeenCalledTimes(1);
  });
});
