import {
  type DestinationDto,
  marketOfType,
  type SearchResultDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDestinations } from '../../../hooks/search/use-catalog';
import { useInnMatches } from '../../../hooks/search/use-inn-matches';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useDebounced } from '../../../hooks/use-debounced';
import { MAX_TYPED, type TripSearch } from '../../../utils/search/trip-search';
import {
  AfterFirstFrame,
  Column,
  EmptyState,
  Input,
  QueryState,
  RowSkeletons,
  Sheet,
} from '../../ui';
import {
  DestinationMatches,
  DestinationsByRegion,
  InnMatchList,
  PlaceRow,
} from './destination-list';

const TYPING_PAUSE_MS = 120;

interface DestinationSheetProps {
  search: TripSearch;
  /** Null is "anywhere". */
  onChoose: (destination: DestinationDto | null) => void;
  onChooseInn: (inn: string, trip: SearchResultDto) => void;
  onClose: () => void;
}

/** With nothing typed it lists the market's places; typing looks for places and inns in both markets. */
export function DestinationSheet({
  search,
  onChoose,
  onChooseInn,
  onClose,
}: DestinationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { place } = useCatalogText();
  const market = marketOfType(search.type);
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const matches = useDestinations(q ? { q } : { market });
  const inns = useInnMatches(typed.trim(), search);
  const isSettled = q === typed.trim() && !matches.isPlaceholderData;
  const bestMatch = q && isSettled ? matches.data?.[0] : undefined;

  return (
    <Sheet visible tall title={t('search.form.destination')} onClose={onClose}>
      <Input
        label={t('search.destination.label')}
        hideLabel
        icon="magnify"
        placeholder={t(`search.destination.examples.${market}`)}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => bestMatch && onChoose(bestMatch)}
        maxLength={MAX_TYPED}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
      />
      <QueryState query={matches} skeleton={<RowSkeletons />}>
        {(places) => {
          if (!q) {
            return (
              <Column gap="none">
                <PlaceRow
                  title={place(null)}
                  subtitle={t(`search.destination.everywhere.${market}`)}
                  onPress={() => onChoose(null)}
                />
                <AfterFirstFrame>
                  <DestinationsByRegion places={places} onChoose={onChoose} />
                </AfterFirstFrame>
              </Column>
            );
          }
          if (places.length + inns.trips.length > 0) {
            return (
              <>
                {places.length > 0 && (
                  <DestinationMatches places={places} onChoose={onChoose} />
                )}
                <InnMatchList trips={inns.trips} onChoose={onChooseInn} />
              </>
            );
          }
          if (inns.isPending) return <RowSkeletons />;
          return (
            <EmptyState
              icon="map-search-outline"
              title={t('search.destination.noMatch')}
              message={t('search.destination.noMatchHint')}
              action={{
                label: t('search.destination.showAll'),
                onPress: () => setTyped(''),
              }}
            />
          );
        }}
      </QueryState>
    </Sheet>
  );
}
