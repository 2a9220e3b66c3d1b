import {
  dateInZone,
  passDate,
  passFlightNumber,
  passLegFor,
  type BoardingPassDto,
  type PassMismatch,
} from '@travel-booking/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { mismatchesOf, type Slot } from '../../utils/ticketing/ticket-drafts';
import { Banner, Text } from '../ui';

interface MismatchNoticeProps {
  pass: BoardingPassDto | undefined;
  slot: Slot;
  children?: ReactNode;
}

/** Sets what a pass says beside what the booking says, wherever they differ. */
export function MismatchNotice({
  pass,
  slot,
  children,
}: MismatchNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const mismatches = mismatchesOf(pass, slot);
  if (!pass || mismatches.length === 0) return null;

  const { item, traveller } = slot;
  const leg = passLegFor(pass, item);
  const date = dateInZone(new Date(item.start), item.startZone);
  const route =
    item.airportIata && item.arrivalIata
      ? `${item.airportIata}→${item.arrivalIata}`
      : '';
  const sides: Record<PassMismatch, { pass: string; booking: string }> = {
    name: { pass: pass.name, booking: traveller.nameLatin },
    flight: {
      pass: `${passFlightNumber(leg)} ${leg.from}→${leg.to}`,
      booking: `${item.serviceNumber ?? item.title} ${route}`.trim(),
    },
    date: {
      pass: format.date(passDate(leg, date)),
      booking: format.date(date),
    },
  };
  return (
    <Banner tone="warning" title={t('ticketing.mismatch.title')}>
      {mismatches.map((mismatch) => (
        <Text key={mismatch} variant="small">
          {t(`ticketing.mismatch.${mismatch}`, sides[mismatch])}
        </Text>
      ))}
      {children}
    </Banner>
  );
}
