import { useQuery } from '@tanstack/react-query';
import {
  ARTICLE_COUNTS,
  type ArticleDayDto,
  type ArticleResultsDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/use-format';
import { staffArticles } from '../../../services/articles/staff-articles-service';
import { colors, radius, spacing } from '../../../styles';
import { Column, EmptyState, QueryState, Row, Section, Text } from '../../ui';

const grouped = (count: number): string => count.toLocaleString('en');

function Day({
  day,
  mostReads,
}: {
  day: ArticleDayDto;
  mostReads: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Text variant="small" bold>
          {format.date(day.date)}
        </Text>
        <Text variant="small" color="secondaryText">
          {t('articles.results.line', { ...day })}
        </Text>
      </Row>
      <View
        style={[styles.bar, { width: `${(100 * day.reads) / mostReads}%` }]}
      />
    </Column>
  );
}

function Results({ total, days }: ArticleResultsDto): ReactElement {
  const { t } = useTranslation();
  const counted = days
    .filter((day) => ARTICLE_COUNTS.some((count) => day[count] > 0))
    .reverse();
  const mostReads = Math.max(1, ...days.map(({ reads }) => reads));
  if (ARTICLE_COUNTS.every((count) => total[count] === 0))
    return (
      <EmptyState
        icon="chart-bar"
        title={t('articles.results.none')}
        message={t('articles.results.noneHint')}
      />
    );
  return (
    <Column gap="xl">
      <Row wrap align="stretch">
        {ARTICLE_COUNTS.map((count) => (
          <Column key={count} gap="none" testID={count} style={styles.total}>
            <Text variant="title">{grouped(total[count])}</Text>
            <Text variant="caption" color="secondaryText">
              {t(`articles.results.${count}`)}
            </Text>
          </Column>
        ))}
      </Row>
      {counted.length > 0 && (
        <Section title={t('articles.results.recent')}>
          {counted.map((day) => (
            <Day key={day.date} day={day} mostReads={mostReads} />
          ))}
        </Section>
      )}
      <Text variant="caption" color="secondaryText">
        {t('articles.results.how')}
      </Text>
    </Column>
  );
}

export function ResultsPane({
  articleId,
}: {
  articleId: string;
}): ReactElement {
  const results = useQuery({
    queryKey: ['article-results', articleId],
    queryFn: () => staffArticles.results(articleId),
    gcTime: 0,
  });
  return (
    <ScrollView contentContainerStyle={styles.pane}>
      <QueryState query={results}>{(data) => <Results {...data} />}</QueryState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { padding: spacing.lg },
  total: {
    flexGrow: 1,
    flexBasis: 96,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.primary },
});
