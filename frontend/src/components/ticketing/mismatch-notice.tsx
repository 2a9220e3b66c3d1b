import {
  dateInZone,
  passDate,
  passDetails,
  passFlightText,
  passLegFor,
  type BarcodeDoubt,
  type BoardingPassDto,
} from '@travel-booking/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import type { DraftClash } from '../../utils/ticketing/draft-checks';
import type { Slot, TicketDraft } from '../../utils/ticketing/ticket-drafts';
import { Banner, Text } from '../ui';

type Sides = Partial<Record<BarcodeDoubt, string | null>>;

interface MismatchNoticeProps {
  slot: Slot;
  draft: TicketDraft;
  doubts: BarcodeDoubt[];
  clashes: DraftClash[];
  children?: ReactNode;
}

/** Sets what a pass says beside what the booking says, wherever they differ. */
export function MismatchNotice({
  slot: { item, traveller },
  draft: { input, barcode },
  doubts,
  clashes,
  children,
}: MismatchNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (doubts.length + clashes.length === 0) return null;

  const date = dateInZone(new Date(item.start), item.startZone);
  const route =
    item.airportIata && item.arrivalIata
      ? `${item.airportIata}→${item.arrivalIata}`
      : '';
  const booked: Sides = {
    ...input,
    name: traveller.nameLatin,
    flight: `${item.serviceNumber ?? item.title} ${route}`.trim(),
    date: format.date(date),
  };
  const saidBy = (pass: BoardingPassDto): Sides => {
    const leg = passLegFor(pass, item);
    return {
      ...passDetails(pass, item),
      name: pass.name,
      flight: passFlightText(leg),
      date: format.date(passDate(leg, date)),
    };
  };
  const onPass = barcode?.boardingPass ? saidBy(barcode.boardingPass) : {};

  return (
    <Banner
      tone="warning"
      title={t(
        doubts.length > 0
          ? 'ticketing.mismatch.title'
          : 'ticketing.mismatch.clashTitle',
      )}
    >
      {doubts.map((doubt) => (
        <Text key={doubt} variant="small">
          {t(
            onPass[doubt]
              ? 'ticketing.mismatch.differs'
              : 'ticketing.mismatch.changed',
            {
              fact: t(`ticketing.fields.${doubt}`),
              pass: onPass[doubt],
              booking: booked[doubt] ?? '—',
            },
          )}
        </Text>
      ))}
      {clashes.map(({ clash, bookingNumber = '' }) => (
        <Text key={clash + bookingNumber} variant="small">
          {t(
            bookingNumber
              ? 'ticketing.mismatch.clashElsewhere'
              : 'ticketing.mismatch.clash',
            {
              bookingNumber,
              fact: t(`ticketing.fields.${clash}`),
              value: input[clash],
            },
          )}
        </Text>
      ))}
      {children}
    </Banner>
  );
}
