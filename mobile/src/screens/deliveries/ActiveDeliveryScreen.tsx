import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '../../components/data/QueryFallbackScreen';
import { useCachedListRows, useDelivery } from '../../hooks/queries/deliveries';
import { useStoredRecipient } from '../../hooks/useStoredRecipient';
import type { ScreenProps } from '../../navigation/types';

import { CurrentStep } from './CurrentStep';
import { DeliverySkeleton } from './DeliverySkeleton';

export function ActiveDeliveryScreen({
  navigation,
  route,
}: ScreenProps<'ActiveDelivery'>): ReactElement {
  const { t } = useTranslation();
  const { deliveryId, hasArrived = false } = route.params;
  const query = useDelivery(deliveryId);
  const storedRecipient = useStoredRecipient(deliveryId);
  // The row of My deliveries holds the QR code, for a store without network coverage.
  const listRow = useCachedListRows(deliveryId).find((row) => 'booking' in row);
  const delivery = query.data ?? listRow;

  if (!delivery) {
    return (
      <QueryFallbackScreen
        title={t('deliveries.active.title')}
        query={query}
        skeleton={<DeliverySkeleton />}
      />
    );
  }

  const recipient =
    query.data?.recipient ?? (delivery.status === 'collected' ? storedRecipient : null);
  return (
    <CurrentStep
      key={deliveryId}
      delivery={{ ...delivery, recipient }}
      hasArrived={hasArrived}
      onArrive={() => navigation.setParams({ hasArrived: true })}
    />
  );
}
