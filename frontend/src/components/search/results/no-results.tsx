import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchSuggestions } from '../../../hooks/search/use-catalog';
import type { Results } from '../../../hooks/search/use-results';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import {
  countFilters,
  datedTripFilter,
  NO_FILTERS,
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
import { OwnHolds } from '../own-holds';

/** Names why nothing was found, and offers only what this party can really book. */
export function NoResults({ results }: { results: Results }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useCatalogText();
  const { search, refinements, destination, area, holds, change, edit } =
    results;
  const suggestions = useSearchSuggestions(
    datedTripFilter(search, refinements),
  );
  const { reason, lastDateOnSale } = suggestions.data ?? {};
  const isFiltered =
    countFilters(search, refinements) > 0 || search.inn !== undefined;
  const party = text.party(search);
  const from = (total: number): string =>
    t('search.fromPrice', { price: format.yen(total) });
  const searchAfresh = (changes?: Partial<TripSearch>): void =>
    change({ ...NO_FILTERS, inn: undefined, ...changes });
  const isHeld = reason === 'sold_out' && holds.length > 0;
  const place = text.place(destination);

  return (
    <Column gap="xl">
      <OwnHolds holds={holds} />
      <Column gap="sm">
        <Text variant="heading" role="heading" aria-level={2}>
          {t(isHeld ? 'search.empty.noMore' : 'search.empty.title')}
        </Text>
        {reason && !isHeld && (
          <Text color="secondaryText">
            {t(`search.empty.reason.${reason}`, {
              party,
              type: t(`common.productTypes.${search.type}`),
              route: area ? `${text.place(area)} → ${place}` : place,
              date: lastDateOnSale && format.fullDate(lastDateOnSale),
            })}
          </Text>
        )}
        {isFiltered && (suggestions.isError || reason === 'filters') && (
          <Button
            variant="secondary"
            label={t('search.empty.clearFilters')}
            onPress={() => searchAfresh()}
          />
        )}
        {reason === 'past_last_date' && lastDateOnSale && (
          <Button
            variant="secondary"
            label={t('search.empty.lastDates', {
              date: format.date(lastDateOnSale),
            })}
            onPress={() => change({ date: lastDateOnSale, flex: 'near' })}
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
                      onPress={() => change({ date, flex: 'exact' })}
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
                        searchAfresh({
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
        onPress={edit}
      />
    </Column>
  );
}
