import type { PaymentDto, RefundDto } from '@travel-booking/contract';
import { columns, jsonObject, type SqlFields } from '../database/json-sql';

/** An instant as replies spell it. */
export function isoInstant(expression: string): string {
  return `to_char(${expression} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const paymentFields: SqlFields<PaymentDto> = {
  ...columns(
    'payment',
    'id',
    'bookingId',
    'amountYen',
    'status',
    'method',
    'failure',
    'gatewayRef',
  ),
  refundedYen: `(select coalesce(sum(amount_yen), 0) from refund where payment_id = payment.id and status = 'succeeded')`,
  paidAt: isoInstant('payment.paid_at'),
};

export const PAYMENT_JSON = jsonObject(paymentFields);

export const refundFields: SqlFields<RefundDto> = {
  ...columns(
    'refund',
    'id',
    'paymentId',
    'amountYen',
    'status',
    'reason',
    'method',
  ),
  createdAt: isoInstant('refund.created_at'),
  completedAt: isoInstant('refund.completed_at'),
};

/** The directions of a booking's legs whose run is cancelled. */
export function cancelledLegsSql(bookingId: string): string {
  return `array(
    select leg ->> 'direction' from booking riding, unnest(array[riding.outbound_leg, riding.return_leg]) leg
    where riding.id = ${bookingId} and not leg @> '{"replaced": true}'
      and (select cancelled from run where leg_id = (leg ->> 'id')::uuid and date = (leg ->> 'date')::date))`;
}

/** The latest attempt to pay for the open change of the booking with that alias. */
export function changePaymentJson(booking: string): string {
  return `(select ${PAYMENT_JSON} from payment
    where booking_id = ${booking}.id and change_id = (${booking}.open_change ->> 'id')::uuid order by created_at desc limit 1)`;
}
