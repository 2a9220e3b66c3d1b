import type { LegDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { Fact } from '../ui';
import { KIND_ICONS } from './catalog-icons';
import { LegTimes } from './leg-times';

/** What stands below a train's or flight's number. */
export function LegFacts({
  leg,
  date,
}: {
  leg: LegDto;
  date: string;
}): ReactElement {
  const { read } = useCatalogText();
  return (
    <>
      <LegTimes leg={leg} date={date} />
      <Fact
        icon={KIND_ICONS[leg.mode]}
        text={`${read(leg, 'carrier')} · ${read(leg, 'travelClass')}`}
      />
    </>
  );
}
