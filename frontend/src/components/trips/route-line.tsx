import type { ItineraryItemDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/use-format';
import { type ColorName, colors, spacing } from '../../styles';
import { namesOf, type Place } from '../../utils/trips/leg-names';
import { timesOf } from '../../utils/trips/trip-times';
import { Column, Icon, Row, Text } from '../ui';
import { KIND_ICONS } from '../search/catalog-icons';

/** Three columns share a phone's width, so their text grows only this far. */
const LARGEST = 1.5;

interface RouteLineProps {
  item: ItineraryItemDto;
  /** White, for a dark card. */
  inverse?: boolean;
  /** One end above the other, for a narrow column. */
  stacked?: boolean;
}

interface EndProps {
  place: Place;
  time: string | null;
  dayShift?: string;
  align: 'left' | 'right';
  ink: ColorName;
  quietInk: ColorName;
}

/** The name comes last, since it may wrap and the two ends' times should stay level. */
function End({
  place: { code, name },
  time,
  dayShift,
  align,
  ink,
  quietInk,
}: EndProps): ReactElement {
  return (
    <>
      {code ? (
        <Text
          variant="display"
          color={ink}
          align={align}
          maxFontSizeMultiplier={LARGEST}
        >
          {code}
        </Text>
      ) : null}
      {time ? (
        <Text
          variant={code ? 'heading' : 'title'}
          tabular
          color={ink}
          align={align}
          maxFontSizeMultiplier={LARGEST}
        >
          {time}
          {dayShift ? (
            <Text
              variant="caption"
              bold
              color={ink}
              maxFontSizeMultiplier={LARGEST}
            >
              {` ${dayShift}`}
            </Text>
          ) : null}
        </Text>
      ) : null}
      {name ? (
        <Text
          variant={code ? 'caption' : 'body'}
          bold={!code}
          color={code ? quietInk : ink}
          align={align}
          maxFontSizeMultiplier={LARGEST}
        >
          {name}
        </Text>
      ) : null}
    </>
  );
}

/** From and to, each with its local time, as on a boarding pass. */
export function RouteLine({
  item,
  inverse,
  stacked,
}: RouteLineProps): ReactElement {
  const locale = useLocale();
  const { from, to } = namesOf(item, locale);
  const { starts, ends, dayShift, duration } = timesOf(item, locale);
  const inks = inverse
    ? ({ ink: 'inverse', quietInk: 'inverse' } as const)
    : ({ ink: 'text', quietInk: 'secondaryText' } as const);
  const departure = <End {...inks} place={from} time={starts} align="left" />;
  const arrival = (
    <End
      {...inks}
      place={to}
      time={ends}
      dayShift={dayShift}
      align={stacked ? 'left' : 'right'}
    />
  );
  const icon = (
    <Icon
      name={KIND_ICONS[item.kind]}
      size={20}
      color={inverse ? 'inverse' : 'primary'}
    />
  );
  const length = (
    <Text
      variant="caption"
      color={inks.quietInk}
      align="center"
      maxFontSizeMultiplier={1.2}
    >
      {duration}
    </Text>
  );
  const rule = <View style={[styles.rule, inverse && styles.inverseRule]} />;

  if (stacked) {
    return (
      <Column gap="sm">
        <View>{departure}</View>
        <Row gap="xs">
          {icon}
          {length}
        </Row>
        <View>{arrival}</View>
      </Column>
    );
  }
  return (
    <Row align="flex-start">
      <View style={styles.end}>{departure}</View>
      <Column gap="none" align="center" style={styles.between}>
        <Row gap="xs" style={styles.track}>
          {rule}
          {icon}
          {rule}
        </Row>
        {length}
      </Column>
      <View style={styles.end}>{arrival}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  end: { flex: 1 },
  between: { flex: 0.9, paddingTop: spacing.sm },
  track: { alignSelf: 'stretch' },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  inverseRule: { backgroundColor: colors.info },
});
