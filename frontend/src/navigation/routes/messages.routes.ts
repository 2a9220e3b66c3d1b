import { useLiveUpdates } from '../../hooks/messages/use-live-updates';
import { useUnreadMessages } from '../../hooks/messages/use-threads';
import { MessagesScreen } from '../../screens/messages/messages-screen';
import { NoticesScreen } from '../../screens/messages/notices-screen';
import { ThreadScreen } from '../../screens/messages/thread-screen';
import { pushGateway } from '../../services/messages/push-gateway';
import {
  unsentMessagesWarning,
  wipeOutbox,
} from '../../stores/messages/outbox.store';
import type { Area, Tab } from '../area';
import { staffScreen } from '../staff-screen';

export type MessagesParams = {
  Thread: { bookingId: string };
  Notices: undefined;
  StaffInbox: undefined;
  StaffThread: { bookingId: string };
  StaffNotice: { bookingNumber?: string } | undefined;
  StaffSentNotices: undefined;
};

export const messagesTab: Tab = {
  screen: MessagesScreen,
  useBadge: useUnreadMessages,
};

export const messagesArea: Area<MessagesParams> = {
  routes: {
    Thread: {
      path: 'messages/:bookingId',
      access: 'signed-in',
      screen: ThreadScreen,
    },
    Notices: { path: 'notices', access: 'signed-in', screen: NoticesScreen },
    StaffInbox: {
      path: 'staff/inbox',
      access: 'agent',
      screen: staffScreen('InboxScreen'),
    },
    StaffThread: {
      path: 'staff/inbox/:bookingId',
      access: 'agent',
      screen: staffScreen('InboxThreadScreen'),
    },
    StaffNotice: {
      path: 'staff/notice',
      access: 'agent',
      screen: staffScreen('NoticeComposerScreen'),
    },
    StaffSentNotices: {
      path: 'staff/notices',
      access: 'agent',
      screen: staffScreen('SentNoticesScreen'),
    },
  },
  useBackground: useLiveUpdates,
  wipe: () => pushGateway.wipe(),
  unsent: { warning: unsentMessagesWarning, wipe: wipeOutbox },
};
