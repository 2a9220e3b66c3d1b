import {
  type BookingDto,
  type DepartureOfferDto,
  LEG_DIRECTIONS,
  type LegDirection,
  type UpdateBookingDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { roomsOfGuests } from '../../utils/booking/trip-picks';
import { hasOtherRides } from '../../utils/search/timetable';
import { ChoiceGroup } from '../search/choice-button';
import { LegButton } from '../search/legs/leg-button';
import { Section } from '../ui';
import { BookedLegPicker } from './booked-leg-picker';
import { StayChoices } from './stay-choices';
import { LateReturnNote, PaidOnSpotNote } from './trip-notes';

interface TripChoicesProps {
  booking: BookingDto;
  offer: DepartureOfferDto | undefined;
  onChoose: (changes: UpdateBookingDto) => void;
}

/** A hold's trains or flights and its rooms, as far as the product has them. */
export function TripChoices({
  booking,
  offer,
  onChoose,
}: TripChoicesProps): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState<LegDirection>();
  const { outboundLeg, returnLeg, roomPlan } = booking.options;
  const mode = (outboundLeg ?? returnLeg)?.mode;
  return (
    <>
      {mode && (
        <Section title={t(`booking.options.legs.${mode}`)}>
          <ChoiceGroup>
            {LEG_DIRECTIONS.map((direction) => {
              const leg = booking.options[`${direction}Leg`];
              const hasOthers = offer && hasOtherRides(offer, direction);
              return (
                leg && (
                  <LegButton
                    key={direction}
                    leg={leg}
                    direction={direction}
                    date={leg.date}
                    onPress={
                      hasOthers ? () => setPicking(direction) : undefined
                    }
                  />
                )
              );
            })}
          </ChoiceGroup>
          <LateReturnNote daysLater={booking.options.returnDaysLater} />
        </Section>
      )}
      {roomPlan && (
        <Section title={t('booking.options.room')}>
          <StayChoices
            booking={booking}
            offer={offer}
            plan={roomPlan}
            guests={booking.travellers}
            onChoosePlan={({ id }) => onChoose({ options: { roomPlanId: id } })}
            onMoveGuests={(guests) =>
              onChoose({
                rooms: roomsOfGuests(guests),
                travellers: guests.map(
                  ({ nameLatin, familyName, birthDate, room }) => ({
                    nameLatin,
                    familyName,
                    birthDate,
                    room,
                  }),
                ),
              })
            }
          />
          <PaidOnSpotNote booking={booking} />
        </Section>
      )}
      {offer && picking && (
        <BookedLegPicker
          booking={booking}
          offer={offer}
          direction={picking}
          onChoose={(options) => onChoose({ options })}
          onClose={() => setPicking(undefined)}
        />
      )}
    </>
  );
}
