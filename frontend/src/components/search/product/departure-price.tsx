import type { PricedRoom, TripQuote } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/use-format';
import { Column, DetailRow, Divider, Section, Text } from '../../ui';

function RoomLines({ room }: { room: PricedRoom }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const line = (
    who: 'adults' | 'children' | 'infants',
    price: number,
  ): ReactElement | false =>
    room[who] > 0 && (
      <DetailRow
        label={`${t(`search.party.${who}`)} ${format.yen(price)} × ${room[who]}`}
        value={format.yen(price * room[who])}
      />
    );
  return (
    <>
      {line('adults', room.pricePerAdult)}
      {line('children', room.pricePerChild)}
      {line('infants', 0)}
    </>
  );
}

/** The total, worked out room by room. */
export function DeparturePrice({
  date,
  quote,
}: {
  date: string;
  quote: TripQuote;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('search.product.priceOn', { date: format.date(date) })}>
      <Column gap="sm">
        {quote.rooms.map((room, index) => (
          <Column key={index} gap="xs">
            {quote.rooms.length > 1 && (
              <Text variant="small" bold>
                {t('search.product.roomNumber', { number: index + 1 })}
              </Text>
            )}
            <RoomLines room={room} />
          </Column>
        ))}
        <Divider />
        <DetailRow
          strong
          label={t('search.product.total')}
          value={format.yen(quote.totalYen)}
        />
      </Column>
    </Section>
  );
}
