import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  FailedFile,
  PassBatch,
  Progress,
} from '../../hooks/ticketing/use-pass-batch';
import { useLocale } from '../../hooks/use-format';
import { colors } from '../../styles';
import type { PlacedPass } from '../../utils/ticketing/pass-batch';
import {
  Banner,
  Button,
  Column,
  ErrorBanner,
  ListRow,
  Row,
  Section,
  Text,
} from '../ui';
import { DoubtfulPass } from './doubtful-pass';
import { serviceAndTime } from './leg-text';

function ProgressBar({
  label,
  done,
  total,
}: Progress & { label: string }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="small" tabular>
        {label}
      </Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuenow={done}
        aria-valuemax={total}
        style={styles.track}
      >
        <View style={[styles.filled, { width: `${(100 * done) / total}%` }]} />
      </View>
    </Column>
  );
}

function FailedFiles({
  failed,
  onRetry,
  onDismiss,
}: {
  failed: FailedFile[];
  onRetry?: PassBatch['addFiles'];
  onDismiss: PassBatch['dismissFile'];
}): ReactElement {
  const { t } = useTranslation();
  const files = failed.map(({ file }) => file);
  return (
    <ErrorBanner
      error={failed[0].error}
      area="ticketing"
      title={
        files.length === 1
          ? files[0].name
          : t('ticketing.batch.unread', {
              name: files[0].name,
              more: files.length - 1,
            })
      }
    >
      <Row gap="xl">
        {onRetry && (
          <Button
            compact
            variant="link"
            label={t('common.retry')}
            onPress={() => onRetry(files)}
          />
        )}
        <Button
          compact
          variant="link"
          label={t('ticketing.batch.dismiss')}
          onPress={() => files.forEach(onDismiss)}
        />
      </Row>
    </ErrorBanner>
  );
}

function ReadyBooking({ placed }: { placed: PlacedPass[] }): ReactElement {
  const locale = useLocale();
  const distinct = (texts: string[]): string => [...new Set(texts)].join(', ');
  return (
    <ListRow
      title={distinct(placed.map(({ place }) => place.travellerName))}
      subtitle={`${placed[0].place.bookingNumber} · ${distinct(placed.map(({ place }) => serviceAndTime(place, locale)))}`}
    />
  );
}

/** What needs the agent comes first: files that failed, then doubtful passes, then the rest. */
export function BatchReview({ batch }: { batch: PassBatch }): ReactElement {
  const { t } = useTranslation();
  const { badFiles, unreadFiles, doubtful, ready, issued, leftOut } = batch;
  return (
    <>
      {issued > 0 && (
        <Banner
          tone="success"
          title={t('ticketing.issue.done', { count: issued })}
        />
      )}
      {unreadFiles.length > 0 && (
        <FailedFiles
          failed={unreadFiles}
          onRetry={batch.addFiles}
          onDismiss={batch.dismissFile}
        />
      )}
      {badFiles.map((bad, index) => (
        <FailedFiles key={index} failed={[bad]} onDismiss={batch.dismissFile} />
      ))}
      {doubtful.length > 0 && (
        <Section
          title={t('ticketing.batch.doubtful', { count: doubtful.length })}
        >
          {doubtful.map(({ pass, question }) => (
            <DoubtfulPass
              key={pass.key}
              pass={pass}
              question={question}
              onChoose={(choice) => batch.choose(pass, choice)}
            />
          ))}
        </Section>
      )}
      {ready.length > 0 && (
        <Section title={t('ticketing.batch.ready', { count: ready.length })}>
          <View>
            {ready.map((placed) => (
              <ReadyBooking key={placed[0].place.bookingId} placed={placed} />
            ))}
          </View>
        </Section>
      )}
      {leftOut > 0 && (
        <Text variant="small" color="secondaryText">
          {t('ticketing.batch.leftOut', { count: leftOut })}
        </Text>
      )}
    </>
  );
}

export function BatchBar({
  batch,
  onFinish,
}: {
  batch: PassBatch;
  onFinish: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { reading, issuing, ready, issue } = batch;
  const count = ready.flat().length;
  if (reading)
    return (
      <ProgressBar
        {...reading}
        label={t('ticketing.batch.reading', { ...reading })}
      />
    );
  if (issuing)
    return (
      <ProgressBar
        {...issuing}
        label={t('ticketing.batch.issuing', { ...issuing })}
      />
    );
  return (
    <>
      <ErrorBanner error={issue.error} area="ticketing" />
      <Row wrap>
        <Button
          variant="outline"
          label={t('ticketing.batch.finish')}
          onPress={onFinish}
          style={styles.button}
        />
        {count > 0 && (
          <Button
            label={t('ticketing.issue.submit', { count })}
            onPress={() => issue.mutate()}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  filled: { height: '100%', backgroundColor: colors.primary },
  button: { flexGrow: 1 },
});
