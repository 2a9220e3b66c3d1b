import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { printToFileAsync } from 'expo-print';
import { renderScreen } from '../../../test/render';
import { flight, trip } from '../../../test/trip-samples';
import { useTrip } from '../../hooks/trips/use-trip';
import { fetchReceipt } from '../../services/booking/booking-service';
import { BookingDocuments } from './booking-documents';

jest.mock('expo-print');
jest.mock('../../hooks/trips/use-trip', () => ({ useTrip: jest.fn() }));
jest.mock('../../services/booking/booking-service');

const HAWAII = trip('hawaii', {
  itinerary: [
    flight(),
    flight({
      id: 'stay',
      kind: 'stay',
      title: 'Check in',
      serviceNumber: null,
      accommodationId: 'hotel',
    }),
  ],
  accommodations: [
    { id: 'hotel', name: 'Reef Hotel', address: '1 Kalia Road', phone: '808' },
  ],
});
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  jest.mocked(useTrip).mockReturnValue({ data: HAWAII } as never);
  renderScreen(<BookingDocuments booking={HAWAII as never} />);
});

test.each([
  [
    /Flight to Honolulu/,
    {
      title: 'NH 186 Flight to Honolulu',
      location: 'Haneda, Terminal 3',
      timeZone: 'Asia/Tokyo',
    },
  ],
  [/Check in/, { location: 'Reef Hotel, 1 Kalia Road' }],
])('%s goes to the system’s calendar dialog', async (name, event) => {
  press('Add to calendar');
  press(name);
  await waitFor(() =>
    expect(createEventInCalendarAsync).toHaveBeenLastCalledWith(
      expect.objectContaining(event),
    ),
  );
});

test('the receipt’s PDF is A4', async () => {
  jest.mocked(fetchReceipt).mockResolvedValue({ content: '<p>' } as never);
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}));
  press('Receipt');
  press('Save or share');
  await waitFor(() =>
    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ width: 595, height: 842 }),
    ),
  );
});
