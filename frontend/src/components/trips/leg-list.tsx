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
import { namesOf } from '../../utils/trips/leg-names';
import { barcodeOf, legsOf } from '../../utils/trips/trip-tickets';
import { timesOf } from '../../utils/trips/trip-times';
import { Card, Divider, ListRow, Row, Text } from '../ui';
import { CheckIn } from './check-in';
import { DelayStatus } from './delay-status';
import { RouteLine } from './route-line';
import type { TripPanelProps } from './trip-panel';

function TicketRow({ ticket }: { ticket: TicketDto }): ReactElement {
  const { t } = useTranslation();
  const openTicket = useOpenTicket();
  const place = [
    ticket.car && t('trips.ticket.carNamed', { car: ticket.car }),
    ticket.seat,
  ].filter(Boolean);
  return (
    <ListRow
      icon={barcodeOf(ticket) ? 'barcode' : 'ticket-outline'}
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
          <View>
            <Divider />
            {leg.tickets.map((ticket) => (
              <TicketRow key={ticket.id} ticket={ticket} />
            ))}
          </View>
          {isLive && leg.tickets.length === 0 && (
            <Text variant="small" color="secondaryText">
              {t('trips.ticket.notIssued')}
            </Text>
          )}
          {isLive && <CheckIn leg={leg} />}
        </Card>
      ))}
    </>
  );
}
