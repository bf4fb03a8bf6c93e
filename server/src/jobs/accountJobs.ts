import type { JobHandler } from './queue';

export const accountJobs: JobHandler[] = [];
