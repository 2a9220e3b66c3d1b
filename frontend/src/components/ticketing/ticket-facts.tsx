import { TICKET_DETAILS, type TicketDetails } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Row, Text } from '../ui';

export function TicketFacts({
  ticket,
}: {
  ticket: TicketDetails;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="none" style={styles.spaced}>
      {TICKET_DETAILS.filter((field) => ticket[field]).map((field) => (
        <Text key={field} variant="small" color="secondaryText">
          {t(`ticketing.fields.${field}`)}{' '}
          <Text variant="small" bold tabular>
            {ticket[field]}
          </Text>
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  spaced: { columnGap: spacing.md },
});
