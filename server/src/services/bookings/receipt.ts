import type { DatabaseContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { renderReceipt } from '../../templates/receiptPdf';
import { serializeBooking } from '../../transformers/booking';
import { getBooking } from './readBookings';

/** Renders the PDF receipt of a booking that was paid, in the member's language. */
export async function createReceipt(context: DatabaseContext, memberId: string, bookingId: string) {
  const [view, member] = await Promise.all([
    getBooking(context, memberId, bookingId),
    context.db('members').where({ id: memberId }).first('name', 'cpf', 'language'),
  ]);
  const booking = serializeBooking(view);
  if (view.payment_id === null || booking.payment === null) {
    throw new AppError('invalid_state', { message: 'The booking was never paid.' });
  }
  const { name, cpf, language } = requireFound(member);
  return renderReceipt(language, { booking, payment: booking.payment, payerName: name ?? '', payerCpf: cpf });
}
