import { analystFeature } from '../features/analyst/feature';
import { bookingsFeature } from '../features/bookings/feature';
import { checkoutFeature } from '../features/checkout/feature';
import { familyFeature } from '../features/family/feature';
import { financingFeature } from '../features/financing/feature';
import { offersFeature } from '../features/offers/feature';
import { profileFeature } from '../features/profile/feature';
import { referralsFeature } from '../features/referrals/feature';
import { remindersFeature } from '../features/reminders/feature';
import type { Feature } from './types';

export const FEATURES: Feature[] = [
  offersFeature,
  financingFeature,
  checkoutFeature,
  bookingsFeature,
  remindersFeature,
  referralsFeature,
  analystFeature,
  familyFeature,
  profileFeature,
];
