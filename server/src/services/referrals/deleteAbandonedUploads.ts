import { subHours } from 'date-fns';
import type { DatabaseContext } from '../../context';
import { enqueueFileDeletion } from './files/storedFiles';

const RETENTION_HOURS = 24;

// Drafts, and unclear referrals with unsubmitted files, that have had no upload since the cutoff.
const DELETE_ABANDONED_UPLOADS_SQL = `
  with abandoned as (
    select id, status, submission_count from referrals
    where status in ('draft', 'unclear') and :cutoff > coalesce(
      (select max(files.created_at) from referral_files files
       where files.referral_id = referrals.id and files.submission_number > referrals.submission_count),
      case status when 'draft' then created_at end
    )
    for update skip locked
  ), deleted_drafts as (
    delete from referrals using abandoned where referrals.id = abandoned.id and abandoned.status = 'draft'
  )
  delete from referral_files files using abandoned
  where files.referral_id = abandoned.id and abandoned.status = 'unclear'
    and files.submission_number > abandoned.submission_count`;

/** The app keeps its own copy of a draft, and uploads it again if the member retries later. */
export async function deleteAbandonedUploads({ db, clock }: DatabaseContext): Promise<void> {
  await db.raw(DELETE_ABANDONED_UPLOADS_SQL, { cutoff: subHours(clock.now(), RETENTION_HOURS) });
  await enqueueFileDeletion(db);
}
