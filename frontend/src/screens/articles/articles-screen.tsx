import { useNavigation } from '@react-navigation/native';
import { type Locale, localized } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ArticlePost,
  ArticleRow,
  ArticleRows,
} from '../../components/articles/article-cards';
import { SidewaysRow } from '../../components/search/sideways-row';
import {
  Button,
  ChipGroup,
  Column,
  EmptyState,
  ErrorBanner,
  Input,
  PagedList,
  Row,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import {
  useArticlePlaces,
  useArticles,
  useSavedArticleCards,
} from '../../hooks/articles/use-articles';
import { useDebounced } from '../../hooks/use-debounced';
import { useLocale } from '../../hooks/use-format';
import { useOnline } from '../../hooks/use-online';
import { spacing } from '../../styles';

const EVERY_PLACE = '';
/** A full-width picture, then three rows, gives the list a magazine's rhythm. */
const POST_EVERY = 4;
const OTHER: Record<Locale, Locale> = { en: 'ja', ja: 'en' };

export function ArticlesScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [placeId, setPlaceId] = useState(EVERY_PLACE);
  const q = useDebounced(text.trim()) || undefined;
  const [isOtherLanguage, setOtherLanguage] = useState(false);
  const language = isOtherLanguage ? OTHER[locale] : locale;
  const filter = { q, destinationId: placeId || undefined };
  const inLanguage = useArticles({ ...filter, language });
  const isFruitless =
    Boolean(q) && inLanguage.data?.pages[0].items.length === 0;
  const inOther = useArticles(
    { ...filter, language: OTHER[language] },
    isFruitless,
  );
  const showsOther =
    isFruitless &&
    !inOther.isPlaceholderData &&
    Boolean(inOther.data?.pages[0].items.length);
  const articles = showsOther ? inOther : inLanguage;
  const places = useArticlePlaces(language);
  const online = useOnline();
  const isUnreachable = !online || articles.isLoadingError;
  const saved = useSavedArticleCards(isUnreachable);

  if (isUnreachable && saved.length > 0) {
    return (
      <Screen title={t('articles.title')}>
        {online && (
          <ErrorBanner
            error={articles.error}
            onRetry={() => void articles.refetch()}
          />
        )}
        <Section
          title={t('articles.savedHere')}
          hint={t('articles.savedHereHint')}
        >
          <ArticleRows articles={saved} />
        </Section>
      </Screen>
    );
  }

  const filters = (
    <Column gap="xs" style={styles.filters}>
      <Input
        hideLabel
        icon="magnify"
        label={t('articles.searchLabel')}
        placeholder={t('articles.searchPlaceholder')}
        value={text}
        onChangeText={setText}
        maxLength={100}
        autoCapitalize="none"
        returnKeyType="search"
        clearButtonMode="while-editing"
      />
      <SidewaysRow>
        <ChipGroup
          label={t('articles.filterLabel')}
          value={placeId}
          onChange={setPlaceId}
          options={[
            { value: EVERY_PLACE, label: t('articles.allPlaces') },
            ...(places.data ?? []).map((place) => ({
              value: place.id,
              label: localized(place, 'name', locale),
            })),
          ]}
        />
      </SidewaysRow>
    </Column>
  );

  const switchLanguage = (
    <Button
      compact
      variant="link"
      icon="translate"
      label={t(`articles.inLanguage.${OTHER[language]}`)}
      onPress={() => {
        setOtherLanguage(!isOtherLanguage);
        setPlaceId(EVERY_PLACE);
      }}
    />
  );

  const empty =
    q || placeId ? (
      <EmptyState
        icon="magnify"
        title={t('articles.noMatches')}
        message={t('articles.noMatchesHint')}
        action={{
          label: t('articles.clearFilters'),
          onPress: () => {
            setText('');
            setPlaceId(EVERY_PLACE);
          },
        }}
      />
    ) : (
      <EmptyState
        icon="book-open-page-variant-outline"
        title={t('articles.none')}
        message={t('articles.noneHint')}
        action={{
          label: t('articles.findTrip'),
          onPress: () => navigation.navigate('SearchForm'),
        }}
      />
    );

  return (
    <Screen
      title={t('articles.title')}
      scroll={false}
      top={filters}
      actions={<Row style={styles.actions}>{switchLanguage}</Row>}
    >
      <PagedList
        // A new search starts at the top.
        key={`${language} ${placeId} ${q}`}
        query={articles}
        keyOf={(article) => article.id}
        empty={empty}
        header={
          showsOther ? (
            <Text variant="small" color="secondaryText">
              {t(`articles.onlyIn.${OTHER[language]}`)}
            </Text>
          ) : undefined
        }
        renderItem={(article, index) =>
          !q && index % POST_EVERY === 0 ? (
            <ArticlePost article={article} lead={index === 0} />
          ) : (
            <ArticleRow article={article} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingRight: spacing.lg },
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
