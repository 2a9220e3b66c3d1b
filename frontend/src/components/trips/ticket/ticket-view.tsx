import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import type {
  ItineraryItemDto,
  TicketDto,
  TripDto,
} from '@travel-booking/contract';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  PixelRatio,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBarcode } from '../../../hooks/trips/use-barcode';
import { useLocale } from '../../../hooks/use-format';
import { useSwipe } from '../../../hooks/trips/use-swipe';
import { enterScanMode } from '../../../services/device/scan-mode';
import { colors, spacing } from '../../../styles';
import { fitBarcode, type Size } from '../../../utils/trips/barcode-fit';
import { namesOf } from '../../../utils/trips/leg-names';
import {
  deadlineOf,
  isLapInfant,
  passKindOf,
  ticketOnOtherLeg,
  ticketsToShow,
} from '../../../utils/trips/trip-tickets';
import { Tappable } from '../../ui';
import { BarcodeImage } from './barcode-image';
import { Pass } from './pass';
import { TicketBar } from './ticket-bar';
import { TicketPager } from './ticket-pager';

const WIDEST = 480;
const MARGIN = spacing.md;

interface TicketViewProps {
  trip: TripDto;
  ticket: TicketDto;
  item: ItineraryItemDto;
  onChange: (ticket: TicketDto) => void;
}

/** One pass at a time, so that a kiosk never sees two codes. A tap leaves the barcode alone on white. */
export function TicketView({
  trip,
  ticket,
  item,
  onChange,
}: TicketViewProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const barcode = useBarcode(trip, ticket);
  const [room, setRoom] = useState<Size>();
  const [enlarged, setEnlarged] = useState(false);
  const ready = barcode.kind === 'ready' ? barcode : undefined;
  const scanning = ready !== undefined;
  useFocusEffect(
    useCallback(() => (scanning ? enterScanMode() : undefined), [scanning]),
  );

  const tickets = useMemo(
    () => ticketsToShow(trip.tickets, ticket),
    [trip.tickets, ticket],
  );
  const step = useCallback(
    (by: 1 | -1) => onChange(tickets[tickets.indexOf(ticket) + by] ?? ticket),
    [tickets, ticket, onChange],
  );
  const swipe = useSwipe(step);
  const otherLeg = ticketOnOtherLeg(tickets, ticket);
  const bare = enlarged ? ready : undefined;
  const ink = bare ? 'text' : 'inverse';

  return (
    <View
      style={[
        styles.screen,
        bare && styles.white,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {focused && !bare && <StatusBar style="light" />}
      <View style={styles.column}>
        <TicketBar
          ticket={ticket}
          item={item}
          isInfant={isLapInfant(ticket, trip)}
          title={bare ? ticket.travellerName : namesOf(item, locale).route}
          overline={bare && t(`trips.ticket.kinds.${passKindOf(ticket, item)}`)}
          ink={ink}
          barcode={barcode}
          onOtherLeg={otherLeg && (() => onChange(otherLeg))}
        />
        <Animated.View
          {...swipe.handlers}
          testID="pass-area"
          style={[styles.area, { transform: [{ translateX: swipe.offset }] }]}
          // A screen that is covered by another measures zero in a browser.
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 && setRoom(layout)
          }
        >
          {room && bare && (
            <Tappable
              aria-label={t('trips.ticket.shrink')}
              style={styles.bare}
              onPress={() => setEnlarged(false)}
            >
              <BarcodeImage
                png={bare.png}
                fit={fitBarcode(bare.barcode, room, PixelRatio.get())}
                label={t('trips.ticket.barcodeOf', {
                  name: ticket.travellerName,
                })}
              />
            </Tappable>
          )}
          {room && !bare && (
            <ScrollView
              key={ticket.id}
              tabIndex={0}
              contentContainerStyle={styles.scroll}
            >
              <Pass
                ticket={ticket}
                item={item}
                isInfant={isLapInfant(ticket, trip)}
                barcode={barcode}
                deadlineMinutes={deadlineOf(item, trip.tickets)}
                room={{ width: room.width - 2 * MARGIN, height: room.height }}
                onEnlarge={() => setEnlarged(true)}
              />
            </ScrollView>
          )}
        </Animated.View>
        <TicketPager
          tickets={tickets}
          ticket={ticket}
          ink={ink}
          onStep={step}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.primary },
  white: { backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: WIDEST, alignSelf: 'center' },
  area: { flex: 1, userSelect: 'none' },
  bare: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  scroll: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: MARGIN,
    paddingBottom: spacing.xs,
  },
});
