import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { expect, test } from 'vitest';
import { createLogger } from './logger';

async function logError(error: unknown): Promise<string> {
  const stream = new PassThrough();
  createLogger('info', stream).error('request failed', { error });
  return String(await once(stream, 'data'));
}

test('the message and properties of an error and of its cause are not logged', async () => {
  const cause = Object.assign(new Error('invalid value\n    at 52998224725'), { detail: '52998224725' });
  expect(await logError(new Error('rejected 52998224725', { cause }))).not.toContain('52998224725');
});

test('the type, code and stack frames of an error are logged', async () => {
  const line = await logError(Object.assign(new RangeError('out of range'), { code: '22003' }));
  expect(JSON.parse(line)).toMatchObject({ error: { type: 'RangeError', code: '22003' } });
  expect(line).toContain('logger.test.ts');
});
