import { anonymizeBookings } from '../services/bookings/anonymizeBookings';
import { endExpiredHolds } from '../services/bookings/holds';
import { SEND_REMINDER_JOB, sendReminder } from '../services/bookings/reminders';
import { CLOSE_CHECKOUT_JOB } from '../services/payments/closePayments';
import { closeCheckout, POLL_PAYMENT_JOB, pollPayment } from '../services/payments/pollPayment';
import { PROCESS_REFUND_JOB, processRefund } from '../services/refunds/processRefund';
import { handleJob, scheduleJob, type JobHandler } from './queue';

export const bookingJobs: JobHandler[] = [
  handleJob(POLL_PAYMENT_JOB, pollPayment),
  handleJob(CLOSE_CHECKOUT_JOB, closeCheckout),
  handleJob(PROCESS_REFUND_JOB, processRefund),
  handleJob(SEND_REMINDER_JOB, sendReminder),
  scheduleJob('end_expired_holds', '* * * * *', endExpiredHolds),
  scheduleJob('anonymize_bookings', '* * * * *', anonymizeBookings),
];
