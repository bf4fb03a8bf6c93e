import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import type { Knex } from 'knex';
import type { Context } from '../../../context';
import { AppError } from '../../../errors';
import { defineJob, enqueueJob } from '../../../jobs/queue';
import type { ProcessedFile } from './processFile';

/** Longer than the storage and database timeouts of one upload together. */
const COMMIT_TIMEOUT_MINUTES = 2;
const DELETION_BATCH_SIZE = 100;

export type StorageContext = Pick<Context, 'db' | 'clock' | 'storage'>;
export type PageVariant = 'page' | 'thumbnail';

export const DELETE_STORED_FILES_JOB = defineJob<object>('delete_stored_files');

export function getPageKey(storageId: string, variant: PageVariant, pageNumber: number): string {
  return `${storageId}.${variant}-${pageNumber}`;
}

function listKeys(storageId: string, pageCount: number): string[] {
  const keys = [storageId];
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    keys.push(getPageKey(storageId, 'page', pageNumber), getPageKey(storageId, 'thumbnail', pageNumber));
  }
  return keys;
}

/**
 * Writes `file` and returns its storage id. Its deletion is scheduled before the first byte is written, so a
 * crash at any later point leaves no orphan. The transaction that inserts its row calls `cancelDeletion`.
 */
export async function storeFile(
  { db, clock, storage }: StorageContext,
  file: ProcessedFile,
): Promise<string> {
  const storageId = randomUUID();
  await db('storage_deletions').insert({
    storage_id: storageId,
    page_count: file.pageCount,
    due_at: addMinutes(clock.now(), COMMIT_TIMEOUT_MINUTES),
  });
  const writePages = (variant: PageVariant, images: Buffer[]) =>
    images.map((image, index) => storage.writeFile(getPageKey(storageId, variant, index + 1), image));
  await Promise.all([
    storage.writeFile(storageId, file.content),
    ...writePages('page', file.pageImages),
    ...writePages('thumbnail', file.thumbnails),
  ]);
  return storageId;
}

/** Throws if the deletion has started, so that no row is ever committed without its file. */
export async function cancelDeletion(trx: Knex.Transaction, storageId: string): Promise<void> {
  const rowCount = await trx('storage_deletions').where({ storage_id: storageId, started: false }).delete();
  if (rowCount === 0) throw new AppError('storage_unavailable');
}

/** Call after deleting rows of `referral_files`, so that their objects go without waiting for the schedule. */
export async function enqueueFileDeletion(db: Knex): Promise<void> {
  await enqueueJob(db, DELETE_STORED_FILES_JOB, {});
}

export async function deleteStoredFiles({ db, clock, storage }: StorageContext): Promise<void> {
  const dueIds = db('storage_deletions')
    .select('storage_id')
    .where('due_at', '<=', clock.now())
    .limit(DELETION_BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  const deletions = await db('storage_deletions')
    .whereIn('storage_id', dueIds)
    .update({ started: true })
    .returning(['storage_id', 'page_count']);
  for (const { storage_id, page_count } of deletions) {
    await storage.deleteFiles(listKeys(storage_id, page_count));
    await db('storage_deletions').where({ storage_id }).delete();
  }
  if (deletions.length >= DELETION_BATCH_SIZE) await enqueueFileDeletion(db);
}
