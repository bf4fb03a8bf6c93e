import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createExpoSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(
    jest.fn((_directory: unknown, name: string) => ({ uri: `file:///cache/${name}` })),
    { downloadFileAsync: jest.fn((_url: string, file: unknown) => Promise.resolve(file)) },
  ),
}));

const { downloadFileAsync } = jest.mocked(File);
const DOWNLOAD = {
  target: { url: 'https://api.buriti.example/receipt', headers: { Authorization: 'Bearer token' } },
  fileName: 'recibo.pdf',
  mimeType: 'application/pdf',
};

afterEach(() => jest.useRealTimers());

test('the file is downloaded with the token, and shared by its local URI', async () => {
  await createExpoSharing().shareDownload(DOWNLOAD);
  expect(downloadFileAsync.mock.lastCall?.[2]?.headers).toEqual(DOWNLOAD.target.headers);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/recibo.pdf', { mimeType: 'application/pdf' });
});

test('a download that stalls for 20 seconds times out', async () => {
  jest.useFakeTimers();
  downloadFileAsync.mockImplementationOnce(
    (_url, _file, options) =>
      new Promise((_resolve, reject) =>
        options?.signal?.addEventListener('abort', () => reject(new Error('AbortError'))),
      ),
  );
  const sharePromise = createExpoSharing().shareDownload(DOWNLOAD);
  jest.advanceTimersByTime(20_000);
  await expect(sharePromise).rejects.toMatchObject({ code: 'timeout' });
});
