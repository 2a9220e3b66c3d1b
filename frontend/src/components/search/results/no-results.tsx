import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchSuggestions } from '../../../hooks/search/use-catalog';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import {
  countFilters,
  datedTripFilter,
  type Refinements,
  type TripSearch,
} from '../../../utils/search/trip-search';
import {
  Button,
  Column,
  ListRow,
  QueryState,
  RowSkeletons,
  Section,
  Text,
} from '../../ui';
import { TYPE_ICONS } from '../catalog-icons';

interface NoResultsProps {
  search: TripSearch;
  refinements: Refinements;
  onChangeDate: (date: string) => void;
  /** Starts afresh, without filters. */
  onSearchInstead: (changes: Partial<TripSearch>) => void;
  onEdit: () => void;
}

/** Offers only what this party can really book. */
export function NoResults({
  search,
  refinements,
  onChangeDate,
  onSearchInstead,
  onEdit,
}: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useCatalogText();
  const suggestions = useSearchSuggestions(
    datedTripFilter(search, refinements),
  );
  const isFiltered = countFilters(search, refinements) > 0;
  const party = format.party(search.adults, search.children);
  const from = (total: number): string =>
    t('search.fromPrice', { price: format.yen(total) });

  return (
    <Column gap="xl">
      <Column gap="sm">
        <Text variant="heading" role="heading" aria-level={2}>
          {t('search.empty.title')}
        </Text>
        <Text color="secondaryText">
          {t(isFiltered ? 'search.empty.filtered' : 'search.empty.hint', {
            party,
          })}
        </Text>
        {isFiltered && (
          <Button
            variant="secondary"
            label={t('search.empty.clearFilters')}
            onPress={() => onSearchInstead({})}
          />
        )}
      </Column>
      <QueryState query={suggestions} skeleton={<RowSkeletons />}>
        {({ dates, places }) => (
          <>
            {dates.length > 0 && (
              <Section
                title={t('search.empty.dates')}
                hint={t('search.totalFor', { party })}
              >
                <Column gap="none">
                  {dates.map(({ date, lowestTotalYen }) => (
                    <ListRow
                      key={date}
                      icon="calendar-blank-outline"
                      title={format.date(date)}
                      value={from(lowestTotalYen)}
                      onPress={() => onChangeDate(date)}
                    />
                  ))}
                </Column>
              </Section>
            )}
            {places.length > 0 && (
              <Section
                title={t('search.empty.places')}
                hint={t('search.totalFor', { party })}
              >
                <Column gap="none">
                  {places.map(({ destination, type, date, totalYen }) => (
                    <ListRow
                      key={destination.id}
                      icon={TYPE_ICONS[type]}
                      title={text.place(destination)}
                      subtitle={`${t(`common.productTypes.${type}`)}\n${format.date(date)}`}
                      value={from(totalYen)}
                      onPress={() =>
                        onSearchInstead({
                          destinationId: destination.id,
                          type,
                          date,
                          flex: 'exact',
                        })
                      }
                    />
                  ))}
                </Column>
              </Section>
            )}
          </>
        )}
      </QueryState>
      <Button
        variant="outline"
        label={t('search.results.edit')}
        onPress={onEdit}
      />
    </Column>
  );
}
