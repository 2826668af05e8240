import { FlashList } from '@shopify/flash-list';
import { use } from 'react';
import { View } from 'react-native';
import ErrorState from '@/components/ui/ErrorState';
import LoadingState from '@/components/ui/LoadingState';
import QueryState from '@/components/ui/QueryState';
import { PageInsets } from '@/components/ui/Screen/insets';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { listItems } from '@/services/cache';
import styles from './styles';

const byId = (item) => item.id;
const Gap = () => <View style={styles.gap} />;

/** The rows of an infinite query whose pages are `{ items, next }`. Stands in a `<Screen scroll={false}>`. */
export default function PagedList({ query, items, header, empty = null, ...list }) {
  const { gutter, bottom } = use(PageInsets);
  const refreshControl = useRefreshControl(query.refetch);
  const loadMore = () => {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  };

  let footer = null;
  if (query.isFetchingNextPage) footer = <LoadingState />;
  else if (query.isFetchNextPageError) footer = <ErrorState error={query.error} onRetry={loadMore} />;

  return (
    <View style={[styles.list, { marginHorizontal: -gutter }]}>
      <FlashList
        data={items ?? listItems(query.data)}
        keyExtractor={byId}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
        ListFooterComponent={footer}
        // After a failure the list stays at its end, and would ask again at once.
        onEndReached={footer ? undefined : loadMore}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        // A new first row must come into view, not be kept above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: bottom }}
        {...list}
      />
    </View>
  );
}
