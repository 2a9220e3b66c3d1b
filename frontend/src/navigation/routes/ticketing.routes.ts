import type { Area } from '../area';
import { staffScreen } from '../staff-screen';

export type TicketingParams = {
  StaffItinerary: { bookingId: string };
  StaffTickets: { bookingId: string };
  StaffDelays: undefined;
};

export const ticketingArea: Area<TicketingParams> = {
  routes: {
    StaffItinerary: {
      path: 'staff/bookings/:bookingId/itinerary',
      access: 'agent',
      screen: staffScreen('StaffItineraryScreen'),
    },
    StaffTickets: {
      path: 'staff/bookings/:bookingId/tickets',
      access: 'agent',
      screen: staffScreen('StaffTicketsScreen'),
    },
    StaffDelays: {
      path: 'staff/delays',
      access: 'agent',
      screen: staffScreen('StaffDelaysScreen'),
    },
  },
};
