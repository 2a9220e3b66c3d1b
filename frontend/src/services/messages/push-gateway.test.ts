import type { NoticeDto } from '@travel-booking/contract';
import * as Notifications from 'expo-notifications';
import {
  planReminders,
  type RemindedTrip,
} from '../../utils/messages/reminder-plan';
import { LocalPushGateway } from './push-gateway';

const mockScheduled = new Map<string, Date>();
let mockNotices: NoticeDto[] = [];

jest.mock('./notices-service', () => ({
  fetchNotices: async () => ({ items: mockNotices }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: async ({
    identifier,
    trigger,
  }: {
    identifier: string;
    trigger: { date: number };
  }) => mockScheduled.set(identifier, new Date(trigger.date)),
  cancelScheduledNotificationAsync: async (identifier: string) =>
    mockScheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockScheduled.clear(),
}));

const trip: RemindedTrip = {
  id: 'kyoto',
  status: 'confirmed',
  departureDate: '2027-03-10',
  product: { title: 'Kyoto', titleJa: null },
};
const THREE_DAYS_BEFORE = new Date('2027-03-07T09:00:00+09:00');
const DAY_BEFORE = new Date('2027-03-09T09:00:00+09:00');

const notice = (id: string, fields: Partial<NoticeDto> = {}) =>
  ({
    id,
    kind: 'agent_message',
    bookingId: 'kyoto',
    pushed: true,
    readAt: null,
    sentAt: new Date().toISOString(),
    ...fields,
  }) as NoticeDto;
const serverReminder = () =>
  notice('server', { kind: 'reminder', dedupeKey: 'reminder:2027-03-10:3' });

let gateway: LocalPushGateway;
let raised: string[];

function launch() {
  gateway = new LocalPushGateway();
  gateway.onNotice(({ id }) => raised.push(id));
}
const sync = (trips: RemindedTrip[]) =>
  gateway.scheduleReminders(planReminders(trips, 'en', Date.now()));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00+09:00') });
  raised = [];
  launch();
  await gateway.wipe();
});

it('raises a notice once across restarts, and none that is read or switched off', async () => {
  mockNotices = [
    notice('new'),
    notice('off', { pushed: false }),
    notice('read', { readAt: '2027-03-01T00:00:00Z' }),
  ];
  await Promise.all([gateway.check(), gateway.check()]);
  launch();
  await gateway.check();
  expect(raised).toEqual(['new']);
});

it('schedules both reminders for 09:00 in Japan, and does not raise the server’s copy as well', async () => {
  await sync([trip]);
  expect([...mockScheduled.values()]).toEqual([THREE_DAYS_BEFORE, DAY_BEFORE]);

  jest.setSystemTime(THREE_DAYS_BEFORE.getTime() + 60_000);
  await sync([trip]);
  mockNotices = [serverReminder()];
  await gateway.check('server');
  expect(raised).toEqual([]);
});

it('raises the server’s reminder when the phone had none, and then schedules no copy on a slow clock', async () => {
  jest.setSystemTime(THREE_DAYS_BEFORE.getTime() - 60_000);
  mockNotices = [serverReminder()];
  await gateway.check('server');
  await sync([trip]);
  expect(raised).toEqual(['server']);
  expect([...mockScheduled.values()]).toEqual([DAY_BEFORE]);
});

it('does not say "in 3 days" a day late', async () => {
  jest.setSystemTime(THREE_DAYS_BEFORE);
  mockNotices = [serverReminder()];
  jest.setSystemTime(new Date('2027-03-08T08:00:00+09:00'));
  await gateway.check();
  expect(raised).toEqual([]);
});

it.each([
  ['is cancelled', () => sync([{ ...trip, status: 'cancelled' }])],
  ['leaves the saved trips', () => sync([])],
  ['belongs to a member who signs out', () => gateway.wipe()],
])('withdraws the reminders of a trip that %s', async (_, change) => {
  await sync([trip]);
  await change();
  expect(mockScheduled.size).toBe(0);
});

it('gives a token only with permission', async () => {
  const answer = (granted: boolean) =>
    jest
      .mocked(Notifications.requestPermissionsAsync)
      .mockResolvedValueOnce({ granted, canAskAgain: false } as never);
  answer(false);
  expect(await gateway.register()).toBeNull();
  answer(true);
  expect(await gateway.register()).toMatch(/^local:/);
});
