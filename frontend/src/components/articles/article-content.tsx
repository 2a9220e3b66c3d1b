import { StackActions, useNavigation } from '@react-navigation/native';
import {
  ARTICLE_LINK,
  type ArticleDto,
  type DestinationOfferDto,
} from '@travel-booking/contract';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LoadedPictures } from '../../hooks/articles/use-article';
import { useLocale } from '../../hooks/use-format';
import { chipWords, readerHtml } from '../../services/articles/article-html';
import { noteChipTap } from '../../services/articles/article-referral';
import { openLink } from '../../services/device/outside-apps';
import { showToast } from '../../stores/toast.store';
import { spacing } from '../../styles';
import { Button, Chip, Column, Row, Section } from '../ui';
import { ArticleRows } from './article-cards';
import { ArticleText } from './article-text';
import { ArticleTrips } from './article-trips';

interface ArticleContentProps {
  article: ArticleDto;
  pictures: LoadedPictures;
}

/** Everything below an article's header. Readers and the editor's preview share it. */
export function ArticleContent({
  article,
  pictures,
}: ArticleContentProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const html = useMemo(() => readerHtml(article), [article]);
  const [isLaidOut, setLaidOut] = useState(false);
  const markLaidOut = useCallback(() => setLaidOut(true), []);

  const offerOf = (id: string): DestinationOfferDto | undefined =>
    article.chips.find(({ destination }) => destination.id === id);

  const findTrips = (destinationId: string): void => {
    const offer = offerOf(destinationId);
    if (!offer) return;
    noteChipTap(article.id);
    navigation.navigate('SearchForm', {
      destinationId,
      market: offer.destination.market,
      // Those of the trip that the chip's price is for. Dates that the reader picked stay.
      type: offer.cheapest?.type ?? offer.types[0],
      date: offer.cheapest?.date,
    });
  };

  const followLink = (href: string): void => {
    if (ARTICLE_LINK.test(href))
      openLink(href).catch(() => showToast(t('articles.cannotOpenLink')));
  };

  const { translation } = article;
  const underTitle = article.destinationIds.flatMap((id) => offerOf(id) ?? []);
  return (
    <Column gap="lg" style={styles.content}>
      {underTitle.length > 0 && (
        <Row wrap testID="title-chips" style={styles.chips}>
          {underTitle.map((offer) => {
            const { label, spoken } = chipWords(offer, locale);
            return (
              <Chip
                key={offer.destination.id}
                icon="map-marker"
                label={label}
                accessibilityLabel={spoken}
                onPress={() => findTrips(offer.destination.id)}
              />
            );
          })}
        </Row>
      )}
      {translation && (
        <Row>
          <Button
            compact
            variant="link"
            icon="translate"
            label={t('articles.readInThis', { lng: translation.locale })}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('Article', {
                  articleId: translation.id,
                  language: translation.locale,
                }),
              )
            }
          />
        </Row>
      )}
      <ArticleText
        html={html}
        locale={article.locale}
        pictures={pictures}
        onChip={findTrips}
        onLink={followLink}
        onLaidOut={markLaidOut}
      />
      {isLaidOut && (
        <Column gap="xxl">
          <ArticleTrips article={article} />
          {article.related.length > 0 && (
            <Section title={t('articles.related')}>
              <ArticleRows articles={article.related} />
            </Section>
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: spacing.xxl },
  chips: { rowGap: 0 },
});
