export * from '../rules/coupons';
export * from './coupon.dto';
