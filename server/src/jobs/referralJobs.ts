import type { JobHandler } from './queue';

export const referralJobs: JobHandler[] = [];
