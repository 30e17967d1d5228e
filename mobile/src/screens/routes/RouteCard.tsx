import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildRouteShapes } from '../../components/map/routeShapes';
import { Card, IconButton, Pill, PressableScale, Text } from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import { createStyles } from '../../context/ThemeContext';
import type { Route } from '../../hooks/queries/routes';
import { getResultCount, useDeliverySearch } from '../../hooks/queries/search';
import { formatWeekday } from '../../utils/plainDates';

import { DayCircle, WEEKDAYS } from './DayCircle';
import { RouteAlertButton } from './RouteAlertButton';

export const ROUTE_PREVIEW_HEIGHT = 116;

export function RouteCard({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { MapView } = useDevice();
  const summary = t('routes.summary', {
    start: route.start.town,
    end: route.end.town,
    time: route.departTime,
  });
  // The same query as Home's view of this route, which therefore opens already loaded.
  const { data: matches } = useDeliverySearch({ kind: 'route', routeId: route.id });
  const matchLabel = matches ? t('routes.matchCount', getResultCount(matches)) : '';
  const dayNames = route.days.map((day) => formatWeekday(day, 'long'));

  return (
    <Card flush>
      <PressableScale
        aria-label={[route.name, summary, ...dayNames, matchLabel].join(', ')}
        accessibilityHint={t('routes.showDeliveries')}
        onPress={() =>
          navigation.navigate('DelivererTabs', { screen: 'Home', params: { routeId: route.id } })
        }
      >
        <MapView
          accessibilityLabel={t('routes.preview')}
          {...buildRouteShapes(route)}
          style={styles.preview}
        />
        <View style={styles.body}>
          <View>
            <View style={styles.titleRow}>
              <Text variant="cardTitle" style={styles.name}>
                {route.name}
              </Text>
              {matches && (
                <Pill
                  label={matchLabel}
                  tone={matches.results.length > 0 ? 'success' : 'neutral'}
                />
              )}
            </View>
            <Text variant="small" tone="secondary">
              {summary}
            </Text>
          </View>
          <View style={styles.days}>
            {WEEKDAYS.map((day) => (
              <DayCircle key={day} day={day} size={28} isSelected={route.days.includes(day)} />
            ))}
          </View>
        </View>
      </PressableScale>
      <View style={styles.actions}>
        <RouteAlertButton route={route} />
        <IconButton
          icon={Pencil}
          variant="neutral"
          label={t('routes.editNamed', { name: route.name })}
          onPress={() => navigation.navigate('RouteForm', { routeId: route.id })}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  preview: { height: ROUTE_PREVIEW_HEIGHT },
  body: { gap: spacing.md, padding: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 2 },
  name: { flex: 1 },
  // The right margin is the width of the actions, which share this line.
  days: { flexDirection: 'row', justifyContent: 'space-between', maxWidth: 232, marginRight: 76 },
  actions: { position: 'absolute', right: 2, bottom: 8, flexDirection: 'row' },
}));
