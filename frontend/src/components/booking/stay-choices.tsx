import {
  type BookedRoomPlanDto,
  type BookingDto,
  type DepartureOfferDto,
  partySize,
  type RoomChoiceDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { roomsAvailable } from '../../utils/booking/room-prices';
import {
  type Guest,
  partyOf,
  roomsOfGuests,
} from '../../utils/booking/trip-picks';
import { KIND_ICONS } from '../search/catalog-icons';
import { ChoiceButton, ChoiceGroup } from '../search/choice-button';
import { useGuestName, useStayLine } from './room-list';
import { RoomPlanSheet } from './room-plan-sheet';
import { SleepingSheet } from './sleeping-sheet';

interface StayChoicesProps<Person extends Guest> {
  booking: BookingDto;
  /** Until it has loaded, nothing can be changed. */
  offer: DepartureOfferDto | undefined;
  plan: BookedRoomPlanDto;
  guests: Person[];
  onChoosePlan: (plan: RoomChoiceDto) => void;
  onMoveGuests: (guests: Person[]) => void;
}

/** The room with its meals, and who sleeps where, each one tap from being changed. */
export function StayChoices<Person extends Guest>({
  booking,
  offer,
  plan,
  guests,
  onChoosePlan,
  onMoveGuests,
}: StayChoicesProps<Person>): ReactElement {
  const { t } = useTranslation();
  const { read } = useCatalogText();
  const nameOf = useGuestName();
  const [sheet, setSheet] = useState<'plan' | 'sleeping'>();
  const close = (): void => setSheet(undefined);
  const plans = offer?.roomPlans ?? [];
  const rooms = roomsOfGuests(guests);
  const namesIn = (index: number): string =>
    guests
      .filter(({ room }) => room === index)
      .map(nameOf)
      .join(t('booking.listGap'));
  return (
    <>
      <ChoiceGroup>
        <ChoiceButton
          icon={KIND_ICONS.stay}
          label={useStayLine(booking)}
          value={read(plan, 'name')}
          detail={t(`search.meals.${plan.meals}`)}
          onPress={
            plans.some(({ id }) => id !== plan.id)
              ? () => setSheet('plan')
              : undefined
          }
        />
        <ChoiceButton
          icon="account-multiple-outline"
          label={t('booking.rooms.who')}
          value={t('booking.options.rooms', {
            count: rooms.length,
            sleeps: plan.sleeps,
          })}
          detail={rooms
            .map((_, index) =>
              rooms.length > 1
                ? t('booking.rooms.guests', {
                    number: index + 1,
                    guests: namesIn(index),
                  })
                : namesIn(index),
            )
            .join('\n')}
          onPress={
            offer && partySize(partyOf(guests)) > 1
              ? () => setSheet('sleeping')
              : undefined
          }
        />
      </ChoiceGroup>
      {sheet === 'plan' && (
        <RoomPlanSheet
          booking={booking}
          plans={plans}
          selectedId={plan.id}
          rooms={rooms}
          onChoose={onChoosePlan}
          onClose={close}
        />
      )}
      {sheet === 'sleeping' && (
        <SleepingSheet
          booking={booking}
          plan={plan}
          guests={guests}
          available={roomsAvailable(booking, plans, plan.id)}
          onSave={onMoveGuests}
          onClose={close}
        />
      )}
    </>
  );
}
