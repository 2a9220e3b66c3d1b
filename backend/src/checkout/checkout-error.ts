import {
  CHECKOUT_ERRORS,
  type CheckoutErrorCode,
  type FieldProblems,
} from '@travel-booking/contract';
import { ApiError, invalidInput } from '../common/api-error';

export function checkoutError(
  code: CheckoutErrorCode,
  fields?: FieldProblems,
): ApiError {
  const [status, message] = CHECKOUT_ERRORS[code];
  return new ApiError(status, code, message, fields);
}

/** Refuses an amount that the person did not see. */
export function requireSeenTotal(
  seenYen: number | undefined,
  totalYen: number,
): void {
  if (seenYen !== undefined && seenYen !== totalYen)
    throw checkoutError('total_changed', { totalYen: `now:${totalYen}` });
}

export function refuseProblems(problems: FieldProblems): void {
  if (Object.keys(problems).length > 0) throw invalidInput(problems);
}
