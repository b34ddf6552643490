import { FlashList } from '@shopify/flash-list';
import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { readableColumn, spacing } from '../theme';
import { ErrorNotice } from './ErrorNotice';
import { Skeleton } from './Skeleton';

type Props<Item> = {
  /** Undefined until the first page has arrived. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  error?: unknown;
  /** Serves both Retry and pull to refresh. */
  onRefresh: () => unknown;
  /** Given while there is another page. */
  onLoadMore?: () => unknown;
  loadingMore?: boolean;
  header?: ReactNode;
  /** The space between items. */
  gap?: number;
  /** Room below the last item, for a floating button. */
  bottomSpace?: number;
};

const keyOf = (item: { id: string }) => item.id;
// New items arrive at the top, where they should be seen and not scrolled past.
const showNewItems = { disabled: true };

/** A list that is a skeleton, an error, empty or data, and pages as it scrolls. */
export function PagedList<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  error,
  onRefresh,
  onLoadMore,
  loadingMore,
  header,
  gap = spacing.md,
  bottomSpace = spacing.lg,
}: Props<Item>): ReactElement {
  const [pulling, setPulling] = useState(false);
  const pull = async () => {
    setPulling(true);
    await onRefresh();
    setPulling(false);
  };
  const renderCell = useCallback(
    ({ item }: { item: Item }) => (
      <View style={[styles.column, { paddingBottom: gap }]}>
        {renderItem(item)}
      </View>
    ),
    [renderItem, gap],
  );

  return (
    <FlashList
      data={items ?? []}
      keyExtractor={keyOf}
      renderItem={renderCell}
      maintainVisibleContentPosition={showNewItems}
      keyboardShouldPersistTaps="handled"
      refreshing={pulling}
      onRefresh={pull}
      onEndReached={loadingMore ? undefined : onLoadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View
          style={[
            styles.column,
            styles.header,
            Boolean(header || error) && styles.spaced,
          ]}
        >
          {header}
          <ErrorNotice error={error} onRetry={onRefresh} />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.column}>
          {error ? null : items ? empty : <Skeleton />}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.column, { paddingBottom: bottomSpace }]}>
          {loadingMore && <Skeleton count={1} />}
          <SafeAreaView edges={['bottom']} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  column: { ...readableColumn, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.lg },
  spaced: { paddingBottom: spacing.md },
});
