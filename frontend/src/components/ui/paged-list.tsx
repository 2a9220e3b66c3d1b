import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { colors, spacing, type SpacingName } from '../../styles';
import { ErrorBanner } from './banner';
import { QueryState } from './query-state';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }, unknown>>;
  renderItem: (item: Item, index: number) => ReactElement;
  keyOf: (item: Item) => string;
  empty: ReactElement;
  header?: ReactElement;
  skeleton?: ReactNode;
  /** Between items; `none` suits `ListRow`s. */
  gap?: SpacingName | 'none';
}

/** An endless, windowed list with every query state. Use it in `<Screen scroll={false}>`. */
export function PagedList<Item>({
  query,
  renderItem,
  keyOf,
  empty,
  header,
  skeleton,
  gap = 'lg',
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const refresh = usePullToRefresh(query.refetch);
  const items = useMemo(
    () => query.data?.pages.flatMap((page) => page.items) ?? [],
    [query.data],
  );
  const Separator = useCallback(
    () => <View style={{ height: gap === 'none' ? 0 : spacing[gap] }} />,
    [gap],
  );
  const loadMore = (): void =>
    void query.fetchNextPage({ cancelRefetch: false });
  // Not FlashList, which throws when a list shrinks during layout (its issues 2291 and 2440).
  return (
    <FlatList
      {...refresh}
      testID="list"
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.header}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.secondaryText}
            />
          ) : (
            query.isFetchNextPageError && (
              <ErrorBanner error={query.error} onRetry={loadMore} />
            )
          )}
        </View>
      }
      onEndReached={
        query.hasNextPage && !query.isFetchNextPageError ? loadMore : undefined
      }
      onEndReachedThreshold={1.5}
      windowSize={7}
      // The list adds the rest of the screenful once it has measured these.
      initialNumToRender={gap === 'none' ? 5 : 3}
      // A batch is drawn in one go, and ten picture cards would stall the scroll.
      maxToRenderPerBatch={gap === 'none' ? 8 : 2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
