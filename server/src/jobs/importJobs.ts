import type { JobHandler } from './queue';

export const importJobs: JobHandler[] = [];
