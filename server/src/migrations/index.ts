import type { Knex } from 'knex';
import * as accounts from './001_accounts';
import * as catalogue from './002_catalogue';
import * as staff from './003_staff';
import * as bookings from './004_bookings';
import * as search from './005_search';
import * as surgeryTypes from './006_surgery_types';
import * as referrals from './007_referrals';
import * as support from './008_support';
import * as imports from './009_imports';
import * as agenda from './010_agenda';
import * as dashboard from './011_dashboard';
import * as finance from './012_finance';

// A released migration is immutable. Change the schema by appending a new one.
const MIGRATIONS = {
  '001_accounts': accounts,
  '002_catalogue': catalogue,
  '003_staff': staff,
  '004_bookings': bookings,
  '005_search': search,
  '006_surgery_types': surgeryTypes,
  '007_referrals': referrals,
  '008_support': support,
  '009_imports': imports,
  '010_agenda': agenda,
  '011_dashboard': dashboard,
  '012_finance': finance,
};
type MigrationName = keyof typeof MIGRATIONS;

function rejectRollback(): Promise<never> {
  return Promise.reject(new Error('Migrations are forward-only. Restore a backup to roll back.'));
}

/** Lists migrations statically, so that they are part of the server bundle. */
export const migrationSource: Knex.MigrationSource<MigrationName> = {
  getMigrations: () => Promise.resolve(Object.keys(MIGRATIONS) as MigrationName[]),
  getMigrationName: (name) => name,
  getMigration: (name) => Promise.resolve({ up: MIGRATIONS[name].up, down: rejectRollback }),
};
