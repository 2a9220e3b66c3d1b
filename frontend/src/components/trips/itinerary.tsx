import {
  isLiveStatus,
  type ItineraryItemDto,
  localized,
  tripStatusAt,
} from '@travel-booking/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useLocale } from '../../hooks/use-format';
import { itemOfLeg } from '../../utils/booking/change-limits';
import { namesOf } from '../../utils/trips/leg-names';
import { legsOf } from '../../utils/trips/trip-tickets';
import { daysOf, nextItemOf, timesOf } from '../../utils/trips/trip-times';
import { DestinationArticles } from '../articles/destination-articles';
import { Badge, Column, Icon, Row, Section, Text, Timeline } from '../ui';
import { CheckIn } from './check-in';
import { DelayStatus } from './delay-status';
import { KIND_ICONS } from '../search/catalog-icons';
import type { TripPanelProps } from './trip-panel';

interface ItemProps {
  item: ItineraryItemDto;
  now: Date;
  isNext: boolean;
  children: ReactNode;
}

function Item({ item, now, isNext, children }: ItemProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { starts, ends, dayShift, duration } = timesOf(item, locale);
  const title = localized(item, 'title', locale);
  const detail = localized(item, 'detail', locale);
  const { from, to, service } = namesOf(item, locale);
  const travels = item.kind !== 'stay' && item.kind !== 'car';
  // Staff often write the service and the places into the title.
  const facts = [
    service,
    from.name &&
      to.name &&
      !title.includes(to.name) &&
      `${from.name} → ${to.name}`,
  ]
    .filter((fact) => fact && !title.includes(fact))
    .concat(
      item.terminal &&
        t('trips.ticket.terminalNamed', { terminal: item.terminal }),
      travels && duration,
    )
    .filter(Boolean);
  return (
    <Column gap="sm">
      <Column gap="xs">
        <Row wrap>
          <Icon name={KIND_ICONS[item.kind]} size={20} color="primary" />
          <Text bold tabular color="primary">
            {travels && ends
              ? `${starts} – ${ends} ${dayShift}`.trim()
              : starts}
          </Text>
          {isNext && (
            <Badge
              tone="accent"
              label={t(new Date(item.start) > now ? 'trips.next' : 'trips.now')}
            />
          )}
        </Row>
        <Text bold>{title}</Text>
        {facts.length > 0 && <Text variant="small">{facts.join(' · ')}</Text>}
        {detail ? (
          <Text variant="small" color="secondaryText">
            {detail}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

export function Itinerary({ trip, now }: TripPanelProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isLive = isLiveStatus(tripStatusAt(trip, now));
  const cancelled = trip.cancelledLegs.map((direction) =>
    itemOfLeg(trip, direction),
  );
  const upcoming = isLive ? nextItemOf(trip.itinerary, now) : undefined;
  const next = cancelled.includes(upcoming) ? undefined : upcoming;
  const legs = isLive ? legsOf(trip) : [];
  return (
    <>
      {daysOf(trip.itinerary).map(({ day, date, items }) => (
        <Section
          key={items[0].id}
          title={t('trips.day', { day, date: format.date(date) })}
        >
          <Timeline
            firstNumber={trip.itinerary.indexOf(items[0]) + 1}
            entries={items.map((item) => {
              const leg = legs.find((candidate) => candidate.item === item);
              return {
                key: item.id,
                highlighted: item === next,
                content: (
                  <Item item={item} now={now} isNext={item === next}>
                    {cancelled.includes(item) ? (
                      <Row>
                        <Badge
                          tone="danger"
                          label={t(
                            item.kind === 'flight'
                              ? 'booking.run.badge.flight'
                              : 'booking.run.badge.rail',
                          )}
                        />
                      </Row>
                    ) : (
                      <>
                        <DelayStatus item={item} now={now} />
                        {leg && <CheckIn leg={leg} />}
                      </>
                    )}
                  </Item>
                ),
              };
            })}
          />
        </Section>
      ))}
      <Text variant="small" color="secondaryText">
        {t('trips.localTimes')}
      </Text>
      <DestinationArticles destinationId={trip.product.destinationId} />
    </>
  );
}
