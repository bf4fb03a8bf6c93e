import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface FileStorage {
  writeFile(key: string, content: Buffer): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  deleteFile(key: string): Promise<void>;
}

export async function createDirectoryStorage(directory: string): Promise<FileStorage> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return {
    writeFile: (key, content) => writeFile(path.join(directory, key), content, { mode: 0o600 }),
    readFile: (key) => readFile(path.join(directory, key)),
    deleteFile: (key) => rm(path.join(directory, key), { force: true }),
  };
}
