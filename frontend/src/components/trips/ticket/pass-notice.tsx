import type { ItineraryItemDto, TicketDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BarcodeState } from '../../../hooks/trips/use-barcode';
import { useLocale } from '../../../hooks/use-format';
import { useHandOff } from '../../../hooks/trips/use-hand-off';
import { useConnected } from '../../../hooks/trips/use-trip-sync';
import { eitherLanguage } from '../../../utils/trips/leg-names';
import { isForCancelledRun } from '../../../utils/trips/trip-tickets';
import { Banner, Button, Text } from '../../ui';

/** Stands in the barcode's place. A first download that is merely slow is no reason to queue at the counter. */
export function MissingBarcode({
  changed,
  busy,
  retry,
}: Extract<BarcodeState, { kind: 'missing' }>): ReactElement {
  const { t } = useTranslation();
  const connected = useConnected();
  if (busy && connected && !changed)
    return (
      <Banner
        icon="download-circle-outline"
        title={t('trips.ticket.fetching')}
        message={t('trips.ticket.useNumbers')}
      />
    );
  return (
    <Banner
      tone="warning"
      title={t(changed ? 'trips.ticket.changed' : 'trips.ticket.notSaved')}
      message={t('trips.ticket.useNumbers')}
      action={{ label: t('common.retry'), busy, onPress: retry }}
    />
  );
}

/** Why a ticket that had a barcode shows none. */
export function WithheldNotice({
  ticket,
}: {
  ticket: TicketDto;
}): ReactElement | null {
  const { t } = useTranslation();
  const { barcodeWithheld, addedByMember } = ticket;
  if (barcodeWithheld.length === 0) return null;
  if (isForCancelledRun(ticket))
    return (
      <Banner
        tone="danger"
        title={t('trips.withheld.cancelled')}
        message={t('trips.withheld.cancelledHint')}
      />
    );
  const facts = barcodeWithheld
    .filter((reason) => reason !== 'cancelled')
    .map((fact) => t(`trips.withheld.facts.${fact}`))
    .join(t('trips.withheld.between'));
  return (
    <Banner
      tone="warning"
      title={t('trips.withheld.title')}
      message={t('trips.withheld.why', { facts })}
    >
      <Text variant="small">
        {t(addedByMember ? 'trips.withheld.nextOwn' : 'trips.withheld.next')}
      </Text>
    </Banner>
  );
}

interface PassNoticeProps {
  ticket: TicketDto;
  item: ItineraryItemDto;
  barcode: BarcodeState;
}

/** What to do besides scanning: collect, check in online, or go to the counter. */
export function PassNotice({
  ticket,
  item,
  barcode,
}: PassNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { open } = useHandOff();
  const collection = eitherLanguage(
    ticket.collection,
    ticket.collectionJa,
    useLocale(),
  );
  const link = ticket.checkInUrl ?? item.checkInUrl;
  return (
    <>
      {barcode.kind === 'none' &&
        item.kind === 'flight' &&
        !link &&
        ticket.barcodeWithheld.length === 0 && (
          <Banner
            icon="account-tie-outline"
            title={t('trips.checkIn.counter')}
            message={t('trips.ticket.useNumbers')}
          />
        )}
      {collection && (
        <Banner
          icon="ticket-outline"
          title={t('trips.ticket.collection')}
          message={collection}
        />
      )}
      {link &&
        !(ticket.addedByMember && ticket.barcode) &&
        !isForCancelledRun(ticket) && (
          <Button
            compact
            variant={barcode.kind === 'none' ? 'primary' : 'outline'}
            icon="open-in-new"
            label={t('trips.checkIn.online')}
            onPress={() => open(link)}
          />
        )}
    </>
  );
}
