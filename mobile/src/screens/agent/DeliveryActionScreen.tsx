import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgentDelivery, useDeliveryAction } from '../../hooks/queries/agent';
import type { ScreenProps } from '../../navigation/types';

import { ReasonForm } from './ReasonForm';

export function DeliveryActionScreen({ route }: ScreenProps<'DeliveryAction'>): ReactElement {
  const { t } = useTranslation();
  const { deliveryId, action } = route.params;
  const { data: delivery } = useAgentDelivery(deliveryId);
  const mutation = useDeliveryAction(deliveryId);
  return (
    <ReasonForm
      action={action}
      subject={delivery && t('deliveries.orderRef', { orderRef: delivery.orderRef })}
      reasonHint={t('agent.reason.visibleToStore')}
      performAction={(reason) => mutation.mutateAsync({ action, reason })}
    />
  );
}
