import { deleteExpiredRecords } from '../services/auth/deleteExpiredRecords';
import { SEND_NOTICE_JOB, sendNotice } from '../services/notices';
import { SEND_INVITATION_JOB, sendInvitation } from '../services/team/invitations';
import { accountJobs } from './accountJobs';
import { agendaJobs } from './agendaJobs';
import { bookingJobs } from './bookingJobs';
import { handleJob, scheduleJob, type JobHandler } from './queue';
import { referralJobs } from './referralJobs';

export const jobHandlers: JobHandler[] = [
  handleJob(SEND_NOTICE_JOB, sendNotice),
  handleJob(SEND_INVITATION_JOB, sendInvitation),
  scheduleJob('delete_expired_records', '*/10 * * * *', deleteExpiredRecords),
  ...accountJobs,
  ...agendaJobs,
  ...bookingJobs,
  ...referralJobs,
];
