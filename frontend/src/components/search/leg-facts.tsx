import type { LegDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { LegTimes } from './leg-times';
import { Text } from '../ui';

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
      <Text
        variant="small"
        color="secondaryText"
      >{`${read(leg, 'carrier')} · ${read(leg, 'travelClass')}`}</Text>
      <LegTimes leg={leg} date={date} />
    </>
  );
}
