import { Writable } from 'node:stream';
import { createLogger, type Logger } from '@buriti/server/config/logger';

/** The production logger, writing to `logLines`. Errors also go to stderr in full, for debugging. */
export function createTestLogger(logLines: string[]): Logger {
  const stream = new Writable({
    write(chunk: Buffer, _encoding, callback) {
      logLines.push(chunk.toString());
      callback();
    },
  });
  return createLogger('info', stream).on('data', (entry: { level: string; error?: unknown }) => {
    if (entry.level === 'error') console.error(entry.error ?? entry);
  });
}
