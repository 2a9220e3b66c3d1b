import '../../services/staff/console-words';

// One chunk for the whole console: Metro moves what two chunks share into the first load.
export * from '../account/deletion-requests-screen';
export * from '../articles/staff';
export * from '../messages/staff';
export * from './accommodation-screens';
export * from './allotment-screens';
export * from './area-screens';
export * from './booking-details-screen';
export * from './booking-screen';
export * from './bookings-screen';
export * from './coupon-screens';
export * from './departure-screens';
export * from './destination-screens';
export * from './leg-screens';
export * from './new-booking-screen';
export * from './product-screens';
export * from './refunds-screen';
export * from './reports-screen';
export * from './room-plan-screens';
export * from './run-screens';
export * from './sheets-screen';
export * from './staff-menu-screen';
export * from './stop-sale-screen';
export * from '../ticketing';
