import type { JobHandler } from './queue';

export const bookingJobs: JobHandler[] = [];
