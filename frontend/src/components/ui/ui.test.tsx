import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { UpdateProfileDto } from '@travel-booking/contract';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { renderScreen } from '../../../test/render';
import { useDtoForm } from '../../hooks/use-dto-form';
import { apiClient } from '../../services/api-client';
import { RequestError } from '../../services/request-error';
import {
  Button,
  BirthDateField,
  DateInput,
  QueryState,
  Screen,
  Sheet,
  TextField,
} from '.';

function ProfileForm({ save }) {
  const { control, submit } = useDtoForm(UpdateProfileDto, {
    nameLatin: '',
    phone: '',
  });
  return (
    <Screen title="Profile">
      <TextField control={control} name="nameLatin" label="Name" />
      <TextField control={control} name="phone" label="Phone" />
      <Button label="Save" onPress={submit(save)} />
    </Screen>
  );
}

const query = (state) => ({
  data: undefined,
  error: null,
  fetchStatus: 'idle',
  refetch: jest.fn(),
  ...state,
});

test('a form cleans by its DTO, saves once, and shows both sides’ problems beside the field', async () => {
  const save = jest
    .fn()
    .mockRejectedValue(
      new RequestError('invalid_input', 400, { phone: 'too_long:15' }),
    );
  renderScreen(<ProfileForm save={save} />);
  fireEvent.changeText(screen.getByLabelText('Name'), '佐藤');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText(/Latin letters as in the passport/);

  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Name'), 'ＳＡＴＯ　ＨＡＮＡ'),
  );
  expect(screen.queryByText(/Latin letters/)).toBeNull();
  const button = screen.getByRole('button', { name: 'Save' });
  for (let tap = 0; tap < 5; tap++) fireEvent.press(button);
  await screen.findByText('Use at most 15 characters.');
  expect(save.mock.calls).toEqual([
    [expect.objectContaining({ nameLatin: 'SATO HANA' })],
  ]);
});

test('a slow call shows a skeleton after 3 seconds', () => {
  jest.useFakeTimers();
  renderScreen(<QueryState query={query({ fetchStatus: 'fetching' })} />);
  act(() => jest.advanceTimersByTime(2999));
  expect(screen.queryByTestId('skeleton')).toBeNull();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByTestId('skeleton')).toBeTruthy();
  jest.useRealTimers();
});

test('a time-out offers a retry', () => {
  const timedOut = query({ error: new RequestError('timeout') });
  renderScreen(<QueryState query={timedOut} />);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(timedOut.refetch).toHaveBeenCalled();
});

test('offline, a retry asks the server whether that is still so', () => {
  const get = jest.spyOn(apiClient, 'get').mockResolvedValue({});
  onlineManager.setOnline(false);
  renderScreen(<QueryState query={query({ fetchStatus: 'paused' })} />);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(get).toHaveBeenCalledWith('/health');
  act(() => onlineManager.setOnline(true));
  get.mockRestore();
});

/** Returns what the system's picker was opened with. */
function pickDate(buttonName, picked) {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
      : screen.UNSAFE_getByProps({ display: 'spinner' }).props;
  act(() => picker.onValueChange({}, picked));
  if (Platform.OS === 'ios')
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return picker;
}

test('the system date picker gives back the day that was picked, late at night too', () => {
  const onChange = jest.fn();
  renderScreen(
    <DateInput label="Departure" value="2027-12-01" onChange={onChange} />,
  );
  pickDate('Departure: Wed 1 Dec 2027', new Date(2027, 11, 3, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-12-03');
});

test('a birth date is typed or picked, and the picker opens at noon on what was typed', () => {
  const Form = () => (
    <BirthDateField control={useForm().control} name="born" label="Born" />
  );
  renderScreen(<Form />);
  fireEvent.changeText(screen.getByLabelText('Born'), '19500723');
  const picker = pickDate('Open the calendar', new Date(1950, 6, 24, 12));
  expect(picker.value).toEqual(new Date(1950, 6, 23, 12));
  expect(picker.minimumDate.getFullYear()).toBe(1900);
  expect(screen.getByDisplayValue('1950-07-24')).toBeTruthy();
});

test('an open sheet steps aside for sign-in, and comes back with its text', () => {
  function PhoneSheet() {
    const { control } = useForm({ defaultValues: { phone: '' } });
    return (
      <Sheet visible title="Contact" onClose={jest.fn()}>
        <TextField control={control} name="phone" label="Phone" />
      </Sheet>
    );
  }
  const { navigation } = renderScreen(<PhoneSheet />, {
    otherRoutes: ['SignIn'],
  });
  fireEvent.changeText(screen.getByLabelText('Phone'), '090');
  act(() => navigation.navigate('SignIn'));
  expect(
    screen.queryByText('Contact', { includeHiddenElements: true }),
  ).toBeNull();
  act(() => navigation.goBack());
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('090');
});
