import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, OptionSheet } from '../../components/ui';
import { MAX_ROUTE_COUNT, type Route } from '../../hooks/queries/routes';
import type { SearchOrigin } from '../../hooks/queries/search';
import { TIME_FILTERS, type TimeFilter } from '../../utils/timeFilters';

type FilterChipsProps = {
  origin: SearchOrigin | null | undefined;
  routes: Route[];
  selectedRoute: Route | undefined;
  time: TimeFilter;
  onOriginPress: () => void;
  onRouteSelect: (routeId: string) => void;
  onTimeSelect: (time: TimeFilter) => void;
};

const NEW_ROUTE_OPTION = 'new';

export function FilterChips({
  origin,
  routes,
  selectedRoute,
  time,
  onOriginPress,
  onRouteSelect,
  onTimeSelect,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'route' | 'time' | null>(null);
  const routeOptions = routes.map(({ id, name, start, end, departTime }) => ({
    value: id,
    label: name,
    description: t('routes.summary', { start: start.town, end: end.town, time: departTime }),
    icon: RouteIcon,
  }));
  if (routes.length < MAX_ROUTE_COUNT) {
    routeOptions.push({
      value: NEW_ROUTE_OPTION,
      label: t('routes.add'),
      description: t('home.route.addHint'),
      icon: Plus,
    });
  }

  return (
    <>
      <ChipRow>
        <Chip
          onHeader
          icon={origin?.kind === 'town' ? MapPin : LocateFixed}
          label={origin?.kind === 'town' ? origin.name : t('home.nearMe')}
          selected={!selectedRoute}
          onPress={onOriginPress}
        />
        <Chip
          onHeader
          icon={RouteIcon}
          label={selectedRoute?.name ?? t('home.route.chip')}
          selected={Boolean(selectedRoute)}
          onPress={() => setOpenSheet('route')}
        />
        <Chip
          onHeader
          icon={Clock}
          label={t(time === 'any' ? 'home.time.chip' : `home.time.${time}`)}
          selected={time !== 'any'}
          onPress={() => setOpenSheet('time')}
        />
      </ChipRow>
      <OptionSheet
        visible={openSheet === 'route'}
        title={t('home.route.title')}
        options={routeOptions}
        value={selectedRoute?.id}
        onSelect={(value) =>
          value === NEW_ROUTE_OPTION ? navigation.navigate('RouteForm') : onRouteSelect(value)
        }
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        visible={openSheet === 'time'}
        title={t('home.time.title')}
        options={TIME_FILTERS.map((value) => ({ value, label: t(`home.time.${value}`) }))}
        value={time}
        onSelect={onTimeSelect}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
