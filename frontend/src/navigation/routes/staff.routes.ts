import type { Area } from '../area';
import { onDemand } from '../on-demand';
import { UnbuiltScreen } from '../unbuilt-screen';

export type StaffParams = {
  Staff: undefined;
  StaffBooking: { bookingId: string };
};

export const staffArea: Area<StaffParams> = {
  routes: {
    Staff: {
      path: 'staff',
      access: 'staff',
      screen: onDemand(() => import('../../screens/staff'), 'StaffMenuScreen'),
    },
    StaffBooking: {
      path: 'staff/bookings/:bookingId',
      access: 'agent',
      screen: UnbuiltScreen,
    },
  },
};
