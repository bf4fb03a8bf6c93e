import { MAX_FILE_BYTES } from '@buriti/contracts/rules/referrals';
import { MemoryBudget } from '../services/referrals/files/memoryBudget';
import { createUploadParser } from './parseUpload';

const receiveBudget = new MemoryBudget();

export const parseReferralUpload = createUploadParser(MAX_FILE_BYTES, (actorId, bodyBytes) =>
  receiveBudget.reserveBytes(actorId, bodyBytes),
);
