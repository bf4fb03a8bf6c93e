import { deleteAbandonedUploads } from '../services/referrals/deleteAbandonedUploads';
import { DELETE_STORED_FILES_JOB, deleteStoredFiles } from '../services/referrals/files/storedFiles';
import { scheduleJob, type JobHandler } from './queue';

export const referralJobs: JobHandler[] = [
  scheduleJob(DELETE_STORED_FILES_JOB.name, '* * * * *', deleteStoredFiles),
  scheduleJob('delete_abandoned_uploads', '17 * * * *', deleteAbandonedUploads),
];
