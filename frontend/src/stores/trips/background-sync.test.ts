import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { HANA, ticket, trip } from '../../../test/trip-samples';
import {
  dropConnection,
  network,
  resetDevice,
  restartApp,
  savedFiles,
} from '../../../test/trips-device';
import { runInBackground } from '../../services/device/background-work';
import { deviceNotifications } from '../../services/device/notifications';
import { pushGateway } from '../../services/messages/push-gateway';
import { useSession } from '../session.store';
import { syncInBackground } from './background-sync';
import { closeSavedTrips } from './saved-trips.store';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('../../services/device/notifications', () => ({
  deviceNotifications: {
    canSchedule: true,
    permission: async () => 'granted',
    clear: async () => {},
  },
}));

runInBackground(syncInBackground);
const [name, task] = jest.mocked(defineTask).mock.calls[0];
const [registered] = jest.mocked(registerTaskAsync).mock.calls[0];
const notice = {
  id: 'ready',
  kind: 'ticket_issued',
  title: 'Your tickets are ready',
  pushed: true,
};
let shown;
let scheduled;

/** As the system starts it: no screen, and nothing in memory. */
function wake() {
  closeSavedTrips();
  return task({});
}

beforeEach(async () => {
  await resetDevice();
  await pushGateway.wipe();
  useSession.setState({
    user: { ...HANA, notifications: { reminders: true } },
  });
  network.trips = [trip('hawaii', { tickets: [ticket('hana', 'hana')] })];
  network.intercept = ({ url }) =>
    url === '/notices' ? { data: { items: [notice] } } : undefined;
  [shown, scheduled] = [[], new Set()];
  Object.assign(deviceNotifications, {
    show: async ({ title }) =>
      shown.push([
        title,
        savedFiles().some((file) => file.name.endsWith('.png')),
      ]),
    schedule: async (reminder) => scheduled.add(reminder.name),
    cancel: async (reminder) => scheduled.delete(reminder),
  });
});

it('saves a new ticket with the app closed, and then raises its notice once', async () => {
  expect(registered).toBe(name);
  expect(await wake()).toBe(BackgroundTaskResult.Success);
  await wake();
  expect(shown).toEqual([[notice.title, true]]);
  expect(Object.values((await restartApp()).barcodes)).toMatchObject([
    { saved: true },
  ]);
});

it('withdraws the reminders of a trip that was cancelled meanwhile', async () => {
  await wake();
  expect(scheduled.size).toBe(2);
  network.trips = [];
  await wake();
  expect(scheduled.size).toBe(0);
});

it('keeps what is saved when the network fails, and asks nothing once signed out', async () => {
  await wake();
  network.intercept = dropConnection;
  expect(await wake()).toBe(BackgroundTaskResult.Failed);
  expect((await restartApp()).trips).toHaveLength(1);

  network.requests = [];
  useSession.setState({ status: 'guest', token: null, user: null });
  await wake();
  expect(network.requests).toEqual([]);
});
