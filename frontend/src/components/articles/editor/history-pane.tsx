import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type {
  ArticleRevisionRowDto,
  RevisionKind,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/use-format';
import { staffArticles } from '../../../services/articles/staff-articles-service';
import {
  differingFields,
  type DraftSession,
} from '../../../stores/articles/article-draft-session';
import { showToast } from '../../../stores/toast.store';
import { spacing } from '../../../styles';
import { RecordRow } from '../../staff';
import {
  Badge,
  Button,
  Column,
  EmptyState,
  QueryState,
  Section,
  Sheet,
  Text,
  type Tone,
} from '../../ui';
import { FieldValue } from './field-value';
import { SaveFailure } from './save-notices';

const TONES: Record<RevisionKind, Tone> = {
  edited: 'neutral',
  published: 'success',
  set_aside: 'warning',
};

interface RevisionSheetProps {
  session: DraftSession;
  row: ArticleRevisionRowDto;
  onRestored: () => void;
  onClose: () => void;
}

function RevisionSheet({
  session,
  row,
  onRestored,
  onClose,
}: RevisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { draft, saved } = session.state;
  const current = saved?.workingCopy ?? draft.content;
  const revision = useQuery({
    queryKey: ['article-revision', row.id],
    queryFn: () => staffArticles.revision(draft.id, row.id),
    gcTime: 0,
  });
  const restore = useMutation({
    mutationFn: () => session.restore(() => revision.data!.content),
    onSuccess: () => {
      showToast(t('articles.history.restored'));
      onRestored();
    },
  });
  const fields = revision.data
    ? differingFields(revision.data.content, current)
    : [];
  return (
    <Sheet
      tall
      visible
      title={format.dateTime(row.savedAt)}
      onClose={onClose}
      footer={
        <>
          <SaveFailure error={restore.error} />
          <Button
            label={t('articles.history.restore')}
            disabled={fields.length === 0}
            busy={restore.isPending}
            onPress={() => restore.mutate()}
          />
        </>
      }
    >
      <QueryState query={revision}>
        {({ content }) => (
          <Column gap="xl">
            <Text variant="small" color="secondaryText">
              {t(`articles.history.${fields.length > 0 ? 'differs' : 'same'}`)}
            </Text>
            {fields.map((field) => (
              <Section key={field} title={t(`articles.fields.${field}`)}>
                <FieldValue
                  field={field}
                  content={content}
                  comparedWith={current}
                />
              </Section>
            ))}
          </Column>
        )}
      </QueryState>
    </Sheet>
  );
}

interface HistoryPaneProps {
  session: DraftSession;
  version: number;
  onRestored: () => void;
}

export function HistoryPane({
  session,
  version,
  onRestored,
}: HistoryPaneProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = session.state.draft;
  const [open, setOpen] = useState<ArticleRevisionRowDto | null>(null);
  const revisions = useQuery({
    queryKey: ['article-revisions', id, version],
    queryFn: () => staffArticles.revisions(id),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return (
    <ScrollView contentContainerStyle={styles.list}>
      <QueryState query={revisions}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="history"
              title={t('articles.history.none')}
              message={t('articles.history.noneHint')}
            />
          ) : (
            <Column gap="none">
              {items.map((row) => (
                <RecordRow
                  key={row.id}
                  title={row.title || t('articles.desk.untitled')}
                  subtitle={`${format.dateTime(row.savedAt)} · ${row.savedBy.split('@')[0]}`}
                  trailing={
                    <Badge
                      tone={TONES[row.kind]}
                      label={t(`articles.history.kinds.${row.kind}`)}
                    />
                  }
                  onPress={() => setOpen(row)}
                />
              ))}
            </Column>
          )
        }
      </QueryState>
      {open && (
        <RevisionSheet
          session={session}
          row={open}
          onRestored={onRestored}
          onClose={() => setOpen(null)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
