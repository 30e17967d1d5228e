import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../services/api';
import { DeliveryStatusPill } from '../deliveries/DeliveryStatusPill';
import { ListRow } from '../ui';

type ThreadDeliveryRowProps = { delivery: Schema<'ThreadDelivery'>; onPress: () => void };

export function ThreadDeliveryRow({ delivery, onPress }: ThreadDeliveryRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Package}
      title={t('help.chat.order', { orderRef: delivery.orderRef })}
      subtitle={delivery.storeName}
      trailing={<DeliveryStatusPill status={delivery.status} />}
      onPress={onPress}
    />
  );
}
