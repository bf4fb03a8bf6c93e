import type { Context } from '../../context';
import { defineJob } from '../../jobs/queue';
import { renderInvitationMail } from '../../templates/invitationMail';

interface Invitation {
  staffId: string;
}

export const SEND_INVITATION_JOB = defineJob<Invitation>('send_staff_invitation');

export async function sendInvitation(
  { db, mailer, settings }: Context,
  { staffId }: Invitation,
): Promise<void> {
  const staff = await db('staff').where({ id: staffId, active: true }).first();
  if (staff) await mailer.sendMail(staff.email, renderInvitationMail(`${settings.PUBLIC_URL}/console/`));
}
