import { noteSizeFor } from './calendar-day';

const SMALL_PHONE_DAY = 312 / 7;
/** Six bold digits and a comma, and the day's two borders. */
const widthOf129700 = (size: number) => size * (6 * 0.58 + 0.25) + 2;

it('keeps a six-digit price inside its day at any text size', () => {
  for (const fontScale of [1, 1.3, 2])
    expect(
      widthOf129700(noteSizeFor([98_000, 129_700], SMALL_PHONE_DAY, fontScale)),
    ).toBeLessThan(SMALL_PHONE_DAY);
});

it('follows large text where there is room', () => {
  expect(noteSizeFor([72_400], 60, 2)).toBeGreaterThan(
    noteSizeFor([72_400], 60, 1),
  );
});
