import { legMinutes, type LegSummaryDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { useFormat } from '../../hooks/use-format';
import { colors } from '../../styles';
import { Column, Row, Text } from '../ui';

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
    <Column gap="none">
      <Row>
        <Text variant="heading" tabular maxFontSizeMultiplier={1.6}>
          {leg.departureTime}
        </Text>
        <Row grow gap="xs" justify="center">
          <View style={styles.line} />
          <Text
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {format.duration(legMinutes(leg, date))}
          </Text>
          <View style={styles.line} />
        </Row>
        <Text
          variant="heading"
          tabular
          align="right"
          maxFontSizeMultiplier={1.6}
        >
          {arrivalClock(leg)}
        </Text>
      </Row>
      <Row align="flex-start" justify="space-between" gap="md">
        <Text variant="small" color="secondaryText">
          {read(leg, 'fromName')}
        </Text>
        <Text variant="small" color="secondaryText" align="right">
          {read(leg, 'toName')}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, height: 1, backgroundColor: colors.border },
});
