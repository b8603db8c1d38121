import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { itemsOf, type PagedQuery } from '../../api/paging';
import { space } from '../../theme';
import ErrorNotice from './ErrorNotice';
import ErrorState from './ErrorState';
import ListRow from './ListRow';
import LoadingState from './LoadingState';
import StaleNotice from './StaleNotice';
import { useRefreshControl } from './useRefreshControl';

interface Props<Fetched, Item> {
  query: PagedQuery<Fetched>;
  /** Shown in place of the query's own items. */
  items?: readonly Item[];
  renderItem: (item: Item) => ReactElement | null;
  /** An item's `id` unless given. */
  keyOf?: (item: Item) => string;
  header?: ReactNode;
  empty: ReactNode;
}

export default function PagedList<Fetched, Item = Fetched>({
  query,
  items,
  renderItem,
  keyOf,
  header,
  empty,
}: Props<Fetched, Item>): ReactElement {
  const { data, error, isFetching, isFetchNextPageError } = query;
  const shown = useMemo(
    () => items ?? (itemsOf(data) as unknown as Item[]),
    [items, data],
  );
  const renderRow = useCallback(
    ({ item }: { item: Item }) => <ListRow item={item} render={renderItem} />,
    [renderItem],
  );
  const refreshControl = useRefreshControl(query.refetch);
  const retry = (): void => void query.refetch();
  const loadMore = (): void => void query.fetchNextPage();
  const hasContent = data !== undefined || shown.length > 0;

  function blank(): ReactNode {
    if (data !== undefined) return empty;
    if (isFetching) return <LoadingState />;
    return error ? (
      <ErrorState error={error} onRetry={retry} />
    ) : query.isEnabled ? (
      <LoadingState />
    ) : (
      empty
    );
  }

  return (
    <FlatList
      data={shown}
      renderItem={renderRow}
      keyExtractor={keyOf}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      initialNumToRender={8}
      // Small, frequent batches: each has to fit in a frame or two on a slow phone.
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={20}
      windowSize={5}
      onEndReachedThreshold={2}
      onEndReached={
        query.hasNextPage && !isFetching && !error ? loadMore : undefined
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {hasContent && !isFetchNextPageError && (
            <StaleNotice error={error} onRetry={retry} />
          )}
        </View>
      }
      ListEmptyComponent={<View>{blank()}</View>}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <LoadingState />
        ) : isFetchNextPageError ? (
          <ErrorNotice error={error} onRetry={loadMore} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.block },
  header: { gap: space.inner, paddingVertical: space.inner },
});
