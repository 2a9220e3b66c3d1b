export const BOOKING_CHANNELS = ['app', 'web', 'store'] as const;
export type BookingChannel = (typeof BOOKING_CHANNELS)[number];

export const STAFF_CHANNELS = ['store', 'web'] as const;
export type StaffChannel = (typeof STAFF_CHANNELS)[number];

export const BOOKING_STATUSES = [
  'held',
  'confirmed',
  'in_travel',
  'completed',
  'cancelled',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** `released`: the member left the booking steps. `member` and `agent` say who cancelled. */
export const CANCEL_REASONS = [
  'expired',
  'released',
  'member',
  'agent',
] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const SEAT_PREFERENCES = [
  'none',
  'window',
  'aisle',
  'together',
] as const;
export type SeatPreference = (typeof SEAT_PREFERENCES)[number];

export const TRAVELLER_KINDS = ['adult', 'child', 'infant'] as const;
export type TravellerKind = (typeof TRAVELLER_KINDS)[number];

export const PAYMENT_STATUSES = [
  'pending',
  'paid',
  'failed',
  'refunded',
] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** `elsewhere` is money taken in a store or on the website. */
export const PAYMENT_METHODS = ['gateway', 'elsewhere'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** `voided`: the booking changed or ended while the checkout was open. */
export const PAYMENT_FAILURES = ['declined', 'expired', 'voided'] as const;
export type PaymentFailure = (typeof PAYMENT_FAILURES)[number];

export const REFUND_STATUSES = ['pending', 'succeeded'] as const;
export type RefundStatus = (typeof REFUND_STATUSES)[number];

export const REFUND_REASONS = [
  'cancellation',
  'change',
  'waiver',
  'late',
  'duplicate',
  'old_total',
] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];

export const HISTORY_KINDS = ['change', 'correction', 'waiver'] as const;
export type HistoryKind = (typeof HISTORY_KINDS)[number];

export const MAX_LIVE_HOLDS = 3;
export const MAX_REQUEST_LENGTH = 500;
