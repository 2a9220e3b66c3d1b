import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { leg, offer } from '../../../../test/offers';
import { renderScreen } from '../../../../test/render';
import * as clock from '../../../services/server-clock';
import { OptionFields } from './option-fields';

const TODAY = offer({
  outboundLegs: [leg('Nozomi 213', '08:21', '10:36', { isDefault: true })],
});
const ORDER: any = { party: { adults: 1, children: 0 }, problems: {} };
const WalkIn = () => (
  <OptionFields form={useForm<any>()} order={ORDER} offer={TODAY} />
);

test.each([
  ['08:20', 0],
  ['10:00', 1],
])('a walk-in sale of the 08:21 at %s has %i warnings', (time, warnings) => {
  jest
    .spyOn(clock, 'serverNow')
    .mockReturnValue(Date.parse(`2027-02-06T${time}+09:00`));
  renderScreen(<WalkIn />);
  expect(screen.getByText(/Nozomi 213/)).toBeVisible();
  expect(screen.queryAllByText(/has already left/)).toHaveLength(warnings);
});
