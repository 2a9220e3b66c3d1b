import { act, fireEvent, screen } from '@testing-library/react-native';
import { offer } from '../../../test/offers';
import { renderScreen } from '../../../test/render';
import { HANA, trip } from '../../../test/trip-samples';
import { fetchDepartureOffer } from '../../services/search/catalog-service';
import { fetchTrip } from '../../services/trips/trips-service';
import { ChangeTripScreen } from './change-trip-screen';

jest.mock('../../services/search/catalog-service');
jest.mock('../../services/trips/trips-service');

const adult = (nameLatin) => ({
  id: nameLatin,
  nameLatin,
  kind: 'adult',
  room: 0,
});

test('says why the choices start again when someone else changes the trip', async () => {
  const booked = trip('kyoto', {
    departureId: 'departure',
    departureDate: '2099-03-10',
    rooms: [],
    refunds: [],
    history: [],
    travellers: [adult('SATO HANA'), adult('SATO KEN')],
  });
  jest.mocked(fetchTrip).mockResolvedValue(booked);
  jest.mocked(fetchDepartureOffer).mockResolvedValue(offer({}));
  const { queryClient } = renderScreen(<ChangeTripScreen />, {
    params: { bookingId: 'kyoto' },
    user: HANA,
  });
  fireEvent.press(await screen.findByLabelText('Remove: SATO KEN'));
  expect(screen.getByText('Will not travel')).toBeVisible();

  jest.mocked(fetchTrip).mockResolvedValue({
    ...booked,
    history: [{ id: 'by-an-agent' }],
    travellers: [...booked.travellers, adult('SATO MIO')],
  });
  await act(() => queryClient.invalidateQueries());
  expect(await screen.findByText(/just been changed elsewhere/)).toBeVisible();
  expect(screen.queryByText('Will not travel')).toBeNull();
  expect(screen.getByRole('button', { name: 'See the price' })).toBeDisabled();
});
