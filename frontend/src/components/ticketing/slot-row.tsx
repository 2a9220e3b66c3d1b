import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { spacing } from '../../styles';
import {
  draftOf,
  lacksNumber,
  needsConfirming,
  type Slot,
  type TicketDraft,
} from '../../utils/ticketing/ticket-drafts';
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
import { MismatchNotice } from './mismatch-notice';

interface SlotRowProps {
  slot: Slot;
  draft: TicketDraft | undefined;
  /** Why the server refused this draft. */
  problem?: string;
  onEdit: () => void;
  onChangeDraft: (draft: TicketDraft | null) => void;
  onWithdraw: () => void;
}

function StateBadge({
  slot,
  draft,
}: Pick<SlotRowProps, 'slot' | 'draft'>): ReactElement {
  const { t } = useTranslation();
  if (draft && (needsConfirming(draft, slot) || lacksNumber(draft.input))) {
    return (
      <Badge
        tone="warning"
        icon="alert-outline"
        label={t('ticketing.state.needsCheck')}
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
  if (slot.ticket)
    return (
      <Badge tone="success" icon="check" label={t('ticketing.state.issued')} />
    );
  return <Badge label={t('ticketing.state.none')} />;
}

function Facts({ input }: Pick<TicketDraft, 'input'>): ReactElement {
  const { t } = useTranslation();
  const fields = (
    ['car', 'seat', 'reservationNumber', 'ticketNumber'] as const
  ).filter((field) => input[field]);
  return (
    <Row wrap gap="none" style={styles.spaced}>
      {fields.map((field) => (
        <Text key={field} variant="small" color="secondaryText">
          {t(`ticketing.fields.${field}`)}{' '}
          <Text variant="small" bold tabular>
            {input[field]}
          </Text>
        </Text>
      ))}
    </Row>
  );
}

/** One traveller's ticket for one leg: not issued, drafted or issued. */
export function SlotRow({
  slot,
  draft,
  problem,
  onEdit,
  onChangeDraft,
  onWithdraw,
}: SlotRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { traveller, ticket } = slot;
  const { input, barcode } = draft ?? draftOf(slot);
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
            <StateBadge slot={slot} draft={draft} />
          </Row>
          {!isEmpty && <Facts input={input} />}
        </Column>
        {barcode && <BarcodeThumbnail barcode={barcode} />}
        {isEmpty && action(t('ticketing.slot.enter'), onEdit)}
      </Row>
      <MismatchNotice pass={barcode?.boardingPass} slot={slot}>
        {draft && (
          <Checkbox
            label={t('ticketing.mismatch.confirm')}
            value={Boolean(input.mismatchConfirmed)}
            onChange={(mismatchConfirmed) =>
              onChangeDraft({ barcode, input: { ...input, mismatchConfirmed } })
            }
          />
        )}
      </MismatchNotice>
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
        problem && <FieldError message={problem} />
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
