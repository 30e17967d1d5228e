import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { QueryState } from '../../components/data/QueryState';
import { Screen, TabHeader } from '../../components/navigation';
import { HeaderActions } from '../../components/navigation/HeaderActions';
import { EmptyState, FloatingButton, Notice, Text } from '../../components/ui';
import { MAX_ROUTE_COUNT, useRoutes } from '../../hooks/queries/routes';

import { RouteCard } from './RouteCard';
import { RoutesSkeleton } from './RoutesSkeleton';

export function RoutesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routesQuery = useRoutes();
  const routeCount = routesQuery.data?.length ?? 0;
  const openNewRoute = () => navigation.navigate('RouteForm');

  return (
    <Screen
      header={<TabHeader title={t('routes.title')} actions={<HeaderActions />} />}
      banner={<OfflineBanner updatedAt={routesQuery.dataUpdatedAt} />}
      floatingButton={
        routeCount > 0 &&
        routeCount < MAX_ROUTE_COUNT && (
          <FloatingButton label={t('routes.add')} onPress={openNewRoute} />
        )
      }
      onRefresh={routesQuery.refetch}
    >
      <QueryState query={routesQuery} skeleton={<RoutesSkeleton />}>
        {(routes) =>
          routes.length === 0 ? (
            <EmptyState
              icon={RouteIcon}
              title={t('routes.empty.title')}
              message={t('routes.empty.message')}
              action={{ label: t('routes.add'), icon: Plus, onPress: openNewRoute }}
            />
          ) : (
            <>
              <Text variant="small" tone="secondary">
                {t('routes.savedCount', { count: routeCount, maxCount: MAX_ROUTE_COUNT })}
              </Text>
              {routeCount >= MAX_ROUTE_COUNT && <Notice message={t('routes.limitReached')} />}
              {routes.map((route) => (
                <RouteCard key={route.id} route={route} />
              ))}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
