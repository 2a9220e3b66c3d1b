import {
  type BookingDto,
  type ChoiceField,
  type DepartureOfferDto,
  localized,
  partySize,
  type RoomPlanDto,
  roomsNeeded,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChosenIds } from '../../hooks/booking/use-choices';
import { useProduct } from '../../hooks/search/use-catalog';
import { useFormat, useLocale } from '../../hooks/use-format';
import { LegFacts } from '../search/leg-facts';
import { Text } from '../ui';
import { ChoiceList } from './choice-list';

interface TripChoicesProps {
  booking: BookingDto;
  offer: DepartureOfferDto;
  pending: ChosenIds;
  onChoose: (field: ChoiceField, id: string) => void;
}

/** "Hotel Lilac · 2 nights". A booking holds only its hotel's id, so the name follows once the product has loaded. */
export function useStayLine({ product }: BookingDto): string {
  const { t } = useTranslation();
  const locale = useLocale();
  const hotel = useProduct(product.id).data?.accommodation;
  const nights = t('booking.options.nights', { count: product.nights });
  return hotel && hotel.id === product.accommodationId
    ? `${localized(hotel, 'name', locale)} · ${nights}`
    : nights;
}

export function RoomFacts({
  plan,
  booking,
}: {
  plan: RoomPlanDto;
  booking: BookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const rooms = t('booking.options.rooms', {
    count: roomsNeeded(booking, plan.sleeps),
    sleeps: plan.sleeps,
  });
  return (
    <Text variant="small">{`${t(`search.meals.${plan.meals}`)} · ${rooms}`}</Text>
  );
}

/** The trains or flights each way and the room plans, as far as the product has them. */
export function TripChoices({
  booking,
  offer,
  pending,
  onChoose,
}: TripChoicesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stay = useStayLine(booking);
  const locale = useLocale();
  return (
    <>
      {(['outbound', 'return'] as const).map((direction) => {
        const legs = offer[`${direction}Legs`];
        return (
          <ChoiceList
            key={direction}
            title={t(`booking.options.${direction}`)}
            hint={[...new Set(legs.map(({ date }) => format.date(date)))].join(
              ' / ',
            )}
            unit="seats"
            party={booking}
            held={booking.options[`${direction}Leg`]}
            pendingId={pending[`${direction}LegId`]}
            onChoose={(id) => onChoose(`${direction}LegId`, id)}
            choices={legs.map((leg) => ({
              ...leg,
              name: localized(leg, 'serviceNumber', locale),
              details: <LegFacts leg={leg} date={leg.date} />,
              left: leg.seatsLeft,
              needed: partySize(booking),
            }))}
          />
        );
      })}
      <ChoiceList
        title={t('booking.options.room')}
        hint={stay}
        unit="rooms"
        party={booking}
        held={booking.options.roomPlan}
        pendingId={pending.roomPlanId}
        onChoose={(id) => onChoose('roomPlanId', id)}
        choices={offer.roomPlans.map((plan) => ({
          ...plan,
          name: localized(plan, 'name', locale),
          details: (
            <>
              <RoomFacts plan={plan} booking={booking} />
              {plan.description ? (
                <Text variant="small" color="secondaryText">
                  {localized(plan, 'description', locale)}
                </Text>
              ) : null}
            </>
          ),
          left: plan.roomsLeft,
          needed: roomsNeeded(booking, plan.sleeps),
        }))}
      />
    </>
  );
}
