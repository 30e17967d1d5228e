import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OrderFacts } from '../../components/deliveries/OrderFacts';
import type { Position } from '../../components/map/types';
import { Card } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { formatTime } from '../../utils/dates';

import type { BookedDelivery, StepProps } from './types';

function getPin({ recipient }: BookedDelivery): Position | null {
  if (!recipient?.hasPin || recipient.lat === null || recipient.lon === null) return null;
  return { lat: recipient.lat, lon: recipient.lon };
}

/** The map from the store to the drop-off, with what to bring and by when. */
export function DropOffCard({ delivery }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const { store } = delivery;
  const pin = getPin(delivery);
  const dropOff = pin ?? delivery.approximatePosition;
  const deadline = formatTime(delivery.windowEnd, store.timeZone);
  return (
    <Card flush>
      <MapView
        accessibilityLabel={t('deliveries.drive.map')}
        markers={[
          { id: 'store', kind: 'store', position: store },
          { id: 'dropOff', kind: 'dropOff', isApproximate: !pin, position: dropOff },
        ]}
        lines={[{ id: 'drive', variant: 'solid', positions: [store, dropOff] }]}
        style={styles.map}
      />
      <OrderFacts
        bags={delivery.bags}
        weightClass={delivery.weightClass}
        requiresAgeCheck={delivery.requiresAgeCheck}
        extraFact={{ icon: Clock, label: t('deliveries.drive.deadline', { time: deadline }) }}
        style={styles.facts}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 160 },
  facts: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
