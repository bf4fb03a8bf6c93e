import { emailField } from '@buriti/contracts/fields';
import { employerInput } from '@buriti/contracts/staff/employers';
import { STAFF_ROLES, type StaffRole } from '@buriti/contracts/staff/session';
import { Command, Option } from 'commander';
import type { DatabaseContext } from '../context';
import { COMMAND_LINE_ACTOR } from '../services/actors';
import { findEmployerId } from '../services/employers/employers';
import { addStaff } from '../services/team/addStaff';
import { createArgumentParser } from './argumentParser';
import { runWithDatabase } from './runWithDatabase';

interface StaffOptions {
  role: StaffRole;
  employer?: string;
  provider?: string;
}

async function requireEmployerId({ db }: DatabaseContext, name: string): Promise<string> {
  const employerId = await findEmployerId(db, name);
  if (!employerId)
    throw new Error(`no employer is named "${name}"; create it in the console or import its list first`);
  return employerId;
}

async function requireProviderId({ db }: DatabaseContext, reference: string): Promise<string> {
  const matchesByCode = await db('providers').where({ code: reference }).pluck('id');
  const [providerId, ...otherIds] =
    matchesByCode.length > 0
      ? matchesByCode
      : await db('providers').whereRaw('build_match_key(name) = build_match_key(?)', [reference]).pluck('id');
  if (!providerId) throw new Error(`no provider has the code or name "${reference}"`);
  if (otherIds.length > 0)
    throw new Error(`several providers are named "${reference}"; pass the code of one`);
  return providerId;
}

async function addStaffUser(email: string, options: StaffOptions): Promise<void> {
  const { role, employer, provider } = options;
  for (const scope of ['employer', 'provider'] as const) {
    if ((role === scope) !== Boolean(options[scope]))
      throw new Error(`--role ${scope} and --${scope} must be used together`);
  }
  await runWithDatabase(async (context) =>
    addStaff(context, COMMAND_LINE_ACTOR, {
      email,
      role,
      employerId: employer ? await requireEmployerId(context, employer) : null,
      providerId: provider ? await requireProviderId(context, provider) : null,
    }),
  );
  console.log(`Added ${email} as ${role}. They sign in at /console/ with a code sent by e-mail.`);
}

export const addStaffCommand = new Command('add-staff')
  .description('add a member of staff')
  .argument('<email>', 'address that receives the sign-in codes', createArgumentParser(emailField))
  .addOption(new Option('--role <role>', 'what the person may do').choices(STAFF_ROLES).makeOptionMandatory())
  .option(
    '--employer <name>',
    'employer, for the employer role',
    createArgumentParser(employerInput.shape.name),
  )
  .option('--provider <code-or-name>', 'provider, for the provider role')
  .action(addStaffUser);
