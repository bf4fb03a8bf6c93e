import { Writable } from 'node:stream';
import winston from 'winston';

export type Logger = winston.Logger;

/**
 * Error messages from PostgreSQL, SMTP servers and parsers quote the rejected value, which may be personal
 * data. A log entry therefore gets the type, code and stack frames of `error`, and never its message.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  const messageLineCount = error.message.split('\n').length;
  const frames = error.stack?.split('\n').slice(messageLineCount);
  return {
    type: error.constructor.name,
    code,
    constraint,
    stack: frames?.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Writes to stdout are synchronous, so the lines of one event loop iteration share one write. */
function createBatchedStdout(): Writable {
  let pendingText = '';
  function flushText(): void {
    process.stdout.write(pendingText);
    pendingText = '';
  }
  process.on('exit', flushText);
  return new Writable({
    decodeStrings: false,
    write(line: string, _encoding, callback) {
      if (pendingText === '') setImmediate(flushText);
      pendingText += line;
      callback();
    },
  });
}

/** Writes one JSON object a line. Pass a caught error in the `error` field. */
export function createLogger(level: string, stream: Writable = createBatchedStdout()): Logger {
  return winston.createLogger({
    level,
    format: winston.format.printf((entry) =>
      JSON.stringify({
        time: new Date().toISOString(),
        ...entry,
        error: entry.error === undefined ? undefined : describeError(entry.error),
      }),
    ),
    transports: [new winston.transports.Stream({ stream })],
  });
}
