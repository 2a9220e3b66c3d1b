import type { ItineraryItemDto, TicketDto } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { BarcodeState } from '../../../hooks/trips/use-barcode';
import { useFormat, useLocale } from '../../../hooks/use-format';
import { colors, radius, spacing } from '../../../styles';
import { fitBarcode, type Size } from '../../../utils/trips/barcode-fit';
import { namesOf } from '../../../utils/trips/leg-names';
import { timesOf } from '../../../utils/trips/trip-times';
import { Column, Row, Tappable, Text } from '../../ui';
import { RouteLine } from '../route-line';
import { BarcodeImage } from './barcode-image';
import { MissingBarcode, PassNotice } from './pass-notice';
import { PassField, Perforation } from './pass-parts';

/** Of a name on one line at the usual text size, until it has been measured. */
const USUAL_NAME_HEIGHT = 68;
/** Beside a turned barcode, the route needs this much. */
const SIDE_WIDTH = 128;
const NUMBERS_HEIGHT = 96;
const SHORTEST_TURNED = 380;

interface PassProps {
  ticket: TicketDto;
  item: ItineraryItemDto;
  barcode: BarcodeState;
  /** How much of the pass is in view at once. */
  room: Size;
  onEnlarge: () => void;
}

export function Pass({
  ticket,
  item,
  barcode,
  room,
  onEnlarge,
}: PassProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const format = useFormat();
  // The passenger's name stands above the barcode, and both show without scrolling.
  const [nameHeight, setNameHeight] = useState(USUAL_NAME_HEIGHT);
  const height = Math.max(
    room.height / 2,
    room.height - nameHeight - spacing.lg,
  );
  const fit =
    barcode.kind === 'ready'
      ? fitBarcode(
          barcode.barcode,
          { width: room.width - spacing.sm, height },
          PixelRatio.get(),
          {
            width: room.width - SIDE_WIDTH - spacing.sm,
            height: Math.min(
              height,
              Math.max(SHORTEST_TURNED, height - NUMBERS_HEIGHT),
            ),
          },
        )
      : null;

  const code = barcode.kind === 'ready' && fit && (
    <Tappable
      aria-label={t('trips.ticket.enlarge')}
      style={!fit.turned && styles.code}
      onPress={onEnlarge}
    >
      <BarcodeImage
        png={barcode.png}
        fit={fit}
        label={t('trips.ticket.barcodeOf', { name: ticket.travellerName })}
      />
    </Tappable>
  );
  // The last field of a row ends where the route does, unless large text puts it on a line of its own.
  const last = PixelRatio.getFontScale() > 1 ? 'left' : 'right';
  const lastOfService = fit?.turned ? 'left' : last;
  const service = (
    <>
      <PassField
        label={item.kind === 'flight' ? 'flight' : 'train'}
        value={namesOf(item, locale).service}
      />
      <PassField
        label="date"
        value={format.date(timesOf(item, locale).date)}
        align={item.terminal ? 'left' : lastOfService}
      />
      <PassField label="terminal" value={item.terminal} align={lastOfService} />
    </>
  );

  return (
    <View style={styles.pass}>
      <Row
        gap="lg"
        align="flex-start"
        style={styles.name}
        onLayout={({ nativeEvent }) => setNameHeight(nativeEvent.layout.height)}
      >
        <Column grow>
          <PassField
            large={ticket.travellerName.length <= 16}
            label="passenger"
            value={ticket.travellerName}
          />
        </Column>
        <PassField large label="car" value={ticket.car} align="right" />
        <PassField large label="seat" value={ticket.seat} align="right" />
      </Row>
      {fit?.turned ? (
        <Row gap="none" align="flex-start" style={styles.turned}>
          <Column grow justify="space-evenly" style={styles.side}>
            <RouteLine item={item} stacked />
            {service}
          </Column>
          {code}
        </Row>
      ) : (
        code
      )}
      {barcode.kind === 'missing' && (
        <View style={styles.missing}>
          <MissingBarcode {...barcode} />
        </View>
      )}
      <Perforation />
      <Column style={styles.stub}>
        {!fit?.turned && (
          <>
            <RouteLine item={item} />
            <Row gap="md" justify="space-between" align="flex-start" wrap>
              {service}
            </Row>
          </>
        )}
        <Row gap="md" justify="space-between" align="flex-start" wrap>
          <PassField
            label={
              item.kind === 'flight' ? 'airlineReservation' : 'railReservation'
            }
            value={ticket.reservationNumber}
          />
          <PassField
            label="ticketNumber"
            value={ticket.ticketNumber}
            align={ticket.reservationNumber ? last : 'left'}
          />
        </Row>
        <PassNotice ticket={ticket} item={item} barcode={barcode} />
      </Column>
      {ticket.barcode?.isSample && (
        <View style={styles.sample}>
          <Text variant="caption" bold color="warning" align="center">
            {t('trips.ticket.sample')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pass: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.background,
  },
  name: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  code: { alignSelf: 'center' },
  turned: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  missing: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  side: { alignSelf: 'stretch' },
  stub: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  sample: { padding: spacing.xs, backgroundColor: colors.warningFill },
});
