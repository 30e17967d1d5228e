import { useNavigation } from '@react-navigation/native';
import PackageSearch from 'lucide-react-native/icons/package-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui';

type NoResultsProps = {
  isIllustrated: boolean;
  isOnRoute: boolean;
  isFilteredByTime: boolean;
  onClearTime: () => void;
  onLeaveRoute: () => void;
};

export function NoResults({
  isIllustrated,
  isOnRoute,
  isFilteredByTime,
  onClearTime,
  onLeaveRoute,
}: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRoutes = () => navigation.navigate('DelivererTabs', { screen: 'Routes' });
  const scopeCause = isOnRoute ? 'route' : 'nearby';
  const cause = isFilteredByTime ? 'time' : scopeCause;
  const actions = { time: onClearTime, route: onLeaveRoute, nearby: openRoutes };

  return (
    <EmptyState
      compact
      icon={isIllustrated ? PackageSearch : undefined}
      title={t(`home.empty.${cause}.title`)}
      message={t(`home.empty.${cause}.message`)}
      action={{ label: t(`home.empty.${cause}.action`), onPress: actions[cause] }}
    />
  );
}
