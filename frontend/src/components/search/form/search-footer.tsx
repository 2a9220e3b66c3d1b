import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useSearchResults,
  useTransportComparison,
} from '../../../hooks/search/use-catalog';
import { useFormat } from '../../../hooks/use-format';
import { useOnline } from '../../../hooks/use-online';
import {
  datedTripFilter,
  type TripSearch,
} from '../../../utils/search/trip-search';
import { Button, Text } from '../../ui';

/** Runs the search while the form is filled in, so that the count shows here and the results open at once. */
export function SearchFooter({
  search,
  onSearch,
}: {
  search: TripSearch;
  onSearch: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const filter = datedTripFilter(search);
  const page = useSearchResults({ ...filter, sort: 'price' }).data?.pages[0];
  // Results draws its list together with this answer.
  useTransportComparison(filter);
  const cheapest = page?.items[0];

  // A space keeps the line's height, so the button never jumps.
  let outlook = ' ';
  if (!online) outlook = t('search.form.offline');
  else if (cheapest)
    outlook = t('search.form.outlook', {
      count: page.total,
      total: format.yen(cheapest.totalYen),
    });
  else if (page) outlook = t('search.form.noOutlook');

  return (
    <>
      <Text
        variant="small"
        color="secondaryText"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={1.5}
      >
        {outlook}
      </Text>
      <Button
        icon="magnify"
        label={t('common.search')}
        disabled={!online}
        onPress={onSearch}
      />
    </>
  );
}
