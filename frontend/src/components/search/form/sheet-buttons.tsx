import { type DestinationDto, marketOfType } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import {
  chooseDestination,
  chooseInn,
  chooseMarket,
} from '../../../hooks/search/use-search-form';
import type { TripSearch } from '../../../utils/search/trip-search';
import { DatesSheet } from '../calendar/dates-sheet';
import { SummaryButton } from '../summary-button';
import { DestinationSheet } from './destination-sheet';

// Each holds its own sheet, so that opening one doesn't draw the whole form again.

export function DestinationButton({
  search,
  destination,
}: {
  search: TripSearch;
  destination: DestinationDto | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const text = useCatalogText();
  const [open, setOpen] = useState(false);
  const market = marketOfType(search.type);
  const choose = (place: DestinationDto | null): void => {
    setOpen(false);
    if (place) chooseDestination(place);
    else chooseMarket(market);
  };
  return (
    <>
      <SummaryButton
        icon="map-marker-outline"
        label={t('search.form.destination')}
        value={
          search.inn ??
          (search.destinationId && !destination ? '…' : text.place(destination))
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <DestinationSheet
          search={search}
          onChoose={choose}
          onChooseInn={(inn, trip) => {
            setOpen(false);
            chooseInn(inn, trip);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function DatesButton({ search }: { search: TripSearch }): ReactElement {
  const { t } = useTranslation();
  const text = useCatalogText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SummaryButton
        icon="calendar-blank-outline"
        label={t('search.form.dates')}
        value={text.dates(search)}
        onPress={() => setOpen(true)}
      />
      {open && <DatesSheet search={search} onClose={() => setOpen(false)} />}
    </>
  );
}
