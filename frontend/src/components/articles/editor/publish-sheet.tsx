import {
  AGENCY_ZONE,
  addDays,
  instantInZone,
  isCalendarDate,
  plainTextOf,
  todayInJapan,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/use-format';
import { useGoBack } from '../../../hooks/use-navigation';
import { refreshAfterStaffWrite } from '../../../hooks/staff/use-staff-records';
import { useIsUploading } from '../../../hooks/articles/use-uploading';
import { useArticleStep } from '../../../hooks/articles/use-article-step';
import { serverNow } from '../../../services/server-clock';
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
  DateInput,
  Divider,
  Row,
  Sheet,
  SwitchRow,
  Text,
} from '../../ui';
import { SaveFailure } from './save-notices';

const USUAL_TIME = '09:00';

interface ScheduleFormProps {
  scheduledAt: string | null;
  disabled: boolean;
  onSchedule: (instant: string) => void;
}

function ScheduleForm({
  scheduledAt,
  disabled,
  onSchedule,
}: ScheduleFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = todayInJapan(new Date(serverNow()));
  const [date, setDate] = useState(
    scheduledAt ? todayInJapan(new Date(scheduledAt)) : addDays(today, 1),
  );
  const [time, setTime] = useState(
    scheduledAt ? format.time(scheduledAt, AGENCY_ZONE) : USUAL_TIME,
  );
  const instant =
    isCalendarDate(date) && time
      ? instantInZone(date, time, AGENCY_ZONE)
      : null;
  const isToCome = instant !== null && instant > new Date(serverNow());
  return (
    <Column>
      <Text bold>{t('articles.publishing.when')}</Text>
      <Row wrap align="flex-start" gap="md">
        <Column style={styles.date}>
          <DateInput
            label={t('articles.publishing.date')}
            min={today}
            value={date}
            onChange={setDate}
            error={isToCome ? undefined : t('articles.publishing.notFuture')}
          />
        </Column>
        <Column style={styles.time}>
          <DateInput
            mode="time"
            label={t('articles.publishing.time')}
            value={time}
            onChange={setTime}
          />
        </Column>
      </Row>
      <Button
        variant="secondary"
        icon="clock-outline"
        label={t(
          `articles.publishing.${scheduledAt ? 'reschedule' : 'schedule'}`,
        )}
        disabled={disabled || !isToCome}
        onPress={() => instant && onSchedule(instant.toISOString())}
      />
    </Column>
  );
}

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
              disabled={isBlocked}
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

const styles = StyleSheet.create({
  date: { flexGrow: 2, flexBasis: 170 },
  time: { flexGrow: 1 },
});
