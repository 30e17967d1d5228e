import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { PagedList } from '../../components/data/PagedList';
import { Screen, TabHeader } from '../../components/navigation';
import { HeaderActions } from '../../components/navigation/HeaderActions';
import { Button, SearchField, SegmentedControl } from '../../components/ui';
import { spacing } from '../../constants/theme';
import {
  type OrderSegment,
  type OrderSummary,
  useOrderCounts,
  useOrders,
  usePendingTransitions,
} from '../../hooks/queries/orders';
import { useStoreProfile } from '../../hooks/queries/store';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

import { RaiseTipSheet } from './RaiseTipSheet';
import { BulkReadyBar } from './list/BulkReadyBar';
import { DayFilter } from './list/DayFilter';
import { OrderCard } from './list/OrderCard';
import { OrdersEmptyState } from './list/OrdersEmptyState';
import { OrdersSkeleton } from './list/OrdersSkeleton';
import { useSelection } from './list/useSelection';
import { useRunTransition } from './useRunTransition';

const SEGMENTS: OrderSegment[] = ['toPrepare', 'underWay', 'done'];

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<OrderSegment>('toPrepare');
  const [day, setDay] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const [tipOrder, setTipOrder] = useState<OrderSummary | null>(null);
  const { selectedIds, setSelectedIds, toggleId } = useSelection();
  const search = useDebouncedValue(searchText.trim());

  const store = useStoreProfile().data;
  const counts = useOrderCounts(day).data;
  const isSelecting = selectedIds !== null;
  const orders = useOrders({
    ...(search ? { search } : { segment }),
    day,
    status: isSelecting ? 'booked' : undefined,
  });
  const pendingTransitions = usePendingTransitions();
  const runTransition = useRunTransition();
  useAndroidBack(isSelecting ? () => setSelectedIds(null) : undefined);

  // "Select all" needs every page.
  const { hasNextPage, isFetching, isError, fetchNextPage } = orders;
  useEffect(() => {
    if (isSelecting && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [isSelecting, hasNextPage, isFetching, isError, fetchNextPage]);

  const bookedOrders = orders.data?.results.filter(({ status }) => status === 'booked');
  const bookedIds = bookedOrders?.map(({ id }) => id) ?? [];
  const segmentOptions = SEGMENTS.map((value) => ({
    value,
    label: [t(`store.orders.segments.${value}`), value !== 'done' && counts?.[value]]
      .filter(Boolean)
      .join(' '),
  }));

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader title={store?.name ?? t('shell.tabs.orders')} actions={<HeaderActions />}>
          <SearchField
            onHeader
            placeholder={t('store.orders.search')}
            maxLength={100}
            value={searchText}
            onChangeText={setSearchText}
          />
        </TabHeader>
      }
      banner={<OfflineBanner updatedAt={orders.dataUpdatedAt} />}
      footer={
        selectedIds && (
          <BulkReadyBar
            ids={bookedIds.filter((id) => selectedIds.includes(id))}
            onSelectAll={() => setSelectedIds(bookedIds)}
            onDone={() => setSelectedIds(null)}
          />
        )
      }
    >
      <View style={styles.filters}>
        {!search && !isSelecting && (
          <SegmentedControl options={segmentOptions} value={segment} onChange={setSegment} />
        )}
        <View style={styles.toolbar}>
          <DayFilter day={day} timeZone={store?.timeZone} onChange={setDay} />
          {(isSelecting || bookedIds.length > 1) && (
            <Button
              compact
              variant="text"
              label={isSelecting ? t('common.cancel') : t('store.bulk.select')}
              onPress={() => setSelectedIds(isSelecting ? null : [])}
            />
          )}
        </View>
      </View>
      <PagedList
        // A new filter starts at the top of its list.
        key={`${segment} ${day} ${Boolean(search)} ${isSelecting}`}
        query={orders}
        items={orders.data?.results}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => (
          <OrderCard
            order={item}
            isPending={pendingTransitions.some(({ id }) => id === item.id)}
            isSelected={selectedIds?.includes(item.id)}
            onToggle={toggleId}
            onTransition={runTransition}
            onRaiseTip={setTipOrder}
          />
        )}
        skeleton={<OrdersSkeleton />}
        empty={<OrdersEmptyState view={search ? 'search' : segment} />}
        contentContainerStyle={styles.list}
      />
      <RaiseTipSheet order={tipOrder} onClose={() => setTipOrder(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  list: { paddingTop: spacing.xs },
});
