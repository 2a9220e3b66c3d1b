import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import type { Results } from '../../../hooks/search/use-results';
import { colors, spacing } from '../../../styles';
import {
  countFilters,
  hasRooms,
  headCount,
} from '../../../utils/search/trip-search';
import { Chip } from '../../ui';
import { DatesSheet } from '../calendar/dates-sheet';
import { PartySheet } from '../party-sheet';
import { SidewaysRow } from '../sideways-row';
import { FilterSheet } from './filter-sheet';

/** Stays above the list, so dates, party and filters change without going back to the form. */
export function ResultsToolbar({
  results,
}: {
  results: Results;
}): ReactElement {
  const { t } = useTranslation();
  const { search, refinements, change } = results;
  const text = useCatalogText();
  const [sheet, setSheet] = useState<'dates' | 'party' | 'filters'>();
  const close = (): void => setSheet(undefined);
  const filterCount = countFilters(search, refinements);
  return (
    <View style={styles.bar}>
      <SidewaysRow>
        <Chip
          icon="calendar-blank-outline"
          label={text.dates(search)}
          accessibilityLabel={`${t('search.form.dates')}: ${text.dates(search)}`}
          onPress={() => setSheet('dates')}
        />
        <Chip
          icon="account-multiple-outline"
          label={[
            t('search.party.size', { people: headCount(search) }),
            search.rooms &&
              t('search.party.roomCount', { count: search.rooms }),
          ]
            .filter(Boolean)
            .join(' · ')}
          accessibilityLabel={`${t('search.party.title')}: ${text.party(search)}`}
          onPress={() => setSheet('party')}
        />
        <Chip
          role="button"
          icon="tune-variant"
          selected={filterCount > 0}
          label={
            filterCount > 0
              ? t('search.filters.active', { filters: filterCount })
              : t('search.filters.title')
          }
          onPress={() => setSheet('filters')}
        />
        {search.inn && (
          <Chip
            icon="close"
            label={search.inn}
            accessibilityLabel={t('search.results.anyInn', { inn: search.inn })}
            onPress={() => change({ inn: undefined })}
          />
        )}
      </SidewaysRow>
      {sheet === 'dates' && (
        <DatesSheet
          search={search}
          refinements={refinements}
          onChange={change}
          onClose={close}
        />
      )}
      {sheet === 'party' && (
        <PartySheet
          party={search}
          asksRooms={hasRooms(search.type)}
          onChange={change}
          onClose={close}
        />
      )}
      {sheet === 'filters' && <FilterSheet results={results} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
