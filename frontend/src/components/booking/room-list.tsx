import type { BookingDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { useFormat } from '../../hooks/use-format';
import type { Guest } from '../../utils/booking/trip-picks';
import { Column, Fact, Text } from '../ui';

/** "SATO MIO (child)"; an adult's name stands alone. */
export function useGuestName(): (guest: Omit<Guest, 'room'>) => string {
  const { t } = useTranslation();
  return ({ nameLatin, kind }) =>
    t(`booking.rooms.guest.${kind}`, { name: nameLatin });
}

/** "Hotel Lilac · 2 nights" */
export function useStayLine({ product }: BookingDto): string {
  const { t } = useTranslation();
  const { read } = useCatalogText();
  const { accommodationName: name, accommodationNameJa: nameJa } = product;
  return [
    name && read({ name, nameJa }, 'name'),
    t('booking.options.nights', { count: product.nights }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Each room and who is in it; before the names are in, how many. */
export function RoomGuests({
  booking: { rooms, travellers },
}: {
  booking: {
    rooms: Pick<BookingDto, 'adults' | 'children' | 'infants'>[];
    travellers: Guest[];
  };
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useGuestName();
  return (
    <Column gap="xs">
      {rooms.map(({ adults, children, infants }, index) => (
        <Fact
          key={index}
          icon="bed-outline"
          text={t(
            rooms.length > 1
              ? 'booking.rooms.guests'
              : 'booking.rooms.guestsOfOne',
            {
              number: index + 1,
              guests:
                travellers
                  .filter(({ room }) => room === index)
                  .map(nameOf)
                  .join(t('booking.listGap')) ||
                format.party(adults, children, infants),
            },
          )}
        />
      ))}
    </Column>
  );
}

/** The inn, the plan, each room and who is in it. Nothing for a trip with no stay. */
export function RoomList({
  booking,
}: {
  booking: BookingDto;
}): ReactElement | null {
  const { t } = useTranslation();
  const { read } = useCatalogText();
  const stay = useStayLine(booking);
  const plan = booking.options.roomPlan;
  if (!plan) return null;
  return (
    <Column gap="xs">
      <Text variant="small" color="secondaryText">
        {stay}
      </Text>
      <Text bold>{read(plan, 'name')}</Text>
      <Fact
        icon="silverware-fork-knife"
        text={t(`search.meals.${plan.meals}`)}
      />
      <RoomGuests booking={booking} />
    </Column>
  );
}
