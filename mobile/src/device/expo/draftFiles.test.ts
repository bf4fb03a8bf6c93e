import { File, Paths, UploadType, type UploadProgress, type UploadResult } from 'expo-file-system';
import { createExpoDraftFiles } from './draftFiles';

interface NativeUploadTask {
  start: (url: string, file: File, options: object) => Promise<UploadResult>;
  cancel: () => void;
  emit: (eventName: 'progress', progress: UploadProgress) => void;
}

// The library's JavaScript runs unchanged, over the in-memory native module that it ships for Jest.
const nativeModulePath = require
  .resolve('expo-file-system/package.json')
  .replace('package.json', 'mocks/FileSystem');
const nativeTask = jest.requireActual<{ FileSystemUploadTask: { prototype: NativeUploadTask } }>(
  nativeModulePath,
).FileSystemUploadTask.prototype;
const draftFiles = createExpoDraftFiles();
const target = { url: 'https://api.example/referrals/1/files', headers: { Authorization: 'Bearer token' } };
let pickedFile: File;
let savedByteCount: number;

function startUpload(signal = new AbortController().signal, onProgress = jest.fn()) {
  return draftFiles.uploadFile({ fileName: 'page.jpg', target, signal, onProgress });
}

beforeEach(async () => {
  pickedFile = new File(Paths.cache, 'ImageManipulator', 'encoded.jpg');
  pickedFile.create({ intermediates: true });
  pickedFile.write('photo');
  savedByteCount = await draftFiles.saveFile('page.jpg', pickedFile.uri);
});

afterEach(async () => {
  await draftFiles.deleteAllFiles();
});

it('reports the size of a saved file', () => {
  expect(savedByteCount).toBe(5);
});

it('saves to the document directory, which the system never purges', async () => {
  expect(await draftFiles.getFileUri('page.jpg')).toBe(`${Paths.document.uri}referral-drafts/page.jpg`);
});

it('deletes temporary copies and keeps the saved file', async () => {
  draftFiles.deleteTemporaryFiles();
  expect(pickedFile.exists).toBe(false);
  expect(await draftFiles.getFileUri('page.jpg')).not.toBeNull();
});

it('deletes saved and temporary files with deleteAllFiles', async () => {
  await draftFiles.deleteAllFiles();
  expect([pickedFile.exists, await draftFiles.getFileUri('page.jpg')]).toEqual([false, null]);
});

it('ignores the deletion of a missing file', () => {
  expect(() => draftFiles.deleteFile('missing.jpg')).not.toThrow();
});

it('uploads the file as the multipart part "file", with the headers of the target', async () => {
  const start = jest.spyOn(nativeTask, 'start').mockResolvedValue({ status: 201, body: '{}', headers: {} });
  await startUpload();
  expect(start).toHaveBeenLastCalledWith(
    target.url,
    expect.objectContaining({ uri: await draftFiles.getFileUri('page.jpg') }),
    expect.objectContaining({
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: target.headers,
    }),
  );
});

it('resolves with an error response', async () => {
  jest.spyOn(nativeTask, 'start').mockResolvedValue({ status: 413, body: 'too large', headers: {} });
  expect(await startUpload()).toMatchObject({ status: 413, body: 'too large' });
});

it('converts native progress events to fractions', async () => {
  jest.spyOn(nativeTask, 'start').mockImplementation(function emitProgress(this: NativeUploadTask) {
    this.emit('progress', { bytesSent: 10, totalBytes: -1 });
    this.emit('progress', { bytesSent: 50, totalBytes: 200 });
    return Promise.resolve({ status: 201, body: '{}', headers: {} });
  });
  const onProgress = jest.fn();
  await startUpload(undefined, onProgress);
  expect(onProgress.mock.calls).toEqual([[0], [0.25], [1]]);
});

it('cancels the native task when the signal aborts', () => {
  jest.spyOn(nativeTask, 'start').mockReturnValue(new Promise(() => {}));
  const cancel = jest.spyOn(nativeTask, 'cancel');
  const controller = new AbortController();
  void startUpload(controller.signal);
  controller.abort();
  expect(cancel).toHaveBeenCalledTimes(1);
});
