import pg from 'pg';

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout); lock and idle timeouts;
// a read-only standby during failover; a database that refuses connections.
const UNAVAILABLE_SQL_STATE = /^(08|53|57|55P03|25P03|25006|55000)/;
const NETWORK_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
// pg reports a lost connection as a plain Error with no code, so only the message identifies it.
const LOST_CONNECTION_MESSAGE = /Connection terminated|is not queryable|timeout (expired|exceeded)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQL_STATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return (
    error.name === 'KnexTimeoutError' ||
    NETWORK_ERROR_CODE.test(code) ||
    LOST_CONNECTION_MESSAGE.test(error.message)
  );
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
