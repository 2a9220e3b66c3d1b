import type { BookingDto } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { sizes } from '../../styles';
import { Icon, Row, Sheet, Tappable, Text } from '../ui';
import { PriceBreakdown } from './price-breakdown';

/** The running total, which opens its itemised form. */
export function TotalButton({
  booking,
}: {
  booking: BookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const total = useFormat().yen(booking.totalYen);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label={t('booking.price.showDetails', { total })}
        onPress={() => setOpen(true)}
        style={styles.total}
      >
        <Text
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.5}
        >
          {t('booking.price.total')}
        </Text>
        <Row gap="none">
          <Text
            variant="heading"
            tabular
            aria-live="polite"
            maxFontSizeMultiplier={1.5}
          >
            {total}
          </Text>
          <Icon name="chevron-up" color="primary" />
        </Row>
      </Tappable>
      <Sheet
        visible={open}
        title={t('booking.price.title')}
        onClose={() => setOpen(false)}
      >
        <PriceBreakdown booking={booking} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  total: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
