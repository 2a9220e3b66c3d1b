import { AGENCY_ZONE, plainTextOf } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/use-format';
import { useGoBack } from '../../../hooks/use-navigation';
import { refreshAfterStaffWrite } from '../../../hooks/staff/use-staff-records';
import { useIsUploading } from '../../../hooks/articles/use-uploading';
import { useArticleStep } from '../../../hooks/articles/use-article-step';
import type {
  DraftSession,
  DraftState,
} from '../../../stores/articles/article-draft-session';
import { publishingOf } from '../../../stores/articles/article-publishing';
import { showToast } from '../../../stores/toast.store';
import {
  Banner,
  Button,
  Column,
  confirm,
  Divider,
  Sheet,
  SwitchRow,
} from '../../ui';
import { SaveFailure } from './save-notices';
import { ScheduleForm, type TypedTime } from './schedule-form';

interface PublishSheetProps {
  session: DraftSession;
  state: DraftState;
  onClose: () => void;
}

export function PublishSheet({
  session,
  state: {
    draft: { state, content },
    saved,
    arrivals,
  },
  onClose,
}: PublishSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const isUploading = useIsUploading();
  // What comes in behind the open sheet has not been seen.
  const [publishing] = useState(() => publishingOf(session, arrivals));
  const publishedAt = saved?.publishedAt ?? null;
  const [typedTime, setTypedTime] = useState<TypedTime>();
  const step = useArticleStep(session);
  const change = (request: () => Promise<void>, onDone?: () => void): void =>
    step.take(async () => {
      await request();
      refreshAfterStaffWrite();
      onDone?.();
    });
  const move = (request: () => Promise<void>): void =>
    change(request, () => {
      showToast(t(`articles.publishing.done.${session.state.draft.state}`));
      onClose();
    });
  const remove = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('articles.publishing.deleteQuestion'),
      message: t('articles.publishing.cannotUndo'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) change(() => publishing.remove().then(goBack), onClose);
  };

  const missing =
    (isUploading && t('articles.publishing.needsPicture')) ||
    (!content.title.trim() && t('articles.publishing.needsTitle')) ||
    (!plainTextOf(content.body) && t('articles.publishing.needsBody'));
  const isBlocked = Boolean(missing) || step.isPending;
  const when = publishedAt && format.dateTime(publishedAt, AGENCY_ZONE);

  return (
    <Sheet visible title={t('articles.publishing.title')} onClose={onClose}>
      <Column gap="lg">
        <SaveFailure error={step.error} />
        {state === 'scheduled' && (
          <Banner message={t('articles.desk.goesLive', { when })} />
        )}
        {state === 'published' ? (
          <>
            <Banner
              tone="success"
              message={t('articles.publishing.liveSince', { when })}
            />
            <SwitchRow
              label={t('articles.publishing.pin')}
              hint={t('articles.publishing.pinHint')}
              value={saved?.isLead ?? false}
              disabled={step.isPending}
              onChange={(isLead) => change(() => publishing.pin(isLead))}
            />
          </>
        ) : (
          <>
            {missing ? <Banner tone="warning" message={missing} /> : null}
            <Button
              label={t('articles.publishing.now')}
              disabled={Boolean(missing)}
              busy={step.isPending}
              onPress={() => move(publishing.publishNow)}
            />
            <ScheduleForm
              scheduledAt={publishedAt}
              typed={typedTime}
              disabled={isBlocked}
              onType={setTypedTime}
              onSchedule={(instant) =>
                move(() =>
                  publishing[publishedAt ? 'reschedule' : 'schedule'](instant),
                )
              }
            />
            <Divider />
          </>
        )}
        {state !== 'draft' && (
          <Button
            variant="outline"
            label={t('articles.publishing.unpublish')}
            disabled={step.isPending}
            onPress={() => move(publishing.unpublish)}
          />
        )}
        <Button
          variant="dangerLink"
          label={t('articles.publishing.delete')}
          disabled={step.isPending}
          onPress={() => void remove()}
        />
      </Column>
    </Sheet>
  );
}
