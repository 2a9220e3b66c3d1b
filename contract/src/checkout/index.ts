export * from './cancellation.dto';
export * from './change.dto';
export * from './checkout-errors';
export * from './details.dto';
export * from './gateway.dto';
export * from './hold.dto';
export * from './pay.dto';
export * from './staff-booking.dto';
