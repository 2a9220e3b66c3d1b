export * from './staff-delays-screen';
export * from './staff-itinerary-screen';
export * from './staff-tickets-screen';
export * from './staff-ticket-desk-screen';
