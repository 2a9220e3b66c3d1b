import type { RefundReason } from '@travel-booking/contract';
import { createHash } from 'node:crypto';

/**
 * The same refund gets the same id, so the gateway makes it once even if a restored database owes it again.
 * A payment is refunded once for a cancellation or as stray money, whatever the fee is by then.
 */
export function refundId(paymentId: string, reason: RefundReason): string {
  const hex = createHash('sha256')
    .update(`${paymentId} ${reason === 'cancellation' ? reason : 'stray'}`)
    .digest('hex');
  return hex.replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-4$3-8$4-$5',
  );
}
