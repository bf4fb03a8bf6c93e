import type { FileLocator } from '@buriti/contracts/api/referrals';
import type { Knex } from 'knex';
import type { ReferralFileRow } from '../../db/tables/referrals';
import { AppError, requireFound } from '../../errors';
import type { FileStorage } from '../../integrations/storage';
import { recordAudit } from '../audit/recordAudit';
import type { Analyst } from './analyst';
import { getPageKey, type PageVariant, type StorageContext } from './files/storedFiles';

const FILE_EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', 'application/pdf': 'pdf' };

/** Names the whole file, or one image derived from it. */
type FileRequest = FileLocator | (FileLocator & { pageNumber: number; variant: PageVariant });
type OwnedFile = ReferralFileRow & { member_id: string };

interface FileContent {
  content: Buffer;
  contentType: string;
  fileName?: string;
}

function queryFile(db: Knex, { id, fileId }: FileLocator) {
  return db('referral_files')
    .join('referrals', 'referrals.id', 'referral_files.referral_id')
    .where('referral_files.id', fileId)
    .where('referrals.id', id)
    .select('referral_files.*', 'referrals.member_id');
}

async function readContent(
  storage: FileStorage,
  file: ReferralFileRow,
  request: FileRequest,
): Promise<FileContent> {
  const { storage_id: storageId, content_type: contentType } = file;
  if (!('variant' in request)) {
    const fileName = `${file.id}.${FILE_EXTENSIONS[contentType]}`;
    return { content: await storage.readFile(storageId), contentType, fileName };
  }
  const { variant, pageNumber } = request;
  if (pageNumber > file.page_count) throw new AppError('not_found');
  if (variant === 'page' && contentType !== 'application/pdf') {
    return { content: await storage.readFile(storageId), contentType };
  }
  return {
    content: await storage.readFile(getPageKey(storageId, variant, pageNumber)),
    contentType: 'image/jpeg',
  };
}

export async function readMemberFile(
  { db, storage }: StorageContext,
  memberId: string,
  request: FileRequest,
): Promise<FileContent> {
  const file = requireFound(
    await queryFile(db, request).where('referrals.member_id', memberId).first<OwnedFile | undefined>(),
  );
  return readContent(storage, file, request);
}

export async function readFileAsAnalyst(
  { db, clock, storage }: StorageContext,
  analyst: Analyst,
  request: FileRequest,
): Promise<FileContent> {
  const file = requireFound(
    await queryFile(db, request)
      .whereRaw('submission_number <= submission_count')
      .first<OwnedFile | undefined>(),
  );
  const content = await readContent(storage, file, request);
  await recordAudit(db, clock, {
    actor: analyst,
    action: 'read',
    targetType: 'referral_file',
    targetId: file.id,
    memberId: file.member_id,
  });
  return content;
}
