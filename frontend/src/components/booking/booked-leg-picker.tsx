import type {
  BookingDto,
  DepartureOfferDto,
  LegDirection,
  Party,
  TripOptionsDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { legOptions, optionsOf } from '../../utils/booking/trip-picks';
import { chosenLeg } from '../../utils/search/timetable';
import { LegPicker } from '../search/legs/leg-picker';

interface BookedLegPickerProps {
  booking: BookingDto;
  offer: DepartureOfferDto;
  direction: LegDirection;
  party?: Party;
  /** Chosen, and not yet on the booking. */
  wanted?: TripOptionsDto;
  /** Runs that have left by then can't be chosen. */
  now?: Date;
  /** Given this way's options alone. */
  onChoose: (options: TripOptionsDto) => void;
  onClose: () => void;
}

/** The timetable, with prices counted from the train or flight that a booking has. */
export function BookedLegPicker({
  booking,
  offer,
  direction,
  party = booking,
  wanted,
  now,
  onChoose,
  onClose,
}: BookedLegPickerProps): ReactElement {
  const booked = booking.options[`${direction}Leg`] ?? undefined;
  const options = { ...optionsOf(booking.options), ...wanted };
  return (
    <LegPicker
      departureId={booking.departureId}
      direction={direction}
      party={party}
      options={options}
      now={now}
      baseline={booked}
      neverDearer={booking.cancelledLegs.includes(direction)}
      hasSeats={options[`${direction}LegId`] === booked?.id}
      onChoose={(chosen) => {
        const leg = chosenLeg(offer, direction, chosen) ?? null;
        onClose();
        onChoose(legOptions(direction, leg, chosen.returnDaysLater ?? 0));
      }}
      onClose={onClose}
    />
  );
}
