import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArticleStep } from '../../../hooks/articles/use-article-step';
import { useIsUploading } from '../../../hooks/articles/use-uploading';
import { refreshAfterStaffWrite } from '../../../hooks/staff/use-staff-records';
import { useGoBack } from '../../../hooks/use-navigation';
import { problemText } from '../../../services/error-text';
import { hasErrorCode } from '../../../services/request-error';
import type { DraftSession } from '../../../stores/articles/article-draft-session';
import { publishingOf } from '../../../stores/articles/article-publishing';
import { showToast } from '../../../stores/toast.store';
import { Banner, Button, confirm, ErrorBanner, Row } from '../../ui';

/** The editor has no marked fields, so a refusal says what is wrong in its own words. */
export function SaveFailure({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  if (!hasErrorCode(error, 'invalid_input'))
    return <ErrorBanner error={error} />;
  const [field, problem] = Object.entries(error.fields)[0] ?? [];
  const lacking = field === 'title' ? 'needsTitle' : 'needsBody';
  return (
    <Banner
      tone="danger"
      message={
        problem === 'required'
          ? t(`articles.publishing.${lacking}`)
          : problemText(problem)
      }
    />
  );
}

export function DeletedNotice({
  session,
}: {
  session: DraftSession;
}): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const discard = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('articles.publishing.discardQuestion'),
      message: t('articles.publishing.cannotUndo'),
      confirmLabel: t('articles.publishing.discard'),
      destructive: true,
    });
    if (isSure) await session.discard().then(goBack);
  };
  return (
    <Banner
      tone="warning"
      title={t('articles.deleted.title')}
      message={t('articles.deleted.message')}
    >
      <Row wrap gap="lg">
        <Button
          compact
          variant="link"
          label={t('articles.deleted.keep')}
          onPress={() => void session.revive()}
        />
        <Button
          compact
          variant="dangerLink"
          label={t('articles.publishing.discard')}
          onPress={() => void discard()}
        />
      </Row>
    </Banner>
  );
}

/** Changes to a published or scheduled article wait in its working copy until an editor publishes them. */
export function PendingChanges({
  session,
  arrivals,
}: {
  session: DraftSession;
  arrivals: number;
}): ReactElement {
  const { t } = useTranslation();
  const isUploading = useIsUploading();
  const step = useArticleStep(session);
  const publish = async (): Promise<void> => {
    await publishingOf(session, arrivals).publishChanges();
    refreshAfterStaffWrite();
    showToast(t('articles.publishing.updated'));
  };
  const discard = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('articles.publishing.discardQuestion'),
      message: t('articles.publishing.staysInHistory'),
      confirmLabel: t('articles.publishing.discard'),
      destructive: true,
    });
    if (isSure)
      await session.restore(
        ({
          title,
          summary,
          body,
          hero,
          heroAlt,
          destinationIds,
          productIds,
        }) => ({
          title,
          summary,
          body,
          hero,
          heroAlt,
          destinationIds,
          productIds,
        }),
      );
  };
  return (
    <>
      <SaveFailure error={step.error} />
      <Row justify="space-between" wrap>
        <Button
          compact
          variant="dangerLink"
          label={t('articles.publishing.discard')}
          disabled={step.isPending}
          onPress={() => step.take(discard)}
        />
        <Button
          compact
          label={t(
            isUploading
              ? 'articles.picture.uploading'
              : 'articles.publishing.update',
          )}
          disabled={isUploading}
          busy={step.isPending}
          onPress={() => step.take(publish)}
        />
      </Row>
    </>
  );
}
