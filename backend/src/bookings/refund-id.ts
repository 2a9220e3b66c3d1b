import { createHash } from 'node:crypto';
import type { Refund } from './refund.entity';

type Owed = Pick<Refund, 'paymentId' | 'reason' | 'amountYen'>;

/** A payment has one refund for a cancellation, or as stray money, whatever the fee is by then. */
function causeOf({ reason, amountYen }: Owed, earlierRefunds: number): string {
  if (reason === 'change' || reason === 'waiver')
    return `${reason} ${earlierRefunds} ${amountYen}`;
  return reason === 'cancellation' ? reason : 'stray';
}

/** The same refund gets the same id, so the gateway makes it once even if a restored database owes it again. */
export function refundId(owed: Owed, earlierRefunds: number): string {
  return createHash('sha256')
    .update(`${owed.paymentId} ${causeOf(owed, earlierRefunds)}`)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
