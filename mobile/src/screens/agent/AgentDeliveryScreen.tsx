import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { QueryState } from '../../components/data/QueryState';
import { Screen, StackHeader } from '../../components/navigation';
import { useAgentDelivery } from '../../hooks/queries/agent';
import type { ScreenProps } from '../../navigation/types';

import { DeliveryDetails } from './DeliveryDetails';

export function AgentDeliveryScreen({ route }: ScreenProps<'AgentDelivery'>): ReactElement {
  const { t } = useTranslation();
  const query = useAgentDelivery(route.params.deliveryId);
  const orderRef = query.data?.orderRef;
  return (
    <Screen
      header={
        <StackHeader
          title={orderRef ? t('deliveries.orderRef', { orderRef }) : t('agent.delivery.title')}
        />
      }
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{(delivery) => <DeliveryDetails delivery={delivery} />}</QueryState>
    </Screen>
  );
}
