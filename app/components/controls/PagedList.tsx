import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { isUnreachable } from '../../api/errors';
import { itemsOf, type PagedQuery } from '../../api/paging';
import { space } from '../../theme';
import ErrorNotice from './ErrorNotice';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import StaleNotice from './StaleNotice';
import { useRefreshControl } from './useRefreshControl';
import { useRestartAtTop } from './useRestartAtTop';

interface Props<Fetched, Item> {
  query: PagedQuery<Fetched>;
  /** Shown in place of the query's own items. */
  items?: readonly Item[];
  /** Rows are recycled, so one that keeps state needs its item's id as its `key`. */
  renderItem: (item: Item) => ReactElement | null;
  header?: ReactNode;
  empty: ReactNode;
  /** For a list whose items the phone can supply: what to say above them when there is no connection. */
  offlineMessage?: string;
}

interface Identified {
  id: string;
}

const idOf = ({ id }: Identified): string => id;

export default function PagedList<
  Fetched extends Identified,
  Item extends Identified = Fetched,
>({
  query,
  items,
  renderItem,
  header,
  empty,
  offlineMessage,
}: Props<Fetched, Item>): ReactElement {
  const { data, error, isFetching, isFetchNextPageError } = query;
  const shown = useMemo(
    () => items ?? (itemsOf(data) as unknown as Item[]),
    [items, data],
  );
  const renderRow = useCallback(
    ({ item }: { item: Item }) => (
      <View style={styles.row}>{renderItem(item)}</View>
    ),
    [renderItem],
  );
  const refreshControl = useRefreshControl(query.refetch);
  const onScroll = useRestartAtTop(query);
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  useEffect(() => void list.current?.scrollToTop(), [query.hash]);
  const retry = (): void => void query.refetch();
  const loadMore = (): void => void query.fetchNextPage();
  const isKnown =
    data !== undefined || (!!offlineMessage && isUnreachable(error));
  const hasContent = isKnown || shown.length > 0;

  function blank(): ReactNode {
    if (isKnown) return empty;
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
    <FlashList
      ref={list}
      data={shown}
      renderItem={renderRow}
      keyExtractor={idOf}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onScroll={onScroll}
      // A row that arrives at the top should show, not push the others to stay in place.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={2}
      onEndReached={
        query.hasNextPage && !isFetching && !error ? loadMore : undefined
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {hasContent && !isFetchNextPageError && (
            <StaleNotice
              error={error}
              onRetry={retry}
              offlineMessage={offlineMessage}
            />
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
  row: { paddingBottom: space.inner },
  header: { gap: space.inner, paddingVertical: space.inner },
});
