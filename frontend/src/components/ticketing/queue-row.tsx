import { useNavigation } from '@react-navigation/native';
import { localized, type TicketQueueEntryDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/use-format';
import { RecordRow } from '../staff';
import { Badge, Row } from '../ui';
import { serviceAndTime } from './leg-text';

export function QueueRow({
  entry,
}: {
  entry: TicketQueueEntryDto;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const { bookingId, bookingNumber, waiting } = entry;
  const withheld = waiting.filter(
    ({ barcodeWithheld }) => barcodeWithheld.length > 0,
  ).length;
  const unissued = waiting.length - withheld;
  return (
    <RecordRow
      title={serviceAndTime(entry, locale)}
      subtitle={`${localized(entry, 'title', locale)} · ${bookingNumber}\n${waiting.map(({ nameLatin }) => nameLatin).join(', ')}`}
      trailing={
        <Row wrap gap="xs">
          {withheld > 0 && (
            <Badge
              tone="warning"
              icon="alert-outline"
              label={t('ticketing.desk.withheld', { count: withheld })}
            />
          )}
          {unissued > 0 && (
            <Badge label={t('ticketing.desk.unissued', { count: unissued })} />
          )}
        </Row>
      }
      onPress={() => navigation.navigate('StaffTickets', { bookingId })}
    />
  );
}
