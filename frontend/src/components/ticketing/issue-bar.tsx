import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TicketDesk } from '../../hooks/ticketing/use-ticketing';
import { showToast } from '../../stores/toast.store';
import { Button, ErrorBanner, Row, Text } from '../ui';

/** Issues every draft at once, as soon as none needs checking. */
export function IssueBar({
  desk: { drafted, check, issue, withdraw },
}: {
  desk: TicketDesk;
}): ReactElement {
  const { t } = useTranslation();
  const count = drafted.length;
  const unchecked = drafted.filter((slot) => check(slot).isBlocked).length;
  const error = issue.error ?? withdraw.error;
  const send = (): void => {
    void issue.mutateAsync().then(
      () => showToast(t('ticketing.issue.done', { count })),
      // The banner shows the failure.
      () => undefined,
    );
  };

  return (
    <>
      <ErrorBanner error={error} area="ticketing" />
      {count > 0 && (
        <Row wrap>
          <Text
            variant="small"
            color={unchecked ? 'warning' : 'secondaryText'}
            aria-live="polite"
            style={styles.note}
          >
            {unchecked
              ? t('ticketing.issue.unchecked', { count: unchecked })
              : t('ticketing.issue.hint')}
          </Text>
          <Button
            label={t('ticketing.issue.submit', { count })}
            busy={issue.isPending}
            disabled={unchecked > 0}
            onPress={send}
            style={styles.button}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 2, flexShrink: 1, flexBasis: 280 },
  button: { flexGrow: 1, flexBasis: 220 },
});
