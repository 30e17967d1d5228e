import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/data/QueryState';
import { Screen, StackHeader } from '../../components/navigation';
import { EmptyState } from '../../components/ui';
import { useRoutes } from '../../hooks/queries/routes';
import type { ScreenProps } from '../../navigation/types';

import { RouteForm } from './RouteForm';

export function RouteFormScreen({ route, navigation }: ScreenProps<'RouteForm'>): ReactElement {
  const { t } = useTranslation();
  const routesQuery = useRoutes();
  const routeId = route.params?.routeId;
  const savedRoute = routesQuery.data?.find(({ id }) => id === routeId);

  if (!routeId || savedRoute) return <RouteForm savedRoute={savedRoute} />;
  return (
    <Screen header={<StackHeader title={t('routes.form.editTitle')} />}>
      <QueryState query={routesQuery}>
        {() => (
          <EmptyState
            icon={RouteOff}
            title={t('routes.notFound')}
            action={{ label: t('routes.backToList'), onPress: navigation.goBack }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
