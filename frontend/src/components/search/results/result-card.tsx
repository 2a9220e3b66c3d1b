import { useNavigation } from '@react-navigation/native';
import {
  dateOfTripDay,
  lastTripDay,
  type IncludedLegDto,
  type SearchResultDto,
} from '@travel-booking/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { colors, radius, spacing } from '../../../styles';
import { coverOf, leadingInn } from '../../../utils/search/pictures';
import { productParams } from '../../../utils/search/product-params';
import { headCount, type TripSearch } from '../../../utils/search/trip-search';
import { Card, Column, Fact, Icon, Picture, Row, Text } from '../../ui';
import { KIND_ICONS } from '../catalog-icons';
import { arrivalClock } from '../leg-times';
import { areFewLeft, areFewRooms } from '../seats-left';

const PICTURE_WIDTH = 200;
/** With larger text, words beside the picture would be broken. */
const MAX_SCALE_SIDE_BY_SIDE = 1.3;

interface ResultProps {
  result: SearchResultDto;
  search: TripSearch;
}

function LegLine({
  leg,
  departureDate,
}: {
  leg: IncludedLegDto;
  departureDate: string;
}): ReactElement {
  const format = useFormat();
  const { read } = useCatalogText();
  return (
    <Row align="flex-start">
      <Icon
        name={KIND_ICONS[leg.mode]}
        size={18}
        color="secondaryText"
        beside="small"
      />
      <Row wrap grow gap="xs" align="baseline" style={styles.leg}>
        <Text variant="small" tabular>
          {`${format.date(dateOfTripDay(departureDate, leg.day))} `}
          <Text
            variant="small"
            bold
          >{`${leg.departureTime}–${arrivalClock(leg)}`}</Text>
        </Text>
        <Text
          variant="caption"
          color="secondaryText"
        >{`${read(leg, 'fromName')} → ${read(leg, 'toName')}`}</Text>
      </Row>
    </Row>
  );
}

/** The trains or flights and the room that matched, which are what the price buys. */
function Choices({
  result,
  days,
}: {
  result: SearchResultDto;
  days: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { read } = useCatalogText();
  const { departure, outboundLeg, returnLeg, roomPlan, roomCount } = result;
  return (
    <View>
      {!(outboundLeg && returnLeg) && (
        <Fact
          icon="calendar-blank-outline"
          text={format.dateRange(
            departure.date,
            dateOfTripDay(departure.date, days),
          )}
        />
      )}
      {outboundLeg && (
        <LegLine leg={outboundLeg} departureDate={departure.date} />
      )}
      {returnLeg && <LegLine leg={returnLeg} departureDate={departure.date} />}
      {result.type === 'stay_car' && (
        <Fact icon={KIND_ICONS.car} text={t('search.results.carIncluded')} />
      )}
      {roomPlan && (
        <Fact
          icon={KIND_ICONS.stay}
          text={[
            !leadingInn(result) &&
              result.accommodation &&
              read(result.accommodation, 'name'),
            read(roomPlan, 'name'),
            roomCount > 1 && t('search.party.roomCount', { count: roomCount }),
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
    </View>
  );
}

function Prices({ result, search }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { pricePerAdult, pricePerChild, totalYen } = result;
  const unitPrices = [
    t('search.perAdult', { price: format.yen(pricePerAdult) }),
    search.children > 0 &&
      t('search.perChild', { price: format.yen(pricePerChild) }),
  ];
  // They are the first room's, and rooms that are filled differently cost differently.
  const isOnePrice =
    pricePerAdult * search.adults + pricePerChild * search.children ===
    totalYen;
  return (
    <Row wrap align="flex-end" style={styles.prices}>
      <Text variant="caption" color="secondaryText">
        {[...unitPrices, !isOnePrice && t('search.results.inFirstRoom')]
          .filter(Boolean)
          .join('\n')}
      </Text>
      <Row
        wrap
        gap="xs"
        align="baseline"
        justify="flex-end"
        style={styles.total}
      >
        <Text variant="caption" color="secondaryText">
          {t('search.totalForSize', { people: headCount(search) })}
        </Text>
        <Text variant="heading" tabular>
          {format.yen(totalYen)}
        </Text>
      </Row>
    </Row>
  );
}

export const ResultCard = memo(function ResultCard({
  result,
  search,
}: ResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = useCatalogText();
  const stacked = useWindowDimensions().fontScale > MAX_SCALE_SIDE_BY_SIDE;
  const { seatsLeft, roomsLeft } = result;
  const inn = leadingInn(result);
  const days = lastTripDay(result, result.returnLeg);
  const title = text.read(result, 'title');
  const facts = [
    result.destinationId !== search.destinationId &&
      text.place(result.destination),
    text.length(result.nights, days),
    result.meals && t(`search.meals.${result.meals}`),
  ];
  const access = inn && text.read(inn, 'access');
  const scarcity = areFewRooms(roomsLeft)
    ? t('search.roomsLeft', { count: roomsLeft })
    : areFewLeft(seatsLeft) && t('search.onlyLeft', { seats: seatsLeft });

  return (
    <Card
      testID="result-card"
      style={styles.card}
      onPress={() =>
        navigation.navigate('Product', productParams(result, search))
      }
    >
      <View style={[styles.lead, stacked && styles.stacked]}>
        <Picture
          picture={coverOf(result)}
          width={stacked ? undefined : PICTURE_WIDTH}
          style={stacked ? styles.above : styles.beside}
        />
        <Column gap="none" grow={!stacked} style={styles.words}>
          <Text variant="caption" color="secondaryText">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          <Text bold>{inn ? text.read(inn, 'name') : title}</Text>
          {access ? <Text variant="caption">{access}</Text> : null}
          {inn && (
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {title}
            </Text>
          )}
          {scarcity && (
            <Text variant="caption" bold color="accentText">
              {scarcity}
            </Text>
          )}
        </Column>
      </View>
      <Choices result={result} days={days} />
      <Prices result={result} search={search} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingBottom: spacing.sm },
  lead: { flexDirection: 'row', gap: spacing.md },
  stacked: { flexDirection: 'column' },
  above: { aspectRatio: 2, borderRadius: radius.sm },
  beside: {
    width: '42%',
    maxWidth: PICTURE_WIDTH,
    minHeight: 108,
    borderRadius: radius.sm,
  },
  leg: { rowGap: 0 },
  words: { rowGap: 2 },
  prices: {
    rowGap: 0,
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  total: { flexGrow: 1 },
});
