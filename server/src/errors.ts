import { ERRORS, type ErrorCode } from '@buriti/contracts/errors';
import { FIELD_ERRORS, type FieldErrors } from '@buriti/contracts/fieldErrors';

interface AppErrorOptions {
  /** Replaces the default message of the code. It is sent to the client. */
  message?: string;
  fields?: FieldErrors;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An expected failure. The error handler sends it with the HTTP status of its `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields?: FieldErrors;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, options: AppErrorOptions = {}) {
    const [status, defaultMessage] = ERRORS[code];
    super(options.message ?? defaultMessage, { cause: options.cause });
    this.code = code;
    this.status = status;
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export class InvalidInputError extends AppError {
  constructor(fields: FieldErrors) {
    const problems = Object.entries(fields).map(([name, code]) => `${name} ${FIELD_ERRORS[code]}`);
    super('invalid_input', { fields, message: `${problems.join('; ')}.` });
  }
}

/** Returns `record`, or throws not_found. Scope the query to the caller, so that another's record is also 404. */
export function requireFound<T>(record: T | undefined | null): T {
  if (record === undefined || record === null) throw new AppError('not_found');
  return record;
}
