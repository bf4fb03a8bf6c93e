import type { JobHandler } from './queue';

export const agendaJobs: JobHandler[] = [];
