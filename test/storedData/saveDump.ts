import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { execa } from 'execa';
import packageJson from '../../package.json' with { type: 'json' };
import { createFullAccount } from '../support/factories/fullAccount';
import { startTestStack } from '../support/stack';

const stack = await startTestStack();
try {
  await createFullAccount(stack);
  const { stdout } = await execa('pg_dump', [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    '--no-comments',
    stack.database.url,
  ]);
  // The test runs the dump through the pg driver, which does not understand psql's backslash commands.
  const sql = stdout.replace(/^(\\(un)?restrict |--).*\n/gm, '');
  // The wx flag refuses to overwrite the dump of a released version.
  await writeFile(new URL(`database-${packageJson.version}.sql.gz`, import.meta.url), gzipSync(sql), {
    flag: 'wx',
  });
} finally {
  await stack.stop();
}
