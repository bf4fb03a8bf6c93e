import type { EventTopic } from '@buriti/contracts/api/events';

/** The root of every query key. A feature appends its own parts, such as an id. */
export const queryKeys = {
  member: ['member'],
  sessions: ['sessions'],
  deletionPreview: ['deletionPreview'],
  dependants: ['dependants'],
  offers: ['offers'],
  /** For every query that involves search words or coordinates. */
  offerSearch: ['offerSearch'],
  slots: ['slots'],
  financing: ['financing'],
  bookings: ['bookings'],
  payments: ['payments'],
  paymentStatus: ['paymentStatus'],
  notificationPermission: ['notificationPermission'],
  savings: ['savings'],
  referrals: ['referrals'],
  analystQueue: ['analystQueue'],
  support: ['support'],
} as const;

export type QueryRoot = keyof typeof queryKeys;

/** Only queries under these roots are saved for offline use. */
export const PERSISTED_ROOTS: QueryRoot[] = [
  'member',
  'dependants',
  'offers',
  'financing',
  'bookings',
  'payments',
  'savings',
  'referrals',
  'support',
];

export const ROOTS_BY_TOPIC: Record<EventTopic, QueryRoot[]> = {
  account: ['member', 'dependants'],
  sessions: ['sessions'],
  bookings: ['bookings', 'payments', 'savings', 'slots', 'deletionPreview'],
  referrals: ['referrals'],
  analystQueue: ['analystQueue'],
  support: ['support'],
};
