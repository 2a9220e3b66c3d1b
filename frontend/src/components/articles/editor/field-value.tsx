import {
  type ArticleCopyDto,
  type ArticleField,
  localized,
  plainTextOf,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAllPlaces } from '../../../hooks/articles/use-all-places';
import { useTripTitles } from '../../../hooks/articles/use-trip-titles';
import { useLocale } from '../../../hooks/use-format';
import { Picture, Text } from '../../ui';

const COVER_WIDTH = 180;

interface FieldValueProps {
  field: ArticleField;
  content: ArticleCopyDto;
  /** Paragraphs that this content has too are left out. */
  comparedWith: ArticleCopyDto;
}

/** The paragraphs of a text that another lacks; all of them if only their formatting differs. */
function ownParagraphs(body: string, otherBody: string): string {
  const paragraphsOf = (html: string): string[] =>
    plainTextOf(html).split(/\n+/);
  const shared = new Set(paragraphsOf(otherBody));
  const all = paragraphsOf(body);
  if (all.every((paragraph) => shared.has(paragraph))) return all.join('\n\n');
  return all
    .map((paragraph) => (shared.has(paragraph) ? '…' : paragraph))
    .filter(
      (paragraph, index, shown) =>
        paragraph !== '…' || shown[index - 1] !== '…',
    )
    .join('\n\n');
}

/** One field of an article, for choosing between two versions of it. */
export function FieldValue({
  field,
  content,
  comparedWith,
}: FieldValueProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const places = useAllPlaces();
  const tripTitles = useTripTitles(
    field === 'productIds' ? content.productIds : [],
  );
  if (field === 'hero' && content.hero)
    return (
      <Picture
        rounded
        picture={content.hero}
        width={COVER_WIDTH}
        aspectRatio={3 / 2}
        style={styles.cover}
      />
    );

  const textOf = (): string => {
    switch (field) {
      case 'hero':
        return '';
      case 'body':
        return ownParagraphs(content.body, comparedWith.body);
      case 'destinationIds':
        return content.destinationIds
          .flatMap((id) => places.find((place) => place.id === id) ?? [])
          .map((place) => localized(place, 'name', locale))
          .join(' · ');
      case 'productIds':
        return tripTitles.join('\n');
      default:
        return content[field];
    }
  };
  const text = textOf();
  return (
    <Text variant="small" selectable color={text ? 'text' : 'secondaryText'}>
      {text || t('articles.fields.empty')}
    </Text>
  );
}

const styles = StyleSheet.create({ cover: { width: COVER_WIDTH } });
