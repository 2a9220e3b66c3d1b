import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { pickPhoto } from '../../services/device/photo-library';
import { uploadPicture } from '../../services/pictures-service';
import { RequestError } from '../../services/request-error';
import { useSession } from '../../stores/session.store';
import { PictureField } from './picture-field';

jest.mock('../../services/device/photo-library');
jest.mock('../../services/pictures-service');

const RETRY = { name: 'Cover: Try again' };

function chooseWith(failure: RequestError) {
  const onChange = jest.fn();
  jest.mocked(pickPhoto).mockResolvedValueOnce({ file: new Blob(), bytes: 1 });
  jest
    .mocked(uploadPicture)
    .mockRejectedValueOnce(failure)
    .mockResolvedValue({ id: 'stored' } as any);
  renderScreen(<PictureField label="Cover" value={null} onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Cover: Choose a picture'));
  return onChange;
}

test('a photo outlives an expired sign-in, and is sent again without being chosen again', async () => {
  const onChange = chooseWith(new RequestError('token_expired', 401));
  await screen.findByText(/Your session had ended/);
  act(() => useSession.setState({ status: 'signed-in' }));
  expect(screen.queryByText(/Your session had ended/)).toBeNull();
  fireEvent.press(screen.getByRole('button', RETRY));
  await waitFor(() => expect(onChange.mock.lastCall?.[0].id).toBe('stored'));
});

test('a file that is no picture is announced, and not offered again', async () => {
  chooseWith(new RequestError('picture_format', 415));
  await screen.findByText('The picture wasn’t uploaded.');
  await waitFor(() => expect(screen.getAllByText(/JPEG/)).toHaveLength(2));
  expect(screen.queryByRole('button', RETRY)).toBeNull();
});
