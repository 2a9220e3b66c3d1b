import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { spacing } from '../../styles';
import type { DraftCheck } from '../../utils/ticketing/draft-checks';
import {
  draftOf,
  lacksNumber,
  type Slot,
  type TicketDraft,
} from '../../utils/ticketing/ticket-drafts';
import { isForCancelledRun } from '../../utils/trips/trip-tickets';
import {
  Badge,
  Button,
  Checkbox,
  Column,
  FieldError,
  Row,
  Text,
  type ButtonProps,
} from '../ui';
import { BarcodeThumbnail } from './barcode-thumbnail';
import { ConflictNotice } from './conflict-notice';
import { MismatchNotice } from './mismatch-notice';
import { TicketFacts } from './ticket-facts';

interface SlotRowProps {
  slot: Slot;
  draft: TicketDraft | undefined;
  check: DraftCheck;
  /** Why the server refused this draft. */
  problem?: string;
  onEdit: () => void;
  onChangeDraft: (draft: TicketDraft | null) => void;
  onWithdraw: () => void;
}

function StateBadge({
  slot,
  draft,
  check,
}: Pick<SlotRowProps, 'slot' | 'draft' | 'check'>): ReactElement {
  const { t } = useTranslation();
  if (check.isBlocked || (!draft && check.doubts.length > 0)) {
    return (
      <Badge
        tone="warning"
        icon="alert-outline"
        label={t(
          draft ? 'ticketing.state.needsCheck' : 'ticketing.state.withheld',
        )}
      />
    );
  }
  if (draft)
    return (
      <Badge
        tone="info"
        label={t(
          slot.ticket ? 'ticketing.state.readyAgain' : 'ticketing.state.ready',
        )}
      />
    );
  if (slot.ticket && isForCancelledRun(slot.ticket))
    return <Badge tone="danger" label={t('trips.withheld.cancelled')} />;
  if (slot.ticket)
    return (
      <Badge tone="success" icon="check" label={t('ticketing.state.issued')} />
    );
  return <Badge label={t('ticketing.state.none')} />;
}

/** One traveller's ticket for one leg: not issued, drafted or issued. */
export function SlotRow({
  slot,
  draft,
  check,
  problem,
  onEdit,
  onChangeDraft,
  onWithdraw,
}: SlotRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { traveller, ticket } = slot;
  const shown = draft ?? draftOf(slot);
  const { input, barcode } = shown;
  const action = (
    label: string,
    onPress: () => void,
    variant: ButtonProps['variant'] = 'link',
  ): ReactElement => (
    <Button
      compact
      variant={variant}
      label={label}
      accessibilityLabel={`${label}: ${traveller.nameLatin}`}
      onPress={onPress}
    />
  );
  const isEmpty = !draft && !ticket;

  return (
    <Column
      role="group"
      aria-label={traveller.nameLatin}
      gap="xs"
      style={isEmpty ? styles.empty : styles.filled}
    >
      <Row gap="md" align={isEmpty ? 'center' : 'flex-start'}>
        <Column grow gap="xs">
          <Row wrap>
            <Text bold>{traveller.nameLatin}</Text>
            {traveller.kind === 'infant' && (
              <Badge label={t('trips.ticket.infant')} />
            )}
            <StateBadge slot={slot} draft={draft} check={check} />
          </Row>
          {!isEmpty && <TicketFacts ticket={input} />}
        </Column>
        {barcode && <BarcodeThumbnail barcode={barcode} />}
        {isEmpty && action(t('ticketing.slot.enter'), onEdit)}
      </Row>
      {draft && check.isStale ? (
        <ConflictNotice
          slot={slot}
          draft={draft}
          onChangeDraft={onChangeDraft}
        />
      ) : (
        <MismatchNotice slot={slot} draft={shown} {...check}>
          {!check.isBlocked && !input.mismatchConfirmed && (
            <Text variant="small">
              {t(
                draft
                  ? 'ticketing.mismatch.willWithhold'
                  : 'ticketing.mismatch.withheld',
              )}
            </Text>
          )}
          <Checkbox
            label={t('ticketing.mismatch.confirm')}
            value={Boolean(input.mismatchConfirmed)}
            onChange={(mismatchConfirmed) =>
              onChangeDraft({
                ...shown,
                input: { ...input, mismatchConfirmed },
              })
            }
          />
        </MismatchNotice>
      )}
      {draft &&
      slot.item.kind === 'flight' &&
      input.reservationNumber &&
      !input.ticketNumber ? (
        <Text variant="small" color="secondaryText">
          {t('ticketing.slot.noTicketNumber')}
        </Text>
      ) : null}
      {draft && lacksNumber(input) ? (
        <FieldError message={t('ticketing.problems.ticket_or_reservation')} />
      ) : (
        problem &&
        check.clashes.length === 0 && <FieldError message={problem} />
      )}
      {draft && (
        <Row wrap gap="xl">
          {action(t('common.edit'), onEdit)}
          {action(t('ticketing.slot.drop'), () => onChangeDraft(null))}
        </Row>
      )}
      {!draft && ticket && (
        <Row wrap gap="none" justify="space-between" style={styles.spaced}>
          <Row gap="xl">
            {action(t('ticketing.slot.reissue'), onEdit)}
            {action(t('ticketing.slot.withdraw'), onWithdraw, 'dangerLink')}
          </Row>
          <Text variant="caption" color="secondaryText">
            {ticket.updatedBy} · {format.dateTime(ticket.issuedAt)}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  filled: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  spaced: { columnGap: spacing.md },
});
