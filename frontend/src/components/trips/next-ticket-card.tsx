import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat, useLocale } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { useOpenTicket } from '../../hooks/trips/use-open-ticket';
import { useSavedTrips } from '../../stores/trips/saved-trips.store';
import { colors, radius, sizes, spacing } from '../../styles';
import { namesOf } from '../../utils/trips/leg-names';
import {
  barcodeOf,
  firstTicketOf,
  nextTicketedLeg,
} from '../../utils/trips/trip-tickets';
import { timesOf } from '../../utils/trips/trip-times';
import { Icon, Row, Tappable, Text } from '../ui';
import { RouteLine } from './route-line';

/** From 48 hours before a ticketed leg: one tap to its barcode. */
export function NextTicketCard(): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const format = useFormat();
  const openTicket = useOpenTicket();
  const leg = nextTicketedLeg(
    useSavedTrips((state) => state.trips),
    useNow(),
  );
  if (!leg) return null;
  const ticket = firstTicketOf(leg);
  const hasBarcode = Boolean(barcodeOf(ticket));
  return (
    <Tappable
      testID="next-ticket"
      style={styles.card}
      onPress={() => openTicket(ticket)}
    >
      <Row justify="space-between" wrap>
        <Text variant="small" bold color="inverse">
          {`${t(leg.item.kind === 'flight' ? 'trips.nextFlight' : 'trips.nextTrain')} · ${format.date(timesOf(leg.item, locale).date)}`}
        </Text>
        <Text variant="small" bold color="inverse">
          {namesOf(leg.item, locale).service}
        </Text>
      </Row>
      <RouteLine item={leg.item} inverse />
      <Row justify="center" style={styles.action}>
        <Icon
          name={hasBarcode ? 'barcode-scan' : 'ticket-outline'}
          color="primary"
        />
        <Text bold color="primary">
          {t(hasBarcode ? 'trips.checkIn.barcode' : 'trips.checkIn.showTicket')}
        </Text>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.md,
    backgroundColor: colors.primary,
  },
  action: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
});
