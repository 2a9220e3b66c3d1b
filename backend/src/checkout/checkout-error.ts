import {
  CHECKOUT_ERRORS,
  type CheckoutErrorCode,
  type FieldProblems,
} from '@travel-booking/contract';
import { ApiError } from '../common/api-error';

export function checkoutError(
  code: CheckoutErrorCode,
  fields?: FieldProblems,
): ApiError {
  const [status, message] = CHECKOUT_ERRORS[code];
  return new ApiError(status, code, message, fields);
}
