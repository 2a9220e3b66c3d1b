import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList } from '../../components/staff';
import { BatchBar, BatchReview } from '../../components/ticketing/batch-review';
import { QueueRow } from '../../components/ticketing/queue-row';
import {
  Button,
  Card,
  Column,
  confirmDiscard,
  Screen,
  Text,
} from '../../components/ui';
import {
  usePassBatch,
  type PassBatch,
} from '../../hooks/ticketing/use-pass-batch';
import { useUnsavedGuard } from '../../hooks/use-unsaved-guard';
import { canDropFiles, watchFileDrops } from '../../services/device/file-drop';
import { pickDocuments } from '../../services/device/file-picker';
import { errorText } from '../../services/error-text';
import { ticketQueue } from '../../services/ticketing/ticketing-service';
import { showToast } from '../../stores/toast.store';

function BatchIntake({
  batch: { addFiles, isEmpty },
}: {
  batch: PassBatch;
}): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? watchFileDrops(addFiles) : undefined),
    [isFocused, addFiles],
  );
  const button = (
    <Button
      variant={isEmpty ? 'secondary' : 'link'}
      icon="file-upload-outline"
      label={t(
        isEmpty ? 'ticketing.batch.choose' : 'ticketing.batch.chooseMore',
      )}
      onPress={() =>
        void pickDocuments().then(addFiles, (failure) =>
          showToast(errorText(failure)),
        )
      }
    />
  );
  if (!isEmpty) return button;
  return (
    <Card variant="quiet">
      <Column gap="xs">
        <Text bold>{t('ticketing.batch.title')}</Text>
        <Text variant="small" color="secondaryText">
          {t('ticketing.batch.hint')}
          {canDropFiles && t('ticketing.batch.dropHint')}
        </Text>
      </Column>
      {button}
    </Card>
  );
}

/** Who still needs a ticket, and the way in for a whole day's passes. */
export function StaffTicketDeskScreen(): ReactElement {
  const { t } = useTranslation();
  const batch = usePassBatch();
  const title = t('ticketing.desk.title');
  const hasWork =
    batch.reading !== null ||
    batch.unreadFiles.length + batch.doubtful.length + batch.ready.length > 0;
  useUnsavedGuard(hasWork, confirmDiscard);
  const finish = async (): Promise<void> => {
    if (!hasWork || (await confirmDiscard())) batch.clear();
  };

  if (batch.isEmpty)
    return (
      <RecordList
        title={title}
        source={ticketQueue}
        header={<BatchIntake batch={batch} />}
        empty={{
          icon: 'ticket-confirmation-outline',
          title: t('ticketing.desk.empty'),
          message: t('ticketing.desk.emptyHint'),
        }}
        keyOf={(entry) => entry.itineraryItemId}
        renderItem={(entry) => <QueueRow entry={entry} />}
      />
    );
  return (
    <Screen
      title={title}
      footer={<BatchBar batch={batch} onFinish={() => void finish()} />}
    >
      <BatchReview batch={batch} />
      <BatchIntake batch={batch} />
    </Screen>
  );
}
