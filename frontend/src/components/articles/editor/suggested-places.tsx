import {
  chipIdsIn,
  type DestinationDto,
  localized,
  plainTextOf,
  replaceChips,
} from '@travel-booking/contract';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAllPlaces } from '../../../hooks/articles/use-all-places';
import { useDebounced } from '../../../hooks/use-debounced';
import { useLocale } from '../../../hooks/use-format';
import { colors, spacing } from '../../../styles';
import {
  findMentions,
  type NamedPlace,
  namesOf,
} from '../../../utils/articles/place-mentions';
import { Chip, Row, Text } from '../../ui';

interface SuggestedPlacesProps {
  body: string;
  onPick: (place: DestinationDto, everyPlace: NamedPlace[]) => void;
}

/** Headings and links can't hold a chip, so a name there is not worth offering. */
const runningTextOf = (body: string): string =>
  plainTextOf(
    replaceChips(body, () => ' ').replace(
      /<(h2|h3|a|figcaption)\b.*?<\/\1>/gs,
      ' ',
    ),
  );

/** Destinations that the text names and has no chip for yet. */
export function SuggestedPlaces({
  body,
  onPick,
}: SuggestedPlacesProps): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const places = useAllPlaces();
  const named = useMemo(() => places.map(namesOf), [places]);
  const settled = useDebounced(body);
  const suggested = useMemo(() => {
    const chipped = chipIdsIn(settled);
    const mentions = findMentions(runningTextOf(settled), named);
    return [...new Set(mentions.map(({ placeId }) => placeId))]
      .filter((id) => !chipped.includes(id))
      .flatMap((id) => places.find((place) => place.id === id) ?? []);
  }, [settled, named, places]);

  if (suggested.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      style={styles.bar}
    >
      <Row style={styles.chips}>
        <Text variant="small" color="secondaryText">
          {t('articles.editor.suggested')}
        </Text>
        {suggested.map((place) => {
          const name = localized(place, 'name', locale);
          return (
            <Chip
              key={place.id}
              icon="plus"
              label={name}
              accessibilityLabel={t('articles.editor.makeChip', {
                place: name,
              })}
              onPress={() => onPick(place, named)}
            />
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  chips: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
