import { monthOf } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { firstOnSale } from '../../../hooks/search/use-catalog';
import { useParams } from '../../../hooks/use-navigation';
import type { ProductChoice } from '../../../hooks/search/use-product-choice';
import { PriceCalendar } from '../calendar/price-calendar';

interface DepartureCalendarProps {
  choice: ProductChoice;
  onChosen?: () => void;
}

export function DepartureCalendar({
  choice: { departure, party, chooseDate },
  onChosen,
}: DepartureCalendarProps): ReactElement {
  const { productId } = useParams<'Product'>();
  const [month, setMonth] = useState<string>();
  return (
    <PriceCalendar
      bookableOnly
      filter={{ productId, ...party }}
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
