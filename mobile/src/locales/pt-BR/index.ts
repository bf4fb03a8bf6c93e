import activation from './activation.json';
import analyst from './analyst.json';
import bookings from './bookings.json';
import checkout from './checkout.json';
import common from './common.json';
import errors from './errors.json';
import family from './family.json';
import financing from './financing.json';
import home from './home.json';
import offers from './offers.json';
import profile from './profile.json';
import referrals from './referrals.json';
import reminders from './reminders.json';
import support from './support.json';

export const ptBR = {
  activation,
  analyst,
  bookings,
  checkout,
  common,
  errors,
  family,
  financing,
  home,
  offers,
  profile,
  referrals,
  reminders,
  support,
};
