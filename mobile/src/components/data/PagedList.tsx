import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';
import type { Page } from '../../services/api';
import { useBottomInset } from '../navigation/useBottomInset';
import { useRefreshControl } from '../navigation/useRefreshControl';
import { SkeletonList } from '../ui/SkeletonList';

import { NextPageFooter } from './NextPageFooter';
import { QueryState } from './QueryState';

type PagedListProps<Item> = Omit<FlashListProps<Item>, 'data' | 'ListEmptyComponent'> & {
  query: PagedQueryResult<Page<unknown>>;
  /** The rows: `query.data?.results`, or rows derived from them such as with section titles. */
  items: readonly Item[] | undefined;
  keyExtractor: (item: Item) => string;
  empty: ReactElement;
  skeleton?: ReactElement;
};

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

/** A FlashList with its loading, empty and error states, pull to refresh and paging. */
export function PagedList<Item>({
  query,
  items,
  empty,
  skeleton = <SkeletonList variant="card" count={3} />,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(() => query.refetch());
  const paddingBottom = useBottomInset() + spacing.lg;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      ItemSeparatorComponent={RowGap}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      // By default a row inserted at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ])}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  rowGap: { height: spacing.md },
});
