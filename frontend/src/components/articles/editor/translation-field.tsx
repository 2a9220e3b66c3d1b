import { StackActions, useNavigation } from '@react-navigation/native';
import type {
  StaffArticleDto,
  StaffArticleRowDto,
  TranslationDto,
} from '@travel-booking/contract';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useArticleStep } from '../../../hooks/articles/use-article-step';
import { staffArticles } from '../../../services/articles/staff-articles-service';
import { RequestError } from '../../../services/request-error';
import { staffSource } from '../../../services/staff/staff-service';
import type { DraftSession } from '../../../stores/articles/article-draft-session';
import { startDraft } from '../../../stores/articles/open-article-drafts';
import { RecordSheet } from '../../staff';
import { Button, ErrorBanner, FieldFrame, ListRow, Row } from '../../ui';

const ARTICLES = staffSource<StaffArticleRowDto>('articles');

interface TranslationFieldProps {
  session: DraftSession;
  translation?: TranslationDto | null;
}

export function TranslationField({
  session,
  translation,
}: TranslationFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPicking, setPicking] = useState(false);
  // A second try after a failure goes on with the same draft.
  const started = useRef<DraftSession>(null);
  const step = useArticleStep(session);

  const open = (articleId: string): void =>
    navigation.dispatch(StackActions.push('StaffArticle', { articleId }));
  /** A pairing that was neither on screen nor asked for is a colleague's. */
  const refuseUnseen = (
    saved: StaffArticleDto,
    wanted?: string | null,
  ): void => {
    const pairedId = saved.translation?.id ?? null;
    if (pairedId !== (translation?.id ?? null) && pairedId !== wanted)
      throw new RequestError('changed_meanwhile');
  };
  const link = (translationId: string | null): Promise<void> =>
    session.act((saved) => {
      refuseUnseen(saved, translationId);
      return session.outcomeOf(
        staffArticles.linkTranslation(saved.id, translationId),
        (now) => (now.translation?.id ?? null) === translationId,
      );
    });
  const write = async (): Promise<void> => {
    // Asked first, so that a refusal leaves no stray draft.
    if (!started.current)
      await session.act(async (saved) => refuseUnseen(saved));
    const copy = (started.current ??= startDraft(session.state.draft.content));
    await copy.act(({ id }) => link(id));
    started.current = null;
    open(copy.state.draft.id);
  };
  const action = { compact: true, disabled: step.isPending };

  return (
    <FieldFrame
      label={t('articles.translation.label')}
      hint={t('articles.translation.hint')}
    >
      <ErrorBanner error={step.error} />
      {translation && (
        <ListRow
          icon="translate"
          title={translation.title || t('articles.desk.untitled')}
          subtitle={t(`articles.languages.${translation.locale}`)}
          onPress={() => open(translation.id)}
        />
      )}
      <Row wrap gap="lg">
        {translation ? (
          <Button
            {...action}
            variant="dangerLink"
            label={t('articles.translation.unlink')}
            onPress={() => step.take(() => link(null))}
          />
        ) : (
          <>
            <Button
              {...action}
              variant="link"
              label={t('articles.translation.write')}
              onPress={() => step.take(write)}
            />
            <Button
              {...action}
              variant="link"
              label={t('articles.translation.link')}
              onPress={() => setPicking(true)}
            />
          </>
        )}
      </Row>
      {isPicking && (
        <RecordSheet
          title={t('articles.translation.link')}
          source={ARTICLES}
          taken={[session.state.draft.id]}
          describe={({ title, locale }) => ({
            title: title || t('articles.desk.untitled'),
            subtitle: t(`articles.languages.${locale}`),
          })}
          onPick={({ id }) => step.take(() => link(id))}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
