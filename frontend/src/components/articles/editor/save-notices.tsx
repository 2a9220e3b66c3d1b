import { useMutation } from '@tanstack/react-query';
import { plainTextOf, type StaffArticleDto } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/use-format';
import { refreshAfterStaffWrite } from '../../../hooks/staff/use-staff-records';
import { problemText } from '../../../services/error-text';
import { hasErrorCode } from '../../../services/request-error';
import type { DraftSession } from '../../../stores/articles/article-draft-session';
import { showToast } from '../../../stores/toast.store';
import {
  Banner,
  Button,
  Column,
  confirm,
  ErrorBanner,
  Row,
  Sheet,
  Text,
} from '../../ui';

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

interface ConflictNoticeProps {
  session: DraftSession;
  theirs: StaffArticleDto;
}

export function ConflictNotice({
  session,
  theirs,
}: ConflictNoticeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isReviewing, setReviewing] = useState(false);
  const choice = useMutation({
    mutationFn: (resolve: () => Promise<void>) => resolve(),
  });
  const choices = [
    ['keepBoth', 'primary', () => session.keepBoth()],
    ['keepMine', 'outline', () => session.overwrite(theirs)],
    ['keepTheirs', 'dangerLink', () => session.takeServerVersion()],
  ] as const;
  return (
    <>
      <Banner
        tone="warning"
        title={t('articles.conflict.title')}
        message={t('articles.conflict.message', {
          who: theirs.updatedBy,
          when: format.dateTime(theirs.updatedAt),
        })}
        action={{
          label: t('articles.conflict.review'),
          onPress: () => setReviewing(true),
        }}
      />
      <Sheet
        tall
        visible={isReviewing}
        title={t('articles.conflict.theirs')}
        onClose={() => setReviewing(false)}
        footer={
          <>
            <SaveFailure error={choice.error} />
            {choices.map(([name, variant, resolve]) => (
              <Button
                key={name}
                variant={variant}
                label={t(`articles.conflict.${name}`)}
                disabled={choice.isPending}
                onPress={() => choice.mutate(resolve)}
              />
            ))}
          </>
        }
      >
        <Column>
          <Text variant="heading">
            {theirs.title || t('articles.desk.untitled')}
          </Text>
          <Text selectable>
            {plainTextOf(theirs.body).replace(/\n+/g, '\n\n')}
          </Text>
        </Column>
      </Sheet>
    </>
  );
}

/** Changes to a live or scheduled article wait here until the editor applies them. */
export function PendingChanges({
  session,
}: {
  session: DraftSession;
}): ReactElement {
  const { t } = useTranslation();
  const apply = useMutation({
    mutationFn: () => session.applyChanges(),
    onSuccess: () => {
      refreshAfterStaffWrite();
      showToast(t('articles.publishing.updated'));
    },
  });
  const discard = useMutation({
    mutationFn: async () => {
      const isSure = await confirm({
        title: t('articles.publishing.discardQuestion'),
        message: t('articles.publishing.cannotUndo'),
        confirmLabel: t('articles.publishing.discard'),
        destructive: true,
      });
      if (isSure) await session.takeServerVersion();
    },
  });
  return (
    <>
      <ErrorBanner error={discard.error} />
      <Row justify="space-between" wrap>
        <Button
          compact
          variant="dangerLink"
          label={t('articles.publishing.discard')}
          onPress={() => discard.mutate()}
        />
        <Button
          compact
          label={t('articles.publishing.update')}
          busy={apply.isPending}
          onPress={() => apply.mutate()}
        />
      </Row>
    </>
  );
}
