import type { DatabaseContext } from '../../context';
import { fetchPage } from '../../db/pagination';
import type { MemberSessionRow } from '../../db/tables/accounts';
import { AppError } from '../../errors';
import { deleteMemberSession } from '../auth/memberSessions';

export function listSessions({ db, clock }: DatabaseContext, memberId: string, cursor: string | undefined) {
  const liveSessions = db('member_sessions')
    .where({ member_id: memberId })
    .where('expires_at', '>', clock.now());
  return fetchPage<MemberSessionRow>(liveSessions, {
    cursor,
    sortKeys: [
      { column: 'created_at', property: 'created_at', type: 'timestamp' },
      { column: 'id', property: 'id', type: 'uuid' },
    ],
    direction: 'desc',
  });
}

export async function endSession(context: DatabaseContext, memberId: string, sessionId: string) {
  const wasDeleted = await deleteMemberSession(context, memberId, sessionId);
  if (!wasDeleted) throw new AppError('not_found');
}
