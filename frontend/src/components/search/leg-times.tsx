import { legMinutes, type LegSummaryDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { useFormat } from '../../hooks/use-format';
import { colors } from '../../styles';
import { Column, Icon, Row, Text } from '../ui';
import { KIND_ICONS } from './catalog-icons';

/** `17:25 +1` for an arrival on the next day. */
export function arrivalClock({
  arrivalTime,
  arrivalDayOffset,
}: LegSummaryDto): string {
  if (arrivalDayOffset === 0) return arrivalTime;
  return `${arrivalTime} ${arrivalDayOffset > 0 ? '+' : '−'}${Math.abs(arrivalDayOffset)}`;
}

/** Both ends of a train or flight that leaves on `date`, with the time between them. */
export function LegTimes({
  leg,
  date,
}: {
  leg: LegSummaryDto;
  date: string;
}): ReactElement {
  const format = useFormat();
  const { read } = useCatalogText();
  return (
    <Row align="flex-start">
      <Column grow gap="none">
        <Text variant="heading" tabular>
          {leg.departureTime}
        </Text>
        <Text variant="small" color="secondaryText">
          {read(leg, 'fromName')}
        </Text>
      </Column>
      <Column grow gap="none" align="center">
        <Row gap="xs" style={styles.route}>
          <View style={styles.line} />
          <Icon name={KIND_ICONS[leg.mode]} size={18} color="secondaryText" />
          <View style={styles.line} />
        </Row>
        <Text
          variant="caption"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {format.duration(legMinutes(leg, date))}
        </Text>
      </Column>
      <Column grow gap="none">
        <Text variant="heading" tabular align="right">
          {arrivalClock(leg)}
        </Text>
        <Text variant="small" color="secondaryText" align="right">
          {read(leg, 'toName')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  route: { alignSelf: 'stretch', minHeight: 26 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
});
