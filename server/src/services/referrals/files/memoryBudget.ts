import { MAX_FILE_BYTES } from '@buriti/contracts/rules/referrals';
import { AppError } from '../../../errors';

const MAX_TOTAL_BYTES = 16 * MAX_FILE_BYTES;
/** Room for one whole submission, but not for one member to block all the others. */
const MAX_MEMBER_BYTES = 6 * MAX_FILE_BYTES;

/** Bounds the bytes of uploads that one stage of this process holds in memory. */
export class MemoryBudget {
  private totalBytes = 0;
  private readonly bytesByMember = new Map<string, number>();

  /** Throws rate_limited if `byteCount` does not fit. Call the returned function once to release it. */
  reserveBytes(memberId: string, byteCount: number): () => void {
    const memberBytes = this.bytesByMember.get(memberId) ?? 0;
    if (this.totalBytes + byteCount > MAX_TOTAL_BYTES || memberBytes + byteCount > MAX_MEMBER_BYTES) {
      throw new AppError('rate_limited', { message: 'Too many uploads are in progress.' });
    }
    this.adjustUsage(memberId, byteCount);
    return () => this.adjustUsage(memberId, -byteCount);
  }

  private adjustUsage(memberId: string, deltaBytes: number): void {
    this.totalBytes += deltaBytes;
    const memberBytes = (this.bytesByMember.get(memberId) ?? 0) + deltaBytes;
    if (memberBytes === 0) this.bytesByMember.delete(memberId);
    else this.bytesByMember.set(memberId, memberBytes);
  }
}
