import {
  isLiveStatus,
  type TicketDto,
  tripStatusAt,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat, useLocale } from '../../hooks/use-format';
import { useOpenTicket } from '../../hooks/trips/use-open-ticket';
import { canWorkInBackground } from '../../services/device/background-work';
import { useSession } from '../../stores/session.store';
import { namesOf } from '../../utils/trips/leg-names';
import {
  barcodeOf,
  deadlineOf,
  isForCancelledRun,
  isLapInfant,
  legsOf,
  ticketlessOn,
} from '../../utils/trips/trip-tickets';
import { timesOf } from '../../utils/trips/trip-times';
import { Card, Divider, ListRow, Row, Text } from '../ui';
import { AddPass } from './add-pass';
import { CheckIn } from './check-in';
import { Deadline } from './deadline';
import { DelayStatus } from './delay-status';
import { RouteLine } from './route-line';
import type { TripPanelProps } from './trip-panel';

function TicketRow({
  ticket,
  isInfant,
}: {
  ticket: TicketDto;
  isInfant: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const openTicket = useOpenTicket();
  const isWithheld = ticket.barcodeWithheld.length > 0;
  const notes = [
    ticket.addedByMember && t('trips.ownPass.mark'),
    isWithheld &&
      t(
        isForCancelledRun(ticket)
          ? 'trips.withheld.cancelled'
          : 'trips.withheld.title',
      ),
  ];
  const place = [
    ticket.car && t('trips.ticket.carNamed', { car: ticket.car }),
    ticket.seat ?? (isInfant && t('trips.ticket.infant')),
  ].filter(Boolean);
  return (
    <ListRow
      icon={
        isWithheld
          ? 'alert-outline'
          : barcodeOf(ticket)
            ? 'barcode'
            : 'ticket-outline'
      }
      subtitle={notes.filter(Boolean).join(' · ')}
      title={ticket.travellerName}
      value={place.join(' · ')}
      onPress={() => openTicket(ticket)}
    />
  );
}

/** A card for each flight and train, with its travellers' tickets and how to check in. */
export function LegList({ trip, now }: TripPanelProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const format = useFormat();
  const isOwn = useSession(({ user }) => user?.id === trip.userId);
  const isLive = isLiveStatus(tripStatusAt(trip, now));
  return (
    <>
      {legsOf(trip).map((leg) => (
        <Card key={leg.item.id}>
          <Row justify="space-between" wrap>
            <Text bold role="heading" aria-level={2}>
              {format.date(timesOf(leg.item, locale).date)}
            </Text>
            <Text bold color="primary">
              {namesOf(leg.item, locale).service}
            </Text>
          </Row>
          <RouteLine item={leg.item} />
          <DelayStatus item={leg.item} now={now} />
          {isLive && (
            <Deadline
              item={leg.item}
              minutes={deadlineOf(leg.item, trip.tickets)}
            />
          )}
          <View>
            <Divider />
            {leg.tickets.map((ticket) => (
              <TicketRow
                key={ticket.id}
                ticket={ticket}
                isInfant={isLapInfant(ticket, trip)}
              />
            ))}
            {isLive &&
              ticketlessOn(leg, trip).map(({ id, nameLatin, isWithdrawn }) => (
                <ListRow
                  key={id}
                  icon={isWithdrawn ? 'alert-outline' : 'clock-outline'}
                  title={nameLatin}
                  subtitle={t(
                    isWithdrawn
                      ? 'trips.ticket.noneWithdrawn'
                      : 'trips.ticket.noneYet',
                  )}
                />
              ))}
          </View>
          {isLive &&
            leg.tickets.length + ticketlessOn(leg, trip).length === 0 && (
              <Text variant="small" color="secondaryText">
                {t('trips.ticket.notIssued')}
              </Text>
            )}
          {isLive && <CheckIn leg={leg} />}
          {isLive &&
            isOwn &&
            leg.item.kind === 'flight' &&
            !leg.tickets.some(isForCancelledRun) && (
              <AddPass trip={trip} itineraryItemId={leg.item.id} />
            )}
        </Card>
      ))}
      {isLive && isOwn && (
        <Text variant="small" color="secondaryText">
          {t(
            canWorkInBackground
              ? 'trips.sync.inBackground'
              : 'trips.sync.whileOpen',
          )}
        </Text>
      )}
    </>
  );
}
