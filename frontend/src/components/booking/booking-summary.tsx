import { type BookingDto, localized } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useLocale } from '../../hooks/use-format';
import { Column, Picture, Row, Text } from '../ui';

const PICTURE_SIZE = 72;

/** What is being booked, when and for whom. */
export function BookingSummary({
  booking,
}: {
  booking: BookingDto;
}): ReactElement {
  const format = useFormat();
  const { product } = booking;
  const length =
    product.type === 'flight' ? [] : [format.nights(product.nights)];
  return (
    <Row gap="md" align="flex-start">
      <Picture
        rounded
        picture={product.pictureId}
        width={PICTURE_SIZE}
        style={styles.picture}
      />
      <Column grow gap="none">
        <Text bold>{localized(product, 'title', useLocale())}</Text>
        <Text variant="small" color="secondaryText">
          {[format.fullDate(booking.departureDate), ...length].join(' · ')}
        </Text>
        <Text variant="small" color="secondaryText">
          {format.party(booking.adults, booking.children)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
});
