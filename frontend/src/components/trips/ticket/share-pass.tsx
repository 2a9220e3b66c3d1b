import { useMutation } from '@tanstack/react-query';
import type { ItineraryItemDto, TicketDto } from '@travel-booking/contract';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { BarcodeState } from '../../../hooks/trips/use-barcode';
import { useLocale } from '../../../hooks/use-format';
import { shareFile } from '../../../services/device/share-file';
import { pictureOf } from '../../../services/device/view-picture';
import { colors, radius, spacing, type ColorName } from '../../../styles';
import { fitBarcode } from '../../../utils/trips/barcode-fit';
import { namesOf } from '../../../utils/trips/leg-names';
import { timesOf } from '../../../utils/trips/trip-times';
import { Banner, Button, Column, Divider, IconButton, Sheet } from '../../ui';
import { BarcodeImage } from './barcode-image';
import { PassJourney, PassNumbers, SampleStrip } from './pass-facts';
import { PassHead } from './pass-head';
import { WithheldNotice } from './pass-notice';

const UNSAFE_IN_FILE_NAMES = /[\s"#%*/:<>?\\|]+/g;
/** Chat apps limit a picture's longer side, so a short card keeps more pixels for each module. */
const TALLEST_BARCODE = 220;

interface SharePassProps {
  ticket: TicketDto;
  item: ItineraryItemDto;
  isInfant: boolean;
  barcode: BarcodeState;
}

function ShareSheet({
  ticket,
  item,
  isInfant,
  barcode,
  onClose,
}: SharePassProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const card = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [isDrawn, setDrawn] = useState(barcode.kind !== 'ready');
  const fileName = [
    ticket.travellerName,
    namesOf(item, locale).service,
    timesOf(item, locale).date,
    ticket.seat,
  ]
    .filter(Boolean)
    .join('_')
    .replace(UNSAFE_IN_FILE_NAMES, '-');
  const send = useMutation({
    mutationFn: async () => {
      const content = Uint8Array.from(
        atob(await pictureOf(card.current!)),
        (byte) => byte.charCodeAt(0),
      );
      await shareFile({
        fileName: `${fileName}.png`,
        content,
        mimeType: 'image/png',
      });
    },
    gcTime: 0,
    onSuccess: onClose,
  });
  const footer = (
    <>
      {send.isError && (
        <Banner tone="danger" message={t('trips.ticket.cannotShare')} />
      )}
      <Button
        icon="export-variant"
        label={t('trips.ticket.sendPicture')}
        disabled={!isDrawn}
        busy={send.isPending}
        onPress={() => send.mutate()}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t('trips.ticket.share')}
      onClose={onClose}
      footer={footer}
    >
      <View style={styles.frame}>
        <View
          ref={card}
          collapsable={false}
          style={styles.card}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <PassHead ticket={ticket} item={item} isInfant={isInfant} />
          {barcode.kind === 'ready' && width > 0 && (
            <View style={styles.code}>
              <BarcodeImage
                png={barcode.png}
                fit={fitBarcode(
                  barcode.barcode,
                  { width, height: TALLEST_BARCODE },
                  PixelRatio.get(),
                )}
                label={t('trips.ticket.barcodeOf', {
                  name: ticket.travellerName,
                })}
                onDisplay={() => setDrawn(true)}
              />
            </View>
          )}
          <Column gap="sm" style={styles.stub}>
            <WithheldNotice ticket={ticket} />
            <Divider />
            <PassJourney item={item} />
            <PassNumbers ticket={ticket} item={item} />
          </Column>
          <SampleStrip ticket={ticket} />
        </View>
      </View>
    </Sheet>
  );
}

/** Shows the whole card as it will be sent, and sends it as a picture. */
export function SharePass({
  ink,
  ...pass
}: SharePassProps & { ink: ColorName }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="export-variant"
        color={ink}
        label={t('trips.ticket.share')}
        onPress={() => setOpen(true)}
      />
      {open && <ShareSheet {...pass} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  card: { backgroundColor: colors.background },
  code: { alignSelf: 'center' },
  stub: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
