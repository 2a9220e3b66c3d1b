import type { DestinationDto, Market } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDestinations } from '../../../hooks/search/use-catalog';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useDebounced } from '../../../hooks/use-debounced';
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
  PlaceRow,
} from './destination-list';

const TYPING_PAUSE_MS = 120;

interface DestinationSheetProps {
  market: Market;
  /** Null is "anywhere". */
  onChoose: (destination: DestinationDto | null) => void;
  onClose: () => void;
}

/** With nothing typed it lists the market's places; typing looks in both markets. */
export function DestinationSheet({
  market,
  onChoose,
  onClose,
}: DestinationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { place } = useCatalogText();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const matches = useDestinations(q ? { q } : { market });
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
        maxLength={50}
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
          if (places.length > 0)
            return <DestinationMatches places={places} onChoose={onChoose} />;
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
