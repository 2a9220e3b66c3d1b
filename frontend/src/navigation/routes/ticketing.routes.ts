import type { Area } from '../area';
import { UnbuiltScreen } from '../unbuilt-screen';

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
      screen: UnbuiltScreen,
    },
    StaffTickets: {
      path: 'staff/bookings/:bookingId/tickets',
      access: 'agent',
      screen: UnbuiltScreen,
    },
    StaffDelays: {
      path: 'staff/delays',
      access: 'agent',
      screen: UnbuiltScreen,
    },
  },
};
