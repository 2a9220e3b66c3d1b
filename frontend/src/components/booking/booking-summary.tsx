import { type BookingDto, lastTripDay } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { useFormat } from '../../hooks/use-format';
import { Column, Picture, Row, Text } from '../ui';

const PICTURE_SIZE = 72;

/** What is being booked, when and for whom. */
export function BookingSummary({
  booking,
}: {
  booking: BookingDto;
}): ReactElement {
  const format = useFormat();
  const text = useCatalogText();
  const { product } = booking;
  const length =
    product.type === 'flight'
      ? []
      : [
          text.length(
            product.nights,
            lastTripDay(product, booking.options.returnLeg),
          ),
        ];
  return (
    <Row gap="md" align="flex-start">
      <Picture
        rounded
        picture={product.pictureId}
        width={PICTURE_SIZE}
        style={styles.picture}
      />
      <Column grow gap="none">
        <Text bold>{text.read(product, 'title')}</Text>
        <Text variant="small" color="secondaryText">
          {format.fullDate(booking.departureDate)}
        </Text>
        <Text variant="small" color="secondaryText">
          {[...length, format.party(booking.adults, booking.children)].join(
            ' · ',
          )}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
});
