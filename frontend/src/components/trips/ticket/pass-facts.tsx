import type { ItineraryItemDto, TicketDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useFormat, useLocale } from '../../../hooks/use-format';
import { colors, spacing } from '../../../styles';
import { namesOf } from '../../../utils/trips/leg-names';
import { timesOf } from '../../../utils/trips/trip-times';
import { Row, Text } from '../../ui';
import { RouteLine } from '../route-line';
import { PassField } from './pass-parts';

/** The last field of a row ends where the route does, unless large text puts it on a line of its own. */
const lastAlign = (): 'left' | 'right' =>
  PixelRatio.getFontScale() > 1 ? 'left' : 'right';

/** The route, service and date. `stacked` is for the narrow column beside a turned barcode. */
export function PassJourney({
  item,
  stacked,
}: {
  item: ItineraryItemDto;
  stacked?: boolean;
}): ReactElement {
  const locale = useLocale();
  const format = useFormat();
  const last = stacked ? 'left' : lastAlign();
  const service = (
    <>
      <PassField
        label={item.kind === 'flight' ? 'flight' : 'train'}
        value={namesOf(item, locale).service}
      />
      <PassField
        label="date"
        value={format.date(timesOf(item, locale).date)}
        align={item.terminal ? 'left' : last}
      />
      <PassField label="terminal" value={item.terminal} align={last} />
    </>
  );
  return (
    <>
      <RouteLine item={item} stacked={stacked} />
      {stacked ? (
        service
      ) : (
        <Row gap="md" justify="space-between" align="flex-start" wrap>
          {service}
        </Row>
      )}
    </>
  );
}

export function PassNumbers({
  ticket,
  item,
}: {
  ticket: TicketDto;
  item: ItineraryItemDto;
}): ReactElement {
  const { reservationNumber, ticketNumber, cabin, sequenceNumber } = ticket;
  return (
    <>
      <Row gap="md" justify="space-between" align="flex-start" wrap>
        <PassField
          label={
            item.kind === 'flight' ? 'airlineReservation' : 'railReservation'
          }
          value={reservationNumber}
        />
        <PassField
          label="ticketNumber"
          value={ticketNumber}
          align={reservationNumber ? lastAlign() : 'left'}
        />
      </Row>
      {ticket.barcode && (cabin ?? sequenceNumber) ? (
        <Row gap="md" justify="space-between" align="flex-start" wrap>
          <PassField label="cabin" value={cabin} />
          <PassField
            label="sequenceNumber"
            value={sequenceNumber}
            align={cabin ? lastAlign() : 'left'}
          />
        </Row>
      ) : null}
    </>
  );
}

export function SampleStrip({
  ticket,
}: {
  ticket: TicketDto;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!ticket.barcode?.isSample) return null;
  return (
    <View style={styles.sample}>
      <Text variant="caption" bold color="warning" align="center">
        {t('trips.ticket.sample')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { padding: spacing.xs, backgroundColor: colors.warningFill },
});
