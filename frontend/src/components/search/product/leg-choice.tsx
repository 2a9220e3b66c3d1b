import type { LegChoiceDto, LegDirection } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import type { ProductChoice } from '../../../hooks/search/use-product-choice';
import { chosenLeg, hasOtherRides } from '../../../utils/search/timetable';
import { LegPicker } from '../legs/leg-picker';

interface LegChoiceProps {
  choice: ProductChoice;
  direction: LegDirection;
  /** Draws the chosen leg. `change` is left out where there is no other to choose. */
  children: (
    leg: LegChoiceDto,
    change: (() => void) | undefined,
  ) => ReactElement;
}

/** One way of the trip, with its picker. */
export function LegChoice({
  choice,
  direction,
  children,
}: LegChoiceProps): ReactElement | null {
  const [open, setOpen] = useState(false);
  const { departure, offer, party, options, chooseOptions } = choice;
  const leg = offer && chosenLeg(offer, direction, options);
  if (!departure || !leg || leg.status === 'not_running') return null;
  return (
    <>
      {children(
        leg,
        hasOtherRides(offer, direction) ? () => setOpen(true) : undefined,
      )}
      {open && (
        <LegPicker
          departureId={departure.id}
          direction={direction}
          party={party}
          options={options}
          onChoose={(chosen) => {
            setOpen(false);
            chooseOptions(chosen);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
