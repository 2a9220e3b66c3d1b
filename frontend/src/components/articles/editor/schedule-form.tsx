import {
  AGENCY_ZONE,
  addDays,
  instantInZone,
  isCalendarDate,
  todayInJapan,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/use-format';
import { serverNow } from '../../../services/server-clock';
import { Button, Column, DateInput, Row, Text } from '../../ui';

const USUAL_TIME = '09:00';

export interface TypedTime {
  date: string;
  time: string;
}

interface ScheduleFormProps {
  scheduledAt: string | null;
  /** The sheet's owner keeps it, so that it outlives a sign-in. */
  typed: TypedTime | undefined;
  disabled: boolean;
  onType: (typed: TypedTime) => void;
  onSchedule: (instant: string) => void;
}

export function ScheduleForm({
  scheduledAt,
  typed,
  disabled,
  onType,
  onSchedule,
}: ScheduleFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = todayInJapan(new Date(serverNow()));
  const { date, time } = typed ?? {
    date: scheduledAt ? todayInJapan(new Date(scheduledAt)) : addDays(today, 1),
    time: scheduledAt ? format.time(scheduledAt, AGENCY_ZONE) : USUAL_TIME,
  };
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
            onChange={(value) => onType({ date: value, time })}
            error={isToCome ? undefined : t('articles.publishing.notFuture')}
          />
        </Column>
        <Column style={styles.time}>
          <DateInput
            mode="time"
            label={t('articles.publishing.time')}
            value={time}
            onChange={(value) => onType({ date, time: value })}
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

const styles = StyleSheet.create({
  date: { flexGrow: 2, flexBasis: 170 },
  time: { flexGrow: 1 },
});
