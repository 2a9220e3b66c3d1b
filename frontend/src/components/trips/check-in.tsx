import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHandOff } from '../../hooks/trips/use-hand-off';
import { useOpenTicket } from '../../hooks/trips/use-open-ticket';
import { useConnected } from '../../hooks/trips/use-trip-sync';
import {
  barcodeOf,
  checkInWays,
  firstTicketOf,
  isForCancelledRun,
  type Leg,
} from '../../utils/trips/trip-tickets';
import { Button, Column, Fact } from '../ui';

/** How to get on board: a flight's ways to check in, best first, or a train's tickets. */
export function CheckIn({ leg }: { leg: Leg }): ReactElement | null {
  const { t } = useTranslation();
  const { open } = useHandOff();
  const openTicket = useOpenTicket();
  const connected = useConnected();
  const showTicket = (): void => openTicket(firstTicketOf(leg));

  if (leg.tickets.some(isForCancelledRun)) return null;
  if (leg.item.kind !== 'flight') {
    if (leg.tickets.length === 0) return null;
    const hasCode = leg.tickets.some(barcodeOf);
    return (
      <Button
        compact
        icon={hasCode ? 'qrcode' : 'ticket-outline'}
        label={t('trips.checkIn.showTicket')}
        onPress={showTicket}
      />
    );
  }
  return (
    <Column gap="sm">
      {checkInWays(leg, connected).map((way, index) => {
        const variant = index === 0 ? 'primary' : 'outline';
        if (way.kind === 'counter')
          return (
            <Fact
              key={way.kind}
              icon="account-tie-outline"
              text={t('trips.checkIn.counter')}
            />
          );
        return way.kind === 'link' ? (
          <Button
            key={way.url}
            compact
            variant={variant}
            icon="open-in-new"
            label={
              way.names
                ? t('trips.checkIn.onlineFor', { names: way.names.join(', ') })
                : t('trips.checkIn.online')
            }
            onPress={() => open(way.url)}
          />
        ) : (
          <Button
            key={way.kind}
            compact
            variant={variant}
            icon="barcode-scan"
            label={t('trips.checkIn.barcode')}
            onPress={showTicket}
          />
        );
      })}
    </Column>
  );
}
