export * from '../rules/ages';
export * from '../rules/fees';
export * from '../rules/format';
export * from '../rules/status';
export * from './booking-codes';
export * from './booking.dto';
export * from './payment.dto';
