import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import {
  rebased,
  type Slot,
  type TicketDraft,
} from '../../utils/ticketing/ticket-drafts';
import { Banner, Button, Row } from '../ui';
import { TicketFacts } from './ticket-facts';

interface ConflictNoticeProps {
  slot: Slot;
  draft: TicketDraft;
  onChangeDraft: (draft: TicketDraft | null) => void;
}

/** The ticket as it now stands, beside a draft that began from an earlier one. */
export function ConflictNotice({
  slot,
  draft,
  onChangeDraft,
}: ConflictNoticeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { ticket } = slot;
  return (
    <Banner
      tone="warning"
      title={
        ticket
          ? t('ticketing.conflict.saved', {
              who: ticket.updatedBy,
              when: format.dateTime(ticket.issuedAt),
            })
          : t('ticketing.conflict.withdrawn')
      }
    >
      {ticket && <TicketFacts ticket={ticket} />}
      <Row wrap>
        <Button
          compact
          variant="outline"
          label={t('ticketing.conflict.keep')}
          onPress={() => onChangeDraft(null)}
        />
        <Button
          compact
          variant="outline"
          label={t('ticketing.conflict.apply')}
          onPress={() => onChangeDraft(rebased(draft, slot))}
        />
      </Row>
    </Banner>
  );
}
