import BottomSheet from '@gorhom/bottom-sheet';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Route } from '../../hooks/queries/routes';
import {
  getResultCount,
  type DeliverySearch,
  type SearchFilters,
  type SearchScope,
} from '../../hooks/queries/search';
import { useAndroidBack } from '../../hooks/useAndroidBack';

import { NoResults } from './NoResults';
import { OfferList } from './OfferList';
import { OfferMap } from './OfferMap';
import { SheetBackground } from './SheetBackground';
import { SheetHeader } from './SheetHeader';
import { moveStoreFirst } from './offers';

type SearchResultsProps = {
  search: DeliverySearch;
  scope: SearchScope | null;
  route: Route | undefined;
  filters: SearchFilters;
  onFiltersChange: (filters: SearchFilters) => void;
  onLeaveRoute: () => void;
};

/** Fits a title that large text wraps onto two lines. */
const COLLAPSED_HEIGHT = 76;
const DEFAULT_HEIGHT_RATIO = 0.64;
const MIN_DEFAULT_HEIGHT = 200;
/** The sheet's heights that show the empty state's button, with and without its illustration. */
const EMPTY_STATE_HEIGHTS = { illustrated: 390, plain: 260 };
const MIN_MAP_HEIGHT = 130;
const SNAP_INDEX = { collapsed: 0, default: 1, expanded: 2 };

/** The map, under a sheet that lists the same deliveries. */
export function SearchResults({
  search,
  scope,
  route,
  filters,
  onFiltersChange,
  onLeaveRoute,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<BottomSheet>(null);
  const [height, setHeight] = useState(0);
  const [snapIndex, setSnapIndex] = useState(SNAP_INDEX.default);
  // A pressed bubble applies to one search: a new scope or filter restores the server's order.
  const searchKey = JSON.stringify([scope?.kind, route?.id, filters]);
  const [selection, setSelection] = useState({ searchKey, storeId: '' });
  const pressedStoreId = selection.searchKey === searchKey ? selection.storeId : '';
  const results = search.data?.results;
  const deliveries = useMemo(
    () => moveStoreFirst(results ?? [], pressedStoreId),
    [results, pressedStoreId],
  );

  const scopeKind = scope?.kind ?? 'position';
  const title = search.data?.results.length
    ? t(`home.count.${scopeKind}`, getResultCount(search.data))
    : t(`home.heading.${scopeKind}`);
  const hasRoomForIllustration = height >= EMPTY_STATE_HEIGHTS.illustrated + MIN_MAP_HEIGHT;
  const emptyStateHeight = EMPTY_STATE_HEIGHTS[hasRoomForIllustration ? 'illustrated' : 'plain'];
  const defaultHeight = Math.max(
    height * DEFAULT_HEIGHT_RATIO,
    results?.length === 0 ? emptyStateHeight : MIN_DEFAULT_HEIGHT,
  );
  const snapPoints = useMemo(() => [COLLAPSED_HEIGHT, defaultHeight, '100%'], [defaultHeight]);

  const showMap = () => sheetRef.current?.snapToIndex(SNAP_INDEX.default);
  useAndroidBack(snapIndex === SNAP_INDEX.expanded ? showMap : undefined);

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <OfferMap
        scope={scope}
        route={route}
        deliveries={results ?? []}
        selectedStoreId={deliveries[0]?.store.id}
        bottomInset={snapIndex === SNAP_INDEX.collapsed ? COLLAPSED_HEIGHT : defaultHeight}
        onStorePress={(storeId) => {
          setSelection({ searchKey, storeId });
          showMap();
        }}
      />
      <BottomSheet
        ref={sheetRef}
        index={SNAP_INDEX.default}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        animateOnMount={false}
        handleComponent={null}
        backgroundComponent={SheetBackground}
        // By default the sheet is one accessibility element, which hides its rows on iOS.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onChange={setSnapIndex}
      >
        <SheetHeader
          title={title}
          isExpanded={snapIndex === SNAP_INDEX.expanded}
          sort={filters.sort}
          onToggle={() =>
            sheetRef.current?.snapToIndex(
              snapIndex === SNAP_INDEX.default ? SNAP_INDEX.expanded : SNAP_INDEX.default,
            )
          }
          onSortSelect={(sort) => onFiltersChange({ ...filters, sort })}
        />
        <OfferList
          key={`${searchKey} ${pressedStoreId}`}
          search={search}
          scope={scope}
          deliveries={deliveries}
          empty={
            <NoResults
              isIllustrated={hasRoomForIllustration}
              isOnRoute={scopeKind === 'route'}
              isFilteredByTime={filters.time !== 'any'}
              onClearTime={() => onFiltersChange({ ...filters, time: 'any' })}
              onLeaveRoute={onLeaveRoute}
            />
          }
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
