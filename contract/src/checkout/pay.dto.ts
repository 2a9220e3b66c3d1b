import { PaymentDto } from '../bookings/payment.dto';
import { Optional, Text, Yen } from '../common/fields';
import { ConsentDto } from './statement.dto';

/** The most that a booking's total column holds. */
export const MAX_TOTAL_YEN = 2 ** 31 - 1;

/** POST /bookings/:id/pay → CheckoutDto. Repeating it gives the same checkout. */
export class PayDto extends ConsentDto {
  /** The total that the member saw. */
  @Yen({ max: MAX_TOTAL_YEN })
  totalYen!: number;

  /** An address of the app, to which the checkout page returns. */
  @Optional()
  @Text({ max: 500 })
  returnUrl?: string;
}

/**
 * Open `checkoutUrl` unless the payment is already `paid`. On coming back, call
 * POST /bookings/:id/check-payment → BookingDto, which asks the payment service.
 */
export class CheckoutDto {
  payment!: PaymentDto;
  checkoutUrl!: string | null;
}

/** GET /bookings/:id/receipt and GET /bookings/:id/calendar: a file to print, save or share. */
export class BookingFileDto {
  fileName!: string;
  /** `text/html` or `text/calendar`. */
  contentType!: string;
  content!: string;
}

export class ReceiptQueryDto {
  /** Who the receipt is made out to; the member when left out. */
  @Optional()
  @Text({ max: 80 })
  addressee?: string;
}
