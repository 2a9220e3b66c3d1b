import { dateInZone } from './calendar';

export interface CouponPeriod {
  validFrom: string;
  validTo: string;
  timeZone: string;
}

export type CouponState = 'upcoming' | 'valid' | 'expired';

/** Both end days count, and "today" is the destination's, where the coupon is shown at the till. */
export function couponState(coupon: CouponPeriod, now: Date): CouponState {
  const today = dateInZone(now, coupon.timeZone);
  if (today < coupon.validFrom) return 'upcoming';
  return today > coupon.validTo ? 'expired' : 'valid';
}

export function isCouponValid(coupon: CouponPeriod, now: Date): boolean {
  return couponState(coupon, now) === 'valid';
}
