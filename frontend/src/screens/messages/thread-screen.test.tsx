import type { MessageDto } from '@travel-booking/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import {
  fetchMessages,
  markMessagesRead,
} from '../../services/messages/messages-service';
import { RequestError } from '../../services/request-error';
import {
  markFailed,
  openOutbox,
  useOutbox,
  wipeOutbox,
} from '../../stores/messages/outbox.store';
import { ThreadScreen } from './thread-screen';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'client-1' }));
jest.mock('../../services/device/notifications', () => ({
  deviceNotifications: { permission: async () => 'denied' },
}));
jest.mock('../../services/session-service', () => ({
  fetchAgency: async () => ({
    name: 'Tabiji Travel',
    staffHours: { opens: '10:00', closes: '18:00' },
  }),
}));
jest.mock('../../services/messages/messages-service', () => ({
  fetchThreads: async () => ({ items: [], nextCursor: null, unreadCount: 0 }),
  fetchMessages: jest.fn(),
  markMessagesRead: jest.fn(),
}));

const bookingId = '00000000-0000-4000-8000-000000000001';
const reply = {
  seq: 1,
  side: 'agency',
  clientId: 'a',
  body: 'Welcome',
  sentAt: '2027-02-01T01:00:00Z',
  readAt: null,
} as MessageDto;

const open = () =>
  renderScreen(<ThreadScreen />, {
    params: { bookingId },
    user: { id: 'hana', role: 'member' } as never,
  });

beforeEach(async () => {
  await wipeOutbox();
  await openOutbox('hana');
});

it('reads a reply, and takes a refused message from pending to failed and back', async () => {
  jest
    .mocked(fetchMessages)
    .mockResolvedValue({ items: [reply], nextCursor: null });
  open();
  await screen.findByText('Welcome');
  await screen.findByText(/10:00–18:00/);

  fireEvent.changeText(screen.getByLabelText('Message'), ' Thank you ');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('Pending');
  await act(() => markFailed(useOutbox.getState().entries[0]));
  expect(screen.getByText('Failed')).toBeTruthy();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await screen.findByText('Pending');
  expect(useOutbox.getState().entries).toMatchObject([
    { body: 'Thank you', clientId: 'client-1' },
  ]);
  expect(markMessagesRead).toHaveBeenCalledWith(bookingId, 1);
});

it('offers no field on another member’s booking', async () => {
  jest
    .mocked(fetchMessages)
    .mockRejectedValue(new RequestError('access_refused', 403));
  open();
  await screen.findByText('Access refused');
  expect(screen.queryByLabelText('Message')).toBeNull();
});
