interface FailedCall {
  /** Method and path template, such as `GET /offers/:id`. Never a URL, which holds ids and search words. */
  route: string;
  code: string;
  status?: number;
}

export interface CrashReporter {
  reportError: (error: unknown) => void;
  reportFailedCall: (call: FailedCall) => void;
  /** Tags later reports with the name of the visible route. */
  setScreenName: (name: string) => void;
}
