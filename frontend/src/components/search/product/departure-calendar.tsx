import { monthOf } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { firstOnSale } from '../../../hooks/search/use-catalog';
import type { ProductChoice } from '../../../hooks/search/use-product-choice';
import { PriceCalendar } from '../calendar/price-calendar';

interface DepartureCalendarProps {
  choice: ProductChoice;
  onChosen?: () => void;
}

export function DepartureCalendar({
  choice: { departure, filter, chooseDate },
  onChosen,
}: DepartureCalendarProps): ReactElement {
  const [month, setMonth] = useState<string>();
  return (
    <PriceCalendar
      bookableOnly
      filter={filter}
      month={month ?? monthOf(departure?.date ?? firstOnSale())}
      onMonthChange={setMonth}
      chosen={departure && { date: departure.date, flex: 'exact' }}
      onChoose={(date) => {
        chooseDate(date);
        onChosen?.();
      }}
    />
  );
}
