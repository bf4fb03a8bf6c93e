import { SEND_EMAIL_CHANGE_NOTICE_JOB, sendEmailChangeNotice } from '../services/account/emailChangeNotices';
import { NOTIFY_UNREAD_REPLY_JOB, notifyUnreadReply } from '../services/support/unreadReplies';
import { handleJob, type JobHandler } from './queue';

export const accountJobs: JobHandler[] = [
  handleJob(SEND_EMAIL_CHANGE_NOTICE_JOB, sendEmailChangeNotice),
  handleJob(NOTIFY_UNREAD_REPLY_JOB, notifyUnreadReply),
];
