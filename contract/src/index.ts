import 'reflect-metadata';

export * from './accounts';
export * from './articles';
export * from './bookings';
export * from './catalog';
export * from './checkout';
export * from './common';
export * from './coupons';
export * from './itineraries';
export * from './media';
export * from './messages';
export * from './notices';
export * from './realtime';
export * from './runs';
export * from './sheets';
export * from './staff-catalog';
export * from './tickets';
export * from './trips';
