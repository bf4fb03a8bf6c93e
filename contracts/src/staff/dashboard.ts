import * as z from 'zod';
import { defineEndpoint, wrapItem } from '../endpoint';
import { periodQuery } from './period';

const dashboardFiguresSchema = z.object({
  /** Paid bookings that are not cancelled, by the time of confirmation. */
  bookingCount: z.int(),
  /** Approved payments minus completed refunds, each by its own time. */
  revenueCents: z.int(),
  /** Private price minus member price of the counted bookings. */
  savingsCents: z.int(),
  /** Mean wait of the answers given, or null when there was none. */
  referralWaitSeconds: z.int().nullable(),
  supportWaitSeconds: z.int().nullable(),
});
export type DashboardFigures = z.infer<typeof dashboardFiguresSchema>;

const dashboardDaySchema = dashboardFiguresSchema.extend({ date: z.iso.date() });
export type DashboardDay = z.infer<typeof dashboardDaySchema>;

const setupProgressSchema = z.object({
  hasProvider: z.boolean(),
  hasOffer: z.boolean(),
  /** A slot or a walk-in offer exists. */
  hasAvailability: z.boolean(),
  hasEligibility: z.boolean(),
});
export type SetupProgress = z.infer<typeof setupProgressSchema>;

const dashboardSchema = z.object({
  totals: dashboardFiguresSchema,
  days: z.array(dashboardDaySchema),
  setup: setupProgressSchema,
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const dashboardApi = {
  getDashboard: defineEndpoint({
    method: 'get',
    path: '/staff/dashboard',
    summary: 'Get bookings, revenue, savings and waiting times, in total and for each day of a period',
    query: periodQuery,
    response: wrapItem(dashboardSchema),
  }),
};
