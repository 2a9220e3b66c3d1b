import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ProductInputDto } from '@travel-booking/contract';
import { renderScreen } from '../../../test/render';
import * as dialog from '../../components/ui/confirm';
import { PICTURE_UPLOAD } from '../../hooks/articles/use-uploading';
import { RequestError } from '../../services/request-error';
import {
  staffAreas,
  staffDestinations,
  staffLegs,
  staffProducts,
} from '../../services/staff/staff-catalog-service';
import { useSession } from '../../stores/session.store';
import { ProductScreen } from './product-screens';

const id = (n: number) =>
  `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const FREE = { isDefault: true, extraPerAdult: 0, extraPerChild: 0 };
const PRODUCT: any = {
  ...new ProductInputDto(),
  id: id(1),
  version: 3,
  updatedBy: 'agent@example.com',
  updatedAt: '2027-02-01T00:00:00.000Z',
  type: 'stay_rail',
  title: 'Kyoto',
  destinationId: id(2),
  departureAreaId: id(3),
  nights: 1,
  legs: [
    { ...FREE, legId: id(4), direction: 'outbound', day: 1 },
    { ...FREE, legId: id(5), direction: 'return', day: 2 },
  ],
};

beforeEach(() => {
  jest.spyOn(staffProducts, 'get').mockResolvedValue(PRODUCT);
  for (const records of [staffDestinations, staffAreas, staffLegs])
    jest
      .spyOn(records, 'get')
      .mockReturnValue(new Promise<never>(() => undefined));
});

test('a longer stay moves the return train, and a refusal opens the tab that it is about', async () => {
  const update = jest.spyOn(staffProducts, 'update').mockRejectedValue(
    new RequestError('invalid_input', 400, {
      accommodationId: 'needed_to_publish',
    }),
  );
  renderScreen(<ProductScreen />, { params: { id: PRODUCT.id } });

  const nights = await screen.findByLabelText('Nights');
  fireEvent.changeText(nights, '');
  fireEvent.changeText(nights, '３');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(update).toHaveBeenCalledTimes(1));
  expect(update.mock.calls[0][1]).toMatchObject({
    version: 3,
    nights: 3,
    legs: [{ day: 1 }, { day: 4 }],
  });
  expect(await screen.findByText('Add this before publishing.')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Stay (check)' })).toBeSelected();
});

test('once signed in again, a form stops saying that the session ended, and asks for the save', async () => {
  jest
    .spyOn(staffProducts, 'update')
    .mockRejectedValue(new RequestError('token_expired', 401));
  renderScreen(<ProductScreen />, { params: { id: PRODUCT.id } });
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await screen.findByText(/Your session had ended/);

  act(() => useSession.setState({ status: 'signed-in' }));
  expect(screen.queryByText(/Your session had ended/)).toBeNull();
  expect(screen.getByText(/You’re signed in again/)).toBeVisible();
});

test('leaving while a picture is on its way asks first', async () => {
  const confirm = jest.spyOn(dialog, 'confirm').mockResolvedValue(false);
  const { navigation, queryClient } = renderScreen(<ProductScreen />, {
    params: { id: PRODUCT.id },
    otherRoutes: ['Staff'],
  });
  const save = await screen.findByRole('button', { name: 'Save' });
  void queryClient
    .getMutationCache()
    .build(queryClient, {
      mutationKey: PICTURE_UPLOAD,
      mutationFn: () => new Promise(() => undefined),
    })
    .execute(undefined);
  await waitFor(() => expect(save).toBeBusy());

  act(() => navigation.reset({ routes: [{ name: 'Staff' }] }));
  expect(confirm).toHaveBeenCalledTimes(1);
});
