import { MAX_IMAGE_SIDE } from '@buriti/contracts/rules/referrals';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { CameraDeniedError, type FilePicker, type PickedFile } from '../filePicker';

const JPEG_QUALITY = 0.75;
// Quality 1 makes the picker copy the file without decoding it, which a phone with little memory may not survive.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function listPhotos({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri }) => ({ kind: 'photo', uri, name: null }));
}

async function takePhoto(): Promise<PickedFile[]> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraDeniedError();
  try {
    return listPhotos(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Up to Android 9, launching the camera also requests the storage permission.
    const isDenied =
      error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw isDenied ? new CameraDeniedError() : error;
  }
}

/** The system picker grants access to the chosen photos only, so there is no permission to request. */
async function pickPhotos(maxCount: number): Promise<PickedFile[]> {
  const selectionOptions = {
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  };
  return listPhotos(await ImagePicker.launchImageLibraryAsync({ ...PICKER_OPTIONS, ...selectionOptions }));
}

async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: ['application/pdf', 'image/jpeg', 'image/png'],
    multiple: true,
    copyToCacheDirectory: true,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    kind: mimeType?.startsWith('image/') ? 'photo' : 'pdf',
    uri,
    name,
  }));
}

async function readPendingPhotos(): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? listPhotos(result) : [];
}

/** Re-encodes even a small photo, because the picker can return HEIC labelled as JPEG. */
async function encodePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    // The picker's dimensions can be 0 or ignore the EXIF orientation, so the decoded image is measured.
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > MAX_IMAGE_SIDE) {
      const size = width > height ? { width: MAX_IMAGE_SIDE } : { height: MAX_IMAGE_SIDE };
      const resizedImage = await context.resize(size).renderAsync();
      image.release();
      image = resizedImage;
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A native bitmap is otherwise freed only by garbage collection.
    image?.release();
    context.release();
  }
}

export function createExpoFilePicker(): FilePicker {
  return { takePhoto, pickPhotos, pickDocuments, readPendingPhotos, encodePhoto };
}
