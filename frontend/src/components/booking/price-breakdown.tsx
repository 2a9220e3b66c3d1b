import {
  type BookingDto,
  extraTotal,
  localized,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useLocale } from '../../hooks/use-format';
import { Column, DetailRow, Divider } from '../ui';

export function PriceBreakdown({
  booking,
}: {
  booking: BookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const { outboundLeg, returnLeg, roomPlan } = booking.options;
  const fares = [
    {
      kind: 'adults',
      people: booking.adults,
      price: booking.basePricePerAdult,
    },
    {
      kind: 'children',
      people: booking.children,
      price: booking.basePricePerChild,
    },
  ] as const;
  const extras = [
    ...[outboundLeg, returnLeg].map(
      (leg) =>
        leg && {
          extra: leg,
          label: `${t(`booking.options.${leg.direction}`)} · ${localized(leg, 'serviceNumber', locale)} · ${localized(leg, 'travelClass', locale)}`,
        },
    ),
    roomPlan && { extra: roomPlan, label: localized(roomPlan, 'name', locale) },
  ].flatMap((line) =>
    line && extraTotal(line.extra, booking) !== 0 ? [line] : [],
  );
  return (
    <Column gap="sm">
      {fares.map(
        ({ kind, people, price }) =>
          people > 0 && (
            <DetailRow
              key={kind}
              label={t(`booking.price.${kind}`, {
                people,
                price: format.yen(price),
              })}
              value={format.yen(people * price)}
            />
          ),
      )}
      {extras.map(({ extra, label }) => (
        <DetailRow
          key={label}
          label={label}
          value={format.yenDifference(extraTotal(extra, booking))}
        />
      ))}
      <Divider />
      <DetailRow
        strong
        label={t('booking.price.total')}
        value={format.yen(booking.totalYen)}
      />
    </Column>
  );
}
