import { type BookingDto, lastTripDay } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { useFormat } from '../../hooks/use-format';
import { spacing } from '../../styles';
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
  const format = useFormat();
  const text = useCatalogText();
  const { fontScale } = useWindowDimensions();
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
          {format.fullDate(booking.departureDate)}
        </Text>
        <Row wrap style={styles.facts}>
          {[...length, format.party(booking.adults, booking.children)].map(
            (fact) => (
              <Text key={fact} variant="small" color="secondaryText">
                {fact}
              </Text>
            ),
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { rowGap: 0, columnGap: spacing.md },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
});
