import { useNavigation } from '@react-navigation/native';
import type { ArticleCopyDto } from '@travel-booking/contract';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAutosaved } from '../../../hooks/articles/use-article-draft';
import { useOnline } from '../../../hooks/use-online';
import { hasErrorCode } from '../../../services/request-error';
import type {
  DraftSession,
  DraftState,
} from '../../../stores/articles/article-draft-session';
import { showToast } from '../../../stores/toast.store';
import { spacing } from '../../../styles';
import { Button, Column, IconButton, Row, Screen, TextTabs } from '../../ui';
import { ClashNotice } from './clash-notice';
import { DetailsPane } from './details-pane';
import { HistoryPane } from './history-pane';
import { PublishSheet } from './publish-sheet';
import { ResultsPane } from './results-pane';
import { DeletedNotice, PendingChanges, SaveFailure } from './save-notices';
import { TextPane } from './text-pane';
import { TranslationField } from './translation-field';

const PANES = ['text', 'details', 'history', 'results'] as const;

type Status =
  'blank' | 'saved' | 'saving' | 'onDevice' | 'notLive' | 'unsaved' | 'deleted';

function statusOf(state: DraftState, online: boolean): Status {
  const { draft, saved, isOnDevice, isDeleted, error, clashes } = state;
  if (isDeleted) return 'deleted';
  if (draft.unsent.length === 0) {
    if (draft.version === 0) return 'blank';
    return saved?.hasChanges ? 'notLive' : 'saved';
  }
  if (online && !error && clashes.length === 0) return 'saving';
  return isOnDevice ? 'onDevice' : 'unsaved';
}

function Notices({
  session,
  state,
}: {
  session: DraftSession;
  state: DraftState;
}): ReactElement | null {
  const { draft, saved, clashes, isDeleted, error } = state;
  // These have a notice of their own: the offline banner and sign-in.
  const isExplained =
    !useOnline() || hasErrorCode(error, 'offline', 'token_expired');
  const failure = isExplained || draft.unsent.length === 0 ? null : error;
  if (!isDeleted && !failure && clashes.length === 0) return null;
  return (
    <Column style={styles.notices}>
      {isDeleted ? (
        <DeletedNotice session={session} />
      ) : (
        <>
          {saved && clashes.length > 0 && (
            <ClashNotice session={session} theirs={saved} />
          )}
          <SaveFailure error={failure} />
        </>
      )}
    </Column>
  );
}

export function ArticleEditor({
  session,
}: {
  session: DraftSession;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const state = useAutosaved(session);
  const { draft, saved, clashes, isDeleted, arrivals, generation } = state;
  const [pane, setPane] = useState<(typeof PANES)[number]>('text');
  const [isPublishing, setPublishing] = useState(false);
  const isDraft = draft.state === 'draft';
  const isStuck = isDeleted || clashes.length > 0;
  const hasChanges = !isDraft && (draft.unsent.length > 0 || saved?.hasChanges);
  const paneProps = {
    content: draft.content,
    onEdit: (changes: Partial<ArticleCopyDto>) => session.edit(changes),
  };
  const publishing = { disabled: isStuck, onPress: () => setPublishing(true) };

  const announceArrival = useEffectEvent(() =>
    showToast(t('articles.editor.merged')),
  );
  useEffect(() => {
    if (arrivals > 0) announceArrival();
  }, [arrivals]);

  return (
    <Screen
      scroll={false}
      title={t(
        isDeleted
          ? 'articles.editor.title'
          : `articles.desk.states.${draft.state}`,
      )}
      subtitle={t(`articles.editor.status.${statusOf(state, online)}`)}
      offlineMessage={t('articles.editor.offline')}
      actions={
        <Row gap="xs" style={styles.actions}>
          <IconButton
            icon="eye-outline"
            label={t('articles.editor.preview')}
            onPress={() =>
              navigation.navigate('StaffArticlePreview', {
                articleId: draft.id,
              })
            }
          />
          {isDraft ? (
            <Button
              compact
              label={t('articles.publishing.open')}
              {...publishing}
            />
          ) : (
            <IconButton
              icon="cog-outline"
              label={t('articles.publishing.manage')}
              {...publishing}
            />
          )}
        </Row>
      }
      top={
        <TextTabs
          value={pane}
          onChange={setPane}
          tabs={PANES.map((value) => ({
            value,
            label: t(`articles.editor.tabs.${value}`),
          }))}
        />
      }
      footer={
        hasChanges &&
        !isStuck && <PendingChanges session={session} arrivals={arrivals} />
      }
    >
      <Notices session={session} state={state} />
      {/* Hidden rather than closed, so that the cursor and the undo history stay. */}
      <View style={pane === 'text' ? styles.pane : styles.hidden}>
        <TextPane generation={generation} {...paneProps} />
      </View>
      {pane === 'details' && (
        <DetailsPane {...paneProps}>
          <TranslationField
            session={session}
            translation={saved?.translation}
          />
        </DetailsPane>
      )}
      {pane === 'history' && (
        <HistoryPane
          session={session}
          version={draft.version}
          onRestored={() => setPane('text')}
        />
      )}
      {pane === 'results' && <ResultsPane articleId={draft.id} />}
      {isPublishing && (
        <PublishSheet
          session={session}
          state={state}
          onClose={() => setPublishing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingRight: spacing.sm },
  notices: { padding: spacing.lg, paddingBottom: spacing.sm },
  pane: { flex: 1 },
  hidden: { display: 'none' },
});
