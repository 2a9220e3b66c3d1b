import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../../../test/render';
import { Button, Stepper } from '.';

let clock = 0;
const tap = (name, afterMs, pageY = 700) =>
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { pageX: 200, pageY, timestamp: (clock += afterMs) },
  });

test('a double tap presses a button once, and nothing that took its place', () => {
  const pay = jest.fn();
  function Steps() {
    const [reviewed, setReviewed] = useState(false);
    return reviewed ? (
      <Button key="pay" label="Pay" onPress={pay} />
    ) : (
      <Button label="Review" onPress={() => setReviewed(true)} />
    );
  }
  renderScreen(<Steps />);
  tap('Review', 1000);
  tap('Pay', 150);
  expect(pay).not.toHaveBeenCalled();

  tap('Pay', 1000);
  tap('Pay', 150);
  expect(pay).toHaveBeenCalledTimes(1);
});

test('quick taps all count on a stepper, and on controls that lie apart', () => {
  const done = jest.fn();
  function Party() {
    const [value, onChange] = useState(1);
    return (
      <>
        <Stepper label="Adults" min={1} max={9} {...{ value, onChange }} />
        <Button label="Done" onPress={() => done(value)} />
      </>
    );
  }
  renderScreen(<Party />);
  for (const afterMs of [1000, 120, 120]) tap(/one more/, afterMs, 300);
  tap('Done', 120);
  expect(done).toHaveBeenCalledWith(4);
});
