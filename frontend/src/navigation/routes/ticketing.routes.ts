import type { Area } from '../area';
import { onDemand } from '../on-demand';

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
      screen: onDemand(
        () => import('../../screens/staff'),
        'StaffItineraryScreen',
      ),
    },
    StaffTickets: {
      path: 'staff/bookings/:bookingId/tickets',
      access: 'agent',
      screen: onDemand(
        () => import('../../screens/staff'),
        'StaffTicketsScreen',
      ),
    },
    StaffDelays: {
      path: 'staff/delays',
      access: 'agent',
      screen: onDemand(
        () => import('../../screens/staff'),
        'StaffDelaysScreen',
      ),
    },
  },
};
