import { useNavigation } from '@react-navigation/native';
import { localized, type StaffBookingDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMemberAddress } from '../../../hooks/account/use-member-address';
import { useHasTableWidth } from '../../../hooks/staff/use-table-width';
import { useFormat, useLocale } from '../../../hooks/use-format';
import { colors, spacing } from '../../../styles';
import { Tappable, Text } from '../../ui';
import { RecordRow } from '../record-row';
import { BookingBadges } from './booking-badges';

function Cell({
  lines: [first, second],
  grow,
}: {
  lines: (string | null)[];
  grow: number;
}): ReactElement {
  return (
    <View style={{ flex: grow }}>
      <Text variant="small" bold numberOfLines={1}>
        {first}
      </Text>
      <Text variant="small" color="secondaryText" numberOfLines={1}>
        {second}
      </Text>
    </View>
  );
}

/** A few lines on a phone, and a row of a table at a desk. */
export function BookingRow({
  booking,
}: {
  booking: StaffBookingDto;
}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const locale = useLocale();
  const isTable = useHasTableWidth();
  const { id: bookingId, number, travellers, member, product } = booking;
  const address = useMemberAddress()(member.email);
  const who = `${number} · ${travellers[0]?.nameLatin ?? member.nameLatin ?? address}`;
  const title = localized(product, 'title', locale);
  const inn =
    (locale === 'ja' && product.accommodationNameJa) ||
    product.accommodationName;
  const date = format.fullDate(booking.departureDate);
  const total = format.yen(booking.totalYen);
  const open = (): void => navigation.navigate('StaffBooking', { bookingId });
  if (!isTable)
    return (
      <RecordRow
        title={who}
        subtitle={[`${date} · ${total}`, title, inn, address]
          .filter(Boolean)
          .join('\n')}
        badges={<BookingBadges booking={booking} />}
        onPress={open}
      />
    );
  return (
    <Tappable onPress={open} style={styles.row}>
      <Cell grow={3} lines={[who, address]} />
      <Cell grow={4} lines={[title, inn]} />
      <Cell
        grow={2}
        lines={[
          date,
          format.party(booking.adults, booking.children, booking.infants),
        ]}
      />
      <Text variant="small" bold style={styles.total}>
        {total}
      </Text>
      <View style={styles.badges}>
        <BookingBadges booking={booking} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  total: { flex: 1, textAlign: 'right' },
  badges: { flex: 2.8 },
});
