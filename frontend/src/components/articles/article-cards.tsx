import { StackActions, useNavigation } from '@react-navigation/native';
import {
  type ArticleCardDto,
  localized,
  todayInJapan,
} from '@travel-booking/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import { useFormat, useLocale } from '../../hooks/use-format';
import { sizes, spacing } from '../../styles';
import { Column, Picture, Tappable, Text } from '../ui';

const THUMBNAIL = 112;

interface CardProps {
  article: ArticleCardDto;
}

/** `Tue 5 Jan 2027 · 3 min read` */
export function useByline(
  wording: 'readingTime' | 'readingTimeShort' = 'readingTime',
): (article: ArticleCardDto) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ publishedAt, readingMinutes }) =>
    [
      format.fullDate(todayInJapan(new Date(publishedAt))),
      t(`articles.${wording}`, { minutes: readingMinutes }),
    ].join(' · ');
}

function Opener({
  article,
  style,
  children,
}: CardProps & {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  // Pushed, so that Back from a related article returns to the one before.
  const open = (): void =>
    navigation.dispatch(
      StackActions.push('Article', {
        articleId: article.id,
        language: article.locale,
      }),
    );
  return (
    <Tappable role="link" onPress={open} style={style}>
      {children}
    </Tappable>
  );
}

function Places({ article }: CardProps): ReactElement | null {
  const locale = useLocale();
  if (article.places.length === 0) return null;
  return (
    <Text variant="caption" bold color="accentText" numberOfLines={2}>
      {article.places
        .map((place) => localized(place, 'name', locale))
        .join(' · ')}
    </Text>
  );
}

/** The full-width picture post. */
export function ArticlePost({
  article,
  lead,
}: CardProps & { lead?: boolean }): ReactElement {
  // On a wide window a taller picture would push the lead's title out of sight.
  const isNarrow = useWindowDimensions().width < sizes.readableWidth;
  const byline = useByline();
  return (
    <Opener article={article} style={styles.post}>
      <Picture
        rounded
        picture={article.hero}
        aspectRatio={lead && isNarrow ? 4 / 3 : 16 / 9}
      />
      <Column gap="xs">
        <Places article={article} />
        <Text variant={lead ? 'title' : 'heading'}>{article.title}</Text>
        <Text
          variant={lead ? 'body' : 'small'}
          color="secondaryText"
          numberOfLines={3}
        >
          {article.summary}
        </Text>
        <Text variant="caption" color="secondaryText">
          {byline(article)}
        </Text>
      </Column>
    </Opener>
  );
}

export function ArticleRow({ article }: CardProps): ReactElement {
  const byline = useByline('readingTimeShort');
  return (
    <Opener article={article} style={styles.row}>
      <Picture
        rounded
        picture={article.hero}
        width={THUMBNAIL}
        style={styles.thumbnail}
      />
      <Column grow gap="xs">
        <Places article={article} />
        <Text bold>{article.title}</Text>
        <Text variant="caption" color="secondaryText">
          {byline(article)}
        </Text>
      </Column>
    </Opener>
  );
}

export function ArticleRows({
  articles,
}: {
  articles: ArticleCardDto[];
}): ReactElement {
  return (
    <Column gap="lg">
      {articles.map((article) => (
        <ArticleRow key={article.id} article={article} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  post: { gap: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL * 0.8 },
});
