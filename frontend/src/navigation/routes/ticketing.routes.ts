import type { Area } from '../area';
import { staffScreen } from '../staff-screen';

export type TicketingParams = {
  StaffItinerary: { bookingId: string };
  StaffTickets: { bookingId: string };
  StaffTicketDesk: undefined;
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
    StaffTicketDesk: {
      path: 'staff/tickets',
      access: 'agent',
      screen: staffScreen('StaffTicketDeskScreen'),
    },
    StaffDelays: {
      path: 'staff/delays',
      access: 'agent',
      screen: staffScreen('StaffDelaysScreen'),
    },
  },
};
