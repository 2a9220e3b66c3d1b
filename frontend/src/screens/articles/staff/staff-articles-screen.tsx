import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import {
  AGENCY_ZONE,
  ARTICLE_STATES,
  type ArticleState,
  type StaffArticleRowDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FilterChips,
  RecordList,
  RecordRow,
  Thumbnail,
} from '../../../components/staff';
import {
  Badge,
  Banner,
  ListRow,
  Row,
  Text,
  type Tone,
} from '../../../components/ui';
import { useFormat } from '../../../hooks/use-format';
import type { Draft } from '../../../services/articles/local-article-drafts';
import { staffSource } from '../../../services/staff/staff-service';
import {
  sendUnsentDrafts,
  startDraft,
} from '../../../stores/articles/open-article-drafts';

const ROWS = staffSource<StaffArticleRowDto>('articles');
const TONES: Record<ArticleState, Tone> = {
  draft: 'neutral',
  scheduled: 'info',
  published: 'success',
};

type Open = (articleId: string) => void;

function UnsentDrafts({
  drafts,
  open,
}: {
  drafts: Draft[];
  open: Open;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('articles.desk.unsent')}
    >
      {drafts.map(({ id, content }) => (
        <ListRow
          key={id}
          title={content.title || t('articles.desk.untitled')}
          onPress={() => open(id)}
        />
      ))}
    </Banner>
  );
}

function ArticleRecord({
  article,
  open,
}: {
  article: StaffArticleRowDto;
  open: Open;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, publishedAt } = article;
  return (
    <RecordRow
      title={article.title || t('articles.desk.untitled')}
      subtitle={
        state === 'scheduled' && publishedAt
          ? t('articles.desk.goesLive', {
              when: format.dateTime(publishedAt, AGENCY_ZONE),
            })
          : t('articles.desk.edited', {
              when: format.dateTime(article.updatedAt),
              who: article.updatedBy.split('@')[0],
            })
      }
      leading={<Thumbnail picture={article.hero} />}
      badges={
        <Row wrap gap="xs">
          <Badge
            tone={TONES[state]}
            label={t(`articles.desk.states.${state}`)}
          />
          {article.isLead && (
            <Badge tone="info" label={t('articles.desk.lead')} />
          )}
          {article.hasChanges && (
            <Badge tone="warning" label={t('articles.desk.hasChanges')} />
          )}
          {article.counts.reads > 0 && (
            <Text variant="caption" color="secondaryText">
              {t('articles.results.line', { ...article.counts })}
            </Text>
          )}
        </Row>
      }
      onPress={() => open(article.id)}
    />
  );
}

export function StaffArticlesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [state, setState] = useState<ArticleState>();
  const { data: unsent } = useQuery({
    queryKey: ['staff', 'articles', 'unsent'],
    queryFn: sendUnsentDrafts,
    networkMode: 'always',
    staleTime: 0,
  });
  const open: Open = (articleId) =>
    navigation.navigate('StaffArticle', { articleId });
  return (
    <RecordList
      title={t('articles.title')}
      source={ROWS}
      params={{ state }}
      searchLabel={t('articles.searchLabel')}
      add={{
        label: t('articles.desk.new'),
        onPress: () => open(startDraft().state.draft.id),
      }}
      filters={
        <FilterChips
          value={state}
          onChange={setState}
          options={ARTICLE_STATES.map((value) => ({
            value,
            label: t(`articles.desk.states.${value}`),
          }))}
        />
      }
      header={
        unsent?.length ? (
          <UnsentDrafts drafts={unsent} open={open} />
        ) : undefined
      }
      onShowAll={state && (() => setState(undefined))}
      empty={{
        icon: 'book-open-page-variant-outline',
        title: t('articles.desk.empty'),
        message: t('articles.desk.emptyHint'),
      }}
      renderItem={(article) => <ArticleRecord article={article} open={open} />}
    />
  );
}
