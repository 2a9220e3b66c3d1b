import type { ItineraryItemDto, TicketDto } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { BarcodeState } from '../../../hooks/trips/use-barcode';
import { colors, radius, spacing } from '../../../styles';
import { fitBarcode, type Size } from '../../../utils/trips/barcode-fit';
import { Column, Row, Tappable } from '../../ui';
import { Deadline } from '../deadline';
import { BarcodeImage } from './barcode-image';
import { PassJourney, PassNumbers, SampleStrip } from './pass-facts';
import { PassHead } from './pass-head';
import { MissingBarcode, PassNotice, WithheldNotice } from './pass-notice';
import { Perforation } from './pass-parts';
import { RemovePass } from './remove-pass';

/** Of a name on one line at the usual text size, until it has been measured. */
const USUAL_NAME_HEIGHT = 88;
/** Beside a turned barcode, the route needs this much. */
const SIDE_WIDTH = 128;
const NUMBERS_HEIGHT = 96;
const SHORTEST_TURNED = 380;

interface PassProps {
  ticket: TicketDto;
  item: ItineraryItemDto;
  isInfant: boolean;
  barcode: BarcodeState;
  deadlineMinutes: number | null;
  /** How much of the pass is in view at once. */
  room: Size;
  onEnlarge: () => void;
}

export function Pass({
  ticket,
  item,
  isInfant,
  barcode,
  deadlineMinutes,
  room,
  onEnlarge,
}: PassProps): ReactElement {
  const { t } = useTranslation();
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

  return (
    <View style={styles.pass}>
      <View
        onLayout={({ nativeEvent }) => setNameHeight(nativeEvent.layout.height)}
      >
        <PassHead ticket={ticket} item={item} isInfant={isInfant} />
      </View>
      {fit?.turned ? (
        <Row gap="none" align="flex-start" style={styles.turned}>
          <Column grow justify="space-evenly" style={styles.side}>
            <PassJourney item={item} stacked />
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
      {ticket.barcodeWithheld.length > 0 && (
        <View style={styles.missing}>
          <WithheldNotice ticket={ticket} />
        </View>
      )}
      <Perforation />
      <Column style={styles.stub}>
        {!fit?.turned && <PassJourney item={item} />}
        <Deadline item={item} minutes={deadlineMinutes} />
        <PassNumbers ticket={ticket} item={item} />
        <PassNotice ticket={ticket} item={item} barcode={barcode} />
        {ticket.addedByMember && <RemovePass ticket={ticket} />}
      </Column>
      <SampleStrip ticket={ticket} />
    </View>
  );
}

const styles = StyleSheet.create({
  pass: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.background,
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
});
