import { Flag, Optional, Yen } from '../common/fields';
import { MAX_TOTAL_YEN } from './pay.dto';

/** GET /bookings/:id/cancellation: what cancelling would cost now. Agents may ask too. */
export class CancellationQuoteDto {
  paidYen!: number;
  feePercent!: number;
  feeYen!: number;
  refundYen!: number;
  /** Money taken in a store or on the website is handed back by an agent. */
  refundedByAgent!: boolean;
}

/** POST /bookings/:id/cancel → BookingDto. Repeating it changes nothing. */
export class CancelBookingDto {
  /** The fee that was shown; the request is refused if it differs by now. */
  @Optional()
  @Yen({ max: MAX_TOTAL_YEN })
  feeYen?: number;

  /** The quote's `paidYen`, which tells a hold from a paid trip; refused if it differs by now. */
  @Optional()
  @Yen({ max: MAX_TOTAL_YEN })
  paidYen?: number;
}

/** POST /staff/bookings/:id/cancel → StaffBookingDto. */
export class StaffCancelBookingDto extends CancelBookingDto {
  @Optional()
  @Flag()
  waiveFee?: boolean;

  /** Waives this much of the fee. `feeYen` stays the whole fee that was shown. */
  @Optional()
  @Yen({ max: MAX_TOTAL_YEN })
  waiveYen?: number;
}
