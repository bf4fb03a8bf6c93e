import type { PreferencesInput, ProfileInput } from '@buriti/contracts/api/member';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../context';
import { defineStatement } from '../db/statement';
import type { MemberRow } from '../db/tables/accounts';
import { AppError } from '../errors';
import { renamePatient } from './bookings/patients';
import { publishEvent } from './events/publishEvent';

export type MemberDetailRow = MemberRow & { employer_name: string; active: boolean };

const selectMember = defineStatement<{ memberId: string }, MemberDetailRow>(
  'select_member',
  `select members.id, employer_id, cpf, members.work_email, personal_email, members.name, birth_date, phone,
     city, role, language, reminders_enabled, disclaimer_ack_at, members.created_at,
     employers.name as employer_name, eligibility.active
   from members join eligibility using (cpf, employer_id) join employers on employers.id = employer_id
   where members.id = :memberId`,
);

export async function getMember({ db }: DatabaseContext, memberId: string): Promise<MemberDetailRow> {
  const [member] = await selectMember(db, { memberId });
  // Only a concurrent account deletion removes the row of an authenticated member.
  if (!member) throw new AppError('signed_out');
  return member;
}

async function updateMember(context: DatabaseContext, memberId: string, changes: Knex.DbRecord<MemberRow>) {
  await context.db.transaction(async (trx) => {
    await trx('members').where({ id: memberId }).update(changes);
    if (typeof changes.name === 'string') {
      await renamePatient(trx, context.clock, { memberId, dependantId: null, name: changes.name });
    }
    await publishEvent(trx, `member:${memberId}`, 'account');
  });
  return getMember(context, memberId);
}

export function saveProfile(context: DatabaseContext, memberId: string, profile: ProfileInput) {
  const { name, birthDate, phone, city } = profile;
  return updateMember(context, memberId, { name, birth_date: birthDate, phone, city });
}

export function savePreferences(context: DatabaseContext, memberId: string, preferences: PreferencesInput) {
  const { language, remindersEnabled } = preferences;
  if (language === undefined && remindersEnabled === undefined) return getMember(context, memberId);
  // Knex leaves a column unchanged when its value is undefined.
  return updateMember(context, memberId, { language, reminders_enabled: remindersEnabled });
}

export function acknowledgeDisclaimer(context: DatabaseContext, memberId: string) {
  const firstAcknowledgement = context.db.raw('coalesce(disclaimer_ack_at, ?)', [context.clock.now()]);
  return updateMember(context, memberId, { disclaimer_ack_at: firstAcknowledgement });
}
