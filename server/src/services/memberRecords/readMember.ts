import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { requireFound } from '../../errors';
import type { StaffActor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import type { MemberDetailRow } from '../members';

export type MemberRecordRow = MemberDetailRow & { waiting_since: Date | null };

export function buildMemberQuery(db: Knex): Knex.QueryBuilder {
  return db('members')
    .join('eligibility', {
      'eligibility.cpf': 'members.cpf',
      'eligibility.employer_id': 'members.employer_id',
    })
    .join('employers', 'employers.id', 'members.employer_id')
    .select('members.*', 'employers.name as employer_name', 'eligibility.active');
}

export async function getMemberRecord(db: Knex, memberId: string): Promise<MemberRecordRow> {
  const member = await buildMemberQuery(db)
    .leftJoin('support_threads', 'support_threads.member_id', 'members.id')
    .where('members.id', memberId)
    .first<MemberRecordRow | undefined>('support_threads.waiting_since');
  return requireFound(member);
}

export async function readMemberRecord({ db, clock }: DatabaseContext, actor: StaffActor, memberId: string) {
  const member = await getMemberRecord(db, memberId);
  await recordAudit(db, clock, { actor, action: 'read', targetType: 'member', targetId: memberId, memberId });
  return member;
}
