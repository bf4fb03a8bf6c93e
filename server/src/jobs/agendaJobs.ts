import { extendPatterns } from '../services/agenda/generateSlots';
import { scheduleJob, type JobHandler } from './queue';

export const agendaJobs: JobHandler[] = [scheduleJob('extend_slot_patterns', '*/5 * * * *', extendPatterns)];
