/** The `code` of each refusal that booking, paying and cancelling can meet, with its status. */
export const CHECKOUT_ERRORS = {
  sold_out: [409, 'There are not enough seats left for this party.'],
  sales_closed: [409, 'This departure is no longer on sale.'],
  too_many_holds: [
    409,
    'Finish or release one of your three held bookings first.',
  ],
  too_many_requests: [
    429,
    'Too many holds were left unpaid just now. Try again in a few minutes.',
  ],
  too_many_unpaid: [
    429,
    'Too many seats were held and left unpaid today. Try again tomorrow, or ask the agency.',
  ],
  key_reused: [409, 'This Idempotency-Key was used for a different request.'],
  choice_sold_out: [
    409,
    'That choice has just sold out. The rest of the booking is still held.',
  ],
  legs_overlap: [409, 'The return would leave before the outbound arrives.'],
  hold_expired: [409, 'The hold has ended and its seats were released.'],
  already_confirmed: [409, 'This booking is already paid.'],
  still_held: [409, 'This booking is still held.'],
  travellers_missing: [409, "Enter every traveller's name before paying."],
  total_changed: [409, 'The total has changed. Review it before paying.'],
  fee_changed: [
    409,
    'The cancellation fee has changed. Review it before cancelling.',
  ],
  booking_changed: [
    409,
    'The booking has changed since it was shown. Review it and try again.',
  ],
  already_cancelled: [
    409,
    'The booking was already cancelled, with another fee or refund.',
  ],
  trip_started: [
    409,
    'The trip has begun. Message the agency to change or cancel it.',
  ],
  trip_over: [409, 'The trip is over.'],
  not_confirmed: [409, 'This booking is not confirmed.'],
  ticket_issued: [
    409,
    'A ticket is already issued in this name. Message the agency to change it.',
  ],
  requests_closed: [
    409,
    'Requests close on the day before departure. Message the agency.',
  ],
  nothing_changed: [409, 'That is the trip as it already is.'],
  change_lapsed: [
    409,
    'This quote has ended, or the trip has changed since. Ask for a new one.',
  ],
  due_changed: [
    409,
    'The amount due is not the one shown. Ask for a new quote.',
  ],
  leg_ticketed: [
    409,
    'That leg is already ticketed. Message the agency to change it.',
  ],
  leg_departed: [409, 'That train or flight has already left.'],
  too_many_changes: [
    429,
    'Too many changes were asked for today. Message the agency.',
  ],
  refund_is_automatic: [409, 'This refund goes through the payment service.'],
  refund_already_made: [409, 'Another agent has already made this refund.'],
  gateway_unavailable: [
    503,
    'The payment service did not answer. It is safe to try again.',
  ],
} as const;

export type CheckoutErrorCode = keyof typeof CHECKOUT_ERRORS;

/** Problems that these routes put in `fields`, beside the common ones. */
export type CheckoutProblem =
  | 'adult_too_young'
  | 'child_too_old'
  | 'infant_too_old'
  | 'same_person'
  | 'room_mismatch'
  | 'party_size'
  | 'sold_out';
