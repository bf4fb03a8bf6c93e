export interface SignInAlertRow {
  id: string;
  /** The session that receives the alert, not the one that signed in. */
  session_id: string;
  device_name: string | null;
  signed_in_at: Date;
}

/** Holds a replaced address until its notice is sent, because a job payload may hold ids only. */
interface EmailChangeNoticeRow {
  id: string;
  member_id: string;
  recipient: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    sign_in_alerts: SignInAlertRow;
    email_change_notices: EmailChangeNoticeRow;
  }
}
