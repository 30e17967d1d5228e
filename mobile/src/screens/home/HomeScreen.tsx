import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { QueryError } from '../../components/data/QueryError';
import { Screen, TabHeader } from '../../components/navigation';
import { HeaderActions } from '../../components/navigation/HeaderActions';
import { useUser } from '../../context/SessionContext';
import { useRoutes } from '../../hooks/queries/routes';
import { DEFAULT_FILTERS, useDeliverySearch, type SearchScope } from '../../hooks/queries/search';
import type { DelivererTabParamList } from '../../navigation/types';

import { FilterChips } from './FilterChips';
import { InProgressBanner } from './InProgressBanner';
import { OriginModal } from './OriginModal';
import { OriginPicker } from './OriginPicker';
import { SearchResults } from './SearchResults';
import { SuspensionNotice } from './SuspensionNotice';
import { useSearchOrigin } from './useSearchOrigin';

export function HomeScreen({
  route: { params },
  navigation,
}: BottomTabScreenProps<DelivererTabParamList, 'Home'>): ReactElement {
  const { t } = useTranslation();
  const { firstName } = useUser();
  const originControl = useSearchOrigin();
  const { origin } = originControl;
  const { data: routes = [] } = useRoutes();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isOriginModalOpen, setIsOriginModalOpen] = useState(false);

  const route = routes.find(({ id }) => id === params?.routeId);
  const scope: SearchScope | null = route ? { kind: 'route', routeId: route.id } : (origin ?? null);
  const search = useDeliverySearch(scope, filters);
  const needsOrigin = !route && origin === null;
  const loadingError = search.data ? null : search.error;
  const hasMap = !needsOrigin && !loadingError;
  const selectRoute = (routeId?: string) => navigation.setParams({ routeId });

  return (
    <Screen
      scroll={!hasMap}
      banner={
        <>
          <OfflineBanner updatedAt={search.dataUpdatedAt} />
          <InProgressBanner />
        </>
      }
      header={
        <TabHeader title={t('home.greeting', { firstName })} actions={<HeaderActions />}>
          <FilterChips
            origin={origin}
            routes={routes}
            selectedRoute={route}
            time={filters.time}
            onOriginPress={() => (route ? selectRoute() : setIsOriginModalOpen(true))}
            onRouteSelect={selectRoute}
            onTimeSelect={(time) => setFilters({ ...filters, time })}
          />
        </TabHeader>
      }
    >
      {!hasMap && <SuspensionNotice />}
      {needsOrigin && <OriginPicker control={originControl} />}
      {!needsOrigin && loadingError && (
        <QueryError error={loadingError} onRetry={() => void search.refetch()} />
      )}
      {hasMap && (
        <SearchResults
          search={search}
          scope={scope}
          route={route}
          filters={filters}
          onFiltersChange={setFilters}
          onLeaveRoute={() => selectRoute()}
        />
      )}
      {isOriginModalOpen && (
        <OriginModal control={originControl} onClose={() => setIsOriginModalOpen(false)} />
      )}
    </Screen>
  );
}
