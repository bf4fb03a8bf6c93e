import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execaNode } from 'execa';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../../test/support/database';
import { createDatabase } from '../db/connection';

// The database starts without tables, as it does for an operator's first command.
const database = await createTestDatabase();
const db = createDatabase({ DATABASE_URL: database.url, DATABASE_POOL_SIZE: 1 });
const userDirectory = await mkdtemp(path.join(tmpdir(), 'buriti-cli-'));
const ANA = '529.982.247-25;ana@empresa.example';
await writeFile(path.join(userDirectory, 'one.csv'), `cpf;email\n${ANA}\n`);
await writeFile(path.join(userDirectory, 'two.csv'), `cpf;email\n${ANA}\n1234567890;bia@empresa.example\n`);
await writeFile(
  path.join(userDirectory, 'faulty.csv'),
  `Lista\n\ncpf;email\n${ANA}\n123;caio@empresa.example\n`,
);

afterAll(async () => {
  await db.destroy();
  await Promise.all([database.drop(), rm(userDirectory, { recursive: true })]);
});

/** Runs the command line as npm does for a user who is in `userDirectory`. */
function runAdmin(commandLine: string) {
  return execaNode(new URL('./main.ts', import.meta.url), commandLine.split(' '), {
    nodeOptions: ['--import', 'tsx'],
    env: { DATABASE_URL: database.url, INIT_CWD: userDirectory },
    reject: false,
  });
}

describe('add-staff', () => {
  it('adds the first admin', async () => {
    expect(await runAdmin('add-staff Chefe@buriti.example --role admin')).toMatchObject({ exitCode: 0 });
    expect(await db('staff').where({ role: 'admin' }).pluck('email')).toEqual(['chefe@buriti.example']);
  });

  it('restricts an employer user to the named employer', async () => {
    await runAdmin('import eligibility one.csv --employer Jatobá');
    await runAdmin('add-staff rh@jatoba.example --role employer --employer JATOBA');
    expect(await db('staff').join('employers', 'employers.id', 'employer_id').pluck('name')).toEqual([
      'Jatobá',
    ]);
  });
});

describe('import', () => {
  it('prints each refused row and exits with 1', async () => {
    expect(await runAdmin('import eligibility faulty.csv --employer Faulty')).toMatchObject({
      exitCode: 1,
      stdout: 'Refused line 5 (cpf): “123” is not a valid CPF.\n1 added, 0 changed, 0 unchanged, 1 refused',
    });
  });

  it('says that a repeated file changed nothing', async () => {
    await runAdmin('import eligibility two.csv --employer Repeated');
    expect(await runAdmin('import eligibility two.csv --employer repeated')).toMatchObject({
      exitCode: 0,
      stdout: '0 added, 0 changed, 2 unchanged, 0 refused\nNothing changed.',
    });
  });

  it('creates no employer in a dry run', async () => {
    const { stdout } = await runAdmin('import eligibility two.csv --employer Dry --dry-run');
    expect(stdout).toBe('2 added, 0 changed, 0 unchanged, 0 refused\nDry run: nothing was saved.');
    expect(await db('employers').where({ name: 'Dry' })).toEqual([]);
  });

  it('deactivates missing people when their number is given', async () => {
    await runAdmin('import eligibility two.csv --employer Leavers');
    await runAdmin('import eligibility one.csv --employer Leavers --deactivate-missing 1');
    expect(await db('eligibility').where({ active: false }).pluck('work_email')).toEqual([
      'bia@empresa.example',
    ]);
  });
});

describe('errors', () => {
  it.each([
    ['add-staff ana --role admin', 'not a valid e-mail'],
    ['add-staff ana@clinica.example --role provider', '--provider'],
    ['import eligibility one.csv', '--employer'],
    ['import slots absent.csv', 'absent.csv'],
    ['import slots one.csv', 'codigo, data, hora, vagas'],
  ])('prints one line for "%s"', async (commandLine, expectedText) => {
    const { exitCode, stderr } = await runAdmin(commandLine);
    expect(exitCode).toBe(1);
    expect(stderr.split('\n')).toEqual([expect.stringContaining(expectedText)]);
  });
});
