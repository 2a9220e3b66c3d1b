import type { BookedRoomDto, BookingDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { useFormat } from '../../hooks/use-format';
import { Column, DetailRow, Divider, Text } from '../ui';
import { useGuestName, useStayLine } from './room-list';
import { PaidOnSpotNote } from './trip-notes';

function Fares({ room }: { room: BookedRoomDto }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const prices = {
    adults: room.pricePerAdult,
    children: room.pricePerChild,
    infants: 0,
  };
  return (
    <>
      {(['adults', 'children', 'infants'] as const).map(
        (kind) =>
          room[kind] > 0 && (
            <DetailRow
              key={kind}
              label={t(`booking.price.${kind}`, {
                people: room[kind],
                price: format.yen(prices[kind]),
              })}
              value={format.yen(room[kind] * prices[kind])}
            />
          ),
      )}
      {room.adjustmentYen !== 0 && (
        <DetailRow
          label={t('booking.price.adjustment')}
          value={format.yenDifference(room.adjustmentYen)}
        />
      )}
    </>
  );
}

/** What the chosen trains, flights and plan have put into each adult's price. */
function Extras({ booking }: { booking: BookingDto }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { read } = useCatalogText();
  const { outboundLeg, returnLeg, roomPlan } = booking.options;
  const extras = [
    ...[outboundLeg, returnLeg].map(
      (leg) =>
        leg && {
          ...leg,
          label: `${read(leg, 'serviceNumber')} ${read(leg, 'travelClass')}`,
        },
    ),
    roomPlan && { ...roomPlan, label: read(roomPlan, 'name') },
  ].flatMap((choice) =>
    choice?.extraPerAdult
      ? `${choice.label} ${format.yenDifference(choice.extraPerAdult)}`
      : [],
  );
  if (extras.length === 0) return null;
  return (
    <Text variant="caption" color="secondaryText">
      {t('booking.price.extras', { extras: extras.join(t('booking.listGap')) })}
    </Text>
  );
}

/** Room by room, since a room's prices depend on how many share it. */
export function PriceBreakdown({
  booking,
}: {
  booking: BookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useGuestName();
  const stay = useStayLine(booking);
  const { rooms, travellers, options, feesYen, cancellation } = booking;
  return (
    <Column gap="sm">
      {options.roomPlan && (
        <Text variant="small" bold>
          {stay}
        </Text>
      )}
      {rooms.map((room, index) => {
        const guests = travellers
          .filter((guest) => guest.room === index)
          .map(nameOf);
        return (
          <Column key={index} gap="xs">
            {rooms.length > 1 && (
              <Text variant="small">
                {t(
                  guests.length > 0
                    ? 'booking.rooms.guests'
                    : 'booking.rooms.numbered',
                  {
                    number: index + 1,
                    guests: guests.join(t('booking.listGap')),
                  },
                )}
              </Text>
            )}
            <Fares room={room} />
          </Column>
        );
      })}
      <Extras booking={booking} />
      <Divider />
      <DetailRow
        strong
        label={t('booking.price.total')}
        value={format.yen(booking.totalYen)}
      />
      {feesYen > 0 && !cancellation && (
        <DetailRow
          label={t('booking.price.fees')}
          value={format.yen(feesYen)}
        />
      )}
      {!cancellation && <PaidOnSpotNote booking={booking} />}
    </Column>
  );
}
