import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAutosaved } from '../../../hooks/articles/use-article-draft';
import { useOnline } from '../../../hooks/use-online';
import type { DraftContent } from '../../../services/articles/local-article-drafts';
import { hasErrorCode } from '../../../services/request-error';
import type {
  DraftSession,
  DraftState,
} from '../../../stores/articles/article-draft-session';
import { spacing } from '../../../styles';
import { Button, Column, IconButton, Row, Screen, TextTabs } from '../../ui';
import { DetailsPane } from './details-pane';
import { PublishSheet } from './publish-sheet';
import { ConflictNotice, PendingChanges, SaveFailure } from './save-notices';
import { TextPane } from './text-pane';

const PANES = ['text', 'details'] as const;

type Status = 'blank' | 'saved' | 'saving' | 'onDevice' | 'notLive' | 'unsaved';

function statusOf(state: DraftState, online: boolean): Status {
  const { draft, isDirty, isOnDevice, error, conflict } = state;
  if (!isDirty) return draft.version === 0 ? 'blank' : 'saved';
  if (draft.state !== 'draft') return 'notLive';
  if (online && !error && !conflict) return 'saving';
  return isOnDevice ? 'onDevice' : 'unsaved';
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
  const { draft, conflict, isDirty, generation } = state;
  const [pane, setPane] = useState<(typeof PANES)[number]>('text');
  const [isPublishing, setPublishing] = useState(false);
  const isDraft = draft.state === 'draft';
  const paneProps = {
    content: draft.content,
    onEdit: (changes: Partial<DraftContent>) => session.edit(changes),
  };
  const publishing = {
    disabled: conflict !== null,
    onPress: () => setPublishing(true),
  };
  // These have a notice of their own: the offline banner, sign-in, the conflict.
  const isExplained =
    !online ||
    hasErrorCode(state.error, 'offline', 'token_expired', 'edit_conflict');
  const failure = isExplained ? null : state.error;

  return (
    <Screen
      scroll={false}
      title={t(`articles.desk.states.${draft.state}`)}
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
        isDirty && !isDraft && !conflict && <PendingChanges session={session} />
      }
    >
      {conflict || failure ? (
        <Column style={styles.notices}>
          {conflict && <ConflictNotice session={session} theirs={conflict} />}
          <SaveFailure error={failure} />
        </Column>
      ) : null}
      {/* Hidden rather than closed, so that the cursor and the undo history stay. */}
      <View style={pane === 'text' ? styles.pane : styles.hidden}>
        <TextPane key={generation} {...paneProps} />
      </View>
      {pane === 'details' && <DetailsPane {...paneProps} />}
      {isPublishing && (
        <PublishSheet
          session={session}
          draft={draft}
          onClose={() => setPublishing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingRight: spacing.sm },
  notices: { padding: spacing.lg, paddingBottom: 0 },
  pane: { flex: 1 },
  hidden: { display: 'none' },
});
