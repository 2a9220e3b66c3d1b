import type { DestinationDto, SearchResultDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { colors, radius, spacing } from '../../../styles';
import { coverOf } from '../../../utils/search/pictures';
import { MAX_TYPED } from '../../../utils/search/trip-search';
import { Chip, Column, Icon, Picture, Row, Tappable, Text } from '../../ui';

const THUMBNAIL = 48;

interface PlaceRowProps {
  title: string;
  subtitle: string;
  pictureId?: string | null;
  onPress: () => void;
}

export function PlaceRow({
  title,
  subtitle,
  pictureId,
  onPress,
}: PlaceRowProps): ReactElement {
  return (
    <Tappable
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={styles.row}
    >
      {pictureId ? (
        <Picture
          picture={pictureId}
          width={THUMBNAIL}
          style={styles.thumbnail}
        />
      ) : (
        <Row justify="center" style={styles.thumbnail}>
          <Icon name="map-marker-outline" size={24} color="primary" />
        </Row>
      )}
      <Column grow gap="none">
        <Text bold>{title}</Text>
        <Text variant="small" color="secondaryText">
          {subtitle}
        </Text>
      </Column>
    </Tappable>
  );
}

interface DestinationListProps {
  places: DestinationDto[];
  onChoose: (destination: DestinationDto) => void;
}

/** Type-ahead matches, best first. */
export function DestinationMatches({
  places,
  onChoose,
}: DestinationListProps): ReactElement {
  const { t } = useTranslation();
  const { place } = useCatalogText();
  return (
    <Column gap="none">
      {places.map((destination) => (
        <PlaceRow
          key={destination.id}
          pictureId={destination.pictureId}
          title={place(destination)}
          subtitle={
            destination.parent
              ? place(destination.parent)
              : t(`common.markets.${destination.market}`)
          }
          onPress={() => onChoose(destination)}
        />
      ))}
    </Column>
  );
}

export function InnMatchList({
  trips,
  onChoose,
}: {
  trips: SearchResultDto[];
  onChoose: (inn: string, trip: SearchResultDto) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { read, place } = useCatalogText();
  if (trips.length === 0) return null;
  return (
    <Column gap="none">
      <Text
        variant="small"
        bold
        color="secondaryText"
        role="heading"
        aria-level={3}
      >
        {t('search.destination.inns')}
      </Text>
      {trips.map(
        (trip) =>
          trip.accommodation && (
            <PlaceRow
              key={trip.id}
              pictureId={coverOf(trip)}
              title={read(trip.accommodation, 'name')}
              subtitle={place(trip.destination)}
              onPress={() =>
                onChoose(
                  read(trip.accommodation!, 'name').slice(0, MAX_TYPED),
                  trip,
                )
              }
            />
          ),
      )}
    </Column>
  );
}

/** Each region with its places beneath it, the fullest first, for browsing without typing. */
export function DestinationsByRegion({
  places,
  onChoose,
}: DestinationListProps): ReactElement {
  const { t } = useTranslation();
  const { place } = useCatalogText();
  const groups = places
    .map((region) => ({
      region,
      inside: places.filter(({ parent }) => parent?.id === region.id),
    }))
    .filter(
      ({ region, inside }) =>
        inside.length > 0 || !places.some(({ id }) => id === region.parent?.id),
    )
    .sort((a, b) => b.inside.length - a.inside.length);
  return (
    <>
      {groups.map(({ region, inside }) => (
        <Column key={region.id} gap="none" style={styles.group}>
          <PlaceRow
            pictureId={region.pictureId}
            title={place(region)}
            subtitle={t(
              inside.length > 0
                ? 'search.destination.wholeRegion'
                : `common.markets.${region.market}`,
            )}
            onPress={() => onChoose(region)}
          />
          <Row wrap style={styles.chips}>
            {inside.map((destination) => (
              <Chip
                key={destination.id}
                label={place(destination)}
                onPress={() => onChoose(destination)}
              />
            ))}
          </Row>
        </Column>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    borderRadius: radius.md,
    backgroundColor: colors.infoFill,
  },
  group: {
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  chips: { rowGap: 0 },
});
