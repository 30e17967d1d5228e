import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryStatusPill } from '../../components/deliveries/DeliveryStatusPill';
import { ListRow } from '../../components/ui';
import type { Schema } from '../../services/api';
import { formatWindow } from '../../utils/dates';

type DeliveryRowProps = { delivery: Schema<'AgentDeliverySummary'> };

export function DeliveryRow({ delivery }: DeliveryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const window = formatWindow(delivery.windowStart, delivery.windowEnd, delivery.timeZone);
  return (
    <ListRow
      title={t('deliveries.orderRef', { orderRef: delivery.orderRef })}
      subtitle={`${delivery.storeName}\n${window}`}
      trailing={<DeliveryStatusPill status={delivery.status} />}
      onPress={() => navigation.navigate('AgentDelivery', { deliveryId: delivery.id })}
    />
  );
}
