import { fireEvent, screen } from '@testing-library/react-native';
import { leg, offer } from '../../../../test/offers';
import { renderScreen } from '../../../../test/render';
import { apiClient } from '../../../services/api-client';
import { LegPicker } from './leg-picker';

test('when the only Green Car is cancelled, the picker opens on trains that run', async () => {
  jest.spyOn(apiClient, 'get').mockResolvedValue({
    data: offer({
      outboundLegs: [
        leg('Nozomi 213', '08:21', '10:36', {
          travelClass: 'Green Car',
          status: 'cancelled',
        }),
        leg('Nozomi 21', '09:30', '11:45'),
      ],
    }),
  });
  renderScreen(
    <LegPicker
      departureId="departure"
      direction="outbound"
      party={{ adults: 2, children: 0 }}
      options={{ outboundLegId: 'Nozomi 213' }}
      hasSeats
      onChoose={jest.fn()}
      onClose={jest.fn()}
    />,
  );
  expect(await screen.findByRole('radio', { name: /09:30/ })).toBeEnabled();
  fireEvent.press(screen.getByRole('radio', { name: /Green Car/ }));
  expect(screen.getByRole('radio', { name: /08:21/ })).not.toBeChecked();
});
