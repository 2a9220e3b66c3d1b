import { useNavigation } from '@react-navigation/native';
import {
  marketOfType,
  MARKETS,
  usesDepartureArea,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NightsChips } from '../../components/search/form/nights-chips';
import { SearchFooter } from '../../components/search/form/search-footer';
import {
  DatesButton,
  DestinationButton,
} from '../../components/search/form/sheet-buttons';
import { TypePicker } from '../../components/search/form/type-picker';
import { PartySteppers } from '../../components/search/party-steppers';
import { RecentSearches } from '../../components/search/recent-searches';
import {
  AfterFirstFrame,
  ChipGroup,
  Column,
  Divider,
  ErrorBanner,
  FieldFrame,
  Screen,
  Text,
  TextTabs,
} from '../../components/ui';
import { useCatalogText } from '../../hooks/use-catalog-text';
import {
  chooseMarket,
  useSearchForm,
} from '../../hooks/search/use-search-form';
import { editDraft } from '../../stores/search/search.store';
import { hasRooms } from '../../utils/search/trip-search';

export function SearchFormScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = useCatalogText();
  const { search, destination, areas, failed } = useSearchForm();
  const market = marketOfType(search.type);

  return (
    <Screen
      title={t('search.form.title')}
      top={
        <TextTabs
          tabs={MARKETS.map((value) => ({
            value,
            label: t(`common.markets.${value}`),
          }))}
          value={market}
          onChange={(value) => value !== market && chooseMarket(value)}
        />
      }
      footer={
        <SearchFooter
          search={search}
          onSearch={() => navigation.navigate('Results', search)}
        />
      }
    >
      <Column>
        <ErrorBanner
          error={failed?.error}
          onRetry={() => void failed?.refetch()}
        />
        <Text variant="title" role="heading" aria-level={2}>
          {t('search.form.question')}
        </Text>
        <DestinationButton search={search} destination={destination} />
        <AfterFirstFrame>
          <TypePicker
            type={search.type}
            onChange={(type) => editDraft({ type, typeChosen: true })}
          />
          {usesDepartureArea(search.type) && areas.length > 0 && (
            <FieldFrame label={t('search.form.area')}>
              <ChipGroup
                label={t('search.form.area')}
                options={areas.map((area) => ({
                  value: area.id,
                  label: text.place(area),
                }))}
                value={search.departureAreaId}
                onChange={(departureAreaId) => editDraft({ departureAreaId })}
              />
            </FieldFrame>
          )}
          <DatesButton search={search} />
          <PartySteppers
            party={search}
            asksRooms={hasRooms(search.type)}
            onChange={editDraft}
          />
          <Divider />
          <NightsChips
            market={market}
            nights={search.nights}
            onChange={(nights) => editDraft({ nights })}
          />
        </AfterFirstFrame>
      </Column>
      <RecentSearches />
    </Screen>
  );
}
