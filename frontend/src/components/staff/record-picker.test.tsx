import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { RecordSheet } from './record-picker';

test('a picker reads past pages on which everything is already taken', async () => {
  const ids = ['Nozomi 1', 'Nozomi 3', 'Nozomi 5', 'Nozomi 7'];
  const list = jest.fn(async ({ cursor = '0' }: any) => ({
    items: [{ id: ids[Number(cursor)] }],
    nextCursor: String(Number(cursor) + 1),
  }));
  renderScreen(
    <RecordSheet
      title="Add a train"
      source={{ name: 'trains', list }}
      describe={({ id }) => ({ title: id })}
      taken={ids.slice(0, 2)}
      onPick={jest.fn()}
      onClose={jest.fn()}
    />,
  );
  expect(await screen.findByText('Nozomi 5')).toBeVisible();
  expect(list).toHaveBeenCalledTimes(3);
});
