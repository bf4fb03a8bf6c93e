import { MAX_IMPORT_BYTES } from '@buriti/contracts/staff/importColumns';
import { AppError } from '../errors';
import { createUploadParser } from './parseUpload';

// Each import holds its file in memory and one connection of the pool.
const MAX_CONCURRENT_IMPORTS = 3;

let activeImportCount = 0;

function reserveImport(): () => void {
  if (activeImportCount >= MAX_CONCURRENT_IMPORTS) throw new AppError('rate_limited');
  activeImportCount += 1;
  return () => {
    activeImportCount -= 1;
  };
}

export const parseImportUpload = createUploadParser(MAX_IMPORT_BYTES, reserveImport);
