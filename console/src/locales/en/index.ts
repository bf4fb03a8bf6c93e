import agenda from './agenda.json';
import audit from './audit.json';
import catalogue from './catalogue.json';
import common from './common.json';
import dashboard from './dashboard.json';
import employers from './employers.json';
import enums from './enums.json';
import errors from './errors.json';
import fieldErrors from './fieldErrors.json';
import finance from './finance.json';
import imports from './imports.json';
import members from './members.json';
import reception from './reception.json';
import referrals from './referrals.json';
import shell from './shell.json';
import signIn from './signIn.json';
import support from './support.json';
import team from './team.json';
import vocabulary from './vocabulary.json';

export const englishTexts = {
  agenda,
  audit,
  catalogue,
  common,
  dashboard,
  employers,
  enums,
  errors,
  fieldErrors,
  finance,
  imports,
  members,
  reception,
  referrals,
  shell,
  signIn,
  support,
  team,
  vocabulary,
};
