import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAddressTown } from '../../components/forms/address/useAddressTown';
import { buildRouteShapes } from '../../components/map/routeShapes';
import type { Position } from '../../components/map/types';
import { Card, Notice } from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';

import type { RouteValues } from './routeSchema';

function useEndpointPosition(
  control: Control<RouteValues>,
  name: 'start' | 'end',
): Position | undefined {
  const [postalCode, town, pin] = useWatch({
    control,
    name: [`${name}.postalCode`, `${name}.town`, `${name}.pin`],
  });
  const { town: townCenter } = useAddressTown({ postalCode, town });
  return pin ?? townCenter;
}

/** Draws the route as it is typed. Renders nothing until one end is known. */
export function RouteFormPreview({
  control,
}: {
  control: Control<RouteValues>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const start = useEndpointPosition(control, 'start');
  const end = useEndpointPosition(control, 'end');
  if (!start && !end) return null;

  return (
    <>
      <Card flush>
        <MapView
          accessibilityLabel={t('routes.preview')}
          {...buildRouteShapes({ start, end })}
          style={styles.map}
        />
      </Card>
      {start?.lat === end?.lat && start?.lon === end?.lon && (
        <Notice tone="warning" message={t('routes.form.sameEndpoints')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 168 } });
