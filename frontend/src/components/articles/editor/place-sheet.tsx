import { type DestinationDto, localized } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useLocale } from '../../../hooks/use-format';
import { fetchDestinationPage } from '../../../services/articles/articles-service';
import type { StaffSource } from '../../../services/staff/staff-service';
import { RecordSheet } from '../../staff';

const DESTINATIONS: StaffSource<DestinationDto> = {
  name: 'article-destinations',
  list: fetchDestinationPage,
};

interface PlaceSheetProps {
  title: string;
  onPick: (place: DestinationDto) => void;
  onClose: () => void;
}

export function PlaceSheet(props: PlaceSheetProps): ReactElement {
  const locale = useLocale();
  return (
    <RecordSheet
      {...props}
      source={DESTINATIONS}
      describe={(place) => ({
        title: localized(place, 'name', locale),
        subtitle: place.parent
          ? localized(place.parent, 'name', locale)
          : undefined,
      })}
    />
  );
}
