import { randomUUID } from 'node:crypto';
import type { Knex } from 'knex';
import { EMPLOYEES_BY_EMPLOYER, MAIN_EMPLOYER_NAME, type SeedEmployee } from './employers';
import { STAFF_LOGINS } from './testLogins';

const STAFF_PROVIDER_CODE = 'AROEIRA';

async function insertEmployee(trx: Knex, employerId: string, employee: SeedEmployee, createdAt: Date) {
  const { profile, active = true, dependants = [] } = employee;
  const identity = { employer_id: employerId, cpf: employee.cpf, work_email: employee.email };
  await trx('eligibility').insert({ ...identity, active, activated_at: profile ? createdAt : null });
  if (!profile) return;

  const id = randomUUID();
  await trx('members').insert({
    id,
    ...identity,
    ...profile,
    disclaimer_ack_at: createdAt,
    created_at: createdAt,
  });
  for (const dependant of dependants) {
    await trx('dependants').insert({ ...dependant, member_id: id, created_at: createdAt });
  }
}

async function insertStaff(trx: Knex, createdAt: Date): Promise<void> {
  const employer = await trx('employers').where({ name: MAIN_EMPLOYER_NAME }).first('id');
  const provider = await trx('providers').where({ code: STAFF_PROVIDER_CODE }).first('id');
  await trx('staff').insert(
    STAFF_LOGINS.map(({ email, role }) => ({
      email,
      role,
      employer_id: role === 'employer' ? employer?.id : null,
      provider_id: role === 'provider' ? provider?.id : null,
      created_at: createdAt,
    })),
  );
}

export async function insertAccounts(trx: Knex, createdAt: Date): Promise<void> {
  for (const [name, employees] of Object.entries(EMPLOYEES_BY_EMPLOYER)) {
    const id = randomUUID();
    await trx('employers').insert({ id, name, created_at: createdAt });
    for (const employee of employees) await insertEmployee(trx, id, employee, createdAt);
  }
  await insertStaff(trx, createdAt);
}
