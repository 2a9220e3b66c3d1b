import { useNavigation } from '@react-navigation/native';
import {
  marketOfType,
  MARKETS,
  usesDepartureArea,
  type DestinationDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DatesSheet } from '../../components/search/calendar/dates-sheet';
import { DestinationSheet } from '../../components/search/form/destination-sheet';
import { NightsChips } from '../../components/search/form/nights-chips';
import { SearchFooter } from '../../components/search/form/search-footer';
import { TypePicker } from '../../components/search/form/type-picker';
import { PartySteppers } from '../../components/search/party-steppers';
import { RecentSearches } from '../../components/search/recent-searches';
import { SummaryButton } from '../../components/search/summary-button';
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
  chooseDestination,
  chooseMarket,
  useSearchForm,
} from '../../hooks/use-search-form';
import { editDraft } from '../../stores/search.store';

export function SearchFormScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = useCatalogText();
  const { search, destination, areas, failed } = useSearchForm();
  const [sheet, setSheet] = useState<'destination' | 'dates'>();
  const market = marketOfType(search.type);
  const close = (): void => setSheet(undefined);
  const choose = (place: DestinationDto | null): void => {
    close();
    if (place) chooseDestination(place);
    else chooseMarket(market);
  };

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
        <SummaryButton
          icon="map-marker-outline"
          label={t('search.form.destination')}
          value={
            search.destinationId && !destination ? '…' : text.place(destination)
          }
          onPress={() => setSheet('destination')}
        />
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
          <SummaryButton
            icon="calendar-blank-outline"
            label={t('search.form.dates')}
            value={text.dates(search)}
            onPress={() => setSheet('dates')}
          />
          <PartySteppers party={search} onChange={editDraft} />
          <Divider />
          <NightsChips
            market={market}
            nights={search.nights}
            onChange={(nights) => editDraft({ nights })}
          />
        </AfterFirstFrame>
      </Column>
      <RecentSearches />
      {sheet === 'destination' && (
        <DestinationSheet market={market} onChoose={choose} onClose={close} />
      )}
      {sheet === 'dates' && (
        <DatesSheet search={search} onChange={editDraft} onClose={close} />
      )}
    </Screen>
  );
}
