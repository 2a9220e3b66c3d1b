import { type BookingDto, lastTripDay } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { useLocale } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { tripDates } from '../../utils/trips/trip-times';
import { Column, Picture, Row, Text } from '../ui';

const PICTURE_SIZE = 72;
/** Larger text needs the picture's room. */
const MAX_SCALE_WITH_PICTURE = 1.5;

/** What is being booked, when and for whom. */
export function BookingSummary({
  booking,
}: {
  booking: BookingDto;
}): ReactElement {
  const text = useCatalogText();
  const { fontScale } = useWindowDimensions();
  const dates = tripDates(booking, useLocale(), useNow());
  const { product } = booking;
  const days = lastTripDay(product, booking.options.returnLeg);
  const facts = [
    product.type !== 'flight' && text.length(product.nights, days),
    text.party({
      ...booking,
      rooms: booking.rooms.length > 1 ? booking.rooms.length : undefined,
    }),
  ];
  return (
    <Row gap="md" align="flex-start">
      {fontScale <= MAX_SCALE_WITH_PICTURE && (
        <Picture
          rounded
          picture={product.pictureId}
          width={PICTURE_SIZE}
          style={styles.picture}
        />
      )}
      <Column grow gap="none">
        <Text bold>{text.read(product, 'title')}</Text>
        <Text variant="small" color="secondaryText">
          {dates}
        </Text>
        <Text variant="small" color="secondaryText">
          {facts
            .filter(Boolean)
            .join(booking.children + booking.infants > 0 ? '\n' : ' · ')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
});
