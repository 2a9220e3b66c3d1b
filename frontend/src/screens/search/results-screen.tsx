import { SEARCH_SORTS } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnHolds } from '../../components/search/own-holds';
import { NoResults } from '../../components/search/results/no-results';
import { ResultCard } from '../../components/search/results/result-card';
import { ResultsToolbar } from '../../components/search/results/results-toolbar';
import { TransportSwitch } from '../../components/search/results/transport-switch';
import {
  AfterFirstFrame,
  ChipGroup,
  Column,
  ErrorBanner,
  IconButton,
  LoadingState,
  PagedList,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { useResults } from '../../hooks/search/use-results';

export function ResultsScreen(): ReactElement {
  const { t } = useTranslation();
  const text = useCatalogText();
  const results = useResults();
  const { search, list, transport, destination, area, change, edit } = results;
  const total = list.data?.pages[0].total;
  const place = text.place(destination);
  const route = area ? `${text.place(area)} → ${place}` : place;
  const isPlaceKnown = !search.destinationId || destination !== undefined;

  const header = (
    <Column gap="sm">
      <ErrorBanner
        error={list.isRefetchError && list.error}
        onRetry={() => void list.refetch()}
      />
      <OwnHolds holds={results.holds} />
      <TransportSwitch
        options={transport.options}
        value={search.type}
        onSwitch={(type) => change({ type })}
      />
      <Row wrap justify="space-between">
        <Text bold aria-live="polite">
          {total ? t('search.results.count', { count: total }) : ''}
        </Text>
        <ChipGroup
          label={t('search.results.sort')}
          options={SEARCH_SORTS.map((value) => ({
            value,
            label: t(`search.results.sorts.${value}`),
          }))}
          value={results.sort}
          onChange={(sort) => change({ sort })}
        />
      </Row>
    </Column>
  );

  return (
    <Screen
      title={isPlaceKnown ? route : t('search.results.title')}
      subtitle={t(`common.productTypes.${search.type}`)}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('search.results.edit')}
          onPress={edit}
        />
      }
      top={<ResultsToolbar results={results} />}
      offlineMessage={total ? t('search.offlinePrices') : undefined}
      scroll={false}
    >
      <AfterFirstFrame>
        {transport.isAwaited ? (
          <LoadingState />
        ) : (
          <PagedList
            query={list}
            keyOf={({ id }) => id}
            renderItem={(result) => (
              <ResultCard result={result} search={search} />
            )}
            header={
              total === 0 || (!list.data && !list.isFetching)
                ? undefined
                : header
            }
            empty={<NoResults results={results} />}
            gap="md"
          />
        )}
      </AfterFirstFrame>
    </Screen>
  );
}
