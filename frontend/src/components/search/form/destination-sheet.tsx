import type { DestinationDto, Market } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDestinations } from '../../../hooks/use-catalog';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useDebounced } from '../../../hooks/use-debounced';
import { colors, radius, spacing } from '../../../styles';
import {
  Column,
  EmptyState,
  Icon,
  Input,
  Picture,
  QueryState,
  Row,
  Sheet,
  Tappable,
  Text,
} from '../../ui';

const THUMBNAIL = 48;
const TYPING_PAUSE_MS = 120;

interface DestinationSheetProps {
  market: Market;
  /** Null is "anywhere". */
  onChoose: (destination: DestinationDto | null) => void;
  onClose: () => void;
}

/** With nothing typed it lists the market's places; typing looks in both markets. */
export function DestinationSheet({
  market,
  onChoose,
  onClose,
}: DestinationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { place } = useCatalogText();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const matches = useDestinations(q ? { q } : { market });
  const isSettled = q === typed.trim() && !matches.isPlaceholderData;
  const bestMatch = q && isSettled ? matches.data?.[0] : undefined;

  return (
    <Sheet visible tall title={t('search.form.destination')} onClose={onClose}>
      <Input
        label={t('search.destination.label')}
        hideLabel
        icon="magnify"
        placeholder={t(`search.destination.examples.${market}`)}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => bestMatch && onChoose(bestMatch)}
        maxLength={50}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
      />
      <QueryState query={matches}>
        {(places) => (
          <Column gap="none">
            {!q && (
              <PlaceRow
                title={place(null)}
                subtitle={t(`search.destination.everywhere.${market}`)}
                onPress={() => onChoose(null)}
              />
            )}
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
            {q && places.length === 0 ? (
              <EmptyState
                icon="map-search-outline"
                title={t('search.destination.noMatch')}
                message={t('search.destination.noMatchHint')}
                action={{
                  label: t('search.destination.showAll'),
                  onPress: () => setTyped(''),
                }}
              />
            ) : null}
          </Column>
        )}
      </QueryState>
    </Sheet>
  );
}

interface PlaceRowProps {
  title: string;
  subtitle: string;
  pictureId?: string | null;
  onPress: () => void;
}

function PlaceRow({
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
});
