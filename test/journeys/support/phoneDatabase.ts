import { expect } from '@playwright/test';
import type { PhoneApp } from './phoneApp';

/** In a browser, expo-sqlite stores a database in a pool file, after a header that holds its path. */
const POOL_HEADER_BYTES = 4096;

/** Runs in the page. */
async function findPoolFile(headerBytes: number): Promise<FileSystemFileHandle> {
  const rootDirectory = await navigator.storage.getDirectory();
  const poolDirectory = await rootDirectory.getDirectoryHandle('expo-sqlite');
  for await (const name of poolDirectory.keys()) {
    const handle = await poolDirectory.getFileHandle(name);
    const header = await (await handle.getFile()).slice(0, headerBytes).text();
    if (header.includes('buriti.db\0')) return handle;
  }
  throw new Error('No pool file holds buriti.db');
}

/** Returns the bytes of the app's SQLite file. Rejects if the app writes to it meanwhile. */
export async function readPhoneDatabase(app: PhoneApp): Promise<Buffer> {
  const poolFile = await app.page.evaluateHandle(findPoolFile, POOL_HEADER_BYTES);
  const bytes = await poolFile.evaluate(async (handle, offset) => {
    const file = await handle.getFile();
    return new Uint8Array(await file.slice(offset).arrayBuffer());
  }, POOL_HEADER_BYTES);
  return Buffer.from(bytes);
}

/** Returns the content of the app's SQLite file, once it contains `expectedText`. */
export async function waitForCachedText(app: PhoneApp, expectedText: string): Promise<string> {
  let content = '';
  await expect(async () => {
    content = (await readPhoneDatabase(app)).toString();
    expect(content).toContain(expectedText);
  }).toPass();
  return content;
}

/** Closes the app, and replaces its SQLite file with `content`. The app must have started once. */
export async function writePhoneDatabase(app: PhoneApp, content: Buffer): Promise<void> {
  await app.close();
  const poolFile = await app.page.evaluateHandle(findPoolFile, POOL_HEADER_BYTES);
  const replacement = { offset: POOL_HEADER_BYTES, data: new Uint8Array(content) };
  // The closed app's worker releases its lock on the file asynchronously.
  await expect(() =>
    poolFile.evaluate(async (handle, { offset, data }) => {
      const stream = await handle.createWritable({ keepExistingData: true });
      await stream.truncate(offset);
      await stream.write({ type: 'write', position: offset, data });
      await stream.close();
    }, replacement),
  ).toPass();
}
