import type { Area, Tab } from '../area';
import { UnbuiltScreen } from '../unbuilt-screen';

export type MessagesParams = {
  Thread: { bookingId: string };
  Notices: undefined;
  StaffInbox: undefined;
  StaffThread: { bookingId: string };
  StaffNotice: undefined;
  StaffCoupons: undefined;
};

export const messagesTab: Tab = { screen: UnbuiltScreen };

export const messagesArea: Area<MessagesParams> = {
  routes: {
    Thread: {
      path: 'messages/:bookingId',
      access: 'signed-in',
      screen: UnbuiltScreen,
    },
    Notices: { path: 'notices', access: 'signed-in', screen: UnbuiltScreen },
    StaffInbox: { path: 'staff/inbox', access: 'agent', screen: UnbuiltScreen },
    StaffThread: {
      path: 'staff/inbox/:bookingId',
      access: 'agent',
      screen: UnbuiltScreen,
    },
    StaffNotice: {
      path: 'staff/notice',
      access: 'agent',
      screen: UnbuiltScreen,
    },
    StaffCoupons: {
      path: 'staff/coupons',
      access: 'editor',
      screen: UnbuiltScreen,
    },
  },
};
